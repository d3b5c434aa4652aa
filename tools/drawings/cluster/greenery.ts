import type { LeafType } from '../../catalogue/traits';
import {
  clamp,
  curve,
  FOLIAGE,
  mix,
  PAPER,
  place,
  stem,
  sunlit,
  twigColor,
  WOOD,
  type Part,
  type Path,
  type Point,
  type Subject,
} from '../canvas';
import { foliagePart } from '../leaf';
import { usualLength } from '../leaf/specimen';

/** Foliage that comes as a length of twig, not as one leaf. */
const SHOOTS: LeafType[] = [
  'bundle',
  'flat',
  'four-sided',
  'tuft',
  'two-ranked',
  'scale',
  'spray',
  'awl',
  'heath',
  'jointed',
  'leafless',
];
/** Leaves that grow far from the flowers and dwarf them. */
const FRONDS: LeafType[] = ['fan', 'feather', 'sword'];
/** Foliage is paled toward the paper, so that the fruit or flower stands before it. */
const PALING = 0.14;
/** In inches. Beside a cluster smaller than this, leaves are drawn larger, so that it looks small. */
const SMALL_CLUSTER = 1;

export const hasShoots = ({ leaf }: Subject): boolean => SHOOTS.includes(leaf.type[0]);
export const hasFronds = ({ leaf }: Subject): boolean => FRONDS.includes(leaf.type[0]);
export const isCactus = ({ leaf }: Subject): boolean => leaf.type[0] === 'spines';

export type Leafing = 'bare' | 'young' | 'full';

/** What a cluster grows from. Its stalks pass before the foliage and behind the wood. */
export interface Bearer {
  foliage: Part;
  wood: Part;
}

/** The makings of a `Bearer`. */
export interface Greenery {
  paired: boolean;
  /** The foliage is so finely divided that one piece is enough. */
  intricate: boolean;
  twig(knots: Path, stoutness?: number): Part;
  leaf(at: Point, heading: number, scale?: number): Part;
}

/** Greenery to suit a cluster `extent` units across, where a unit is so many `inches`. */
export function greeneryFor(
  subject: Subject,
  leafing: Leafing,
  extent: number,
  inches: number,
): Greenery {
  const color = FOLIAGE[subject.leaf.color];
  const young = leafing === 'young';
  const foliage =
    leafing === 'bare' || hasFronds(subject)
      ? []
      : foliagePart(subject, young ? sunlit(color, 0.3) : mix(color, PAPER, PALING));
  const trueShare = usualLength(subject.leaf) / inches / extent;
  const largest = extent > 2 && extent * inches < SMALL_CLUSTER ? 1.1 : 0.88;
  const share = young ? 0.5 : hasShoots(subject) ? 0.8 : clamp(trueShare, 0.55, largest);
  const width = extent * 0.042;
  const wood = hasFronds(subject) ? mix(color, WOOD.tan, 0.5) : twigColor(subject);
  return {
    paired: !hasShoots(subject) && (subject.leaf.arrangement[0] ?? 'alternate') !== 'alternate',
    intricate: subject.leaf.leaflets !== undefined,
    twig: (knots, stoutness = 1) =>
      stem(curve(knots, 4), width * stoutness, width * stoutness * 0.72, wood),
    leaf: (at, heading, scale = 1) =>
      place(foliage, { at, heading, scale: scale * share * extent }),
  };
}
