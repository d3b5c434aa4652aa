import type { Path } from './geometry';
import { darker, inked, lighter } from './palette';
import type { Gradient, Mark, Style } from './part';

/** Line weights, in a frame 2,000 units wide. */
export const WEIGHT = { hair: 2.5, fine: 4, outline: 6, bold: 10 };

/** Filled shapes with no outline. */
export const wash = (paths: Path[], fill: string | Gradient, style?: Style): Mark => ({
  paths,
  fill,
  ...style,
});

/** Filled shapes, outlined in a darker ink of their own color. */
export const solid = (paths: Path[], color: string, style?: Style): Mark =>
  wash(paths, color, { stroke: inked(color), weight: WEIGHT.outline, ...style });

export const lines = (paths: Path[], stroke: string, style?: Style): Mark => ({
  paths,
  stroke,
  weight: WEIGHT.fine,
  ...style,
});

/** A fill that models a round body, lit from the upper left. */
export const modeled = (color: string, depth = 0.3): Gradient => ({
  colors: [lighter(color, depth), color, darker(color, depth)],
});
