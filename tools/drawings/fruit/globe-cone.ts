import {
  between,
  darker,
  distance,
  headingOf,
  lens,
  lines,
  modeled,
  ORIGIN,
  point,
  radians,
  series,
  solid,
  step,
  WEIGHT,
  type Part,
  type Point,
} from '../canvas';
import { outlineOf, shadowOn } from '../canvas/body';
import { around } from '../cluster/layout';
import { bloomed } from './berry';
import { bodyOf, has, type FruitMaker } from './fruit';
import { trimmings } from './trimmings';

const USUAL_SCALES = 8;
/** The share of its cell that a scale fills, which leaves a crack between neighbors. */
const SNUGNESS = 0.94;

/** The centers of a honeycomb's cells, as far as they reach into a circle of radius 1. */
function honeycomb(cell: number, first: Point): Point[] {
  const gap = cell * Math.sqrt(3);
  const steps = series(9, (_, index) => (index - 4) * gap);
  return steps
    .flatMap((east) => steps.map((north) => step(step(first, 90, east), 30, north)))
    .filter((center) => distance(ORIGIN, center) < 1 + cell * 0.5);
}

/** A round cone of shield-shaped scales that meet edge to edge. */
export const globeCone: FruitMaker = (fruit) => {
  const { random, parts = USUAL_SCALES } = fruit;
  const body = bodyOf(fruit);
  const color = bloomed(fruit, fruit.ripe);
  const cell = 1.38 / Math.sqrt(parts);
  const hornLength = has(fruit, 'horned') ? 0.15 : 0.04;

  const draw = ({ heading }: { heading: number }): Part => {
    const twist = random.jitter(14) + 90;
    const wrap = (flat: Point) => {
      const out = Math.sin(radians(90 * Math.min(1, distance(ORIGIN, flat))));
      const { x, y } = step(ORIGIN, headingOf(ORIGIN, flat) + twist, out / 2);
      return point(x * body.width, 0.5 + y);
    };
    const scales = honeycomb(cell, step(ORIGIN, random.between(0, 360), cell * 0.45)).map(
      (center) => {
        const corners = around(6).map((turn) => step(center, turn, cell * SNUGNESS));
        const edge = corners.flatMap((at, index) =>
          [0.12, 0.5, 0.88].map((share) => between(at, corners[(index + 1) % 6] ?? at, share)),
        );
        return {
          boss: wrap(center),
          edge: edge.map(wrap),
          creases: corners.map((at) =>
            [0.15, 0.5, 0.85].map((share) => wrap(between(center, at, share))),
          ),
          near: distance(ORIGIN, center) < 1,
        };
      },
    );
    const near = scales.filter((scale) => scale.near);
    const bosses = near.map(({ boss }) => {
      const outward = headingOf(point(0, 0.45), boss);
      return lens(step(boss, outward, -0.03), step(boss, outward, hornLength), cell * 0.16, 0.2);
    });
    const outline = outlineOf(body, 20);
    return [
      solid([outline], darker(color, 0.65), { rounded: true }),
      ...scales.map(({ edge }) =>
        solid([edge], color, { fill: modeled(color, 0.24), weight: WEIGHT.fine }),
      ),
      lines(
        near.flatMap(({ creases }) => creases),
        darker(color, 0.6),
        { rounded: true, opacity: 0.4 },
      ),
      shadowOn(outline, color, heading),
      solid(bosses, darker(color, 0.25), { rounded: true, weight: WEIGHT.fine }),
    ];
  };
  return {
    width: body.width,
    stalk: 0.14,
    woody: true,
    most: 3,
    draw: (pose) => [...draw(pose), ...trimmings({ fruit, body, color, pose }, ['horned'])],
  };
};
