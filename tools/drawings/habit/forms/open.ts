import {
  along,
  lerp,
  lines,
  series,
  sideOf,
  step,
  WEIGHT,
  type Part,
  type Station,
} from '../../canvas';
import type { Portrait } from '../foliage';
import { tipsOf } from '../foliage/clump';
import { bladeLength, paintLeaves, sprigs } from '../foliage/sprigs';
import { lit } from '../foliage/tones';
import { byDensity, isLeafless, type Sitter } from '../sitter';
import { paintWood } from '../wood/paint-wood';
import { groundStems } from '../wood/trunks';
import { fillEnvelope } from './envelope';

const TWIGS = 34;
/** Leaves of less than this true length are stippled, since any shape would overstate them. */
const TINY_LEAF = 17;
const STIPPLE_LIGHTS = [-0.34, -0.1, 0.16];

function stipple({ green, leaf, random }: Sitter, sites: Station[]): Part {
  const slender = leaf.type[0] === 'heath' || (leaf.ratio ?? 2) >= 4;
  const [length, weight] = slender ? [42, 13] : [15, 22];
  return STIPPLE_LIGHTS.map((light) =>
    lines(
      sites.flatMap(({ at, heading }) =>
        series(3, () => {
          const node = step(at, heading + random.jitter(32), random.between(-25, 85));
          return [node, step(node, heading + random.jitter(60), length)];
        }),
      ),
      lit(green, light),
      { weight },
    ),
  );
}

function leavesAt(sitter: Sitter, sites: Station[]): Part {
  if (bladeLength(sitter) < TINY_LEAF) return stipple(sitter, sites);
  return paintLeaves(
    sitter,
    sprigs(sitter, byDensity(sitter, 380, 410, 440), (_, index) => sites[index % sites.length]),
  );
}

/** A fan of bare stems with leaves only along the outer twigs, and sky between them. */
export function open(sitter: Sitter): Portrait {
  const { width, height, plant, green, random } = sitter;
  const tips = tipsOf(
    fillEnvelope(sitter, {
      profile: [0.75, 0.92, 1, 1, 0.96, 0.8, 0.5],
      foot: 0.2 * height,
      clumps: TWIGS,
      cover: 0.3,
      unevenness: 0.1,
      window: 1,
    }),
  );
  const limbs = groundStems(sitter, tips, {
    stems: Math.max(3, plant.stems ?? 6),
    girth: 52,
    footprint: 0.1 * width,
  });
  const twigs = limbs
    .filter(({ spine }) => tips.some(({ x }) => x === spine.at(-1)?.x))
    .map(({ spine }) => along(spine));
  const sites = series(4, (share, rank) =>
    twigs.map((stationAt, index) => {
      const { at, heading } = stationAt(lerp(1, 0.1, share));
      const outward = heading + (rank > 0 ? sideOf(rank + index) * random.between(30, 70) : 0);
      return { at: step(at, outward, rank > 0 ? 22 : 0), heading: outward };
    }),
  ).flat();
  const greenery = isLeafless(sitter)
    ? [-0.3, 0].map((light) =>
        lines(
          sites.map(({ at, heading }) => [
            step(at, heading + random.jitter(70), 90),
            at,
            step(at, heading + random.jitter(30), 130),
          ]),
          lit(green, light),
          { weight: WEIGHT.bold },
        ),
      )
    : leavesAt(sitter, sites);
  return { part: [...paintWood(limbs, sitter.wood), ...greenery], flowerSites: tips };
}
