import { boundsOf, fit, FRAME, place, point, wash, writeSvg, type Part } from '../../canvas';
import type { Sitter } from '../sitter';
import { FIGURE_UNITS } from './figures';
import { ground } from './ground';

/** A small figure must be found, and a large one must not outshine the plant. */
export const FIGURE_COLORS = { small: '#8e4630', large: '#d9cdae' };
const LARGE_FIGURE = 0.2 * FRAME;
const ELBOW_ROOM = 50;
const LEAST_GROUND = 0.24 * FRAME;
const FRAMING = { margin: 0.04, foot: 0.045 };

/** How far to the left the plant reaches below a given height. */
function leftEdgeBelow(plant: Part, height: number): number {
  let edge = 0;
  for (const { paths } of plant) {
    for (const path of paths) {
      for (const { x, y } of path) if (y < height && x < edge) edge = x;
    }
  }
  return edge;
}

/** Frames a plant on its ground. The figure is at the left, clear of the gallery's leaf inset. */
export function stage(plant: Part, { figure, feet, height, width, form, random }: Sitter): string {
  const stature = (figure.feet / feet) * height;
  const isLarge = stature > LARGE_FIGURE || figure.feet <= 1;
  const breadth = stature * figure.clearance;
  const beside = leftEdgeBelow(plant, stature) - (isLarge ? 0.5 * breadth : breadth + ELBOW_ROOM);
  const at = point(Math.min(beside, -0.3 * width), 0);
  const standing = place(
    [wash(figure.outlines, FIGURE_COLORS[isLarge ? 'large' : 'small'], { rounded: true })],
    { at, scale: stature / FIGURE_UNITS },
  );
  const reach = Math.max(LEAST_GROUND, width / 2);
  const left = Math.min(-reach, boundsOf(standing).left - ELBOW_ROOM);
  // A mat is seen from above, on a patch of its own.
  const strip = form === 'mat' ? [] : ground(left, reach, random);
  return writeSvg(fit([...strip, ...standing, ...plant], FRAMING).part);
}
