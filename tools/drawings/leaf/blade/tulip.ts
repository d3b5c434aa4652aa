import { curve, ORIGIN, point } from '../../canvas';
import { SHOWS, type Cut, type HalfBlade } from './half-blade';
import { branchesOf, rib } from './veins';

/** Two points a side, and a broad notch where other leaves have a tip. */
export function tulip({ random, prominence }: Cut): HalfBlade {
  const lower = point(0.66, 0.46 + random.jitter(0.025), true);
  const upper = point(0.45, 1.09 + random.jitter(0.02), true);
  const ribs = [
    rib(point(0, 0.03), point(0.47, 0.15)),
    rib(point(0, 0.12), lower),
    rib(point(0, 0.34), point(0.28, 0.58)),
    rib(point(0, 0.54), upper),
  ];
  const edge = curve([
    ORIGIN,
    point(0.24, -0.035),
    point(0.44, 0.05),
    point(0.55, 0.26),
    lower,
    point(0.42, 0.52),
    point(0.31, 0.64),
    point(0.34, 0.88),
    upper,
    point(0.2, 1.06),
    point(0, 0.99),
  ]);
  const veins =
    prominence < SHOWS.veinlets ? [] : ribs.flatMap((knots) => branchesOf(knots, 0.065, edge));
  return { lobed: true, edge, ribs, veins };
}
