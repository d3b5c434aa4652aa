import { along, bezier, lerp, lines, point, series, sideOf, step } from '../../canvas';
import type { Portrait } from '../foliage';
import { lit } from '../foliage/tones';
import type { Sitter } from '../sitter';
import { paintWood } from '../wood/paint-wood';

const MOST_WANDS = 22;
const LEAVES_PER_TONE = 14;

/** Long unbranched canes from one crown, sleeved in tiny leaves. */
export function wands(sitter: Sitter): Portrait {
  const { width, height, plant, green, wood, random } = sitter;
  const canes = series(Math.min(MOST_WANDS, plant.stems ?? MOST_WANDS), (share) => {
    const across = 2 * share - 1;
    const tip = point(
      (width / 2) * (across + random.jitter(0.08)),
      height * (1 - 0.25 * across ** 2) * random.between(0.72, 1),
    );
    return bezier(
      point(0.04 * width * across, 0),
      point(0.4 * tip.x, 0.3 * tip.y),
      point(tip.x * 0.6 + random.jitter(0.06 * width), 0.7 * tip.y),
      tip,
      5,
    );
  });
  const routes = canes.map(along);
  const leaves = [-0.25, 0.12].map((light, tone) => {
    const dabs = routes.flatMap((stationAt) =>
      series(LEAVES_PER_TONE, (share) => {
        const { at, heading } = stationAt(lerp(0.25, 0.95, share) + random.jitter(0.02));
        return [at, step(at, heading + sideOf(tone) * 45, 24)];
      }),
    );
    return lines(dabs, lit(green, light), { weight: 15 });
  });
  return {
    part: [
      ...paintWood(
        canes.map((spine) => ({ spine, baseWidth: 16, tipWidth: 8 })),
        wood,
      ),
      ...leaves,
    ],
    flowerSites: routes.map((stationAt) => stationAt(1).at),
  };
}
