import type { LeafTraits } from '../../catalogue/traits';
import { ACCENT, has, mix, WOOD } from '../canvas';
import type { Sitter } from './specimen';

export const WAX = '#dfe8dc';
/** The pink of petals is too pale for a leaf. */
const FALL_PINK = '#d9766c';
const STALK = '#b5ad5e';

const UNDERSIDES: Partial<Record<LeafTraits['underside'][number], [tint: string, share: number]>> =
  {
    pale: ['#c6d4c0', 0.62],
    'white-felt': ['#e2e4d8', 0.82],
    rusty: ['#b57c42', 0.85],
  };

export const stalkColor = ({ leaf, color }: Sitter): string =>
  has(leaf, 'red-stalk') ? WOOD.red : mix(color, STALK, 0.6);

export interface SecondColor {
  color: string;
  /** What the color stands for, in the caption's words. */
  shows: string;
}

/** The color most worth a second leaf: a striking underside, else the fall, else a pale underside. */
export function secondColor({ leaf, color }: Sitter): SecondColor | undefined {
  const [usual = 'green', next] = leaf.underside;
  const surface = usual === 'pale' && next === 'white-felt' ? next : usual;
  const tint = UNDERSIDES[surface];
  const underside = tint && { color: mix(color, ...tint), shows: 'the underside' };
  const fall = leaf.autumn && {
    color: leaf.autumn === 'pink' ? FALL_PINK : ACCENT[leaf.autumn],
    shows: 'fall color',
  };
  return surface === 'pale' ? (fall ?? underside) : (underside ?? fall);
}
