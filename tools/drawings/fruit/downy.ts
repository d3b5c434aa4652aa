import {
  along,
  between,
  darker,
  has,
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
} from '../canvas';
import { fanned } from '../cluster/layout';
import { bySize } from '../cluster/unit';
import type { FruitMaker } from './fruit';
import { smoke } from './smoke';

export const DOWN_SHADOW = '#948a73';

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
          stroke: DOWN_SHADOW,
          weight: WEIGHT.fine,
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
  if (has(fruit, 'smoky')) return smoke(fruit);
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
