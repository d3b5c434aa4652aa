import {
  ACCENT,
  darker,
  has,
  lerp,
  lighter,
  placing,
  point,
  radians,
  series,
  solid,
  spike,
  symmetric,
  wash,
  WEIGHT,
  type Mark,
  type Part,
  type Point,
  type Style,
} from '../canvas';
import { outlineOf, shadowOn, type Body } from '../canvas/body';
import { dots, fanned } from '../cluster/layout';
import type { Pose } from '../cluster/unit';
import type { Fruit } from './fruit';

/** The right half of each kind of scale, one unit long and reaching 1 to the side. */
const EDGES = {
  round: [point(0.9, 0, true), point(1.2, 0.72), point(0, 1.1)],
  pointed: [point(0.9, 0, true), point(1.15, 0.55), point(0, 1.08, true)],
  ragged: [point(1, 0, true), point(1.1, 0.55), point(0.36, 1.06, true), point(0, 0.97, true)],
};
const BRACT = symmetric([point(0.26, 0.5), point(0.42, 1.15), point(0.1, 1.02), point(0, 1.5)]);
const REFLEXED_BRACT = symmetric([
  point(0.6, 0.92),
  point(0.5, 0.55),
  point(0.1, 0.42),
  point(0, 0.05),
]);
const BRISTLE_LENGTH = 0.36;
/** A cone smaller than this share of the picture has flat color on its scales. */
const SHADED_ABOVE = 0.5;

export interface Shingling {
  rows: number;
  across: number;
  edge: keyof typeof EDGES;
  /** How far the scales' tips lift from the body. */
  flare: number;
  /** Each scale ends in a small boss. */
  tipped?: boolean;
}

/** Thin scales that overlap like shingles, wrapped around a body in staggered rows. */
export function shingles(fruit: Fruit, body: Body, pose: Pose, shingling: Shingling): Part {
  const { rows, across, edge, flare, tipped } = shingling;
  const { ripe, random } = fruit;
  const rowGap = 1 / (rows + 0.4);
  const apart = 180 / across;
  const shape = symmetric(EDGES[edge]);

  const drawRow = (row: number): Part => {
    const top = 1 - row * rowGap;
    const root = Math.max(0.005, top - rowGap * 2.1);
    const count = across + (row % 2);
    const turns = fanned(count, apart * (count - 1) * 0.94).sort(
      (one, other) => Math.abs(other) - Math.abs(one),
    );
    const wraps = turns.map((turn) => {
      const lift = random.jitter(rowGap * 0.1);
      return ({ x, y, sharp }: Point) => {
        const height = lerp(root, top + lift, y);
        const radius =
          body.radiusAt(Math.min(height, top) - rowGap * 0.45 * Math.min(1, y)) *
          (1 + flare * (y - 0.7) * 1.4);
        const breadth = radians(apart / 2) * Math.max(0.3, Math.cos(radians(turn)));
        return point(radius * (Math.sin(radians(turn)) * 0.94 + x * breadth), height, sharp);
      };
    });
    const fill: Style['fill'] =
      pose.prominence > SHADED_ABOVE
        ? {
            colors: [darker(ripe, 0.5), lighter(ripe, 0.24)],
            axis: [point(0, lerp(root, top, 0.15)), point(0, lerp(root, top, 0.92))],
          }
        : lighter(ripe, (row % 2) * 0.1);
    const tips = wraps.map((wrap) => wrap(point(0, 0.88)));
    return [
      solid(
        wraps.map((wrap) => shape.map(wrap)),
        ripe,
        { fill, rounded: true, weight: WEIGHT.fine },
      ),
      ...(tipped ? [dots(tips, lighter(ripe, 0.62), WEIGHT.bold * 1.8)] : []),
      ...(has(fruit, 'bracts') ? [bracts(fruit, wraps, turns)] : []),
    ];
  };

  const outline = outlineOf(body, 16);
  return [
    wash([outline.map(placing({ squeeze: 0.8, scale: 0.96 }))], darker(ripe, 0.55), {
      rounded: true,
    }),
    ...series(rows, (_, row) => drawRow(row)).flat(),
    shadowOn(outline.map(placing({ squeeze: 1 - flare * 0.5 })), ripe, pose.heading, 0.2),
  ];
}

/** Bracts between the scales: long bristles, or tongues that point toward the ground. */
function bracts(fruit: Fruit, wraps: ((at: Point) => Point)[], turns: number[]): Mark {
  const paths = wraps.map((wrap, index) =>
    has(fruit, 'spiny')
      ? spike(
          wrap(point(0, 0.7)),
          (turns[index] ?? 0) * 0.6 + fruit.random.jitter(8),
          BRISTLE_LENGTH,
          0.016,
        )
      : (fruit.posture === 'erect' && fruit.size_in >= 2 ? REFLEXED_BRACT : BRACT).map(wrap),
  );
  return solid(paths, lighter(ACCENT.tan, 0.25), { weight: WEIGHT.fine });
}
