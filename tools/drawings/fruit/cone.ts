import {
  between,
  clamp,
  darker,
  has,
  lens,
  mirror,
  modeled,
  ORIGIN,
  point,
  solid,
  step,
  type Part,
} from '../canvas';
import { outlineOf, shadowOn } from '../canvas/body';
import { fanned } from '../cluster/layout';
import { closedCone } from './closed-cone';
import { bodyOf, misshapen, type Fruit, type FruitMaker, type FruitUnit } from './fruit';
import { shingles } from './shingles';

import { woodyScales } from './woody-scales';

/** A cone of no more scales than this opens like a bill. */
const FEW_SCALES = 6;

const hasBundles = ({ subject }: Fruit) => subject.leaf.type[0] === 'bundle';
const coneStalk = (fruit: Fruit) => (has(fruit, 'stalked') ? 0.14 : 0.05);

function billed(fruit: Fruit): Part {
  const width = 1 / (fruit.ratio ?? 2);
  const valve = [
    point(0, 0, true),
    point(width * 0.7, 0.15),
    point(width * 0.5, 0.7),
    point(width * 0.85, 1, true),
    point(width * 0.15, 0.75),
  ];
  const style = { rounded: true, fill: modeled(fruit.ripe) };
  return [
    solid([lens(ORIGIN, point(0, 1), width * 0.45, 0.7)], darker(fruit.ripe, 0.3), {
      rounded: true,
    }),
    ...[valve, mirror(valve)].map((path) => solid([path], fruit.ripe, style)),
    solid(
      fanned(2, 60).map((heading) => lens(ORIGIN, step(ORIGIN, heading, 0.24), 0.09)),
      fruit.ripe,
      style,
    ),
  ];
}

function thinScaled(fruit: Fruit): Pick<FruitUnit, 'width' | 'draw'> {
  // Large upright cones stay shut, as barrels of wide, shallow scales.
  const barrel = fruit.posture === 'erect' && fruit.size_in >= 2;
  const tipped = hasBundles(fruit);
  const body = bodyOf(fruit, {
    ratio: 2,
    widestAt: 0.4,
    fullness: barrel ? 3 : 2.4,
    pointed: barrel ? 0.15 : 0.3,
  });
  const across = fruit.parts
    ? 2
    : clamp(Math.round(2 + 1.9 * Math.sqrt(fruit.size_in * body.width)) - Number(tipped), 3, 5);
  const rows = fruit.parts
    ? Math.ceil(fruit.parts / 3)
    : Math.round((across / body.width) * (barrel ? 1.6 : tipped ? 1 : 1.35));
  const edge = fruit.scales === 'papery' ? 'ragged' : 'round';
  return {
    width: body.width,
    draw: (pose) =>
      shingles(fruit, body, pose, {
        rows,
        across,
        edge,
        tipped,
        flare: barrel ? 0.03 : tipped ? 0.6 : 0.2,
      }),
  };
}

/** Even the thin scales of a pine are woody, unless its cone is long and slender. */
function isWoody(fruit: Fruit): boolean {
  const { scales = 'thin', ratio = 2 } = fruit;
  if (scales === 'papery' || has(fruit, 'bracts')) return false;
  return scales !== 'thin' || (hasBundles(fruit) && ratio < 2);
}

export const cone: FruitMaker = (fruit) => {
  const common = { stalk: coneStalk(fruit), woody: true, most: 1 };
  if ((fruit.parts ?? Infinity) <= FEW_SCALES)
    return { ...common, width: 0.6, draw: () => billed(fruit) };
  const squat = (fruit.ratio ?? 1.5) < 1.15;
  if (has(fruit, 'closed')) {
    const body = bodyOf(
      fruit,
      squat ? { widestAt: 0.45 } : { ratio: 2, widestAt: 0.32, pointed: 0.42 },
    );
    return {
      ...common,
      width: body.width,
      note: 'The cone often stays closed for years.',
      draw: (pose) => misshapen(fruit, closedCone(fruit, body, pose)),
    };
  }
  if (!isWoody(fruit)) {
    const { width, draw } = thinScaled(fruit);
    return { ...common, width, draw: (pose) => misshapen(fruit, draw(pose)) };
  }
  const body = bodyOf(fruit, {
    ratio: 1.5,
    widestAt: squat ? 0.42 : 0.33,
    fullness: 2.15,
    pointed: squat ? 0.1 : 0.3,
  });
  return {
    ...common,
    width: body.width,
    draw: ({ heading }) =>
      misshapen(fruit, [
        ...woodyScales(fruit, body),
        shadowOn(
          outlineOf(body, 16).map((at) => between(at, point(0, 0.5), squat ? 0.15 : 0.04)),
          fruit.ripe,
          heading,
          0.16,
        ),
      ]),
  };
};
