import {
  between,
  darker,
  ellipse,
  headingOf,
  lighter,
  lines,
  ORIGIN,
  point,
  solid,
  step,
  WEIGHT,
  WOOD,
} from '../canvas';
import { ray, sunflower } from '../cluster/layout';
import type { FruitMaker } from './fruit';

/** In lengths of one fruit. */
const RADIUS = 13;
const BRANCHES = 64;
/** One branch in this many sets a fruit. */
const FERTILE_EVERY = 9;

/** A haze of furry, empty stalks, with a few small fruits among them. */
export const smoke: FruitMaker = ({ ripe, random }) => {
  const branches = sunflower(BRANCHES).map(({ heading, out }) => {
    const { x, y } = step(ORIGIN, heading, out * RADIUS);
    const end = point(x * (0.78 - (0.2 * y) / RADIUS), y + RADIUS * 1.15);
    const root = point(0, Math.max(1, end.y - 2 - Math.abs(end.x) * 0.7));
    return { root, end, heading: headingOf(root, end) };
  });
  const threads = branches.flatMap(({ end, heading }) =>
    [-55, 0, 55].map((turn) =>
      ray(end, heading + turn + random.jitter(20), random.between(2.2, 3.6)),
    ),
  );
  const fruits = branches
    .filter((_, index) => index % FERTILE_EVERY === 0)
    .map(({ root, end }) => ellipse(between(root, end, 1.05), 0.6, 0.42, 6));
  return {
    width: RADIUS * 2,
    length: RADIUS * 2.4,
    stalk: 1,
    stands: true,
    grouped: true,
    plain: true,
    note: 'Most of the furry stalks bear no fruit.',
    draw: () => [
      lines(threads, lighter(ripe, 0.3), { weight: WEIGHT.bold * 9, opacity: 0.3 }),
      lines(threads, ripe, { weight: WEIGHT.bold * 3, opacity: 0.45 }),
      lines([...threads, ...branches.map(({ root, end }) => [root, end])], darker(ripe, 0.35)),
      lines([ray(ORIGIN, 0, RADIUS * 2)], darker(ripe, 0.45), { weight: WEIGHT.bold }),
      solid(fruits, WOOD.brown, { rounded: true, weight: WEIGHT.fine }),
    ],
  };
};
