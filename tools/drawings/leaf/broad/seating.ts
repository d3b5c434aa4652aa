import { has } from '../../canvas';
import type { LeafTraits } from '../../../catalogue/traits';
import { ratioOf } from '../blade/outline';
import { usualLength } from '../specimen';

/** How leaves sit along a twig. */
interface Seating {
  /** Each leaf at a node: its share of the turn from the twig, and its size. */
  seats: [turn: number, scale: number][];
  /** Between nodes, in leaf widths. */
  gap: number;
  /** The turn from the twig at the lowest node and at the highest, in degrees. */
  turns: [number, number];
  /** Whether the nodes take the two sides by turns. */
  zigzag?: boolean;
}

const SEATINGS = {
  alternate: { seats: [[1, 1]], gap: 0.74, turns: [64, 27], zigzag: true },
  opposite: {
    seats: [
      [1, 1],
      [-1, 0.96],
    ],
    gap: 1.55,
    turns: [64, 36],
  },
  whorled: {
    seats: [
      [1, 1],
      [-1, 1],
      [0.28, 0.78],
    ],
    gap: 1.9,
    turns: [78, 54],
  },
  tufted: {
    seats: [
      [1.5, 0.72],
      [0.45, 0.66],
      [1, 1],
    ],
    gap: 1.5,
    turns: [66, 30],
    zigzag: true,
  },
  crowded: { seats: [[1, 1]], gap: 0.42, turns: [94, 14], zigzag: true },
} satisfies Record<string, Seating>;

/** In inches. Clustered leaves below this size tuft each node; larger ones crowd the twig's end. */
const TUFTED_BELOW = 1.2;
/** Broader leaves would hide each other in a tuft. */
const TUFTED_RATIO = 2;

export function seatingOf(leaf: LeafTraits): Seating {
  const [arrangement = 'alternate'] = leaf.arrangement;
  if (arrangement !== 'alternate' || !has(leaf, 'clustered') || leaf.leaflets)
    return SEATINGS[arrangement];
  if (usualLength(leaf) >= TUFTED_BELOW) return SEATINGS.crowded;
  return ratioOf(leaf) >= TUFTED_RATIO ? SEATINGS.tufted : SEATINGS.alternate;
}
