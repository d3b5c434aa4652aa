import type { Color, FlowerTraits } from '../../../catalogue/traits';
import {
  ACCENT,
  clamp,
  darker,
  lines,
  point,
  series,
  step,
  type Part,
  type Point,
} from '../../canvas';
import type { Sitter } from '../sitter';

const DULL: Color[] = ['green', 'yellow-green', 'brown', 'red-brown', 'tan', 'gray', 'black'];
/** On a taller tree, flowers are too far off to see. */
const TALLEST_FT = 32;
const DOTS = 54;

type Pattern = [across: number, up: number][];
const LONE: Pattern = [[0, 0]];
const BUNCH: Pattern = [
  [-0.55, 0],
  [0.55, 0.1],
  [0, 0.8],
];
const SPIRE: Pattern = [
  [0, 0],
  [0.15, 0.8],
  [0.1, 1.6],
  [0.3, 2.4],
];
const PATTERNS: Record<FlowerTraits['cluster'], Pattern> = {
  single: LONE,
  axil: [
    [0, 0],
    [0.9, 0.9],
  ],
  head: BUNCH,
  umbel: BUNCH,
  flat: [
    [-1.2, 0],
    [-0.4, 0.35],
    [0.4, 0.35],
    [1.2, 0],
  ],
  raceme: SPIRE,
  spike: SPIRE,
  panicle: [...BUNCH, [0.1, 1.65]],
};

/** Flowers that open on bare twigs are never seen among full-grown leaves, so they are left off. */
export function blossomColor({ flower, feet }: Sitter): string | undefined {
  const [color] = flower.color;
  const isShowy = flower.type && flower.type !== 'catkin' && !flower.details.includes('bare-twig');
  return isShowy && color && !DULL.includes(color) && feet <= TALLEST_FT
    ? ACCENT[color]
    : undefined;
}

/** Flecks of the flowers' color, grouped as the flowers are, on some of the given sites. */
export function blossom(sitter: Sitter, sites: Point[]): Part {
  const color = blossomColor(sitter);
  if (!color || sites.length === 0) return [];
  const { flower, feet, height, random } = sitter;
  const size = Math.round(clamp(17 + ((flower.size_in ?? 0) / 12 / feet) * height * 0.8, 20, 46));
  const pattern = PATTERNS[flower.cluster];
  const upward = flower.posture === 'hanging' ? -size : size;
  const clusters = Math.min(sites.length, Math.round(DOTS / Math.max(2, pattern.length)));
  const dots = series(
    clusters,
    (_, index) => sites[Math.floor((index * sites.length) / clusters)] ?? [],
  )
    .flat()
    .flatMap(({ x, y }) =>
      pattern.map(([across, up]) =>
        point(x + (across + random.jitter(0.2)) * size, y + up * upward),
      ),
    );
  const dabs = (shift: number) =>
    dots.map((dot) => [step(dot, 135, shift), step(dot, 135, shift + 2)]);
  return [
    lines(dabs(3), darker(color, 0.3), { weight: size + 4 }),
    lines(dabs(0), color, { weight: size - 2 }),
  ];
}
