import {
  between,
  corner,
  darker,
  distance,
  has,
  headingOf,
  lines,
  mix,
  modeled,
  ORIGIN,
  point,
  radians,
  series,
  solid,
  spike,
  step,
  wash,
  WEIGHT,
  WOOD,
  type Path,
  type Point,
} from '../canvas';
import { outlineOf, shadowOn, type Body } from '../canvas/body';
import { around } from '../cluster/layout';
import { bloomed } from './berry';
import { bodyOf, type Fruit, type FruitMaker } from './fruit';
import { trimmings } from './trimmings';

const USUAL_SCALES = 8;
/** With more scales than this, each is a wide diamond with a crease across it. */
const FEW_SCALES = 12;
/** The share of its cell that a scale fills, which leaves a crack between neighbors. */
const SNUGNESS = 0.97;

interface Shield {
  edge: Path;
  /** The half that is nearer the cone's tip. */
  facet: Path;
  boss: Point;
  wrinkles: Path[];
  /** From 0 in the middle of the cone's face to 1 at its rim. */
  out: number;
}

/** Lays a lattice of diamonds flat, ripples it, and wraps it over the near side of the body. */
function shieldsOf({ random, parts = USUAL_SCALES }: Fruit, body: Body): Shield[] {
  const many = parts > FEW_SCALES;
  const reach = (many ? 1.65 : 1.42) / Math.sqrt(parts);
  const half = point(reach * (many ? 1.4 : 1.05), reach * (many ? 0.66 : 0.95));
  const shift = point(random.jitter(reach * 0.3), random.jitter(reach * 0.25));
  const [phase, twist] = [random.between(0, 6), random.jitter(many ? 5 : 16)];

  function wrap(flat: Point, swell = 1): Point {
    const ripple = (across: number) =>
      Math.sin((across * 3.4) / reach + phase) * reach * (many ? 0.03 : 0.09);
    const rippled = point(flat.x + ripple(flat.y), flat.y + ripple(flat.x));
    const out = Math.sin(radians(90 * Math.min(1, distance(ORIGIN, rippled))));
    const { x, y } = step(ORIGIN, headingOf(ORIGIN, rippled) + twist, (out * swell) / 2);
    return point(x * body.width, 0.5 + y);
  }

  function shieldAt(center: Point): Shield {
    const border = around(16, -90).map((heading) => {
      const { x, y } = step(ORIGIN, heading, 1);
      const toDiamond = SNUGNESS / (Math.abs(x) + Math.abs(y));
      return point(center.x + x * half.x * toDiamond, center.y + y * half.y * toDiamond);
    });
    const facing = headingOf(ORIGIN, center);
    const swellOf = (at: Point) =>
      1.05 -
      0.16 *
        Math.abs(Math.sin(radians(headingOf(ORIGIN, at) - facing))) *
        Math.min(1, distance(ORIGIN, at)) ** 4;
    const edge = border.map((at) => wrap(at, swellOf(at)));
    const boss = wrap(center);
    const ends = border.filter((_, index) => index % (many ? 8 : 2) === 0);
    return {
      edge,
      boss,
      facet: [...edge.slice(0, 9), corner(boss)],
      wrinkles: ends.map((end) =>
        [0.05, 0.35, 0.65].map((share) => wrap(between(center, end, share), 0.98)),
      ),
      out: distance(ORIGIN, center),
    };
  }

  const steps = series(13, (_, index) => index - 6);
  return steps
    .flatMap((row) =>
      steps
        .filter((column) => (row + column) % 2 === 0)
        .map((column) => point(shift.x + column * half.x, shift.y + row * half.y)),
    )
    .filter((center) => distance(ORIGIN, center) < 1 + reach * 0.45)
    .map(shieldAt)
    .sort((one, other) => other.out - one.out);
}

/** A round cone of shield-shaped scales that meet edge to edge. */
export const globeCone: FruitMaker = (fruit) => {
  const body = bodyOf(fruit);
  const color = bloomed(fruit, mix(fruit.ripe, WOOD['gray-brown'], 0.3));
  const hornLength = has(fruit, 'horned') ? 0.13 : 0.035;
  return {
    width: body.width,
    stalk: 0.14,
    woody: true,
    most: 3,
    draw(pose) {
      const shields = shieldsOf(fruit, body);
      const near = shields.filter(({ out }) => out < 0.85);
      const bosses = near.map(({ boss }) =>
        spike(boss, headingOf(point(0, 0.45), boss), hornLength, hornLength * 0.5 + 0.025),
      );
      const outline = outlineOf(body, 16);
      return [
        wash([outline.map((at) => between(at, point(0, 0.5), 0.03))], darker(color, 0.65), {
          rounded: true,
        }),
        ...shields.map(({ edge }) =>
          solid([edge], color, { fill: modeled(color, 0.26), rounded: true }),
        ),
        wash(
          near.map(({ facet }) => facet),
          darker(color, 0.6),
          { rounded: true, opacity: 0.16 },
        ),
        lines(
          near.flatMap(({ wrinkles }) => wrinkles),
          darker(color, 0.6),
          { rounded: true, opacity: 0.5, weight: WEIGHT.outline },
        ),
        shadowOn(outline, color, pose.heading, 0.18),
        solid(bosses, darker(color, 0.3), { weight: WEIGHT.fine }),
        ...trimmings({ fruit, body, color, pose }, ['horned']),
      ];
    },
  };
};
