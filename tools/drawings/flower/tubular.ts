import {
  bowKnots,
  darker,
  ellipse,
  has,
  lerp,
  ORIGIN,
  place,
  placing,
  point,
  radians,
  reversed,
  step,
  symmetric,
  wash,
  type Part,
  type Path,
} from '../canvas';
import { fanned } from '../cluster/layout';
import { bySize, isSpeck, type Pose } from '../cluster/unit';
import { calyx, petalMark, petalShade, stamens, type Flower, type FlowerMaker } from './flower';
import { rosette, tilted } from './rosette';

/** The right wall of each kind of corolla, from its base to its mouth. */
const WALLS = {
  bell: [point(0.1, 0), point(0.32, 0.14), point(0.3, 0.62), point(0.47, 0.92, true)],
  urn: [
    point(0.12, 0),
    point(0.42, 0.18),
    point(0.36, 0.66),
    point(0.13, 0.87),
    point(0.23, 0.98, true),
  ],
  tube: [point(0.05, 0), point(0.08, 0.3), point(0.1, 0.8), point(0.26, 0.95, true)],
  funnel: [point(0.04, 0), point(0.05, 0.3), point(0.14, 0.5), point(0.28, 0.72, true)],
};

/** A corolla from the side, with the near lobes of its mouth and a shadow down one wall. */
function corolla({ petal }: Flower, wall: Path, pose: Pose): Part {
  const lip = wall.at(-1) ?? ORIGIN;
  const cleft = point(lip.x * 0.36, lip.y - lip.x * 0.26, true);
  const outline = symmetric([
    ...wall,
    point(lip.x * 0.6, lip.y + 0.02),
    cleft,
    point(0, lip.y + lip.x * 0.55),
  ]);
  if (isSpeck(pose)) return [petalMark([outline], petal, pose)];
  const side = Math.cos(radians(pose.heading - 45)) > 0 ? 1 : -1;
  const inset = (squeeze: number) => wall.map(placing({ squeeze, scale: 0.97 }));
  return [
    petalMark([ellipse(point(0, lip.y - 0.02), lip.x, lip.x * 0.36, 4)], darker(petal, 0.24), pose),
    petalMark([outline], petal, pose),
    petalShade([[...inset(side), ...reversed(inset(side * 0.4).slice(0, -1))]], petal),
  ];
}

function protruding(flower: Flower, from: number, reach: number, pose: Pose): Part {
  if (!has(flower, 'long-stamens')) return [];
  const throat = point(0, from);
  const filaments = fanned(bySize(pose, 2, 4, 5), 36).map((heading) =>
    bowKnots(throat, step(throat, heading + 6, reach * flower.random.between(0.85, 1.1)), -0.12),
  );
  return stamens(filaments, darker(flower.petal, 0.35), darker(flower.center, 0.25), pose);
}

const sideOn =
  (shape: keyof typeof WALLS, width: number, nodsUnlessErect: boolean): FlowerMaker =>
  (flower) => ({
    width,
    stalk: nodsUnlessErect ? 0.55 : 0.2,
    // The posture of a branched cluster is that of its axis, from which the flowers still hang.
    nods:
      flower.posture === 'hanging' ||
      (nodsUnlessErect && (flower.cluster === 'panicle' || !flower.posture)),
    most: nodsUnlessErect ? 17 : 30,
    draw: (pose) => [
      ...protruding(flower, 0.7, 0.65, pose),
      ...corolla(flower, WALLS[shape], pose),
      calyx(width * 0.48, nodsUnlessErect ? 0.16 : 0.24),
    ],
  });

export const bell = sideOn('bell', 0.85, true);
export const urn = sideOn('urn', 0.78, true);
export const tube = sideOn('tube', 0.4, false);

/** A narrow tube that flares into a face. */
export const funnel: FlowerMaker = (flower) => {
  const { petals: count = 5, petal, center } = flower;
  const whorls = count > 10 ? 2 : 1;
  const mouth = 0.72;
  return {
    width: 0.8,
    length: 1.2,
    stalk: 0.12,
    most: 14,
    draw(pose) {
      const face = [
        ...rosette(
          flower,
          { shape: 'spoon', count, whorls, breadth: Math.min(0.76, (3.8 * whorls) / count) },
          pose,
        ),
        wash([ellipse(ORIGIN, 0.17, 0.17, 5)], center, { rounded: true, opacity: 0.85 }),
        wash([ellipse(point(0, -0.02), 0.08, 0.08, 4)], darker(center, 0.45), { rounded: true }),
      ];
      return [
        petalMark([symmetric(WALLS.funnel)], darker(petal, 0.1), pose),
        calyx(0.15, 0.12),
        ...tilted(place(face, { scale: 1.02 }), lerp(0.6, 0.9, pose.facing), mouth),
        ...protruding(flower, mouth, 0.68, pose),
      ];
    },
  };
};
