import type { LeafTraits } from '../../../catalogue/traits';
import {
  along,
  boundsOf,
  bow,
  clamp,
  lerp,
  merge,
  mix,
  ORIGIN,
  place,
  point,
  series,
  shaded,
  sideOf,
  SIDES,
  solid,
  spike,
  stems,
  step,
  sunlit,
  twigColor,
  warp,
  WEIGHT,
  WOOD,
  type Part,
  type Station,
} from '../../canvas';
import { SHOWS } from '../blade/half-blade';
import { has, usualLength, type Sitter } from '../specimen';
import { buds } from '../twig';

export type LeafMaker = (sitter: Sitter, prominence: number) => Part;

interface SprigPlan {
  leaves: number;
  /** How much of the picture the whole sprig fills. */
  prominence: number;
  /** The color of the lowest leaf, where it differs. */
  turned?: string;
}

interface Seating {
  /** Each leaf at a node: its share of the turn from the twig, and its size. */
  seats: [turn: number, scale: number][];
  /** Between nodes, in leaf widths. */
  gap: number;
  /** The turn from the twig at the lowest node and at the highest, in degrees. */
  turns: [number, number];
  /** Whether the nodes take the two sides by turns. */
  zigzag?: boolean;
}

const SEATINGS = {
  alternate: { seats: [[1, 1]], gap: 0.74, turns: [64, 27], zigzag: true },
  opposite: {
    seats: [
      [1, 1],
      [-1, 0.96],
    ],
    gap: 1.55,
    turns: [64, 36],
  },
  whorled: {
    seats: [
      [1, 1],
      [-1, 1],
      [0.28, 0.78],
    ],
    gap: 1.9,
    turns: [78, 54],
  },
  tufted: {
    seats: [
      [1.5, 0.72],
      [0.45, 0.66],
      [1, 1],
    ],
    gap: 1.35,
    turns: [66, 30],
    zigzag: true,
  },
  crowded: { seats: [[1, 1]], gap: 0.42, turns: [94, 14], zigzag: true },
} satisfies Record<string, Seating>;

/** In inches. Clustered leaves below this size tuft each node; larger ones crowd the twig's end. */
const TUFTED_BELOW = 1.2;

function seatingOf(leaf: LeafTraits): Seating {
  const [arrangement = 'alternate'] = leaf.arrangement;
  if (arrangement !== 'alternate' || !has(leaf, 'clustered') || leaf.leaflets)
    return SEATINGS[arrangement];
  return usualLength(leaf) < TUFTED_BELOW ? SEATINGS.tufted : SEATINGS.crowded;
}

/** The twig through the nodes. Its buds and older foot tell it from a compound leaf's stalk. */
function wood(sitter: Sitter, nodes: Station[], width: number): Part {
  const { zigzag } = seatingOf(sitter.leaf);
  const axils = (turn: number) =>
    nodes
      .slice(0, -1)
      .flatMap(({ at, heading }, index) =>
        (zigzag ? [sideOf(index)] : SIDES).map((side) => ({ at, heading: heading + side * turn })),
      );
  const last = nodes.at(-1) ?? { at: ORIGIN, heading: 0 };
  const end = { ...last, at: step(last.at, last.heading, width) };
  const young = twigColor(sitter);
  const old = mix(young, WOOD[sitter.bark.color], 0.8);
  const thorns = sitter.plant.thorns === 'always' ? axils(108) : [];
  return [
    solid(
      thorns.map(({ at, heading }) => spike(at, heading, width * 4.5, width * 0.7)),
      young,
      { weight: WEIGHT.fine },
    ),
    buds(sitter, axils(29), width * 2),
    ...stems(
      [
        {
          spine: [ORIGIN, ...nodes.map(({ at }) => at), end.at],
          baseWidth: width * 1.15,
          tipWidth: width * 0.6,
        },
      ],
      old,
      {
        fill: { colors: [old, young, young], axis: [ORIGIN, end.at] },
      },
    ),
    buds(sitter, [end], width * 1.9),
  ];
}

/** Leaves on a woody twig, in inches. */
export function sprig(
  sitter: Sitter,
  makeLeaf: LeafMaker,
  { leaves, prominence, turned }: SprigPlan,
): Part {
  const { leaf, color, random } = sitter;
  const { seats, gap, turns, zigzag } = seatingOf(leaf);
  const { left, right, top: leafLength } = boundsOf(makeLeaf(sitter, SHOWS.midrib));
  const breadth = clamp((right - left) / leafLength, 0.24, 0.85);
  const nodeCount = Math.max(zigzag ? 4 : 2, Math.round(leaves / seats.length));
  const bare = leafLength * (turns[0] / 120);
  const length = bare + gap * breadth * leafLength * (nodeCount - 1);
  const height = length + leafLength * 0.8;
  const width = Math.min(height * lerp(0.016, 0.026, breadth), leafLength * 0.12);

  const stationAt = along(bow(ORIGIN, point(0, length), random.between(-0.07, 0.02)));
  const nodes = series(nodeCount, (share, index) => {
    const { at, heading } = stationAt(lerp(bare / length, 1, share));
    return {
      at: step(at, heading + sideOf(index) * 90, zigzag ? width * 0.28 : 0),
      heading,
      share,
    };
  });

  // Slender leaves arch away from the twig.
  const arch = has(leaf, 'drooping') ? 0.26 : breadth < 0.3 ? 0.13 : 0.04;
  const leafProminence = (prominence * leafLength) / height;
  const leafIn = (tone: string) =>
    warp(makeLeaf({ ...sitter, color: tone }, leafProminence), ({ x, y }) => ({
      x: x + (arch * y * (y - leafLength * 0.6)) / leafLength,
      y,
    }));
  const [dim, bright] = [leafIn(shaded(color, 0.1)), leafIn(sunlit(color, 0.06))];
  const foliage = nodes.flatMap(({ at, heading, share }, node) =>
    seats.map(([turnShare, scale], seat) => {
      const turn = sideOf(node) * turnShare * lerp(...turns, share ** 1.8);
      return place(
        turned && node + seat === 0 ? leafIn(turned) : (node + seat) % 2 ? bright : dim,
        {
          at,
          heading: heading + turn + random.jitter(6),
          scale: scale * lerp(1.03, 0.86, share ** 2) * random.between(0.93, 1.05),
          squeeze: Math.sign(turn),
        },
      );
    }),
  );
  return [
    ...(leafProminence < SHOWS.teeth ? merge(foliage) : foliage.reverse().flat()),
    ...wood(sitter, nodes, width),
  ];
}
