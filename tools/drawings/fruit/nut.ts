import {
  between,
  darker,
  has,
  inked,
  lens,
  lerp,
  lighter,
  lines,
  place,
  point,
  solid,
  spike,
  step,
  WEIGHT,
  type Part,
} from '../canvas';
import { glintOn, roundBody, seam } from '../canvas/body';
import { dots } from '../cluster/layout';
import { bySize, type Pose } from '../cluster/unit';
import { gape } from './capsule';
import { bodyOf, skin, unripeColor, type Fruit, type FruitMaker } from './fruit';
import { looseSeed, studs, trimmings } from './trimmings';

/** In inches. A bur this large bears a thicket of branched needles, not separate prickles. */
const NEEDLED_FROM = 1;

/** A nut in a leathery husk, with seams where it splits. */
export const husk: FruitMaker = (fruit) => {
  const body = bodyOf(fruit, { fullness: 2.1, pointed: (fruit.ratio ?? 1) > 1.2 ? 0.25 : 0 });
  // A splitting husk is shown green as well, unless a loose seed takes that place.
  const { count = fruit.parts && !fruit.seed_color ? 2 : 1 } = fruit;
  const unripe = count > 1 ? unripeColor(fruit) : undefined;
  const seams = fruit.parts
    ? [-28, 360 / fruit.parts - 38].map((turn) => seam(body, turn, 14))
    : [];
  const ridge = WEIGHT.bold * (has(fruit, 'ribbed') ? 3 : 1);
  return {
    width: body.width * 1.25,
    stalk: 0.16,
    woody: true,
    most: 2,
    paired: unripe !== undefined,
    note: unripe && 'The green husk is unripe.',
    ...looseSeed(fruit, 0.58),
    draw(pose) {
      const color = (pose.index === 1 && unripe) || fruit.ripe;
      const freckles = studs(body, bySize(pose, 0, 12, 50)).map(({ at }) =>
        step(between(at, point(0, 0.5), 0.08), fruit.random.between(0, 360), 0.025),
      );
      return [
        solid([spike(point(0, 0.97), 0, 0.08, 0.08)], darker(color, 0.4)),
        ...skin(body, color, pose),
        { ...glintOn(body, color, pose.heading), opacity: 0.3 },
        { ...dots(freckles, darker(color, 0.6), WEIGHT.bold), opacity: 0.3 },
        lines(seams, inked(color), { rounded: true, weight: ridge + WEIGHT.outline }),
        lines(seams, lighter(color, 0.3), { rounded: true, weight: ridge - WEIGHT.outline }),
        ...trimmings({ fruit, body, color, pose }, ['ribbed']),
      ];
    },
  };
};

function needles(fruit: Fruit, pose: Pose): Part {
  const { ripe, random } = fruit;
  const core = roundBody({ ratio: fruit.ratio });
  const tufts = studs(
    core,
    Math.round(bySize(pose, 20, 60, 150) / Math.sqrt(fruit.count ?? 1)),
  ).map(({ at, heading, out }) => {
    const end = (turn: number) =>
      step(
        at,
        heading + turn * lerp(2.5, 1, out) + random.jitter(14),
        random.between(0.14, 0.24) * lerp(0.6, 1, out),
      );
    return [end(-17), at, end(17)];
  });
  return place(
    [
      ...skin(core, darker(ripe, 0.22), pose),
      lines(tufts, darker(ripe, 0.5), { weight: WEIGHT.bold * 1.2 }),
      lines(tufts, lighter(ripe, 0.3), { weight: WEIGHT.outline }),
    ],
    { scale: 0.76, at: point(0, 0.04) },
  );
}

export const bur: FruitMaker = (fruit) => {
  const body = bodyOf(fruit, { pointed: fruit.parts ? 0.3 : 0 });
  const color = fruit.ripe;
  const needled = has(fruit, 'spiny') && fruit.size_in >= NEEDLED_FROM;
  const softBracts = studs(body, has(fruit, 'bracts') ? 60 : 0).map(({ at, heading, out }) =>
    lens(at, step(at, heading, 0.28 * out), 0.05),
  );

  return {
    width: body.width,
    stalk: needled ? 0.06 : 0.3,
    woody: true,
    most: needled ? 4 : 12,
    draw: (pose) =>
      needled
        ? needles(fruit, pose)
        : [
            ...skin(body, color, pose),
            ...(fruit.parts ? gape(fruit, body, pose) : []),
            solid(softBracts, lighter(color, 0.15), { rounded: true, weight: WEIGHT.fine }),
            ...trimmings({ fruit, body, color, pose }, ['bracts']),
          ],
  };
};
