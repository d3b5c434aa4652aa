import {
  between,
  clamp,
  darker,
  ellipse,
  lerp,
  lighter,
  ORIGIN,
  placing,
  point,
  series,
  solid,
  spike,
  step,
  wash,
  WEIGHT,
} from '../canvas';
import { outlineOf, shadowOn } from '../canvas/body';
import { dots } from '../cluster/layout';
import { bySize } from '../cluster/unit';
import { bloomed } from './berry';
import { bodyOf, has, skin, stalkOf, type FruitMaker } from './fruit';
import { studs, trimmings } from './trimmings';

/** Beads are laid in this many rings from the rim inward, so that nearer ones hide farther ones. */
const RINGS = 4;

/** A dry ball of many small fruits. */
export const ball: FruitMaker = (fruit) => {
  const body = bodyOf(fruit);
  const { ripe, count = 1 } = fruit;
  const spiny = has(fruit, 'spiny');
  return {
    width: spiny ? 1.25 : 1,
    stalk: has(fruit, 'stalked') ? 1 : 0.3,
    most: 6,
    draw(pose) {
      const places = studs(
        body,
        Math.round((spiny ? 64 : 220) / Math.sqrt(count * bySize(pose, 9, 2, 1))),
      );
      const points = places.map(({ at, heading, out }) =>
        spike(at, heading, (spiny ? 0.2 : 0.05) * lerp(0.5, 1, out), spiny ? 0.055 : 0.045),
      );
      const pits = studs(body, spiny ? 30 : 0)
        .filter(({ out }) => out < 0.95)
        .map(({ at, heading, out }) =>
          ellipse(ORIGIN, 0.07, 0.075 * Math.sqrt(1 - out * out), 6).map(placing({ at, heading })),
        );
      return [
        ...skin(body, ripe, pose),
        solid(pits, darker(ripe, 0.8), { rounded: true, stroke: lighter(ripe, 0.25) }),
        solid(points, lighter(ripe, 0.16), { weight: WEIGHT.hair, stroke: darker(ripe, 0.55) }),
      ];
    },
  };
};

/** A fleshy fruit made of many beads. */
export const aggregate: FruitMaker = (fruit) => {
  const body = bodyOf(fruit, { fullness: 2.3 });
  const color = bloomed(fruit, fruit.ripe);
  const warty = has(fruit, 'warty');
  return {
    width: body.width * 1.1,
    stalk: stalkOf(fruit) * 1.6,
    most: warty ? 1 : 5,
    draw(pose) {
      const beads = studs(
        body,
        warty ? bySize(pose, 30, 60, 130) : fruit.cluster === 'single' && !fruit.count ? 44 : 26,
      ).map((bead) => ({ ...bead, at: between(bead.at, point(0, 0.5), 0.1) }));
      const radius = 0.74 * Math.sqrt(body.width / beads.length);
      const rings = series(RINGS, (share, ring) =>
        solid(
          beads
            .filter((_, index) => Math.floor((index * RINGS) / beads.length) === ring)
            .map((bead) =>
              ellipse(ORIGIN, radius, radius * lerp(1, 0.75, bead.out ** 3), 5).map(placing(bead)),
            ),
          lighter(color, share * 0.1),
          { rounded: true, weight: WEIGHT.fine, stroke: darker(color, warty ? 0.4 : 0.7) },
        ),
      );
      const glints = beads
        .filter(({ out }) => out < 0.96)
        .map(({ at }) => step(at, -45 - pose.heading, radius * 0.35));
      const outline = outlineOf(body, 8);
      return [
        wash([outline], darker(color, 0.35), { rounded: true }),
        ...rings,
        dots(
          glints,
          lighter(color, warty ? 0.3 : 0.6),
          clamp(radius * pose.prominence * 450, 8, 26),
        ),
        shadowOn(outline, color, pose.heading),
        ...trimmings({ fruit, body, color, pose }, ['warty']),
      ];
    },
  };
};
