import {
  darker,
  lighter,
  mix,
  point,
  series,
  wash,
  WEIGHT,
  type Part,
  type Path,
  type Point,
} from '../canvas';
import { gash, grain, shifted } from './marks';
import { deal, EDGE, lattice, type Surface } from './surface';
import type { Pattern } from './trunk';

/** A slip of bark, fast at its top and broken off below, where it swings aside by `swing`. */
function flake(
  { random }: Surface,
  at: Point,
  wide: number,
  tall: number,
  swing: number,
  knots: number,
): Path {
  const side = (across: number) =>
    series(knots, (down) =>
      point(
        at.x +
          wide * (across * (0.62 + 0.38 * Math.sin(2.4 * down)) + random.jitter(0.12)) +
          swing * down ** 3,
        at.y + tall * (0.5 - down) + random.jitter(0.24 * wide),
      ),
    );
  return [
    ...side(-0.5),
    point(at.x + swing + random.jitter(0.2 * wide), at.y - tall / 2 + random.jitter(0.35 * wide)),
    ...side(0.5).reverse(),
  ];
}

/** Heaps of flakes, each casting its shadow on those beneath. */
function shingle(surface: Surface, flakes: Path[], lift: number): Part {
  const { color } = surface;
  const tones = [darker(color, 0.1), color, lighter(color, 0.1)];
  return deal(surface, flakes, tones.length).flatMap((heap, index) => [
    wash(shifted(heap, 0.7 * lift, -lift), darker(color, 0.85), { opacity: 0.55 }),
    wash(heap, tones[index] ?? color, { stroke: darker(color, 0.4), weight: WEIGHT.hair }),
  ]);
}

const underlayer = ({ color, inner }: Surface) => darker(mix(color, inner, 0.55), 0.28);

export function scaly(surface: Surface): Pattern {
  const { depths, relief, random } = surface;
  const wide = 160 * relief ** 0.7;
  const flakes = lattice(surface, wide, 1.45 * wide, 0.3).map((at) =>
    flake(
      surface,
      at,
      wide * random.between(0.75, 1.2),
      wide * random.between(1.3, 2.4),
      random.jitter(0.15 * wide),
      3,
    ),
  );
  const fissures = lattice(surface, 480, 1100, 0.4).map((at) =>
    gash(surface, at, 900, 26, 110)(-1, 1),
  );
  return {
    ground: underlayer(surface),
    marks: [wash(fissures, depths), ...shingle(surface, flakes, 15), ...grain(surface, 70, 0, 100)],
  };
}

export function shaggy(surface: Surface): Pattern {
  const { relief, random } = surface;
  const wide = 135 * relief ** 0.7;
  const strip = (at: Point, swing: number) =>
    flake(
      surface,
      at,
      wide * random.between(0.65, 1.15),
      random.between(520, 920),
      (swing * at.x) / EDGE + random.jitter(50),
      5,
    );
  const peelingAway = series(8, (share, index) =>
    strip(point((index % 2 ? 0.92 : -0.92) * EDGE, 450 + 1400 * share), 230 * relief),
  );
  return {
    ground: underlayer(surface),
    marks: [
      ...shingle(
        surface,
        lattice(surface, wide, 440, 0.4).map((at) => strip(at, 90)),
        28,
      ),
      ...grain(surface, 90, 0, 220),
    ],
    loose: shingle(surface, peelingAway, 10),
  };
}
