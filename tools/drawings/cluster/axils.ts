import {
  along,
  bowKnots,
  clamp,
  curve,
  ORIGIN,
  series,
  sideOf,
  SIDES,
  step,
  type Part,
} from '../canvas';
import type { Greenery } from './greenery';
import { head, umbel } from './radiating';
import { joined, moved, type Plan, type Skeleton } from './skeleton';
import { extentOf } from './paint-cluster';

const TWIG_HEADING = 62;
/** More than this at one node, on short stalks, ring the twig in a tight knot. */
const LOOSE_BUNCH = 5;

/** Small bunches at the nodes of a slanting twig, and a way to draw that twig. */
export function inAxils(plan: Plan): { skeleton: Skeleton; bearer(greenery: Greenery): Part } {
  const { unit, count, hanging } = plan;
  const nodes = clamp(Math.floor(Math.min(unit.most ?? 9, 9) / count), 2, 3);
  const below = (index: number) => hanging || unit.nods || index % 2 === 1;
  const bunches = series(nodes, (_, index) => {
    const aim = hanging || unit.nods ? 168 : TWIG_HEADING + (below(index) ? 62 : -70);
    return count > LOOSE_BUNCH && unit.stalk < 1 && !unit.nods
      ? head(plan, aim, 0.3)
      : umbel(plan, aim);
  });
  const gap = Math.max(...bunches.map((bunch) => extentOf(bunch, unit))) * (below(0) ? 1 : 0.7);
  const start = step(ORIGIN, TWIG_HEADING, -gap * 0.7);
  const knots = bowKnots(start, step(ORIGIN, TWIG_HEADING, gap * (nodes - 0.7)), -0.05);
  const stationAt = along(curve(knots));
  const nodeAt = (index: number) => stationAt((index + 0.7) / nodes);

  const bearer = ({ leaf, twig, paired, intricate }: Greenery) => [
    ...series(nodes, (_, index) => {
      if ((intricate || (paired && nodes > 2)) && index === nodes - 2) return [];
      const { at, heading } = nodeAt(index);
      const sides = paired ? SIDES : [-sideOf(index)];
      return sides.flatMap((side) => leaf(at, heading + side * 58, 0.72));
    }).flat(),
    ...twig(knots),
  ];
  return {
    skeleton: joined(bunches.map((bunch, index) => moved(bunch, nodeAt(index).at))),
    bearer,
  };
}
