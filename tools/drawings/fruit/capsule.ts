import {
  ACCENT,
  corner,
  darker,
  has,
  lens,
  lighter,
  lines,
  ORIGIN,
  point,
  solid,
  step,
  symmetric,
  wash,
  WEIGHT,
  type Part,
} from '../canvas';
import { seam, type Body } from '../canvas/body';
import { around, fanned } from '../cluster/layout';
import { bySize, isSpeck, type Pose } from '../cluster/unit';
import { bodyOf, misshapen, skin, stalkOf, type Fruit, type FruitMaker } from './fruit';
import { hairsAt, seedAt, trimmings } from './trimmings';

/** More follicles than this lie in a ring, like a star. */
const UPRIGHT_FOLLICLES = 5;

/** The gap between parting valves, with a seed in it where the record gives its color. */
export function gape(fruit: Fruit, body: Body, pose: Pose): Part {
  const { seed_color, ripe } = fruit;
  const lip = corner(body.surface(seed_color ? 0.88 : 0.975, 90));
  const wedge = symmetric([
    point(0, seed_color ? 0.3 : 0.5, true),
    lip,
    point(0, seed_color ? 1.08 : 1),
  ]);
  return [
    wash([wedge], darker(ripe, 0.62), { rounded: true }),
    ...(seed_color
      ? seedAt(point(0, 0.8), Math.min(0.42, lip.x * 1.3), ACCENT[seed_color], pose.heading)
      : []),
  ];
}

/** A dry case that splits into valves. A closed one shows only the grooves between many lobes. */
export const capsule: FruitMaker = (fruit) => {
  const { parts = 2, ratio = 1, ripe: color } = fruit;
  const body = bodyOf(
    fruit,
    ratio > 1.15 ? { widestAt: 0.4, pointed: 0.35, fullness: 2.3 } : { fullness: 2.2 },
  );
  const closed = has(fruit, 'closed');
  const valves =
    parts <= 2 ? [0] : parts === 3 ? [-58, 0, 58] : parts <= 5 ? [-40, 0, 40] : fanned(5, 112);
  const turns = closed && parts <= 3 ? [] : valves;
  return {
    width: body.width,
    stalk: stalkOf(fruit),
    stands: true,
    most: fruit.size_in > 1 ? 7 : 32,
    draw: (pose) =>
      misshapen(fruit, [
        ...skin(body, color, pose),
        lines(
          turns.map((turn) => seam(body, turn, turn ? bySize(pose, 4, 6, 12) : 2)),
          darker(color, 0.55),
          { rounded: true, weight: bySize(pose, WEIGHT.fine, WEIGHT.fine, WEIGHT.outline) },
        ),
        ...(closed || isSpeck(pose) ? [] : gape(fruit, body, pose)),
        ...trimmings({ fruit, body, color, pose }),
      ]),
  };
};

/** Several pointed cases from one flower, each splitting along one side. */
export const follicles: FruitMaker = (fruit) => {
  const { parts = 1, ripe, random } = fruit;
  if (parts === 1) return capsule(fruit);
  const star = parts > UPRIGHT_FOLLICLES;
  const hub = star ? point(0, 0.5) : ORIGIN;
  const [length, plumpness] = star ? [0.5, 1.9 / parts] : [1, 0.36];
  return {
    width: star ? 1.1 : 1.2,
    stalk: stalkOf(fruit),
    stands: true,
    most: star ? 5 : 44,
    draw(pose) {
      const shown = isSpeck(pose) ? Math.min(3, parts) : parts;
      const headings = star
        ? around(parts, 10)
        : fanned(shown, Math.min(64, 28 * (shown - 1))).sort(
            (one, other) => Math.abs(other) - Math.abs(one),
          );
      const outAlong = (heading: number, share: number) => step(hub, heading, length * share);
      const cases = headings.map((heading) => lens(hub, outAlong(heading, 1), plumpness, 0.55));
      if (isSpeck(pose)) return [solid(cases, ripe, { rounded: true, weight: WEIGHT.fine })];
      const roots = headings.flatMap((heading) =>
        [0.5, 0.7].map((share) => ({ at: outAlong(heading * 1.4, share), heading: heading * 2.5 })),
      );
      return [
        ...cases.map((outline, index) =>
          solid([outline], lighter(ripe, (index % 5) * 0.05), {
            rounded: true,
            weight: WEIGHT.fine,
          }),
        ),
        wash(
          headings.map((heading) =>
            lens(outAlong(heading, 0.5), outAlong(heading, 0.95), plumpness * 0.2),
          ),
          darker(ripe, 0.6),
          { rounded: true },
        ),
        hairsAt(has(fruit, 'hairy') ? roots : [], 0.13, darker(ripe, 0.3), random),
        ...trimmings({ fruit, body: bodyOf(fruit), color: ripe, pose }, ['hairy']),
      ];
    },
  };
};
