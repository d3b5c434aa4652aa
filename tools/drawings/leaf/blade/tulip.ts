import { bowKnots, curve, ORIGIN, point } from '../../canvas';
import { SHOWS, type Cut, type HalfBlade } from './half-blade';
import { branchesOf } from './veins';

/** Two points a side, and a broad notch where other leaves have a tip. */
export function tulip({ random, prominence }: Cut): HalfBlade {
  const lower = point(0.66, 0.46 + random.jitter(0.025), true);
  const upper = point(0.42, 1.12 + random.jitter(0.02), true);
  const ribs = [
    [point(0, 0.03), point(0.46, 0.14)],
    [point(0, 0.12), point(0.6, lower.y - 0.02)],
    [point(0, 0.34), point(0.26, 0.57)],
    [point(0, 0.54), point(0.37, upper.y - 0.06)],
  ] as const;
  return {
    edge: curve([
      ORIGIN,
      point(0.24, -0.035),
      point(0.44, 0.05),
      point(0.55, 0.26),
      lower,
      point(0.42, 0.52),
      point(0.31, 0.64),
      point(0.34, 0.88),
      upper,
      point(0.2, 1.08),
      point(0, 0.99),
    ]),
    ribs: ribs.map(([root, tip]) => bowKnots(root, tip, 0.04)),
    veins:
      prominence < SHOWS.veinlets
        ? []
        : ribs.flatMap(([root, tip]) => branchesOf(root, tip, 0.08, 2)),
  };
}
