import {
  bow,
  clamp,
  darker,
  lines,
  ORIGIN,
  place,
  point,
  solid,
  stems,
  step,
  symmetric,
  twigColor,
  WEIGHT,
  type Part,
} from '../canvas';
import { glintOn, paintBody, roundBody, seam, type Body } from '../canvas/body';
import { fanned } from '../cluster/layout';
import { acornCup } from './acorn-cup';
import { has, unripeColor, type Fruit, type FruitMaker } from './fruit';

const USUAL_RATIO = 1.3;
const LONG_STALK = 0.85;

/** Where each of a group stands, the foremost last. Stout acorns must splay further apart. */
const groupOf = (count: number, width: number) => [
  ...(count > 2 ? [{ heading: 95, scale: 0.8 }] : []),
  { heading: 196 + 62 * width, scale: 0.8 },
  { heading: 166, scale: 1 },
];

function nut(body: Body, color: string, heading: number): Part {
  const grain = fanned(7, 130).map((turn) => seam(body, turn));
  const nib = symmetric([point(0.045, 0.97, true), point(0.018, 1.01), point(0.012, 1.05, true)]);
  return [
    solid([nib], darker(color, 0.4), { rounded: true, weight: WEIGHT.fine }),
    ...paintBody(body, color, heading, 24),
    lines(grain, darker(color, 0.6), { rounded: true, opacity: 0.2 }),
    ...place([glintOn(body, color, heading + 58)], { at: point(0, 0.08) }).map((mark) => ({
      ...mark,
      opacity: 0.7,
    })),
  ];
}

function group(fruit: Fruit, body: Body): Part {
  const fork = step(ORIGIN, 174, has(fruit, 'stalked') ? LONG_STALK : 0.02);
  const acorns = groupOf(fruit.count ?? 2, body.width).map((pose) => ({
    ...pose,
    at: step(
      fork,
      pose.heading - (pose.heading > 180 ? 22 : 0),
      body.width * (pose.scale < 1 ? 0.36 : 0.14),
    ),
  }));
  const stalks = [
    bow(ORIGIN, fork, 0.06),
    ...acorns.map(({ at, heading }) => [fork, step(at, heading, 0.02)]),
  ];
  return [
    ...stems(
      stalks.map((spine) => ({ spine, baseWidth: 0.055, tipWidth: 0.065 })),
      twigColor(fruit.subject),
    ),
    ...acorns.flatMap((placement) => {
      const behind = placement.scale < 1;
      const color = (behind && unripeColor(fruit)) || fruit.ripe;
      return place(
        [...nut(body, color, placement.heading), ...acornCup(fruit, body, behind)],
        placement,
      );
    }),
  ];
}

export const acorn: FruitMaker = (fruit) => {
  const ratio = fruit.ratio ?? USUAL_RATIO;
  const body = roundBody({
    ratio,
    widestAt: 0.44,
    fullness: 2.3,
    pointed: clamp((ratio - 0.8) * 0.36, 0.1, 0.6),
  });
  return {
    width: Math.max(1.35, body.width * 1.7),
    length: has(fruit, 'stalked') ? 1 + LONG_STALK * 0.6 : 1,
    stalk: 0,
    woody: true,
    grouped: true,
    note: unripeColor(fruit) && 'Green acorns are unripe.',
    // The group is laid out as it hangs, so the turn that it is about to be given is undone.
    draw: ({ heading }) => place(group(fruit, body), { heading: -heading }),
  };
};
