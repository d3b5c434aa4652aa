import { ACCENT, clamp, darker, has, lens, mix, ORIGIN, point, solid, step } from '../canvas';
import { roundBody } from '../canvas/body';
import { fanned } from '../cluster/layout';
import { bodyOf, misshapen, stalkOf, type FruitMaker } from './fruit';
import { shingles } from './shingles';
import { seedAt, studs, trimmings } from './trimmings';

/** The small, soft or woody cones of flowering plants and jointfirs. */
export const conelet: FruitMaker = (fruit) => {
  const papery = fruit.scales === 'papery';
  const body = bodyOf(fruit, { ratio: 1.6, widestAt: 0.45, fullness: papery ? 2 : 2.6 });
  const across = papery ? 2 : 3;
  const rows = Math.round((across / body.width) * (papery ? 1.2 : 1.5));
  const seeds = fanned(2, 14).map((heading) =>
    lens(point(0, 0.4), step(ORIGIN, heading, 1.2), 0.2),
  );
  return {
    width: body.width,
    stalk: has(fruit, 'stalked') ? 0.6 : papery ? 0.05 : 0.2,
    woody: true,
    most: 6,
    draw: (pose) => [
      ...(fruit.seed_color ? [solid(seeds, ACCENT[fruit.seed_color], { rounded: true })] : []),
      ...shingles(fruit, body, pose, {
        rows,
        across,
        edge: fruit.cluster === 'single' ? 'pointed' : 'round',
        flare: 0.16,
      }),
      ...trimmings({ fruit, body, color: fruit.ripe, pose }, ['bracts']),
    ],
  };
};

/** A tight cone of long, winged seeds. */
export const spindle: FruitMaker = (fruit) => {
  const body = roundBody({ ratio: fruit.ratio ?? 3.5, widestAt: 0.4, pointed: 0.55 });
  return {
    width: body.width,
    stalk: 0.12,
    stands: true,
    woody: true,
    most: 3,
    draw: (pose) =>
      shingles(fruit, body, pose, { rows: 5, across: 5, edge: 'pointed', flare: 0.25 }),
  };
};

/** A knobby cone of pockets, from which bright seeds push out. */
export const seedCone: FruitMaker = (fruit) => {
  const body = bodyOf(fruit, { ratio: 1.7, widestAt: 0.45, fullness: 2.3, pointed: 0.15 });
  const seedSize = clamp(0.4 / fruit.size_in, 0.1, 0.17);
  const seedColor = fruit.seed_color && ACCENT[fruit.seed_color];
  return {
    width: body.width,
    stalk: stalkOf(fruit),
    stands: true,
    woody: true,
    most: 2,
    draw: (pose) =>
      misshapen(fruit, [
        ...shingles({ ...fruit, ripe: mix(fruit.ripe, ACCENT.tan, 0.35) }, body, pose, {
          rows: Math.round(4.2 / body.width),
          across: 4,
          edge: 'pointed',
          flare: 0.12,
        }),
        ...trimmings({ fruit, body, color: fruit.ripe, pose }),
        ...studs(body, Math.round(24 * body.width))
          .filter(({ out }) => out < 0.9)
          .flatMap(({ at }) => [
            solid(
              [lens(step(at, 0, -seedSize * 0.85), step(at, 0, seedSize * 0.85), seedSize)],
              darker(fruit.ripe, 0.55),
              { rounded: true },
            ),
            ...(seedColor ? seedAt(at, seedSize, seedColor, pose.heading) : []),
          ]),
      ]),
  };
};
