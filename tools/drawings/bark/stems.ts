import {
  ACCENT,
  darker,
  lerp,
  lighter,
  lines,
  point,
  series,
  SIDES,
  step,
  wash,
  WEIGHT,
  type Path,
} from '../canvas';
import { grain, shifted } from './marks';
import { BOTTOM, EDGE, lattice, TOP, type Surface } from './surface';
import type { Pattern } from './trunk';

const RIBS = 9;

/** A palm's trunk, ringed by the scars of fallen leaves. */
export function ringed(surface: Surface): Pattern {
  const { color, relief, random } = surface;
  const rings = series(Math.round(16 / relief), (level) => {
    const [y, slant] = [lerp(BOTTOM, TOP, level) + random.jitter(24), random.jitter(26)];
    return series(14, (across) =>
      point(lerp(-EDGE, EDGE, across) * 0.98, y + slant * across + random.jitter(5)),
    );
  });
  return {
    marks: [
      ...grain(surface, 200, 0, 70),
      lines(shifted(rings, 0, 18), darker(color, 0.5), { weight: 30, opacity: 0.18 }),
      lines(shifted(rings, 0, -12), lighter(color, 0.5), { weight: 14, opacity: 0.4 }),
      lines(rings, darker(color, 0.55), { weight: WEIGHT.bold }),
    ],
  };
}

/** Old leaf bases, each row lapping the one above. */
export function thatched(surface: Surface): Pattern {
  const { color, depths, relief, random } = surface;
  const wide = 270 * Math.sqrt(relief);
  const stubs = lattice(surface, wide, 0.95 * wide, 0.08)
    .reverse()
    .flatMap(({ x, y }) => {
      const [lean, top] = [random.jitter(0.12 * wide), y + wide * random.between(0.7, 0.95)];
      const [left = [], right = []] = SIDES.map((side) => [
        point(x + lean + side * 0.15 * wide, top + random.jitter(22)),
        point(x + side * 0.27 * wide, y + 0.3 * wide),
        point(x + side * 0.52 * wide, y - 0.25 * wide),
      ]);
      const foot = point(x, y - wide);
      return [
        wash(
          [[...left, foot, ...[...right].reverse()]],
          random.chance(0.5) ? color : lighter(color, 0.14),
          { stroke: depths, weight: WEIGHT.bold },
        ),
        wash([[...right, foot]], darker(color, 0.25)),
      ];
    });
  return { ground: depths, marks: [...stubs, ...grain(surface, 160, 0, 130)] };
}

/** A cactus's pleats, with a star of spines every so often along each crest. */
export function ribbed({ color, random }: Surface): Pattern {
  const pitch = (2 * EDGE) / RIBS;
  const crests = series(RIBS, (_, rib) => -EDGE + (rib + 0.5) * pitch);
  const bands = (from: number, to: number): Path[] =>
    crests.map((x) => [
      ...series(9, (up) => point(x + from * pitch, lerp(BOTTOM, TOP, up))),
      ...series(9, (down) => point(x + to * pitch, lerp(TOP, BOTTOM, down))),
    ]);
  const areoles = crests.flatMap((x) =>
    series(12, (level) => point(x, lerp(120, 1960, level) + random.jitter(30))),
  );
  const spines = areoles.map((at) =>
    series(7, (_, ray) => [
      at,
      step(at, 51 * ray + random.jitter(20), random.between(40, 85)),
    ]).flat(),
  );
  return {
    marks: [
      wash(bands(-0.3, 0), lighter(color, 0.18)),
      wash(bands(0.16, 0.5), darker(color, 0.28)),
      wash(bands(0.42, 0.55), darker(color, 0.55)),
    ],
    loose: [
      lines(spines, ACCENT.cream, { weight: WEIGHT.outline }),
      lines(
        areoles.map((at) => [at, step(at, 0, 8)]),
        ACCENT.gray,
        { weight: 26 },
      ),
    ],
  };
}
