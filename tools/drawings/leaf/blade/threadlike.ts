import { clamp, headingOf, lerp, ORIGIN, point, series, step } from '../../canvas';
import type { Cut, HalfBlade } from './half-blade';
import { ratioOf } from './outline';

const HALF_WIDTH = 0.022;

/** A blade cut so nearly to the midrib that only narrow strips are left. */
export function threadlike({ leaf, side }: Cut): HalfBlade {
  const pairs = clamp(Math.floor((leaf.lobes?.[1] ?? 3) / 2), 1, 4);
  const strips = series(pairs, (share) => {
    const root = point(HALF_WIDTH, lerp(0.32, 0.6, share) + side * 0.03);
    const tip = point(lerp(0.55, 0.36, share) / ratioOf(leaf), root.y + 0.28);
    const cap = [100, 35, -35, -100].map((turn) =>
      step(tip, headingOf(root, tip) + turn, HALF_WIDTH),
    );
    return [step(root, 180, HALF_WIDTH * 1.7), ...cap, step(root, 0, HALF_WIDTH * 1.7)];
  });
  const edge = [
    ORIGIN,
    point(HALF_WIDTH / 2, 0),
    ...strips.flat(),
    point(HALF_WIDTH, 0.97),
    point(0, 1),
  ];
  return { lobed: true, edge, ribs: [], veins: [] };
}
