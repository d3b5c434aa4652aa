import {
  ACCENT,
  along,
  between,
  clamp,
  darker,
  FOLIAGE,
  lens,
  lerp,
  lighter,
  lines,
  mix,
  ORIGIN,
  point,
  radians,
  series,
  solid,
  step,
  symmetric,
  taper,
  wash,
  WEIGHT,
  WOOD,
  type Part,
  type Point,
  type Random,
} from '../canvas';
import { fanned, GOLDEN_ANGLE, ray, sweep } from '../cluster/layout';
import { bySize } from '../cluster/unit';
import { has, type FruitMaker } from './fruit';

const DOWN_WHITE = ACCENT.white;
const DOWN_SHADOW = '#a99f88';
/** In inches: the usual length of one capsule in a catkin. */
const CAPSULE_INCHES = 0.27;

/** A seed head: a brush of down above a cup of dry bracts. */
export const tuft: FruitMaker = ({ ripe, random }) => {
  const hub = point(0, 0.32);
  const cup = symmetric([
    point(0, 0, true),
    point(0.15, 0.08),
    point(0.16, 0.48, true),
    point(0.07, 0.34, true),
    point(0, 0.5, true),
  ]);
  return {
    width: 0.8,
    stalk: 0.5,
    stands: true,
    most: 18,
    draw(pose) {
      const tips = fanned(bySize(pose, 7, 11, 31), 104).map((heading) =>
        step(hub, heading, random.between(0.6, 0.72)),
      );
      return [
        wash([[hub, ...tips]], lighter(ripe, 0.55), {
          stroke: mix(ripe, DOWN_SHADOW, 0.5),
          weight: WEIGHT.hair,
        }),
        lines(
          tips.map((tip) => [between(hub, tip, 0.2), between(hub, tip, 1.08)]),
          darker(mix(ripe, DOWN_SHADOW, 0.6), 0.1),
        ),
        solid([cup], WOOD.tan, { rounded: true, weight: WEIGHT.fine }),
      ];
    },
  };
};

/** A seed with a long, feathery tail. */
export const plume: FruitMaker = (fruit) => {
  const { ripe, random, count = 1 } = fruit;
  const curl = has(fruit, 'twisted') ? 300 : 85;
  return {
    width: 0.42,
    stalk: 0.08,
    stands: true,
    most: 18,
    draw(pose) {
      const turn = curl * random.between(0.6, 1.1) * (Math.sin(radians(pose.heading)) < 0 ? -1 : 1);
      let end = ORIGIN;
      const tail = [ORIGIN, ...series(10, (share) => (end = step(end, turn * share ** 2, 0.11)))];
      const stationAt = along(tail);
      const barbs = series(count > 8 ? 11 : bySize(pose, 6, 10, 34), (share) => {
        const { at, heading } = stationAt(lerp(0.22, 1, share));
        const barb = (side: number) =>
          step(at, heading + side * random.between(35, 55), lerp(0.1, 0.055, share));
        return [barb(-1), at, barb(1)];
      });
      return [
        wash([taper(tail.slice(2), 0.12, 0.07)], lighter(ripe, 0.4), {
          rounded: true,
          opacity: 0.75,
        }),
        lines(barbs, darker(mix(ripe, DOWN_SHADOW, 0.5), 0.22), { weight: WEIGHT.outline }),
        lines([tail], darker(ripe, 0.45), { rounded: true, weight: WEIGHT.outline }),
        solid([lens(ORIGIN, point(0, 0.26), 0.06)], WOOD.brown, {
          rounded: true,
          weight: WEIGHT.fine,
        }),
      ];
    },
  };
};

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
    wash(puffs, DOWN_WHITE, { rounded: true, stroke: DOWN_SHADOW, weight: WEIGHT.fine }),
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
          length * 0.75,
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
