import { point, type Point } from './geometry';
import { boundsOf, warp, type Part } from './part';
import { FRAME } from './svg';

export interface Framing {
  /** Clear space on each side, as a share of the frame. */
  margin?: number;
  /** Clear space below, where it differs. */
  foot?: number;
  /** Stands the part on the foot of the frame, rather than centering it. */
  grounded?: boolean;
  /** Keeps the part whole when the picture is cropped to a circle. */
  withinCircle?: boolean;
}

export interface Fitted {
  /** In frame units, ready for `writeSvg`. */
  part: Part;
  /** Frame units to one unit of the original. */
  scale: number;
}

const MARGIN = 0.06;
const CIRCLE_RADIUS = 0.49 * FRAME;

function reachFrom(center: Point, part: Part): number {
  let squared = 0;
  for (const path of part.flatMap(({ paths }) => paths)) {
    for (const { x, y } of path)
      squared = Math.max(squared, (x - center.x) ** 2 + (y - center.y) ** 2);
  }
  return Math.sqrt(squared);
}

/** Scales a part of any size to fill the frame. */
export function fit(part: Part, framing: Framing = {}): Fitted {
  const { margin = MARGIN, foot = margin, grounded, withinCircle } = framing;
  const { left, right, bottom, top } = boundsOf(part);
  const center = point((left + right) / 2, (bottom + top) / 2);
  const room = { width: FRAME * (1 - 2 * margin), height: FRAME * (1 - margin - foot) };
  const scale = Math.min(
    room.width / (right - left),
    room.height / (top - bottom),
    withinCircle ? CIRCLE_RADIUS / reachFrom(center, part) : Infinity,
  );
  const middle = FRAME * (1 - foot) - (grounded ? (top - bottom) * scale : room.height) / 2;
  const half = FRAME / 2;
  const toFrame = ({ x, y, sharp }: Point) => ({
    x: half + (x - center.x) * scale,
    y: middle - (y - center.y) * scale,
    sharp,
  });
  return { part: warp(part, toFrame), scale };
}
