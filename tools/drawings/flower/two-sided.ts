import {
  bowKnots,
  darker,
  ellipse,
  has,
  lens,
  lerp,
  lighter,
  mirror,
  ORIGIN,
  place,
  point,
  radians,
  step,
  symmetric,
  wash,
  type Part,
} from '../canvas';
import { dots, fanned } from '../cluster/layout';
import { isSpeck } from '../cluster/unit';
import { calyx, petalMark, stamens, type FlowerMaker } from './flower';

const THROAT = symmetric([point(0.06, 0), point(0.1, 0.25), point(0.24, 0.6, true)]);
const UPPER_LIP = symmetric([
  point(0.16, -0.02, true),
  point(0.34, 0.24),
  point(0.14, 0.42),
  point(0, 0.3, true),
]);
const LOWER_LIP = symmetric([
  point(0, -0.52),
  point(0.24, -0.46),
  point(0.14, -0.24, true),
  point(0.42, -0.32),
  point(0.44, -0.02),
  point(0.16, 0.06, true),
]);

const BANNER = symmetric([
  point(0.06, -0.1, true),
  point(0.48, 0),
  point(0.42, 0.48),
  point(0.1, 0.55),
  point(0, 0.44, true),
]);
const WING = [point(0.02, 0.04, true), point(0.26, -0.08), point(0.27, -0.44), point(0.06, -0.36)];

/** A face keeps its top uppermost, leaning only a little with its stalk. */
const keptUpright = (face: Part, heading: number, height: number, facing: number): Part =>
  place(face, {
    at: point(0, height),
    heading: -heading - 28 * Math.sin(radians(heading)),
    squeeze: lerp(0.75, 1, facing),
  });

/** A tube that opens into a two-lobed upper lip and a three-lobed lower one. */
export const lipped: FlowerMaker = (flower) => {
  const { petal, center, eye } = flower;
  const filaments = fanned(has(flower, 'long-stamens') ? 2 : 0, 50).map((heading) =>
    bowKnots(ORIGIN, step(ORIGIN, heading, 0.75), heading / -120),
  );
  const spots = fanned(eye ? 3 : 0, 60).map((heading) => step(ORIGIN, heading, -0.2));
  return {
    width: 0.7,
    length: 1,
    stalk: 0.18,
    most: flower.size_in > 1 ? 7 : 18,
    draw: (pose) => [
      petalMark([THROAT], darker(petal, 0.12), pose),
      calyx(0.24, 0.22),
      ...keptUpright(
        [
          petalMark([UPPER_LIP], darker(petal, 0.04), pose),
          petalMark([LOWER_LIP], lighter(petal, 0.1), pose),
          wash([ellipse(ORIGIN, 0.17, 0.13, 5)], darker(eye ? center : petal, 0.35), {
            rounded: true,
          }),
          dots(spots, center, pose.prominence * 90),
          ...stamens(filaments, darker(petal, 0.35), darker(petal, 0.5), pose),
        ],
        pose.heading,
        0.64,
        pose.facing,
      ),
    ],
  };
};

/** An upright banner, behind two wings that clasp a keel. */
export const pea: FlowerMaker = ({ petal, center, eye }) => ({
  width: 0.85,
  length: 0.85,
  stalk: 0.6,
  most: 18,
  draw: (pose) => [
    calyx(0.28, 0.3),
    ...keptUpright(
      [
        petalMark([BANNER], lighter(petal, 0.16), pose),
        wash(
          isSpeck(pose) ? [] : [lens(ORIGIN, point(0, 0.32), 0.17)],
          eye ? center : darker(petal, 0.1),
          { rounded: true },
        ),
        petalMark([lens(point(0, 0.05), point(0, -0.48), 0.2)], darker(petal, 0.2), pose),
        petalMark([WING, mirror(WING)], petal, pose),
      ],
      pose.heading,
      0.48,
      pose.facing,
    ),
  ],
});
