import {
  along,
  boundsOf,
  bow,
  clamp,
  has,
  lerp,
  merge,
  ORIGIN,
  place,
  point,
  series,
  shaded,
  sideOf,
  step,
  sunlit,
  warp,
  type Part,
} from '../../canvas';
import { SHOWS } from '../blade/half-blade';
import type { Sitter } from '../specimen';
import { seatingOf } from './seating';
import { wood } from './wood';

export type LeafMaker = (sitter: Sitter, prominence: number) => Part;

interface SprigPlan {
  leaves: number;
  /** How much of the picture the whole sprig fills. */
  prominence: number;
  /** The color of the lowest leaf, where it differs. */
  turned?: string;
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
    warp(makeLeaf({ ...sitter, color: tone }, leafProminence), ({ x, y, sharp }) => ({
      x: x + (arch * y * (y - leafLength * 0.6)) / leafLength,
      y,
      sharp,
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
