import type { LeafTraits } from '../../catalogue/traits';
import { type Part, type Random, type Subject } from '../canvas';

/** A species as it is being drawn. */
export interface Sitter extends Subject {
  random: Random;
  /** The color of its foliage. */
  color: string;
}

export interface Specimen {
  /** In inches, unless it is `unmeasured`. */
  part: Part;
  notes: string[];
  /** The record gives no size for what is shown, so there can be no scale bar. */
  unmeasured?: boolean;
}

/** How one type of foliage is drawn. */
export interface FoliageType {
  /** The whole picture. */
  specimen(sitter: Sitter): Specimen;
  /** One leaf or small shoot of any size, lightly drawn, rising from the origin. */
  sample(sitter: Sitter): Part;
}

export const usual = ([least, most]: [number, number]): number => (least + most) / 2;
export const usualLength = (leaf: LeafTraits): number => usual(leaf.length_in ?? [1, 1]);

/** The middle of a range of counts, kept odd or even as its lower end is. */
export const usualCount = ([least, most]: [number, number]): number =>
  least + 2 * Math.round((most - least - 1) / 4);

/** A leaf that usually had three leaflets would have been recorded as trifoliate. */
export function leafletCount({ type, leaflets = [5, 5] }: LeafTraits): number {
  if (type[0] === 'trifoliate') return 3;
  return usualCount(leaflets) === 3 && leaflets[1] >= 5 ? 5 : usualCount(leaflets);
}
