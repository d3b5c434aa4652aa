import { along, bowKnots, curve, ORIGIN, series, SIDES, step, type Station } from '../canvas';
import type { Bearer, Greenery } from './greenery';
import { extentOf } from './paint-cluster';
import { head, umbel } from './radiating';
import { joined, moved, type Plan, type Skeleton } from './skeleton';

const TWIG_HEADING = 64;
/** More than this at one node, on short stalks, ring the twig in a tight knot. */
const LOOSE_BUNCH = 5;
/** Bunches of up to this many are drawn at three nodes, unless they need room. Others, at two. */
const SMALL_BUNCH = 3;

interface Axils {
  skeleton: Skeleton;
  /** Draws the twig that the bunches sit on. */
  bearer(greenery: Greenery): Bearer;
}

function bunchAt(plan: Plan, node: number): Skeleton {
  const { unit, count, posture } = plan;
  const above = posture ? posture === 'erect' : node % 2 === 1;
  const aim = posture === 'hanging' ? 168 : TWIG_HEADING + (above ? -72 : 76);
  const knotted = count > LOOSE_BUNCH && unit.stalk < 1 && !unit.nods;
  return knotted ? head(plan, aim, 0.3) : umbel(plan, aim);
}

/** Small bunches at the nodes of a slanting twig. */
export function inAxils(plan: Plan): Axils {
  const roomy = plan.unit.stalk >= 1 || (plan.posture !== undefined && plan.count > 1);
  const nodes = roomy || plan.count > SMALL_BUNCH ? 2 : 3;
  const bunches = series(nodes, (_, node) => bunchAt(plan, node));
  const widest = Math.max(...bunches.map((bunch) => extentOf(bunch, plan.unit)));
  const slender = plan.unit.width < 0.45 && plan.count < 3;
  const gap = widest * (slender ? 0.55 : plan.posture || nodes === 2 ? 1.08 : 0.85);
  const knots = bowKnots(
    step(ORIGIN, TWIG_HEADING, -gap * 0.8),
    step(ORIGIN, TWIG_HEADING, gap * (nodes - 0.8)),
    -0.05,
  );
  const stationAt = along(curve(knots));
  const nodeAt = (node: number) => stationAt((node + 0.8) / nodes);

  const bearer = ({ leaf, twig, paired, intricate }: Greenery) => {
    const [first, middle, last] = [nodeAt(0), nodeAt(1), nodeAt(nodes - 1)];
    const from = ({ at, heading }: Station, turn: number, scale: number) =>
      leaf(at, heading + turn, scale);
    const leaves = paired
      ? SIDES.flatMap((side) => [
          ...(intricate ? [] : from(first, side * 78, 0.72)),
          ...from(last, side * 38, 0.72),
        ])
      : [
          ...from(first, -74, 0.9),
          ...(intricate || nodes === 2 ? [] : from(middle, 82, 0.8)),
          ...from(last, -34, 0.8),
        ];
    return { foliage: leaves, wood: twig(knots, 0.75) };
  };
  return { skeleton: joined(bunches.map((bunch, node) => moved(bunch, nodeAt(node).at))), bearer };
}
