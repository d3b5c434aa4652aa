import {
  ACCENT,
  lines,
  place,
  point,
  series,
  step,
  WEIGHT,
  type Part,
  type Placement,
  type Point,
} from '../canvas';
import { singleLeaf } from '../leaf/broad/single';
import { twigs } from '../leaf/twig';
import { DETAIL, oneLeaf } from './leaves';
import { byTurns, twig } from './twigs';
import { typical, type Icons } from './typical';

const FROST = '#6f9cc4';
const FLAKE_RADIUS = 0.11;
const SNOWFALL = [point(-0.14, 1.04), point(0.2, 1.18), point(0.86, 0.14)];
const FALLING: [color: string, Placement][] = [
  [ACCENT.orange, { at: point(0.66, 0.72), heading: 140 }],
  [ACCENT.yellow, { at: point(0.32, 0.34), heading: 165 }],
  [ACCENT.red, { at: point(0.6, 0.02), heading: 75 }],
];

const snowflake = (center: Point) =>
  series(3, (_, arm) => [
    step(center, arm * 60, -FLAKE_RADIUS),
    step(center, arm * 60, FLAKE_RADIUS),
  ]);

function greenInSnow(): Part {
  const leaf = oneLeaf({ length_in: 0.42, color: 'dark', veins: 'faint', details: 'glossy' });
  const seats = [...byTurns(5, 52), { at: point(0, 0.96), heading: -8 }];
  return [
    ...place([...twig(), ...seats.flatMap((seat) => place(leaf, seat))], { heading: 32 }),
    lines(SNOWFALL.flatMap(snowflake), FROST, { weight: 3 * WEIGHT.bold }),
  ];
}

function shedding(): Part {
  const sitter = typical({ leaf: { length_in: 0.36, veins: 'faint' } });
  const branches = byTurns(3, 42, [0.4, 0.72]).map(({ at, heading }) => [
    at,
    step(at, heading, 0.3),
  ]);
  return [
    ...place([...twigs(sitter, branches, 0.035), ...twig()], { heading: 8 }),
    ...FALLING.flatMap(([color, placement]) =>
      place(singleLeaf({ ...sitter, color }, DETAIL.plain), placement),
    ),
  ];
}

export const persistence: Icons<'persistence'> = () => ({
  evergreen: greenInSnow(),
  deciduous: shedding(),
});
