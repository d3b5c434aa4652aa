import { groups, max, sort } from 'd3-array';
import { along, clamp, headingOf, lerp, point, series, sideOf, type Point } from '../../canvas';
import { grows, isConifer, isShrub, type Sitter } from '../sitter';
import { branch, centroid, fork, type Growth } from './branching';
import type { Limb } from './paint-wood';

const WHORLS = 9;

export function girthOf(sitter: Sitter): number {
  const girth = 0.016 * sitter.height + 0.042 * sitter.width;
  return grows(sitter, 'massive') ? girth + 0.025 * sitter.height : girth;
}

function growthOf(sitter: Sitter, girth: number, tips: Point[]): Growth {
  return {
    twigWidth: girth / Math.sqrt(tips.length),
    crook: grows(sitter, 'crooked') ? 0.3 : 0.11,
    run: isShrub(sitter) ? 0.48 : 0.42,
    random: sitter.random,
  };
}

/** A trunk that leaves the ground upright, and may wander higher up. */
export function trunk(sitter: Sitter, top: number, tipShare: number): Limb {
  const sway = top * (grows(sitter, 'crooked') ? 0.045 : 0.007);
  const baseWidth = girthOf(sitter);
  return {
    spine: series(top > 4 * baseWidth ? 7 : 4, (share, index) =>
      point(index < 3 ? 0 : sitter.random.jitter(sway), top * share ** 1.3),
    ),
    baseWidth,
    tipWidth: baseWidth * tipShare,
    flare: grows(sitter, 'buttressed') ? 1.3 : 0.5,
  };
}

/** A trunk that dissolves into limbs, as an oak's or an elm's does. */
export function forkedTrunk(sitter: Sitter, tips: Point[], forkHeight: number): Limb[] {
  const bole = trunk(sitter, forkHeight, 0.8);
  const crotch = along(bole.spine)(1 - (0.3 * bole.baseWidth) / forkHeight);
  return [bole, ...fork(crotch, tips, growthOf(sitter, 1.02 * bole.baseWidth, tips))];
}

/** A trunk that runs to the top of the tree, with side limbs all the way up. */
export function leaderTrunk(sitter: Sitter, tips: Point[], lowestLimb: number): Limb[] {
  const top = max(tips, ({ y }) => y) ?? sitter.height;
  const leader = trunk(sitter, top, 0.16);
  const stationAt = along(leader.spine);
  const climb = isConifer(sitter) ? 0.25 : 0.8;
  const growth = growthOf(sitter, 1.1 * leader.baseWidth, tips);
  const sides = groups(
    tips,
    ({ x, y }) => Math.sign(x) * (WHORLS + Math.round(((y - climb * Math.abs(x)) / top) * WHORLS)),
  );
  const limbs = sides.flatMap(([side, carried]) => {
    const { x, y } = centroid(carried);
    const { at } = stationAt(Math.max(lowestLimb, y - climb * Math.abs(x) - 0.03 * top) / top);
    return branch({ at, heading: Math.sign(side) * lerp(110, 30, climb) }, carried, growth);
  });
  return [leader, ...limbs];
}

export interface Stool {
  stems: number;
  /** The width that all the stems would make as one trunk. */
  girth: number;
  footprint: number;
}

/** Several stems from the ground, each carrying its own slice of the crown. */
export function groundStems(
  sitter: Sitter,
  tips: Point[],
  { stems, girth, footprint }: Stool,
): Limb[] {
  const belowGround = point(0, -footprint);
  const fanned = sort(tips, (tip) => headingOf(belowGround, tip));
  const count = clamp(stems, 1, tips.length);
  const growth = growthOf(sitter, girth, tips);
  return series(count, (share, index) => {
    const carried = fanned.slice(
      (index * tips.length) / count,
      ((index + 1) * tips.length) / count,
    );
    const at = point((share - 0.5) * footprint, -sitter.random.between(0, 12));
    return branch({ at, heading: 0 }, carried, growth);
  }).flat();
}

/** A mangrove's roots, which arch from the trunk to the mud. */
export function stiltRoots({ width, random }: Sitter, top: number): Limb[] {
  return series(14, (share, index) => {
    const start = top * random.between(0.3, 1);
    const reach = sideOf(index) * width * lerp(0.04, 0.27, share);
    const arch = (from: Point, to: number, baseWidth: number): Limb => ({
      spine: [from, point(lerp(from.x, to, 0.8), 0.85 * from.y), point(to, random.jitter(16))],
      baseWidth,
      tipWidth: 10,
    });
    return [
      arch(point(0, start), reach, 24),
      arch(point(0.8 * reach, 0.5 * start), reach * random.between(1.2, 1.5), 14),
    ];
  }).flat();
}
