import {
  ACCENT,
  clamp,
  darker,
  ellipse,
  has,
  lens,
  lerp,
  lighter,
  lines,
  merge,
  modeled,
  ORIGIN,
  place,
  point,
  radians,
  series,
  solid,
  step,
  symmetric,
  taper,
  wash,
  WEIGHT,
  type Mark,
  type Part,
  type Path,
} from '../canvas';
import { bySize, type Pose } from '../cluster/unit';
import type { Fruit, FruitMaker } from './fruit';
import { edgeOf, hairsAt } from './trimmings';

const USUAL_WING_ANGLE = 70;

export const seedColorOf = ({ seed_color, ripe }: Fruit): string =>
  seed_color ? ACCENT[seed_color] : darker(ripe, 0.22);

/** A thin, dry wing, paler than the seed that it carries. */
export function membrane(outlines: Path[], color: string): Mark {
  return solid(outlines, color, {
    fill: modeled(lighter(color, 0.2), 0.18),
    rounded: true,
    weight: WEIGHT.fine * 1.25,
  });
}

export const veining = (veins: Path[], color: string): Mark =>
  lines(veins, darker(color, 0.5), { rounded: true, opacity: 0.45 });

export const seedCase = (outline: Path, color: string): Mark =>
  solid([outline], color, { fill: modeled(color), rounded: true, weight: WEIGHT.fine });

/** The right half of a pair, pointing up: its thick back is outermost and its blade faces its twin. */
function key(fruit: Fruit, pose: Pose): Part {
  const hook = has(fruit, 'curved') ? -0.14 : 0;
  const back = [point(0.07, 0.08, true), point(0.12, 0.5), point(0.06 + hook, 0.96)];
  const blade = [
    ...back,
    point(-0.1 + hook, 1.01),
    point(-0.26 + hook / 2, 0.74),
    point(-0.16, 0.4),
    point(-0.07, 0.2, true),
  ];
  const veins = series(bySize(pose, 0, 4, 8), (share) => [
    point(0.07, lerp(0.25, 0.6, share)),
    point(0.05, lerp(0.4, 0.85, share)),
    point(-0.13 - 0.09 * Math.sin(Math.PI * share * 1.15) + hook * share, lerp(0.42, 0.94, share)),
  ]);
  const seed = ellipse(point(0, 0.13), 0.11, 0.17, 6);
  return [
    membrane([blade], fruit.ripe),
    veining(veins, fruit.ripe),
    wash(
      [
        taper(
          back.map(({ x, y }) => point(x - 0.015, y * 0.9)),
          0.05,
          0.005,
        ),
      ],
      darker(fruit.ripe, 0.25),
      { rounded: true },
    ),
    seedCase(seed, seedColorOf(fruit)),
    hairsAt(
      edgeOf(seed, has(fruit, 'hairy') ? 12 : 0),
      0.05,
      darker(fruit.ripe, 0.4),
      fruit.random,
    ),
  ];
}

export const pairedSamara: FruitMaker = (fruit) => {
  const heading = (fruit.wing_angle ?? USUAL_WING_ANGLE) / 2;
  const tip = step(point(0.1, 0), heading, 1);
  return {
    width: 2 * tip.x + 0.1,
    length: Math.max(0.4, tip.y),
    stalk: has(fruit, 'stalked') ? 1.1 : 0.6,
    most: fruit.cluster === 'raceme' ? 4 : tip.x > 1 ? 1 : 2,
    draw(pose) {
      const right = place(key(fruit, pose), {
        heading,
        at: point(0.06 * Math.cos(radians(heading)), 0),
      });
      return merge([right, place(right, { squeeze: -1 })]);
    },
  };
};

/** One seed at the base of a wing like a paddle. */
export const samara: FruitMaker = (fruit) => {
  const width = 1 / (fruit.ratio ?? 5);
  const half = width * 0.56;
  const tip = has(fruit, 'notched')
    ? [point(half * 0.6, 1.04), point(0, 0.95, true)]
    : [point(half * 0.55, 0.97), point(0, 1.01)];
  const waist = has(fruit, 'twisted') ? 0.9 : lerp(0.4, 1, clamp((width - 0.15) * 5, 0, 1));
  const outline = symmetric([
    point(0, 0, true),
    point(half * waist, 0.25),
    point(half, 0.68),
    ...tip,
  ]);
  const veins = [-0.5, 0, 0.5].map((side) => [
    point(0, 0.35),
    point(side * half, 0.6),
    point(side * half * 0.8, 0.9),
  ]);
  const fold = [
    point(-half * 0.85, 0.5, true),
    point(0, 0.62),
    point(half * 0.7, 0.86, true),
    point(half * 1.1, 0.55),
    point(half * 0.7, 0.3, true),
  ];
  return {
    width: Math.max(0.24, width * 1.3),
    stalk: 0.4,
    most: 5,
    draw: () => [
      membrane([outline], fruit.ripe),
      wash(has(fruit, 'twisted') ? [fold] : [], darker(fruit.ripe, 0.15), { rounded: true }),
      veining(veins, fruit.ripe),
      seedCase(lens(ORIGIN, point(0, 0.52), Math.min(0.1, width * 0.5)), seedColorOf(fruit)),
    ],
  };
};
