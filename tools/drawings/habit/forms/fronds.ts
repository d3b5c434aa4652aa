import {
  along,
  bezier,
  lerp,
  lines,
  placing,
  point,
  reversed,
  series,
  SIDES,
  step,
  wash,
  WEIGHT,
  type Part,
  type Path,
  type Point,
  type Random,
} from '../../canvas';
import { lit } from '../foliage/tones';

export interface Frond {
  from: Point;
  heading: number;
  /** From the foot of the stalk to the tip of the blade. */
  length: number;
  /** The radius of a fan's blade. */
  blade: number;
  color: string;
}

const FAN_SEGMENTS = 16;
const FAN_SWEEP = 100;

const LEAFLET_PAIRS = 19;

const sunk = ({ x, y }: Point, drop: number) => point(x, y - drop);

const paintFrond = (blade: Path, ribs: Path[], color: string): Part => [
  wash([blade], color, { stroke: lit(color, -0.5), weight: WEIGHT.hair }),
  lines(ribs, lit(color, 0.18), { weight: 7 }),
];

/** A pleated fan on a long stalk, turned at random toward or from the eye. */
export function fanFrond(
  { from, heading, length, blade: radius, color }: Frond,
  random: Random,
): Part {
  const hub = step(from, heading, length - radius);
  const setDown = placing({
    at: hub,
    heading: 1.12 * heading + random.jitter(14),
    squeeze: random.between(0.55, 1),
  });
  const ray = (angle: number, share: number) =>
    setDown(step(point(0, 0), angle, radius * share * (1 - (0.25 * Math.abs(angle)) / FAN_SWEEP)));
  const rim = series(FAN_SEGMENTS, (share) => {
    const angle = lerp(-FAN_SWEEP, FAN_SWEEP, share);
    return [
      ray(angle - FAN_SWEEP / FAN_SEGMENTS, 0.46),
      sunk(ray(angle, random.between(0.95, 1.12)), radius * random.between(0.02, 0.14)),
    ];
  }).flat();
  const pleats = series(5, (share) => [ray(lerp(-80, 80, share), 0.55), hub]).flat();
  return paintFrond([hub, ...rim], [[...pleats, from]], color);
}

/** An arching midrib with a comb of leaflets hanging from each side. */
export function featherFrond({ from, heading, length, color }: Frond, random: Random): Part {
  const tip = sunk(step(from, heading, length), 0.2 * length);
  const midrib = bezier(
    from,
    step(from, 0.6 * heading, 0.35 * length),
    step(from, 0.85 * heading, 0.8 * length),
    tip,
    8,
  );
  const stationAt = along(midrib);
  const [left = [], right = []] = SIDES.map((side) =>
    series(LEAFLET_PAIRS, (share) => {
      const { at, heading: onward } = stationAt(lerp(0.14, 1, share));
      const leaflet = 0.2 * length * Math.sin(Math.PI * lerp(0.25, 0.88, share));
      return [
        step(at, onward + side * 90, 0.1 * leaflet),
        sunk(step(at, onward + side * 52 + random.jitter(7), leaflet), 0.35 * leaflet),
      ];
    }).flat(),
  );
  return paintFrond([...left, ...reversed(right)], [midrib], color);
}
