import { bisectLeft } from 'd3-array';
import { curveCatmullRom, type CurveFactory } from 'd3-shape';
import {
  between,
  clamp,
  corner,
  distance,
  headingOf,
  ORIGIN,
  point,
  series,
  step,
  type Path,
  type Point,
} from './geometry';

const SAMPLES_PER_SPAN = 6;

/** Runs a d3 curve with a pen that records points, so that the result can be bent and measured. */
function trace(factory: CurveFactory, knots: Path, samples: number): Path {
  const traced: Path = [];
  const visit = (x: number, y: number) => void traced.push(point(x, y));
  const pen = {
    moveTo: visit,
    lineTo: visit,
    closePath() {},
    bezierCurveTo(x1: number, y1: number, x2: number, y2: number, x3: number, y3: number) {
      const start = traced.at(-1) ?? ORIGIN;
      for (let sample = 1; sample <= samples; sample++) {
        const share = sample / samples;
        visit(cubic(start.x, x1, x2, x3, share), cubic(start.y, y1, y2, y3, share));
      }
    },
  };
  const line = factory(pen as unknown as CanvasRenderingContext2D);
  line.lineStart();
  for (const { x, y } of knots) line.point(x, y);
  line.lineEnd();
  return traced;
}

function cubic(start: number, first: number, second: number, end: number, share: number): number {
  const rest = 1 - share;
  return (
    rest * rest * (rest * start + 3 * share * first) +
    share * share * (3 * rest * second + share * end)
  );
}

/** A smooth line through every knot, which turns a corner only at the sharp ones. */
export function curve(knots: Path, samples = SAMPLES_PER_SPAN): Path {
  const path = knots.slice(0, 1);
  let runStart = 0;
  knots.forEach((knot, index) => {
    if (index === 0 || (!knot.sharp && index < knots.length - 1)) return;
    const run = trace(curveCatmullRom, knots.slice(runStart, index + 1), samples);
    path.push(...run.slice(1, -1), knot);
    runStart = index;
  });
  return path;
}

/** Three knots from one point to another, bulging to the right by a share of their distance. */
export function bowKnots(from: Point, to: Point, bulge: number): Path {
  const middle = step(between(from, to), headingOf(from, to) + 90, bulge * distance(from, to));
  return [corner(from), middle, corner(to)];
}

/** A gentle arc through `bowKnots`. */
export const bow = (from: Point, to: Point, bulge: number, samples?: number): Path =>
  curve(bowKnots(from, to, bulge), samples);

/** A place on a path and the way that the path runs there. It can be spread into a placement. */
export interface Station {
  at: Point;
  heading: number;
}

export const lengthOf = (path: Path): number =>
  path.reduce((sum, at, index) => sum + distance(path[index - 1] ?? at, at), 0);

/** Measures a path once, and then finds the station at any share of its length. */
export function along(path: Path): (share: number) => Station {
  let length = 0;
  const distances = path.map(
    (at, index) => (length += distance(path[Math.max(0, index - 1)] ?? at, at)),
  );
  return (share) => {
    // Starting just past zero skips any points that repeat the first.
    const reach = clamp(share, Number.EPSILON, 1) * length;
    const index = bisectLeft(distances, reach);
    const [from, to, start = 0] = [path[index - 1], path[index], distances[index - 1]];
    if (!from || !to) return { at: path[0] ?? ORIGIN, heading: 0 };
    return {
      at: between(from, to, (reach - start) / distance(from, to)),
      heading: headingOf(from, to),
    };
  };
}

/** A cubic Bézier curve, for outlines whose direction at each end matters. */
export const bezier = (start: Point, first: Point, second: Point, end: Point, samples = 16): Path =>
  series(samples + 1, (share) =>
    point(
      cubic(start.x, first.x, second.x, end.x, share),
      cubic(start.y, first.y, second.y, end.y, share),
    ),
  );
