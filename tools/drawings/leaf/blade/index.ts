import type { LeafType } from '../../../catalogue/traits';
import { warp, type Part } from '../../canvas';
import type { Sitter } from '../specimen';
import type { Cutter } from './half-blade';
import { leafletCutter } from './leaflet';
import { thumbed } from './mitten';
import { paintBlade } from './paint-blade';
import { palmateLobed } from './palmate-lobed';
import { pinnateLobed } from './pinnate-lobed';
import { tipLobed } from './tip-lobed';
import { tulip } from './tulip';

export type { Cutter };

const CUTTERS: Partial<Record<LeafType, Cutter>> = {
  'pinnate-lobed': pinnateLobed,
  'palmate-lobed': palmateLobed,
  'tip-lobed': tipLobed,
  tulip,
  mitten: thumbed,
};

/** How far the tip may swing to one side, as a share of the blade's length. */
const SWAY = 0.06;

/** One blade or leaflet, a unit long, rising from the origin. */
export function blade(
  sitter: Sitter,
  prominence: number,
  cutter = CUTTERS[sitter.leaf.type[0]] ?? leafletCutter(sitter.leaf),
): Part {
  const { leaf, random } = sitter;
  const half = (side: number) => cutter({ leaf, random, side, prominence });
  const sway = random.jitter(SWAY);
  return warp(paintBlade(half(-1), half(1), sitter, prominence), ({ x, y, sharp }) => ({
    x: x + sway * y * y,
    y,
    sharp,
  }));
}
