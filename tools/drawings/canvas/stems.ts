import { lerp, step, headingOf, ORIGIN, radians, type Path } from './geometry';
import { solid, wash, WEIGHT } from './paint';
import { darker } from './palette';
import type { Part, Style } from './part';
import { taper } from './shapes';

/** The heading on which shadows fall. */
const AWAY_FROM_LIGHT = 135;
const SHADOW_WIDTH = 0.36;

export interface Stem {
  spine: Path;
  baseWidth: number;
  tipWidth: number;
}

function shadowOf({ spine, baseWidth, tipWidth }: Stem): Path {
  const across = headingOf(spine[0] ?? ORIGIN, spine.at(-1) ?? ORIGIN) + 90;
  const side = Math.cos(radians(across - AWAY_FROM_LIGHT)) < 0 ? -1 : 1;
  const shifted = spine.map((at, index) => {
    const width = lerp(baseWidth, tipWidth, index / (spine.length - 1));
    return step(at, across, (side * width * (1 - SHADOW_WIDTH)) / 2);
  });
  return taper(shifted, baseWidth * SHADOW_WIDTH, tipWidth * SHADOW_WIDTH);
}

/** Tapered twigs or stalks of one color, outlined, and shaded on the side away from the light. */
export function stems(list: Stem[], color: string, style?: Style): Part {
  const outlines = list.map(({ spine, baseWidth, tipWidth }) => taper(spine, baseWidth, tipWidth));
  return [
    solid(outlines, color, { weight: WEIGHT.fine, ...style }),
    wash(list.map(shadowOf), darker(color, 0.7), { opacity: 0.3, rounded: style?.rounded }),
  ];
}

export const stem = (spine: Path, baseWidth: number, tipWidth: number, color: string): Part =>
  stems([{ spine, baseWidth, tipWidth }], color);
