import type { Part } from '../canvas';

/** How one fruit or flower is seen in its cluster. */
export interface Pose {
  /** The way that it will point, by which it knows where the light and the ground are. */
  heading: number;
  /** From 0, seen from the side, to 1, turned toward the viewer. */
  facing: number;
  /** Roughly its share of the picture's width. */
  prominence: number;
  index: number;
}

/** One fruit or flower, to be repeated. Its measures are shares of its recorded size. */
export interface Unit {
  /** Draws it rising from the origin. */
  draw(pose: Pose): Part;
  width: number;
  /** How far it reaches from its stalk, where that is not 1. */
  length?: number;
  stalk: number;
  /** It hangs from its stalk, however the cluster is held. */
  nods?: boolean;
  /** The most that one picture can show clearly. */
  most?: number;
  /** It draws its own group, so it is set down only once. */
  grouped?: boolean;
  /** Lone ones are shown along a twig, however large they are. */
  scattered?: boolean;
  /** An enlargement would show nothing more. */
  plain?: boolean;
}

export const reachOf = ({ length = 1 }: Unit): number => length;

/** The room that a unit needs among others. */
export const girthOf = (unit: Unit): number =>
  Math.sqrt(unit.width * Math.max(unit.width, reachOf(unit)));

/** Flat faces overlap their neighbors, where round bodies only touch. */
export const packingOf = (unit: Unit): number => (reachOf(unit) < unit.width / 3 ? 0.78 : 1);

/** Too small to show more than a shape and a color. */
export const isSpeck = ({ prominence }: Pick<Pose, 'prominence'>): boolean => prominence < 0.115;
/** Large enough to show veins and texture. */
export const isLarge = ({ prominence }: Pose): boolean => prominence > 0.27;

/** Picks an amount of detail by how large the unit appears. */
export const bySize = <T>(pose: Pose, speck: T, middling: T, large: T): T =>
  isSpeck(pose) ? speck : isLarge(pose) ? large : middling;
