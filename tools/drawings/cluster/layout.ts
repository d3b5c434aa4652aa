import {
  GOLDEN_ANGLE,
  lerp,
  lines,
  ORIGIN,
  radians,
  series,
  step,
  type Mark,
  type Path,
  type Point,
} from '../canvas';

export const DOWN = 180;
/** Just long enough to outlast rounding in the smallest unit. */
const DOT_LENGTH = 0.011;

/** A line from the origin that turns from one heading to another, most quickly near its start. */
export function sweep(length: number, from: number, to: number, knots = 9): Path {
  let at = ORIGIN;
  const onward = series(knots - 1, (share) => {
    at = step(at, lerp(to, from, (1 - share) ** 2), length / (knots - 1));
    return at;
  });
  return [ORIGIN, ...onward];
}

export interface Spot {
  heading: number;
  /** From 0 at the center to 1 at the rim. */
  out: number;
}

/** Spots spread evenly over a disk like a sunflower's seeds, the outermost first. */
export const sunflower = (count: number): Spot[] =>
  series(count, (_, index) => ({
    heading: index * GOLDEN_ANGLE,
    out: Math.sqrt((index + 0.4) / count),
  })).reverse();

/** The same on the near side of a ball, where they crowd toward the rim. */
export const overBall = (count: number): Spot[] =>
  sunflower(count).map(({ heading, out }) => ({ heading, out: Math.sin(radians(out * 84)) }));

/** Evenly spaced headings across an arc that is centered on straight up. */
export const fanned = (count: number, arc: number): number[] =>
  series(count, (share) => (share - 0.5) * arc);

/** Evenly spaced headings all the way around. */
export const around = (count: number, first = 0): number[] =>
  series(count, (_, index) => first + (360 * index) / count);

/** A straight hair, spine or filament. */
export const ray = (from: Point, heading: number, length: number): Path => [
  from,
  step(from, heading, length),
];

/** Round dots of a line weight: the smallest way to write many of them. */
export const dots = (centers: Point[], color: string, weight: number): Mark =>
  lines(
    centers.map((center) => ray(center, 45, DOT_LENGTH)),
    color,
    { weight: Math.round(weight) },
  );
