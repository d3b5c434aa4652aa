import { along, lerp, lines, series, sideOf, step, WEIGHT } from '../../canvas';
import type { Portrait } from '../foliage';
import { tipsOf } from '../foliage/clump';
import { paintLeaves, sprigs } from '../foliage/sprigs';
import { lit } from '../foliage/tones';
import { byDensity, isLeafless, type Sitter } from '../sitter';
import { paintWood } from '../wood/paint-wood';
import { groundStems } from '../wood/trunks';
import { fillEnvelope } from './envelope';

const TWIGS = 34;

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
    : paintLeaves(
        sitter,
        sprigs(sitter, byDensity(sitter, 380, 410, 440), (_, index) => sites[index % sites.length]),
      );
  return { part: [...paintWood(limbs, sitter.wood), ...greenery], flowerSites: tips };
}
