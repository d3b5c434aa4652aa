import {
  clamp,
  corner,
  has,
  lens,
  lerp,
  mirror,
  place,
  point,
  series,
  shaded,
  SIDES,
  solid,
  step,
  sunlit,
  wash,
  type Part,
} from '../../canvas';
import { withCloseUp } from '../beside';
import { WAX } from '../colors';
import { usualLength, type FoliageType, type Sitter } from '../specimen';
import { frond, type Build } from './frond';

const CORD: Build = {
  length: 40,
  width: 0.86,
  waist: 0.76,
  branchGap: 2.25,
  branchAngle: 31,
  disorder: 0.22,
  flare: 13,
};
const SPRAY: Build = {
  length: 31,
  width: 1.15,
  waist: 0.76,
  branchGap: 1.85,
  branchAngle: 44,
  disorder: 0.08,
  flare: 21,
};
const AWL: Build = {
  length: 32,
  width: 1.25,
  waist: 0.42,
  branchGap: 2.9,
  branchAngle: 32,
  disorder: 0.2,
  flare: 30,
};

/** A twig's tip: pairs of scales, each pair set crosswise to the last. */
function closeUp({ leaf, color }: Sitter, { flare, waist }: Build): Part {
  const side = lens(point(0.06, 0), step(point(0.14, 0), flare, 1.5), waist * 0.8, 0.55);
  const face = lens(point(0, 0.1), point(0, 1.45), waist * 0.95, 0.6);
  const marking = [corner(point(0.14, 0.45)), point(0.42, 0.7), corner(point(0.46, 1.05))];
  return series(5, (_, index) =>
    place(
      [
        solid([face], sunlit(color, 0.25), { rounded: true }),
        ...SIDES.map((hand) =>
          solid(
            [hand < 0 ? mirror(side) : side],
            hand < 0 ? sunlit(color, 0.08) : shaded(color, 0.12),
            { rounded: true },
          ),
        ),
        wash(has(leaf, 'banded') ? [marking, mirror(marking)] : [], WAX, { rounded: true }),
      ],
      { at: point(0, -index * 1.08), scale: lerp(0.85, 1, Math.min(1, index)) },
    ),
  ).flat();
}

const scaly = (build: Build): FoliageType => ({
  specimen(sitter) {
    const whole = place(frond(sitter, build, build.length, true), {
      heading: -8,
      scale: clamp(usualLength(sitter.leaf), 0.04, 0.5),
    });
    return {
      part: withCloseUp(whole, closeUp(sitter, build), 0.34, 24),
      notes: ['The tip of a twig is enlarged to show its tiny leaves.'],
    };
  },
  sample: (sitter) => frond(sitter, build, build.length * 0.7, false),
});

export const scale = scaly(CORD);
export const spray = scaly(SPRAY);
export const awl = scaly(AWL);
