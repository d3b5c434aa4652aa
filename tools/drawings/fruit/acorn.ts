import {
  bow,
  clamp,
  darker,
  has,
  lines,
  mix,
  ORIGIN,
  place,
  point,
  solid,
  stems,
  step,
  symmetric,
  twigColor,
  WEIGHT,
  WOOD,
  type Part,
} from '../canvas';
import { glintOn, paintBody, roundBody, seam, type Body } from '../canvas/body';
import { fanned } from '../cluster/layout';
import { acornCup } from './acorn-cup';
import { unripeColor, type Fruit, type FruitMaker } from './fruit';

const USUAL_RATIO = 1.3;
/** The end of a long stalk. */
const FORK = step(ORIGIN, 160, 0.75);

/** Where each acorn of a group hangs, the foremost last. Stout ones must stand further apart. */
function groupOf(fruit: Fruit, width: number) {
  if (!has(fruit, 'stalked')) {
    return [
      { from: point(-0.2 - 0.5 * width, 0), heading: 204, stalk: 0.12, scale: 0.8 },
      { from: ORIGIN, heading: 163, stalk: 0.11, scale: 1 },
    ];
  }
  return [
    ...((fruit.count ?? 2) > 2 ? [{ from: FORK, heading: 85, stalk: 0.2, scale: 0.8 }] : []),
    { from: FORK, heading: 240, stalk: width * 0.36, scale: 0.8 },
    { from: FORK, heading: 158, stalk: width * 0.2, scale: 1 },
  ];
}

function nut(body: Body, color: string, heading: number): Part {
  const grain = fanned(7, 130).map((turn) => seam(body, turn));
  const nib = symmetric([point(0.045, 0.97, true), point(0.018, 1.01), point(0.012, 1.05, true)]);
  return [
    solid([nib], darker(color, 0.4), { rounded: true, weight: WEIGHT.fine }),
    ...paintBody(body, color, heading, 24),
    lines(grain, darker(color, 0.6), { rounded: true, opacity: 0.2 }),
    ...place([glintOn(body, color, heading + 32)], { at: point(0, 0.08) }).map((mark) => ({
      ...mark,
      opacity: 0.7,
    })),
  ];
}

function group(fruit: Fruit, body: Body): Part {
  const acorns = groupOf(fruit, body.width).map((seat) => ({
    ...seat,
    at: step(seat.from, seat.heading, seat.stalk),
  }));
  const stalks = [
    ...acorns.map(({ from, at }) => [from, at]),
    ...(has(fruit, 'stalked') ? [bow(ORIGIN, FORK, -0.08)] : []),
  ];
  return [
    ...stems(
      stalks.map((spine) => ({ spine, baseWidth: 0.055, tipWidth: 0.065 })),
      twigColor(fruit.subject),
    ),
    ...acorns.flatMap((placement) => {
      const behind = placement.scale < 1;
      const color = mix(
        (behind && unripeColor(fruit)) || fruit.ripe,
        WOOD.yellow,
        behind ? 0.25 : 0.06,
      );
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
    pointed: clamp((ratio - 0.8) * 0.3, 0.1, 0.4),
  });
  return {
    width: Math.max(1.35, body.width * 1.7),
    stalk: 0,
    woody: true,
    grouped: true,
    note: unripeColor(fruit) && 'Green acorns are unripe.',
    // The group is laid out as it hangs, so the turn that it is about to be given is undone.
    draw: ({ heading }) => place(group(fruit, body), { heading: -heading }),
  };
};
