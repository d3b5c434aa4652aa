import type { BarkTraits } from '../../catalogue/traits';
import {
  darker,
  FRAME,
  lerp,
  lighter,
  lines,
  placing,
  point,
  series,
  sideOf,
  solid,
  spike,
  step,
  wash,
  WEIGHT,
  type Part,
} from '../canvas';
import { blotch, gash, shifted } from './marks';
import { bumps } from './smooth';
import { EDGE, lattice, type Surface } from './surface';

type Detail = BarkTraits['details'][number];

const CHEVRON = [
  point(-1, -0.42),
  point(-0.45, 0.02),
  point(-0.12, 0.3),
  point(0.1, 0.32),
  point(0.5, 0),
  point(1, -0.4),
  point(0.42, -0.16),
  point(0, 0.02),
  point(-0.4, -0.16),
];
const ROLL = [
  point(-0.25, 1, true),
  point(0.35, 1.1),
  point(0.6, 0),
  point(0.4, -1.1),
  point(-0.2, -0.9, true),
  point(0.05, 0),
];
const BARED = [
  point(0, 0.95),
  point(-1, 0.8),
  point(-1.3, 0.45),
  point(-2.3, 0.3),
  point(-1.7, -0.05),
  point(-2, -0.45),
  point(-1, -0.6),
  point(0, -0.85),
];

const inView = ({ y }: { y: number }) => y > 0.1 * FRAME && y < 0.92 * FRAME;

/** The dark brows left where limbs have fallen. */
function scars(surface: Surface): Part {
  const { color, random } = surface;
  const marks = series(4, (level, index) => {
    const at = point(
      sideOf(index) * EDGE * random.between(0.1, 0.6),
      FRAME * lerp(0.15, 0.88, level),
    );
    const scale = random.between(150, 250);
    return [
      CHEVRON.map(placing({ at, scale, heading: random.jitter(6) })),
      blotch(surface, step(at, 180, 0.02 * scale), 0.5 * scale, 0.2 * scale, 20, 0.4),
    ];
  });
  return [wash(marks.flat(), darker(color, 0.85))];
}

/** Thin bark that has rolled back on itself. */
function curls(surface: Surface): Part {
  const { color, inner, random } = surface;
  const places = lattice(surface, 720, 460, 0.35)
    .filter((at) => inView(at) && Math.abs(at.x) < EDGE)
    .map((at) =>
      placing({
        at,
        scale: random.between(60, 120),
        heading: random.jitter(14),
        squeeze: at.x < 0 ? -1 : 1,
      }),
    );
  const rolls = places.map((setDown) => ROLL.map(setDown));
  return [
    wash(
      places.map((setDown) => BARED.map(setDown)),
      inner,
      { stroke: darker(inner, 0.3), weight: WEIGHT.fine },
    ),
    wash(shifted(rolls, 20, -18), darker(color, 0.8), { opacity: 0.4, rounded: true }),
    solid(rolls, lighter(color, 0.35), { weight: WEIGHT.fine, rounded: true }),
  ];
}

function thorns(surface: Surface): Part {
  const { color, random } = surface;
  const points = lattice(surface, 520, 400, 0.35)
    .filter((at) => inView(at) && Math.abs(at.x) < EDGE)
    .map((at) =>
      spike(at, Math.sign(at.x) * random.between(50, 105), random.between(170, 280), 50),
    );
  return [
    wash(shifted(points, 10, -22), darker(color, 0.8), { opacity: 0.35 }),
    solid(points, lighter(color, 0.3)),
    lines(
      points.map((thorn) => thorn.slice(1)),
      darker(color, 0.6),
      { weight: WEIGHT.bold },
    ),
  ];
}

/** Long hollows between sinews, built up in thin coats so that their edges are soft. */
function fluted(surface: Surface): Part {
  const { color, random } = surface;
  const hollows = series(4, (share) =>
    gash(
      surface,
      point(0.7 * lerp(-EDGE, EDGE, share) + random.jitter(60), random.between(500, 1000)),
      3000,
      120,
      380,
    ),
  );
  return [1.3, 0.85, 0.4].flatMap((breadth) => [
    wash(
      hollows.map((strip) => strip(-breadth, 0.6 * breadth)),
      darker(color, 0.85),
      { opacity: 0.15, rounded: true },
    ),
    wash(
      hollows.map((strip) => strip(1.7 - 0.7 * breadth, 1.7 + breadth)),
      lighter(color, 0.6),
      { opacity: 0.08, rounded: true },
    ),
  ]);
}

export const DETAILS: Record<Detail, { draw: (surface: Surface) => Part; isLoose?: boolean }> = {
  scars: { draw: scars },
  blisters: { draw: (surface) => bumps(surface, 32, 54, 30, true) },
  fluted: { draw: fluted },
  curls: { draw: curls, isLoose: true },
  thorns: { draw: thorns, isLoose: true },
};
