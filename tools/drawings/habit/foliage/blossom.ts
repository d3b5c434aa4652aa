import type { Color, FlowerTraits } from '../../../catalogue/traits';
import {
  ACCENT,
  clamp,
  corner,
  darker,
  lines,
  ORIGIN,
  placing,
  point,
  series,
  step,
  wash,
  WEIGHT,
  type Part,
  type Path,
  type Point,
} from '../../canvas';
import type { Sitter } from '../sitter';

const DULL: Color[] = ['green', 'yellow-green', 'brown', 'red-brown', 'tan', 'gray', 'black'];
/** On a taller tree, flowers are too far off to see. */
const TALLEST_FT = 32;
/** Shared out among the flecks, so that simple ones are more numerous. */
const LOBES_IN_ALL = 128;

/** A flower or a cluster from afar: a scalloped spot. */
interface Fleck {
  lobes: number;
  /** How far out the notches between lobes lie. */
  notch: number;
  wide: number;
  tall: number;
  taper: number;
}

const LONE: Fleck = { lobes: 5, notch: 0.36, wide: 1, tall: 0.9, taper: 0 };
const BUNCH: Fleck = { lobes: 7, notch: 0.52, wide: 1.25, tall: 1.05, taper: 0 };
const SPIRE: Fleck = { lobes: 8, notch: 0.5, wide: 0.75, tall: 1.8, taper: 0.3 };
const FLECKS: Record<FlowerTraits['cluster'], Fleck> = {
  single: LONE,
  axil: LONE,
  head: BUNCH,
  umbel: BUNCH,
  flat: { lobes: 8, notch: 0.55, wide: 1.7, tall: 0.8, taper: 0.2 },
  raceme: SPIRE,
  spike: SPIRE,
  panicle: { lobes: 8, notch: 0.52, wide: 1.1, tall: 1.6, taper: 0.55 },
};

/** Flowers that open on bare twigs are never seen among full-grown leaves, so they are left off. */
function blossomColor({ flower, feet }: Sitter): string | undefined {
  const [color] = flower.color;
  const isShowy = flower.type && flower.type !== 'catkin' && !flower.details.includes('bare-twig');
  return isShowy && color && !DULL.includes(color) && feet <= TALLEST_FT
    ? ACCENT[color]
    : undefined;
}

const scalloped = ({ lobes, notch, wide, tall, taper }: Fleck): Path =>
  series(lobes, (_, lobe) => [
    corner(step(ORIGIN, (360 * (lobe - 0.5)) / lobes, notch)),
    step(ORIGIN, (360 * lobe) / lobes, 1.6 - notch),
  ])
    .flat()
    .map(({ x, y, sharp }) => point(x * wide * (1 - taper * y), y * tall, sharp));

/** Flecks of the flowers' color, shaped as their clusters are, on some of the given sites. */
export function blossom(sitter: Sitter, sites: Point[]): Part {
  const color = blossomColor(sitter);
  if (!color || sites.length === 0) return [];
  const { flower, feet, height, random } = sitter;
  const size = clamp(27 + (((flower.size_in ?? 0) + 0.5) / 12 / feet) * height * 0.5, 31, 60);
  const fleck = FLECKS[flower.cluster];
  const outline = scalloped(fleck);
  const count = Math.min(sites.length, Math.round(LOBES_IN_ALL / fleck.lobes));
  const chosen = series(
    count,
    (_, index) => sites[Math.floor((index * sites.length) / count)] ?? ORIGIN,
  );
  const heading = flower.posture === 'hanging' ? 180 : 0;
  const flecks = chosen.map((at) =>
    outline.map(
      placing({
        at,
        heading: heading + random.jitter(22),
        scale: size * random.between(0.75, 1.15),
      }),
    ),
  );
  const painted = wash(flecks, color, {
    stroke: darker(color, 0.35),
    weight: WEIGHT.fine,
    rounded: true,
  });
  if (fleck !== LONE || !flower.eye) return [painted];
  return [
    painted,
    lines(
      chosen.map((at) => [at, step(at, 90, 2)]),
      ACCENT[flower.eye],
      { weight: 0.4 * size },
    ),
  ];
}
