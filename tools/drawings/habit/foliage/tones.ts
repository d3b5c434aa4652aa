import { point, shaded, sunlit, type Gradient, type Point } from '../../canvas';
import type { Sitter } from '../sitter';

/** A color in more sun, or in more shade when `light` is negative. */
export const lit = (color: string, light: number): string =>
  light < 0 ? shaded(color, -light) : sunlit(color, light);

const FALLOFF = 0.17;

/** One tone across a whole crown: brighter at the upper left, and dimmer at the lower right. */
export const crownTone = ({ green, width, height }: Sitter, light: number): Gradient => ({
  colors: [lit(green, light + FALLOFF), lit(green, light - FALLOFF)],
  axis: [point(-0.3 * width, 0.95 * height), point(0.3 * width, 0.2 * height)],
});

/** How much sun a place in the crown gets, from about 0 to 1. */
export const exposure = ({ width, height }: Sitter, { x, y }: Point): number =>
  0.1 + (0.7 * y) / height - (0.45 * x) / width;
