import {
  bezier,
  clamp,
  curve,
  lerp,
  point,
  series,
  spike,
  step,
  wash,
  WEIGHT,
  type Part,
  type Point,
} from '../../canvas';
import type { Portrait } from '../foliage';
import { lit } from '../foliage/tones';
import { grows, leafLength, type Sitter } from '../sitter';
import { paintWood, type Limb } from '../wood/paint-wood';
import { forkedTrunk } from '../wood/trunks';
import { skirt } from './skirt';

/** From the back of a rosette to its front, where the leaves point at the eye. */
const RANKS = [
  { light: -0.42, length: 1 },
  { light: -0.12, length: 0.95 },
  { light: 0.12, length: 0.75 },
  { light: 0.32, length: 0.48 },
];
const BRANCHED_HEADS = 12;
const MOST_STEMS = 5;

function rosette({ green, leaf, random }: Sitter, center: Point, radius: number): Part {
  const breadth = Math.max(16, radius * clamp(2 / (leaf.ratio ?? 18), 0.04, 0.12));
  return RANKS.map(({ light, length }) => {
    const swords = series(Math.round(clamp(radius / 12, 11, 26) * length), (share) =>
      spike(
        center,
        lerp(-128, 128, share) + random.jitter(8),
        radius * length * random.between(0.85, 1.08),
        1.4 * breadth,
      ),
    );
    return wash(swords, lit(green, light), { stroke: lit(green, -0.5), weight: WEIGHT.hair });
  });
}

/** A trunk that forks again and again into arms that hardly thin. */
function branched(sitter: Sitter, radius: number): { limbs: Limb[]; heads: Point[] } {
  const { width, height, plant, random } = sitter;
  const foot = height * clamp(plant.bare_trunk ?? 0.3, 0.15, 0.6);
  const heads = series(BRANCHED_HEADS, (share, index) => {
    const { x, y } = step(
      point(0, 0),
      lerp(-76, 76, share),
      index % 2 ? random.between(0.62, 0.8) : 1,
    );
    return point(x * (width / 2 - 0.5 * radius), foot + y * (height - foot - radius));
  });
  const stout = (girth: number) => 1.1 * girth + 36;
  const limbs = forkedTrunk(sitter, heads, 0.85 * foot).map((limb) => ({
    ...limb,
    baseWidth: stout(limb.baseWidth),
    tipWidth: stout(limb.tipWidth),
  }));
  return { limbs, heads };
}

function clustered({ width, height, plant, random }: Sitter, radius: number) {
  const stems = Math.min(MOST_STEMS, plant.stems ?? 1);
  const reach = Math.max(1.1 * radius, width / 2 - radius);
  const heads = series(stems, (share, index) =>
    index === 0
      ? point(stems === 2 ? -0.5 * reach : random.jitter(40), height - radius)
      : point((index % 2 ? 1 : -1) * reach, (height - radius) * lerp(0.85, 0.45, share)),
  );
  const girth = clamp(0.32 * radius, 60, 150);
  const limbs = heads.map((top) => ({
    spine: bezier(
      point(0.25 * top.x, 0),
      point(0.25 * top.x, 0.3 * top.y),
      point(top.x, 0.5 * top.y),
      top,
      5,
    ),
    baseWidth: girth,
    tipWidth: 0.85 * girth,
    flare: 0.4,
  }));
  return { limbs, heads };
}

/** Rosettes of swords on stout stems. */
export function yucca(sitter: Sitter): Portrait {
  const isBranched = grows(sitter, 'crooked');
  const crowding = (isBranched ? 2 * BRANCHED_HEADS : (sitter.plant.stems ?? 1)) ** 0.35;
  const radius = clamp(1.3 * leafLength(sitter), 160, (0.32 * sitter.height) / crowding);
  const { limbs, heads } = (isBranched ? branched : clustered)(sitter, radius);
  const crowns = heads.flatMap((center) => {
    const stem = limbs.find(({ spine }) => spine.at(-1)?.x === center.x);
    const thatch =
      stem && grows(sitter, 'skirt')
        ? skirt(curve(stem.spine), 1.5 * radius, 0.72 * radius, sitter.random)
        : [];
    return [...thatch, ...rosette(sitter, center, radius)];
  });
  return { part: [...paintWood(limbs, sitter.wood), ...crowns] };
}
