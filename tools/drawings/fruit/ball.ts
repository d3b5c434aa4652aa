import {
  between,
  clamp,
  darker,
  ellipse,
  has,
  lerp,
  lighter,
  ORIGIN,
  placing,
  point,
  series,
  sideOf,
  solid,
  spike,
  step,
  wash,
  WEIGHT,
} from '../canvas';
import { outlineOf, shadowOn } from '../canvas/body';
import { dots, DOWN } from '../cluster/layout';
import { paintStalks, paintUnits } from '../cluster/paint-cluster';
import { bySize } from '../cluster/unit';
import { bloomed } from './berry';
import {
  bodyOf,
  skin,
  stalkOf,
  GREEN_STALK,
  type Fruit,
  type FruitMaker,
  type FruitUnit,
} from './fruit';
import { studs, trimmings } from './trimmings';

/** Beads are laid in this many rings from the rim inward, so that nearer ones hide farther ones. */
const RINGS = 4;
const MOST_BALLS = 6;
/** In widths of one ball. */
const STRING_GAP = 1.3;

/** Balls one below another on a dangling, zigzag stalk: in a raceme, on short stalks of their own. */
function strung({ count = 3, cluster }: Fruit, unit: FruitUnit): FruitUnit {
  const nodes = series(Math.min(count, MOST_BALLS), (_, index) =>
    point(sideOf(index) * 0.13, 1.2 + index * STRING_GAP),
  );
  const seats = nodes.map((node, index) => {
    const heading = sideOf(index) * 55;
    return { at: step(node, heading, cluster === 'raceme' ? 0.3 : -0.35), heading, depth: 1, node };
  });
  const string = {
    axes: [[ORIGIN, ...nodes]],
    stalks: seats.map(({ node, at }) => [node, at]),
    seats,
  };
  const length = 1 + nodes.length * STRING_GAP;
  const hung: FruitUnit = {
    ...unit,
    draw: (pose) => unit.draw({ ...pose, heading: pose.heading + DOWN }),
  };
  return {
    width: 2,
    length,
    stalk: 0.1,
    grouped: true,
    plain: true,
    draw: () => [
      ...paintStalks(string, unit, GREEN_STALK, 1 / length),
      ...paintUnits(string, hung, 1 / length),
    ],
  };
}

/** A dry ball of many small fruits. */
export const ball: FruitMaker = (fruit) => {
  const body = bodyOf(fruit);
  const { ripe, count = 1 } = fruit;
  const spiny = has(fruit, 'spiny');
  const unit: FruitUnit = {
    width: spiny ? 1.25 : 1,
    stalk: has(fruit, 'stalked') ? 1 : 0.3,
    most: MOST_BALLS,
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
  const inLine = fruit.cluster === 'spike' || fruit.cluster === 'raceme';
  return inLine && fruit.posture === 'hanging' ? strung(fruit, unit) : unit;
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
