import { boxOf, ORIGIN, radians, type Box, type Path, type Point } from './geometry';

/** Evenly spaced colors along an axis, or else across each mark from upper left to lower right. */
export interface Gradient {
  colors: string[];
  axis?: [Point, Point];
}

export interface Style {
  /** A mark with a fill has closed paths. One without has open lines. */
  fill?: string | Gradient;
  stroke?: string;
  /** A `WEIGHT`. It is in frame units, so it stays the same however the part is scaled. */
  weight?: number;
  opacity?: number;
  /** Rounds off each point that is not sharp, cutting inside it: smooth shapes from few points. */
  rounded?: boolean;
}

/** Paths in one style, which become one SVG element. */
export interface Mark extends Style {
  paths: Path[];
}

/** Anything drawn, from a bud to a whole picture: marks from back to front. */
export type Part = Mark[];

export interface Placement {
  at?: Point;
  heading?: number;
  scale?: number;
  /** Scales the width alone: below 1 foreshortens, and below 0 flips. */
  squeeze?: number;
}

/** Moves every point of a part: to bend it, or to wrap it around a trunk. */
export function warp(part: Part, move: (at: Point) => Point): Part {
  const moveKeepingCorner = (at: Point) => {
    const moved = move(at);
    return at.sharp && !moved.sharp ? { x: moved.x, y: moved.y, sharp: true } : moved;
  };
  return part.map((mark) => {
    const paths = mark.paths.map((path) => path.map(moveKeepingCorner));
    if (typeof mark.fill !== 'object' || !mark.fill.axis) return { ...mark, paths };
    const [from, to] = mark.fill.axis;
    return { ...mark, paths, fill: { ...mark.fill, axis: [move(from), move(to)] } };
  });
}

/** A placement as a function, for single points and for `path.map`. */
export function placing({ at = ORIGIN, heading = 0, scale = 1, squeeze = 1 }: Placement) {
  const sin = Math.sin(radians(heading)) * scale;
  const cos = Math.cos(radians(heading)) * scale;
  return ({ x, y, sharp }: Point): Point => ({
    x: at.x + x * squeeze * cos + y * sin,
    y: at.y - x * squeeze * sin + y * cos,
    sharp,
  });
}

/** Sets down a part that was built with its base at the origin, pointing up. */
export const place = (part: Part, placement: Placement): Part => warp(part, placing(placement));

/**
 * Joins the marks that share a style, which keeps files small. Merged parts no longer hide each
 * other's lines, so merge those that do not overlap, or one layer at a time.
 */
export function merge(parts: Part[]): Part {
  const byStyle = new Map<string, Mark>();
  for (const mark of parts.flat()) {
    const fill = typeof mark.fill === 'object' ? JSON.stringify(mark.fill) : mark.fill;
    const style = `${fill} ${mark.stroke} ${mark.weight} ${mark.opacity} ${mark.rounded}`;
    const merged = byStyle.get(style);
    if (merged) merged.paths.push(...mark.paths);
    else byStyle.set(style, { ...mark, paths: [...mark.paths] });
  }
  return [...byStyle.values()];
}

export const boundsOf = (part: Part): Box => boxOf(part.flatMap(({ paths }) => paths));
