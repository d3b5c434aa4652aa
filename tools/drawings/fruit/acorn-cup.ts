import {
  bowKnots,
  clamp,
  darker,
  distance,
  ellipse,
  has,
  lerp,
  lighter,
  lines,
  ORIGIN,
  point,
  reversed,
  series,
  solid,
  spike,
  step,
  taper,
  wash,
  WEIGHT,
  type Mark,
  type Part,
  type Point,
  type Random,
} from '../canvas';
import type { Body } from '../canvas/body';
import { fanned } from '../cluster/layout';
import type { Fruit } from './fruit';
import { hairsAt } from './trimmings';

const USUAL_DEPTH = 0.35;
const CUP = '#a08259';
const FELTED_CUP = '#c2a566';
const FLOOR = -0.04;
/** Rows bow toward the rim, as they do on a cup tipped a little toward the viewer. */
const TILT = 0.09;

/** A place on the cup: `rise` runs from its stalk (0) to its rim (1), and `turn` from -90° to 90°. */
type Surface = (rise: number, turn: number) => Point;

function surfaceOf(nut: Body, depth: number, wall: number): Surface {
  const shoulder = Math.min(depth, 0.44);
  return (rise, turn) => {
    const height = lerp(FLOOR, depth, Math.max(0, rise) ** 1.7);
    const below = Math.max(0, (shoulder - height) / (shoulder - FLOOR));
    const bowl =
      (nut.radiusAt(Math.max(shoulder, height)) + wall) * (1 - below ** 2.3) ** (1 / 2.1);
    const { x, y } = step(ORIGIN, clamp(turn, -90, 90), bowl);
    return point(x, height + (y - bowl * 0.6) * TILT);
  };
}

/** Staggered rows of scales from the rim down, each with its root, its tip and its two sides. */
function scaleRows(surface: Surface, rows: number, across: number) {
  const [rowGap, apart] = [0.82 / rows, 180 / across];
  return series(rows, (_, row) => {
    const rise = 1 - (row + 1) * rowGap;
    const count = across - (row % 2);
    return fanned(count, apart * (count - 1)).map((turn) => ({
      turn,
      left: surface(rise - rowGap * 0.5, turn - apart * 0.58),
      right: surface(rise - rowGap * 0.5, turn + apart * 0.58),
      middle: surface(rise + rowGap * 0.4, turn),
      tip: surface(rise + rowGap * 1.15, turn),
    }));
  });
}

function fringe(surface: Surface, length: number, color: string, random: Random): Mark {
  const threads = fanned(30, 180).map((turn) => {
    const root = surface(random.between(0.93, 0.99), turn);
    const tip = step(root, turn * 0.45 + random.jitter(24), length * random.between(0.8, 1.25));
    return taper(bowKnots(root, tip, random.jitter(0.35)), 0.036, 0.004);
  });
  return solid(threads, lighter(color, 0.2), { rounded: true, weight: WEIGHT.fine });
}

/** The cup around a nut. One that stands `behind` another has fewer scales. */
export function acornCup(fruit: Fruit, nut: Body, behind: boolean): Part {
  const { cup: depth = USUAL_DEPTH, random } = fruit;
  const warty = has(fruit, 'warty');
  const color = darker(has(fruit, 'hairy') ? FELTED_CUP : CUP, behind ? 0.06 : 0);
  const surface = surfaceOf(nut, depth, warty ? 0.05 : 0.028);
  const meridian = (turn: number) => series(9, (rise) => surface(rise, turn));
  const rim = (from: number, to: number) => series(7, (share) => surface(1, lerp(from, to, share)));
  const panel = (from: number, to: number) => [
    ...meridian(from),
    ...rim(from, to),
    ...reversed(meridian(to)),
  ];

  const fineness = (warty ? 0.8 : 1) * (behind ? 0.85 : 1);
  const rows = scaleRows(
    surface,
    Math.round((4 + depth * 11) * fineness),
    Math.round((6 + nut.width * 6) * fineness),
  );
  const scales = rows.flat();
  const edge = { weight: WEIGHT.fine, stroke: darker(color, 0.55) };
  const flatScales = () =>
    rows.map((row, index) =>
      solid(
        row.map(({ left, tip, right }) => [left, tip, right]),
        lighter(color, index % 2 ? 0.1 : 0.18),
        edge,
      ),
    );
  const knobRadius = ({ left, right }: (typeof scales)[number]) =>
    Math.max(0.034, distance(left, right) * 0.58);
  const knobs = () => [
    ...rows.map((row) =>
      solid(
        row.map((scale) =>
          ellipse(
            scale.middle,
            knobRadius(scale),
            Math.abs(scale.tip.y - scale.middle.y) + 0.016,
            4,
          ),
        ),
        lighter(color, 0.14),
        { ...edge, rounded: true },
      ),
    ),
    lines(
      scales.map(({ middle }) => [step(middle, 20, 0.012), step(middle, 20, 0.02)]),
      lighter(color, 0.55),
      { weight: WEIGHT.bold * 1.5 },
    ),
  ];
  const bristles = () =>
    solid(
      scales.map(({ middle, turn }) => spike(middle, turn * 1.4 + random.jitter(30), 0.13, 0.025)),
      lighter(color, 0.3),
      edge,
    );
  const roots = scales.map(({ middle, turn }) => ({ at: middle, heading: turn }));

  return [
    solid([panel(-90, 90)], darker(color, 0.14)),
    ...(warty ? knobs() : flatScales()),
    // An acorn hangs, so its own left is the side away from the light.
    ...[-20, -48].map((turn) => wash([panel(-90, turn)], darker(color, 0.8), { opacity: 0.15 })),
    ...(has(fruit, 'hairy') ? [hairsAt(roots, 0.045, lighter(color, 0.55), random)] : []),
    ...(has(fruit, 'fringed')
      ? [fringe(surface, Math.max(0.08, 0.4 * depth ** 2), color, random)]
      : []),
    ...(has(fruit, 'spiny') ? [bristles()] : []),
  ];
}
