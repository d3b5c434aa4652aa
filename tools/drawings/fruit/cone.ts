import {
  ACCENT,
  between,
  clamp,
  darker,
  lens,
  mirror,
  modeled,
  ORIGIN,
  point,
  solid,
  step,
  type Part,
} from '../canvas';
import { outlineOf, roundBody, shadowOn } from '../canvas/body';
import { fanned } from '../cluster/layout';
import {
  bodyOf,
  has,
  misshapen,
  stalkOf,
  type Fruit,
  type FruitMaker,
  type FruitUnit,
} from './fruit';
import { shingles } from './shingles';
import { seedAt, studs, trimmings } from './trimmings';
import { woodyScales } from './woody-scales';

/** A cone of no more scales than this opens like a bill. */
const FEW_SCALES = 6;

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
  const tipped = fruit.subject.leaf.type[0] === 'bundle';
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

export const cone: FruitMaker = (fruit) => {
  const common = { stalk: coneStalk(fruit), woody: true, most: 1 };
  if ((fruit.parts ?? Infinity) <= FEW_SCALES)
    return { ...common, width: 0.6, draw: () => billed(fruit) };
  if (!fruit.scales || fruit.scales === 'thin' || fruit.scales === 'papery') {
    const { width, draw } = thinScaled(fruit);
    return { ...common, width, draw: (pose) => misshapen(fruit, draw(pose)) };
  }
  const squat = (fruit.ratio ?? 1.5) < 1.15;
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

/** The small, soft or woody cones of flowering plants and jointfirs. */
export const conelet: FruitMaker = (fruit) => {
  const papery = fruit.scales === 'papery';
  const body = bodyOf(fruit, { ratio: 1.6, widestAt: 0.45, fullness: papery ? 2 : 2.6 });
  const across = papery ? 2 : 3;
  const rows = Math.round((across / body.width) * (papery ? 1.2 : 1.5));
  const seeds = fanned(2, 14).map((heading) =>
    lens(point(0, 0.4), step(ORIGIN, heading, 1.2), 0.2),
  );
  return {
    width: body.width,
    stalk: has(fruit, 'stalked') ? 0.6 : papery ? 0.05 : 0.2,
    woody: true,
    most: 6,
    draw: (pose) => [
      ...(fruit.seed_color ? [solid(seeds, ACCENT[fruit.seed_color], { rounded: true })] : []),
      ...shingles(fruit, body, pose, {
        rows,
        across,
        edge: fruit.cluster === 'single' ? 'pointed' : 'round',
        flare: 0.16,
      }),
      ...trimmings({ fruit, body, color: fruit.ripe, pose }, ['bracts']),
    ],
  };
};

/** A tight cone of long, winged seeds. */
export const spindle: FruitMaker = (fruit) => {
  const body = roundBody({ ratio: fruit.ratio ?? 3.5, widestAt: 0.4, pointed: 0.55 });
  return {
    width: body.width,
    stalk: 0.12,
    stands: true,
    woody: true,
    most: 3,
    draw: (pose) =>
      shingles(fruit, body, pose, { rows: 5, across: 5, edge: 'pointed', flare: 0.25 }),
  };
};

/** A knobby cone of pockets, from which bright seeds push out. */
export const seedCone: FruitMaker = (fruit) => {
  const body = bodyOf(fruit, { ratio: 1.7, widestAt: 0.45, fullness: 2.3, pointed: 0.15 });
  const seedSize = clamp(0.4 / fruit.size_in, 0.1, 0.17);
  const seedColor = fruit.seed_color && ACCENT[fruit.seed_color];
  return {
    width: body.width,
    stalk: stalkOf(fruit),
    stands: true,
    woody: true,
    most: 2,
    draw: (pose) =>
      misshapen(fruit, [
        ...shingles(fruit, body, pose, {
          rows: Math.round(4.2 / body.width),
          across: 4,
          edge: 'pointed',
          flare: 0.12,
        }),
        ...trimmings({ fruit, body, color: fruit.ripe, pose }),
        ...studs(body, Math.round(24 * body.width))
          .filter(({ out }) => out < 0.9)
          .flatMap(({ at }) => [
            solid(
              [lens(step(at, 0, -seedSize * 0.85), step(at, 0, seedSize * 0.85), seedSize)],
              darker(fruit.ripe, 0.55),
              { rounded: true },
            ),
            ...(seedColor ? seedAt(at, seedSize, seedColor, pose.heading) : []),
          ]),
      ]),
  };
};
