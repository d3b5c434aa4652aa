/** Drawings are built with y pointing up. A heading is in degrees, clockwise from straight up. */
export interface Point {
  x: number;
  y: number;
  /** Stays a corner when the path through it is smoothed. */
  sharp?: boolean;
}

export type Path = Point[];

export const point = (x: number, y: number, sharp = false): Point => ({ x, y, sharp });
export const corner = ({ x, y }: Point): Point => point(x, y, true);
export const ORIGIN = point(0, 0);

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
export const lerp = (from: number, to: number, share: number): number => from + (to - from) * share;
export { clamp } from 'es-toolkit';

export const GOLDEN_ANGLE = 137.5;

/** The shorter turn from one heading to another: clockwise is positive. */
export const turnBetween = (from: number, to: number): number =>
  ((((to - from) % 360) + 540) % 360) - 180;

/** Makes `count` things. `share` runs evenly from 0 to 1, and is ½ for a lone one. */
export function series<T>(count: number, make: (share: number, index: number) => T): T[] {
  const made: T[] = [];
  for (let index = 0; index < count; index++) {
    made.push(make(count === 1 ? 0.5 : index / (count - 1), index));
  }
  return made;
}

/** Right (1) and left (-1) by turns. */
export const sideOf = (index: number): number => (index % 2 === 0 ? 1 : -1);
export const SIDES = [-1, 1];

export const distance = (from: Point, to: Point): number =>
  Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);

export const headingOf = (from: Point, to: Point): number =>
  (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;

export const between = (from: Point, to: Point, share = 0.5): Point =>
  point(lerp(from.x, to.x, share), lerp(from.y, to.y, share));

/** The point reached by going `length` along a heading. */
export const step = (from: Point, heading: number, length: number): Point =>
  point(from.x + Math.sin(radians(heading)) * length, from.y + Math.cos(radians(heading)) * length);

export const mirror = (path: Path): Path => path.map(({ x, y, sharp }) => point(-x, y, sharp));
export const reversed = (path: Path): Path => [...path].reverse();

/** A whole outline from its right half, which runs from base to tip. */
export const symmetric = (half: Path): Path => [
  ...half,
  ...reversed(mirror(half.filter(({ x }) => x !== 0))),
];

export interface Box {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

export function boxOf(paths: Path[]): Box {
  const box = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const path of paths) {
    for (const { x, y } of path) {
      if (x < box.left) box.left = x;
      if (x > box.right) box.right = x;
      if (y < box.bottom) box.bottom = y;
      if (y > box.top) box.top = y;
    }
  }
  return box;
}
