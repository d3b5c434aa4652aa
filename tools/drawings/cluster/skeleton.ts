import type { FruitTraits } from '../../catalogue/traits';
import {
  distance,
  placing,
  step,
  turnBetween,
  type Path,
  type Point,
  type Random,
  type Station,
} from '../canvas';
import { DOWN } from './layout';
import type { Unit } from './unit';

/** What a cluster is to hold, and how. */
export interface Plan {
  unit: Unit;
  count: number;
  posture?: FruitTraits['posture'];
  /** The distance between neighbors, where 1 has them touching. */
  spacing: number;
  random: Random;
}

/** Where one unit is joined to its stalk. */
export interface Seat extends Station {
  /** From -1 at the back of the cluster to 1 at the front. */
  depth: number;
}

/** A cluster's bare frame, growing from the origin. Its lines are knots for `rounded` marks. */
export interface Skeleton {
  axes: Path[];
  stalks: Path[];
  seats: Seat[];
}

/** The heading that a unit settles on under its own weight. */
export function settled({ unit, posture }: Plan, heading: number): number {
  const pull = unit.nods ? 0.72 : posture === 'hanging' ? 0.25 : 0;
  return heading + turnBetween(heading, DOWN) * pull;
}

/** A stalk that bends to meet its unit in line. */
export const stalkTo = (from: Point, { at, heading }: Station): Path => [
  from,
  step(at, heading, -0.42 * distance(from, at)),
  at,
];

export const joined = (skeletons: Skeleton[]): Skeleton => ({
  axes: skeletons.flatMap(({ axes }) => axes),
  stalks: skeletons.flatMap(({ stalks }) => stalks),
  seats: skeletons.flatMap(({ seats }) => seats),
});

export function moved({ axes, stalks, seats }: Skeleton, at: Point, heading = 0): Skeleton {
  const move = placing({ at, heading });
  return {
    axes: axes.map((path) => path.map(move)),
    stalks: stalks.map((path) => path.map(move)),
    seats: seats.map((seat) => ({ ...seat, at: move(seat.at), heading: seat.heading + heading })),
  };
}
