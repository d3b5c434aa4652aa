import {
  ACCENT,
  along,
  between,
  clamp,
  darker,
  FOLIAGE,
  GOLDEN_ANGLE,
  has,
  lens,
  lerp,
  lighter,
  lines,
  mix,
  ORIGIN,
  series,
  solid,
  step,
  wash,
  WEIGHT,
  type Part,
  type Point,
  type Random,
} from '../canvas';
import { ray, sweep } from '../cluster/layout';
import { DOWN_SHADOW } from './downy';
import type { FruitMaker } from './fruit';

/** In inches: the usual length of one capsule in a catkin. */
const CAPSULE_INCHES = 0.27;

function cotton(centers: Point[], radius: number, random: Random): Part {
  const puffs = centers.map((center) =>
    series(12, (_, index) => ({
      ...step(center, index * 30, radius * (index % 2 ? 0.75 : random.between(1.05, 1.45))),
      sharp: index % 2 === 1,
    })),
  );
  const wisps = centers.flatMap((center) =>
    series(4, () => ray(center, random.between(0, 360), radius * 1.25)),
  );
  return [
    wash(puffs, ACCENT.white, { rounded: true, stroke: DOWN_SHADOW, weight: WEIGHT.outline }),
    lines(wisps, DOWN_SHADOW, { weight: WEIGHT.hair, opacity: 0.7 }),
  ];
}

/** A string of small capsules, some of which have burst into cotton. */
export const fluffyCatkin: FruitMaker = (fruit) => {
  const { random, size_in, ratio } = fruit;
  // White is the color of the cotton, not of the capsules.
  const ripe = ACCENT[fruit.color.find((color) => color !== 'white') ?? 'tan'];
  const hanging = fruit.posture === 'hanging';
  const length = ratio ? 0.55 / ratio : clamp(CAPSULE_INCHES / size_in, 0.11, 0.28);
  const plumpness = length * (hanging ? 0.55 : 0.38);
  const count = clamp(Math.round((hanging ? 3.2 : 8) / length), 20, 54);
  return {
    width: length * 2.2,
    stalk: 0,
    stands: true,
    most: 2,
    draw() {
      const axis = hanging ? sweep(1, -45, 6) : sweep(0.92, 0, 26);
      const stationAt = along(axis);
      const capsules = series(count, (share, index) => {
        const node = stationAt(lerp(0.05, 1, share));
        const { x: across, y: depth } = step(ORIGIN, index * GOLDEN_ANGLE, 1);
        const outward = node.heading + across * lerp(72, 45, share ** 3);
        const [base, tip] = [
          step(node.at, outward, length * 0.2),
          step(node.at, outward, length * 1.2),
        ];
        return {
          stalk: [node.at, base],
          outline: lens(base, tip, plumpness, 0.28),
          seam: [between(base, tip), tip],
          tip,
          depth,
          burst: share > 0.3 && index % 3 === 0,
        };
      });
      const layer = (least: number, most: number, color: string) =>
        solid(
          capsules
            .filter(({ depth }) => depth >= least && depth < most)
            .map(({ outline }) => outline),
          color,
          { rounded: true, weight: WEIGHT.fine },
        );
      const coat = has(fruit, 'hairy') ? mix(ripe, FOLIAGE.silver, 0.45) : ripe;
      const near = capsules.filter(({ depth }) => depth > -0.4);
      return [
        ...cotton(
          capsules.filter(({ burst }) => burst).map(({ tip }) => tip),
          Math.min(0.13, length * 0.75),
          random,
        ),
        layer(-1, -0.4, darker(coat, 0.25)),
        lines([axis, ...near.map(({ stalk }) => stalk)], darker(ripe, 0.35), {
          rounded: true,
          weight: WEIGHT.bold,
        }),
        layer(-0.4, 0.5, coat),
        layer(0.5, 2, lighter(coat, 0.2)),
        lines(
          near.map(({ seam }) => seam),
          darker(coat, 0.45),
          { weight: WEIGHT.hair },
        ),
      ];
    },
  };
};
