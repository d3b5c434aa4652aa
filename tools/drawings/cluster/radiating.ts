import { least, mean } from 'd3-array';
import { clamp, headingOf, ORIGIN, point, radians, step, type Point } from '../canvas';
import { fanned, sunflower } from './layout';
import { moved, settled, stalkTo, type Plan, type Skeleton } from './skeleton';
import { girthOf, packingOf, reachOf } from './unit';

const SLENDER = 0.5;
/** In degrees: the most that two units on long stalks spread apart. */
const STALKED_PAIR_ARC = 70;
const aimOf = ({ posture }: Plan) => (posture === 'hanging' ? 170 : 5);

/** Shares a count among rows, with the most in the outermost. */
function rowsOf(count: number, slender: boolean): number[] {
  if (count <= (slender ? 5 : 3)) return [count];
  const outer = Math.round(1.5 * Math.sqrt(count));
  return [outer, ...rowsOf(count - outer, slender)];
}

/** Units on stalks from one point: an umbel, or a lone unit. */
export function umbel(plan: Plan, aim = aimOf(plan)): Skeleton {
  const { unit, count, spacing, random } = plan;
  const hanging = plan.posture === 'hanging';
  const rows = rowsOf(count, unit.width < SLENDER);
  const gaps = (rows[0] ?? 1) - 1;
  const middle = reachOf(unit) * 0.55;
  const room = unit.width * spacing * (unit.nods ? 1.3 : hanging ? 1.1 : 1);
  const openArc = unit.nods ? 100 : hanging ? 115 : 140;
  const widestArc = radians(gaps === 1 && unit.stalk > middle ? STALKED_PAIR_ARC : openArc);
  const rowGap = girthOf(unit) * 0.78 * spacing;
  const outermost = Math.max(unit.stalk + middle, (gaps * room) / widestArc);
  const seats = rows.flatMap((inRow, row) => {
    const radius = Math.max(outermost - row * rowGap, middle + unit.stalk * 0.3);
    const apart = clamp(room / radius / radians(1), gaps > 1 ? 26 : 36, 100);
    return fanned(inRow, apart * (inRow - 1)).map((turn, index) => {
      const heading = aim + turn + random.jitter(4);
      const length = (radius - middle) * (index % 2 ? 1.08 : 0.94) * random.between(0.95, 1.05);
      return {
        at: step(ORIGIN, heading, length),
        heading: settled(plan, heading),
        depth: (row + 1) / rows.length - Math.abs(turn) / 200 - (row < rows.length - 2 ? 0.4 : 0),
      };
    });
  });
  return { axes: [], stalks: seats.map((seat) => stalkTo(ORIGIN, seat)), seats };
}

/** A true umbel, whose stalks are always long enough to be seen. */
export function stalkedUmbel(plan: Plan): Skeleton {
  const { unit } = plan;
  const stalk = Math.max(unit.stalk, Math.min(unit.width, reachOf(unit)) * 1.2);
  return umbel({ ...plan, unit: { ...unit, stalk } });
}

/** Units packed together with no stalks to be seen. */
export function head(plan: Plan, aim = aimOf(plan), lift = 0.8): Skeleton {
  const { unit, count } = plan;
  if (count <= 3 || unit.width < SLENDER) {
    return umbel({ ...plan, spacing: 0.88, unit: { ...unit, stalk: 0.06 } }, aim);
  }
  const radius = girthOf(unit) * 0.5 * packingOf(unit) * Math.sqrt(count);
  const center = step(ORIGIN, aim, radius * lift);
  const root = step(center, aim, -radius * 0.6);
  const seats = sunflower(count).map((spot) => {
    const middle = step(center, spot.heading, spot.out * radius);
    const heading = headingOf(root, middle);
    return {
      at: step(middle, heading, -reachOf(unit) / 2),
      heading,
      depth: 1 - 1.4 * spot.out ** 2,
    };
  });
  return { axes: [[ORIGIN, center]], stalks: seats.map(({ at }) => [root, at]), seats };
}

/** A flat-topped cluster, seen from a little above. */
export function flatTop(plan: Plan): Skeleton {
  const { unit, count, spacing, random } = plan;
  const girth = girthOf(unit) * spacing * packingOf(unit);
  const halfWidth = girth * 0.76 * Math.sqrt(count);
  const height = halfWidth * 0.9 + unit.stalk * 0.4;
  const seats = sunflower(count).map((spot) => {
    const { x, y } = step(ORIGIN, spot.heading + 60, spot.out);
    const at = point(x * halfWidth, height + halfWidth * (0.46 * y - 0.3 * x * x));
    return { at, heading: x * 42 + random.jitter(12), depth: 0.35 - y * 0.65 };
  });
  const forks = fanned(clamp(Math.round(count / 4), 2, 5), count < 10 ? 50 : 90).map((heading) => ({
    at: step(ORIGIN, heading, height * 0.55),
    heading: heading * 0.75,
  }));
  const forkOf = (at: Point) => least(forks, (fork) => Math.abs(fork.at.x * 1.7 - at.x));
  const used = forks.filter((fork) => seats.some(({ at }) => forkOf(at) === fork));
  const lean = mean(seats, ({ at }) => headingOf(ORIGIN, at)) ?? 0;
  const upright = {
    axes: used.map((fork) => stalkTo(ORIGIN, fork)),
    stalks: seats.map((seat) => stalkTo(forkOf(seat.at)?.at ?? ORIGIN, seat)),
    seats,
  };
  return moved(upright, ORIGIN, aimOf(plan) - lean);
}
