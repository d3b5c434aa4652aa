import {
  between,
  corner,
  headingOf,
  lerp,
  point,
  reversed,
  series,
  step,
  type Path,
  type Point,
} from './geometry';

const ELLIPSE_POINTS = 32;

/** Eight points are enough, and much smaller, in a mark that is `rounded`. */
export const ellipse = (
  center: Point,
  radiusX: number,
  radiusY = radiusX,
  points = ELLIPSE_POINTS,
): Path =>
  series(points, (_, index) => {
    const angle = (2 * Math.PI * index) / points;
    return point(center.x + Math.sin(angle) * radiusX, center.y + Math.cos(angle) * radiusY);
  });

/** The outline of a band along a spine. `widthAt` is given each point's share of the spine. */
export function ribbon(spine: Path, widthAt: (share: number) => number): Path {
  const last = spine.length - 1;
  const edge = (turn: number) =>
    spine.map((at, index) => {
      const heading = headingOf(spine[index - 1] ?? at, spine[index + 1] ?? at);
      const edgePoint = step(at, heading + turn, widthAt(index / last) / 2);
      return index === 0 || index === last ? corner(edgePoint) : edgePoint;
    });
  return [...edge(-90), ...reversed(edge(90))];
}

export const taper = (spine: Path, baseWidth: number, tipWidth: number): Path =>
  ribbon(spine, (share) => lerp(baseWidth, tipWidth, share));

/** A shape pointed at both ends, for a `rounded` mark: a needle, a bud or a distant leaf. */
export function lens(base: Point, tip: Point, width: number, widestAt = 0.5): Path {
  const waist = between(base, tip, widestAt);
  const heading = headingOf(base, tip);
  return [
    corner(base),
    step(waist, heading - 90, width),
    corner(tip),
    step(waist, heading + 90, width),
  ];
}

/** A thorn, tooth or bristle. */
export function spike(base: Point, heading: number, length: number, width: number): Path {
  return [
    step(base, heading - 90, width / 2),
    step(base, heading, length),
    step(base, heading + 90, width / 2),
  ].map(corner);
}
