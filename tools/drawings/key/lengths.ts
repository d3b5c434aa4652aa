import {
  boundsOf,
  lines,
  place,
  point,
  symmetric,
  wash,
  WEIGHT,
  type Part,
  type Path,
} from '../canvas';
import { oneLeaf } from './leaves';
import type { Icons } from './typical';

/** In inches. */
const PHONE = { length: 6, width: 2.9, corner: 0.5, bezel: 0.17, gap: 0.5 };
const CASE = '#555c60';
const SCREEN = '#dde6e4';
const STALK = 0.08;

function slab(inset: number): Path {
  const [side, foot, top] = [PHONE.width / 2 - inset, inset, PHONE.length - inset];
  const bend = 2 * (PHONE.corner - inset);
  return symmetric([
    point(side - bend, foot),
    point(side, foot),
    point(side, foot + bend),
    point(side, top - bend),
    point(side, top),
    point(side - bend, top),
  ]);
}

function besidePhone(length_in: number): Part {
  const leaf = oneLeaf({ length_in, ratio: 1.9, stalk: STALK });
  const speaker = symmetric([point(0.3, PHONE.length - 0.5)]);
  return [
    wash([slab(0)], CASE, { rounded: true }),
    wash([slab(PHONE.bezel)], SCREEN, { rounded: true }),
    lines([speaker], CASE, { weight: 3 * WEIGHT.bold }),
    ...place(leaf, {
      at: point(PHONE.width / 2 + PHONE.gap - boundsOf(leaf).left, -STALK * length_in),
    }),
  ];
}

export const leafLength: Icons<'leaf_length'> = () => ({
  under_1: besidePhone(0.85),
  from_1_to_2: besidePhone(1.7),
  from_2_to_4: besidePhone(3.2),
  from_4_to_8: besidePhone(6),
  over_8: besidePhone(11),
});
