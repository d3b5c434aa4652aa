import {
  bowKnots,
  clamp,
  darker,
  ellipse,
  has,
  lens,
  lerp,
  lighter,
  lines,
  ORIGIN,
  place,
  placing,
  point,
  series,
  solid,
  spike,
  step,
  symmetric,
  WEIGHT,
  type Path,
} from '../canvas';
import { outlineOf, seam } from '../canvas/body';
import { around, fanned } from '../cluster/layout';
import { bySize } from '../cluster/unit';
import { bodyOf, skin, stalkOf, type Fruit, type FruitMaker } from './fruit';
import { membrane, seedCase, seedColorOf, veining } from './samara';
import { edgeOf, hairsAt, trimmings } from './trimmings';

/** The right half of a wing that runs from a fruit's base to its tip. */
function wingOf(fruit: Fruit, halfWidth: number): Path {
  const tip = has(fruit, 'horned')
    ? [point(halfWidth * 0.35, 1.1, true), point(0, 0.82, true)]
    : has(fruit, 'notched')
      ? [point(halfWidth * 0.2, 1.02, true), point(0, 0.8, true)]
      : [point(0, 1, true)];
  const shoulder = has(fruit, 'horned') ? 0.8 : 0.98;
  return [
    point(0, 0, true),
    point(halfWidth * 0.7, 0.06),
    point(halfWidth * 1.14, 0.52),
    point(halfWidth * 0.72, shoulder),
    ...tip,
  ];
}

/** A flat seed with a wing all around it. */
export const wafer: FruitMaker = (fruit) => {
  const width = 1 / (fruit.ratio ?? 1.05);
  const outline = symmetric(wingOf(fruit, width / 2));
  const center = point(0, 0.48);
  const seed = ellipse(center, width * 0.2, 0.22, 6);
  const rim = outlineOf(bodyOf(fruit), 12);
  return {
    width,
    stalk: stalkOf(fruit),
    most: fruit.size_in < 0.3 ? 24 : 8,
    draw(pose) {
      const veins = around(bySize(pose, 0, 10, 18), 180).map((heading) => {
        const { x, y } = step(ORIGIN, heading, 0.42);
        return [center, point(x * width, center.y + Math.min(y, 0.32))];
      });
      const hairs = [
        ...edgeOf(rim, has(fruit, 'fringed') ? bySize(pose, 10, 24, 36) : 0),
        ...edgeOf(seed, has(fruit, 'hairy') ? 10 : 0),
      ];
      return [
        membrane([outline], fruit.ripe),
        veining(veins, fruit.ripe),
        seedCase(seed, seedColorOf(fruit)),
        hairsAt(hairs, 0.065, darker(fruit.ripe, 0.25), fruit.random),
      ];
    },
  };
};

/** A fruit with wings along its length. Beyond two, the nearer ones are seen foreshortened. */
export const winged: FruitMaker = (fruit) => {
  const { parts = 4, ripe } = fruit;
  const width = 1 / (fruit.ratio ?? 1);
  const wing = wingOf(fruit, width / 2);
  const near = fanned(clamp(parts - 2, 0, 2), 0.8).map((squeeze) =>
    wing.map(placing({ squeeze: squeeze || 0.35 })),
  );
  return {
    width,
    stalk: stalkOf(fruit) * 0.7,
    most: fruit.size_in > 1 ? 5 : 18,
    draw: (pose) => [
      solid(has(fruit, 'beaked') ? [spike(point(0, 0.95), 0, 0.28, 0.05)] : [], darker(ripe, 0.3), {
        weight: WEIGHT.fine,
      }),
      membrane([symmetric(wing)], ripe),
      veining(
        series(bySize(pose, 0, 3, 7), (share) =>
          [-1, 0, 1].map((side) =>
            point(side * width * 0.4, lerp(0.2, 0.65, share) + Math.abs(side) * 0.1),
          ),
        ),
        ripe,
      ),
      seedCase(lens(ORIGIN, point(0, 0.88), width * 0.24), seedColorOf(fruit)),
      ...near.map((path, index) =>
        solid([path], index ? darker(ripe, 0.14) : lighter(ripe, 0.1), {
          rounded: true,
          weight: WEIGHT.fine,
        }),
      ),
    ],
  };
};

const THREE_LOBED = symmetric([
  point(0, 0, true),
  point(0.2, 0.04),
  point(0.36, 0.42, true),
  point(0.13, 0.34, true),
  point(0.18, 0.66),
  point(0, 1, true),
]);

/** A nutlet at the base of a leafy, three-lobed bract. */
export const bracted: FruitMaker = (fruit) => ({
  width: 0.6,
  stalk: 0.12,
  most: 14,
  draw: () => [
    membrane([THREE_LOBED], fruit.ripe),
    veining(
      [point(-0.3, 0.36), point(0, 0.92), point(0.3, 0.36)].map((tip) => [ORIGIN, tip]),
      fruit.ripe,
    ),
    seedCase(ellipse(point(0, 0.13), 0.1, 0.13, 6), seedColorOf(fruit)),
  ],
});

/** Overlapping papery sacs. */
export const hops: FruitMaker = (fruit) => {
  const body = bodyOf(fruit, { ratio: 1.7 });
  const sac = [
    membrane([lens(ORIGIN, point(0, 0.4), 0.2, 0.42)], fruit.ripe),
    veining(
      [-0.2, 0, 0.2].map((bulge) => bowKnots(point(0, 0.03), point(0, 0.38), bulge)),
      fruit.ripe,
    ),
  ];
  const tier = (share: number, index: number) =>
    fanned(
      index === 0 ? 1 : 2 + ((index + 1) % 2),
      lerp(70, 190, share) * body.width * (index % 2 ? 0.7 : 1.15),
    )
      .sort((one, other) => Math.abs(other) - Math.abs(one))
      .flatMap((heading) =>
        place(sac, {
          at: point(0, lerp(0.6, 0, share)),
          heading: heading + fruit.random.jitter(6),
        }),
      );
  return { width: body.width, stalk: 0.5, most: 2, draw: () => series(7, tier).flat() };
};

/** A thin-walled, swollen case. */
export const bladder: FruitMaker = (fruit) => {
  const body = bodyOf(fruit, { ratio: 1.4, widestAt: 0.58, fullness: 2.3, necked: 0.12 });
  const color = lighter(fruit.ripe, 0.12);
  return {
    width: body.width,
    stalk: Math.max(0.5, stalkOf(fruit)),
    most: 8,
    draw: (pose) => [
      ...trimmings({ fruit, body, color, pose }),
      ...skin(body, color, pose),
      veining(
        series(bySize(pose, 0, 3, 7), (share) =>
          [-75, -22, 0, 26, 75].map((turn, index) =>
            body.surface(lerp(0.22, 0.82, share) - (index % 2) * 0.07, turn),
          ),
        ),
        lighter(color, 0.4),
      ),
      lines(
        (fruit.parts === 2 ? [8] : [-22, 26]).map((turn) => seam(body, turn, 10)),
        darker(color, 0.5),
        { rounded: true, weight: WEIGHT.outline },
      ),
    ],
  };
};
