import {
  ellipse,
  lerp,
  lines,
  point,
  series,
  step,
  wash,
  WEIGHT,
  type Part,
  type Random,
} from '../../canvas';

const TURF = '#dedaae';
const SHADOW = '#b4b884';
const GRASS = '#a3aa6c';
const DEPTH = 24;
const GRASS_BLADES = 12;

/** A strip of ground, with the plant's shadow falling to the right. */
export function ground(left: number, right: number, random: Random): Part {
  const patch = (from: number, to: number, depth: number) =>
    ellipse(point((from + to) / 2, 0), (to - from) / 2, depth, 16).map(({ x, y }) =>
      point(x, y * random.between(0.6, 1.2)),
    );
  const blades = series(GRASS_BLADES, () => {
    const root = point(lerp(left, right, random.between(0.08, 0.92)), random.jitter(DEPTH / 2));
    return [root, step(root, random.jitter(30), random.between(14, 32))];
  });
  return [
    wash([patch(left, right, DEPTH)], TURF),
    wash([patch(-0.45 * right, 0.85 * right, 0.7 * DEPTH)], SHADOW),
    lines(blades, GRASS, { weight: WEIGHT.outline }),
  ];
}
