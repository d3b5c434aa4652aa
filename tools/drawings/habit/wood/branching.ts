import { mean, min, sort } from 'd3-array';
import {
  between,
  distance,
  headingOf,
  point,
  step,
  turnBetween,
  type Point,
  type Random,
  type Station,
} from '../../canvas';
import type { Limb } from './paint-wood';

export interface Growth {
  /** The width of a limb that carries one tip. Width follows the square root of the tips carried. */
  twigWidth: number;
  /** How far a limb wanders, as a share of its length. */
  crook: number;
  /** How far toward its tips a limb runs before it forks. */
  run: number;
  random: Random;
}

export const centroid = (tips: Point[]): Point =>
  point(mean(tips, ({ x }) => x) ?? 0, mean(tips, ({ y }) => y) ?? 0);

/** Divides the tips to the left and right of a fork, and grows a limb toward each share. */
export function fork(from: Station, tips: Point[], growth: Growth): Limb[] {
  if (tips.length < 2) return branch(from, tips, growth);
  const fanned = sort(tips, (tip) => turnBetween(from.heading, headingOf(from.at, tip)));
  const split = Math.round(tips.length * growth.random.between(0.34, 0.66));
  return [fanned.slice(0, split), fanned.slice(split)].flatMap((share) =>
    branch(from, share, growth),
  );
}

/** One limb that heads for the middle of its tips, and forks until it has reached them all. */
export function branch(from: Station, tips: Point[], growth: Growth): Limb[] {
  if (tips.length === 0) return [];
  const { twigWidth, crook, run, random } = growth;
  const goal = centroid(tips);
  const heading = headingOf(from.at, goal);
  const setOff = from.heading + turnBetween(from.heading, heading) * (tips.length > 2 ? 0.35 : 0.7);
  const baseWidth = twigWidth * Math.sqrt(tips.length);
  const span = distance(from.at, goal);
  if (tips.length === 1) {
    return [
      {
        spine: [from.at, step(from.at, setOff, span / 2), goal],
        baseWidth,
        tipWidth: baseWidth / 2,
      },
    ];
  }
  const nearest = min(tips, (tip) => distance(from.at, tip)) ?? span;
  const length = Math.min(span * run * random.between(0.8, 1.2), 0.9 * nearest);
  const end = step(from.at, heading + random.jitter(50 * crook), length);
  const elbow = step(between(from.at, end, 0.66), heading + 90, random.jitter(crook * length));
  const onward = headingOf(elbow, end);
  const spine = [from.at, step(from.at, setOff, length / 3), elbow, end];
  return [
    { spine, baseWidth, tipWidth: 0.74 * baseWidth },
    ...fork({ at: step(end, onward, -baseWidth / 3), heading: onward }, tips, growth),
  ];
}
