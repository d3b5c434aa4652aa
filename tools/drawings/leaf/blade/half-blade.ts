import type { LeafTraits } from '../../../catalogue/traits';
import type { Path, Random } from '../../canvas';

/** The right half of a blade whose midrib runs up from the origin for one unit. */
export interface HalfBlade {
  /** From base to tip. */
  edge: Path;
  /** Main veins, thick enough to taper. These and the veins are knots for a `rounded` mark. */
  ribs: Path[];
  veins: Path[];
  bristles?: Path[];
  lobed?: boolean;
}

export interface Cut {
  leaf: LeafTraits;
  random: Random;
  /** Which half this will become: -1 for the left, 1 for the right. */
  side: number;
  /** About how much of the picture's height the blade fills. Small blades get less detail. */
  prominence: number;
}

export type Cutter = (cut: Cut) => HalfBlade;

/** The least prominence at which each kind of detail can still be seen. */
export const SHOWS = { midrib: 0.07, teeth: 0.12, veins: 0.17, relief: 0.3, veinlets: 0.6 };
