import type { LeafTraits } from '../../../catalogue/traits';
import {
  along,
  boundsOf,
  bow,
  clamp,
  lerp,
  merge,
  ORIGIN,
  place,
  point,
  series,
  shaded,
  sideOf,
  SIDES,
  solid,
  spike,
  sunlit,
  twigColor,
  WEIGHT,
  type Part,
} from '../../canvas';
import { SHOWS } from '../blade/half-blade';
import { has, usualLength, type Sitter } from '../specimen';
import { buds, twigs } from '../twig';

export type LeafMaker = (sitter: Sitter, prominence: number) => Part;

interface SprigPlan {
  leaves: number;
  /** How much of the picture the whole sprig fills. */
  prominence: number;
  /** The color of the lowest leaf, where it differs. */
  turned?: string;
}

/** In inches. Clustered leaves below this size tuft each node; larger ones crowd the twig's end. */
export const TINY = 0.7;

/** A leaf's turn from the twig, and its size. */
type Seat = [turn: number, scale: number];

function seatsAt(leaf: LeafTraits, node: number, spread: number): Seat[] {
  const side = sideOf(node);
  if (leaf.arrangement[0] === 'whorled')
    return [
      [spread + 14, 1],
      [-spread - 14, 1],
      [side * spread * 0.36, 0.8],
    ];
  if (leaf.arrangement[0] === 'opposite')
    return [
      [spread, 1],
      [-spread, 1],
    ];
  if (has(leaf, 'clustered') && usualLength(leaf) < TINY)
    return [
      [side * (spread + 32), 0.82],
      [side * (spread - 6), 1],
    ];
  return [[side * spread, 1]];
}

/** Leaves on a woody twig, with the buds that tell it from a compound leaf. In inches. */
export function sprig(
  sitter: Sitter,
  makeLeaf: LeafMaker,
  { leaves, prominence, turned }: SprigPlan,
): Part {
  const { leaf, plant, color, random } = sitter;
  const { left, right, top: leafLength } = boundsOf(makeLeaf(sitter, 0));
  const perNode = seatsAt(leaf, 0, 0).length;
  const nodeCount = Math.max(2, Math.round(leaves / perNode));
  const alternate = (leaf.arrangement[0] ?? 'alternate') === 'alternate';
  const gap =
    clamp((right - left) * 1.3, leafLength * 0.42, leafLength * 1.1) *
    (alternate ? 0.3 + perNode * 0.26 : perNode * 0.2 + 0.7);
  const crowded = has(leaf, 'clustered') && perNode === 1;
  const bare = leafLength * (crowded ? 0.8 : 0.5);
  const length = bare + gap * (nodeCount - 1) * (crowded ? 0.42 : 1);
  const spine = bow(ORIGIN, point(0, length), -0.05);
  const stationAt = along(spine);
  const height = length + leafLength * 0.8;
  const width = Math.min(height * 0.024, leafLength * 0.13);
  const leafProminence = (prominence * leafLength) / height;

  const nodes = series(nodeCount, (share, index) => ({
    ...stationAt(lerp(bare / length, 0.99, share)),
    seats: seatsAt(
      leaf,
      index,
      crowded ? lerp(104, 6, share) : lerp(62, alternate ? 24 : 34, share ** 2.5),
    ),
    vigor: lerp(1.03, 0.86, share ** 2),
  }));
  const tones = [shaded(color, 0.1), sunlit(color, 0.06)].map((tone) =>
    makeLeaf({ ...sitter, color: tone }, leafProminence),
  );
  const foliage = nodes.flatMap(({ at, heading, seats, vigor }, node) =>
    seats.map(([turn, scale], seat) => {
      const own =
        turned && node + seat === 0
          ? makeLeaf({ ...sitter, color: turned }, leafProminence)
          : tones[(node + seat) % 2];
      return place(own ?? [], {
        at,
        heading: heading + turn + random.jitter(6),
        scale: scale * vigor * random.between(0.94, 1.04),
      });
    }),
  );

  const axils = (turn: number) =>
    nodes.slice(0, -1).flatMap(({ at, heading }, index) =>
      (alternate ? [sideOf(index)] : SIDES).map((side) => ({
        at,
        heading: heading + side * turn,
      })),
    );
  const thorns =
    plant.thorns === 'always'
      ? axils(108).map(({ at, heading }) => spike(at, heading, height * 0.1, width * 0.7))
      : [];
  return [
    ...(leafProminence < SHOWS.teeth ? merge(foliage) : foliage.reverse().flat()),
    solid(thorns, twigColor(sitter), { weight: WEIGHT.fine }),
    buds(sitter, axils(27), width * 1.9),
    ...twigs(sitter, [spine], width),
  ];
}
