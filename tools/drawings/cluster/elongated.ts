import {
  along,
  between,
  bowKnots,
  GOLDEN_ANGLE,
  lerp,
  placing,
  point,
  radians,
  series,
  sideOf,
  step,
  type Path,
} from '../canvas';
import { sweep } from './layout';
import { joined, settled, stalkTo, type Plan, type Skeleton } from './skeleton';
import { girthOf, packingOf, reachOf } from './unit';

/** Up to this many units stand to the left and right by turns. More wind around the axis. */
const TWO_SIDED = 8;

const axisOf = ({ posture, unit }: Plan, length: number): Path =>
  posture === 'hanging'
    ? sweep(length, 112, unit.nods ? 140 : 168)
    : sweep(length, 2, unit.nods ? 24 : 14);

/** Units along one axis, each on its own stalk. */
export function raceme(plan: Plan): Skeleton {
  const { unit, count, spacing, random } = plan;
  const girth = girthOf(unit);
  const perUnit = count > TWO_SIDED ? (unit.nods || count < 16 ? 0.42 : 0.33) : 0.52;
  const bearing = (count - 1) * girth * spacing * perUnit * packingOf(unit);
  const length = bearing + girth * 0.7 + bearing * 0.12;
  const axis = axisOf(plan, length);
  const stationAt = along(axis);
  const branches = series(count, (share, index) => {
    const node = stationAt(count === 1 ? 1 : lerp(1 - bearing / length, 1, share));
    const turn = radians(count > TWO_SIDED ? 70 + index * GOLDEN_ANGLE : sideOf(index) * 62);
    const across = index === count - 1 ? 0 : Math.sin(turn);
    const heading = node.heading + across * lerp(78, 58, share) + random.jitter(7);
    const stalk =
      Math.min(unit.stalk * 1.25, girth) * lerp(1, 0.7, share) * lerp(0.6, 1, Math.abs(across));
    const seat = {
      at: step(node.at, heading, stalk),
      heading: settled(plan, heading),
      depth: Math.cos(turn),
    };
    return { axes: [], stalks: stalk > 0 ? [stalkTo(node.at, seat)] : [], seats: [seat] };
  });
  return { ...joined(branches), axes: [axis] };
}

/** Units close along one axis, standing off only as far as a flat face must. */
export function spikeOf(plan: Plan): Skeleton {
  const { unit, spacing } = plan;
  const stalk = Math.max(0, unit.width - reachOf(unit)) * 0.8;
  return raceme({
    ...plan,
    spacing: spacing * (plan.count > TWO_SIDED ? 0.7 : 1.1),
    unit: { ...unit, stalk },
  });
}

/** A branched, tapering cluster: tiers of side branches, which sweep toward its tip. */
export function panicle(plan: Plan): Skeleton {
  const { unit, count, spacing, random } = plan;
  const gap =
    girthOf(unit) * spacing * packingOf(unit) * (count < 12 && unit.width > 0.5 ? 1.2 : 1.02);
  const tiers = Math.round(Math.sqrt(count * 2.1));
  const widest = (1.8 * count) / tiers - 0.8;
  const bare = gap * (0.7 + widest * 0.12);
  const length = bare + (tiers - 1) * gap * 0.95;
  const axis = axisOf(plan, length);
  const stationAt = along(axis);

  const branches = series(tiers, (share, tier) => {
    const node = stationAt(lerp(bare / length, 1, share));
    const fromNode = placing(node);
    const inTier = Math.round(lerp(widest, 1, share ** 1.6) * (tier === 0 ? 0.7 : 1));
    const seats = series(inTier, (position) => {
      const across = ((position - 0.5) * (inTier - 1) * 0.85 + random.jitter(0.2)) * gap;
      const rise = Math.abs(across) * 0.3 + gap * random.between(0.15, 0.7);
      const heading = node.heading + (position - 0.5) * 110 + random.jitter(20);
      return {
        at: fromNode(point(across, rise)),
        heading: settled(plan, heading),
        depth: 0.65 - Math.abs(position - 0.5) * 1.3 + random.jitter(0.5),
      };
    });
    const ends = [seats[0]?.at ?? node.at, seats.at(-1)?.at ?? node.at];
    const stalks = seats.map((seat, index) => {
      const end = ends[index < inTier / 2 ? 0 : 1] ?? node.at;
      if (end === seat.at) return bowKnots(node.at, end, index === 0 ? -0.08 : 0.08);
      return [between(node.at, end, Math.abs((2 * index) / (inTier - 1) - 1) * 0.6), seat.at];
    });
    return { axes: [], stalks, seats };
  });
  return { ...joined(branches), axes: [axis] };
}
