import {
  corner,
  darker,
  lines,
  mix,
  ORIGIN,
  placing,
  point,
  series,
  SIDES,
  step,
  symmetric,
  warp,
  type Part,
  type Path,
} from '../canvas';
import { around } from '../cluster/layout';
import { isLarge, isSpeck, type Pose } from '../cluster/unit';
import { petalMark, type Flower } from './flower';

/** The right half of each kind of petal, one unit long and reaching about 1 to the side. */
const PETALS = {
  round: [point(0.2, 0.1, true), point(1.25, 0.58), point(0.7, 1.02)],
  pointed: [point(0.3, 0.08, true), point(1.5, 0.58), point(0, 1.04, true)],
  spoon: [point(0.3, 0.05, true), point(1.15, 0.45), point(0.9, 0.88), point(0, 1.02, true)],
  notched: [point(0.15, 0.08, true), point(1.15, 0.5), point(0.85, 1.05), point(0, 0.92, true)],
  strap: [point(0.6, 0.1, true), point(1.1, 0.6), point(0.8, 1.02)],
};

export interface Rosette {
  shape: keyof typeof PETALS;
  count: number;
  /** A petal's width over its length. */
  breadth: number;
  whorls?: number;
}

/** One outline for a whole ring of lobes, which are parted down to `cleft` from the center. */
export function lobedRing(count: number, cleft: number, turn: number, pointed = false): Path {
  const apart = 360 / count;
  return around(count, turn).flatMap((heading) => [
    corner(step(ORIGIN, heading - apart / 2, cleft)),
    ...(pointed
      ? [step(ORIGIN, heading, 1.2 - cleft * 1.25)]
      : SIDES.map((side) => step(ORIGIN, heading + side * apart * 0.36, 0.55))),
  ]);
}

/** Rings of petals around the origin, one unit across and seen face on. */
export function rosette({ petal, center, random }: Flower, form: Rosette, pose: Pose): Part {
  const { shape, count, breadth, whorls = 1 } = form;
  const turn = random.jitter(40);
  if (isSpeck(pose)) {
    return [
      petalMark(
        [lobedRing(Math.min(count, 8), breadth < 0.6 ? 0.24 : 0.2, turn, breadth < 0.6)],
        petal,
        pose,
      ),
    ];
  }
  const outline = symmetric(PETALS[shape]);
  const inWhorl = Math.ceil(count / whorls);
  const veins = [-0.55, 0, 0.55].map((side) => [
    point(0, 0.15),
    point(side, 0.5),
    point(side * 0.8, 0.8),
  ]);

  return series(whorls, (_, whorl) => {
    const color = darker(petal, (whorls - 1 - whorl) * 0.035);
    const seats = around(
      Math.min(inWhorl, count - whorl * inWhorl),
      turn + (whorl * 180) / inWhorl + (whorl > 1 ? 14 : 0),
    ).map((heading) =>
      placing({
        heading: heading + random.jitter(4),
        scale: 0.5 * (1 - whorl ** 2 * 0.07) * random.between(0.95, 1.03),
        squeeze: breadth / 2,
      }),
    );
    const petals = seats.map((seat) => outline.map(seat));
    if (!isLarge(pose)) return [petalMark(petals, color, pose)];
    const overlapping = breadth > 0.6 && pose.prominence > 0.4;
    return [
      ...(overlapping
        ? petals.map((one) => petalMark([one], color, pose))
        : [petalMark(petals, color, pose)]),
      lines(
        seats.flatMap((seat) =>
          (overlapping ? veins : veins.slice(1, 2)).map((vein) => vein.map(seat)),
        ),
        darker(mix(color, center, 0.3), 0.4),
        { rounded: true, opacity: 0.35 },
      ),
    ];
  }).flat();
}

/** Tips a face away from the viewer, and sets it at a height above the stalk. */
export function tilted(face: Part, depth: number, height: number): Part {
  return warp(face, ({ x, y }) => point(x, height + y * depth));
}
