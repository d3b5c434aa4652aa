import {
  ACCENT,
  darker,
  distance,
  has,
  headingOf,
  lerp,
  lighter,
  lines,
  modeled,
  ORIGIN,
  place,
  placing,
  point,
  reversed,
  solid,
  step,
  symmetric,
  type Part,
} from '../canvas';
import { roundBody } from '../canvas/body';
import { fanned, ray } from '../cluster/layout';
import type { Pose } from '../cluster/unit';
import { skin, type Fruit, type FruitMaker } from './fruit';
import { edgeOf, hairsAt } from './trimmings';

const FLASK = symmetric([
  point(0, -0.02),
  point(0.2, 0.02),
  point(0.22, 0.34),
  point(0.06, 0.48),
  point(0.045, 0.85),
  point(0.09, 1, true),
  point(0.03, 0.95, true),
  point(0, 1.01, true),
]);

function beakedHusk({ ripe, random }: Fruit, hairy: boolean): Part {
  const veins = [-0.5, 0.1, 0.6].map((squeeze) => FLASK.slice(0, 6).map(placing({ squeeze })));
  return [
    solid([FLASK], ripe, { rounded: true, fill: modeled(ripe) }),
    lines(veins, darker(ripe, 0.35), { rounded: true }),
    hairsAt(
      edgeOf(reversed(FLASK).map(placing({ squeeze: 0.85 })), hairy ? 60 : 0),
      0.04,
      darker(ripe, 0.3),
      random,
    ),
  ];
}

/** Two ragged bracts, the nearer one drawn back from the nut. */
function ruffledHusk({ ripe, random }: Fruit, pose: Pose): Part {
  const bract = (reach: number, color: string): Part => {
    const hub = point(0, reach * 0.4);
    const teeth = fanned(21, 210).map((heading, index) => {
      const { x, y } = step(ORIGIN, heading, (index % 2 ? 0.84 : 1) * random.between(0.92, 1.08));
      return point(x * lerp(0.26, 0.5, reach), hub.y + y * reach * 0.6, true);
    });
    const veins = teeth
      .filter((_, index) => index % 2 === 0)
      .map((tooth) => ray(ORIGIN, headingOf(ORIGIN, tooth), distance(ORIGIN, tooth) * 0.85));
    return [
      solid([[point(0.25, 0), point(-0.25, 0), ...teeth]], color, {
        rounded: true,
        fill: modeled(color, 0.2),
      }),
      lines(veins, darker(color, 0.3)),
    ];
  };
  return [
    ...bract(1, darker(ripe, 0.12)),
    ...place(skin(roundBody({ pointed: 0.15 }), ACCENT['red-brown'], pose), {
      at: point(0, 0.2),
      scale: 0.56,
    }),
    ...bract(0.52, lighter(ripe, 0.15)),
  ];
}

export const leafyHusk: FruitMaker = (fruit) => ({
  width: has(fruit, 'beaked') ? 0.8 : 1,
  stalk: 0.22,
  woody: true,
  most: has(fruit, 'beaked') ? 2 : 1,
  draw: (pose) =>
    has(fruit, 'beaked') ? beakedHusk(fruit, has(fruit, 'hairy')) : ruffledHusk(fruit, pose),
});
