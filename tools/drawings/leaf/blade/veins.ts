import { polygonContains } from 'd3-polygon';
import {
  along,
  between,
  bowKnots,
  clamp,
  distance,
  has,
  headingOf,
  lerp,
  ORIGIN,
  point,
  series,
  SIDES,
  step,
  type Path,
  type Point,
} from '../../canvas';
import { SHOWS, type Cut, type HalfBlade } from './half-blade';
import { ratioOf } from './outline';

/** A point on the edge, by its share of the edge's length, drawn in toward the midrib. */
type EdgeAt = (share: number, outward?: number) => Point;

/** Where a vein leaves the midrib to rise at a slope to its end. Low ones crowd near the base. */
const rootOf = (end: Point, slope: number, share: number) =>
  point(0, Math.max(end.y - end.x * slope, share * share * 0.55));

function straight(edgeAt: EdgeAt, shares: number[]): Path[] {
  return shares.map((share) => {
    const end = edgeAt(share, 0.94);
    return bowKnots(rootOf(end, 0.85, share), end, 0.05);
  });
}

function looping(edgeAt: EdgeAt, shares: number[]): Path[] {
  const sweep = Math.min(0.09, 0.6 / shares.length);
  return shares.map((share) => {
    const elbow = edgeAt(share, 0.72);
    return [rootOf(elbow, 0.62, share), elbow, edgeAt(share + sweep, 0.84)];
  });
}

/** A vein that leaves the midrib and then follows the edge toward the tip. */
function arching(edgeAt: EdgeAt, root: Point, from: number, to: number, outward: number): Path {
  return [
    root,
    ...series(3, (share) => edgeAt(lerp(from, to, share), lerp(outward, outward + 0.18, share))),
  ];
}

export const hasFaintVeins = (leaf: Cut['leaf']): boolean =>
  leaf.veins ? leaf.veins === 'faint' : has(leaf, 'fleshy');

const RIB_BOW = 0.03;
const BRANCH_ANGLE = 40;

/** A main vein. Those from the stalk run straight, and those from the midrib arch outward. */
export const rib = (root: Point, tip: Point): Path =>
  bowKnots(root, between(root, tip, 0.95), root.y > 0 && tip.x > 0 ? -RIB_BOW : 0);

/** Pairs of small veins off a rib, which go no further aside than `spread` and stop short of the edge. */
export function branchesOf(knots: Path, spread: number, edge: Path): Path[] {
  const [root, bend, tip] = knots as [Point, Point, Point];
  const outline = edge.map(({ x, y }): [number, number] => [x, y]);
  const isInside = ({ x, y }: Point) => polygonContains(outline, [Math.abs(x), y]);
  const longest = Math.min(spread * 1.5, distance(root, tip) * 0.3);
  return SIDES.flatMap((side) =>
    series(Math.round(1.2 + distance(root, tip) * 3), (share) => {
      const out = lerp(0.34, 0.8, share) + side * 0.015;
      const from = between(between(root, bend, out), between(bend, tip, out), out);
      const heading = headingOf(root, tip) + side * BRANCH_ANGLE;
      const length = [1, 0.7, 0.45]
        .map((part) => part * longest * Math.min(1, 0.7 + share))
        .find((reach) => isInside(step(from, heading, reach + 0.02)));
      return length ? [bowKnots(from, step(from, heading, length), side * 0.07)] : [];
    }).flat(),
  );
}

/** The veins of an unlobed half blade with the given smooth edge. */
export function veinsWithin(
  edge: Path,
  { leaf, side, prominence }: Cut,
): Pick<HalfBlade, 'ribs' | 'veins'> {
  const stationAt = along(edge);
  const edgeAt: EdgeAt = (share, outward = 1) => {
    const { x, y } = stationAt(share).at;
    return point(x * outward, y);
  };
  const spaced = (count: number, from: number, to: number) =>
    series(
      Math.round(prominence < SHOWS.veinlets ? count * 0.72 : count),
      (share) => lerp(from, to, share) + (side * 0.12) / count,
    );

  if (hasFaintVeins(leaf) && prominence < SHOWS.veinlets) return { ribs: [], veins: [] };
  switch (leaf.veins ?? 'looping') {
    case 'straight':
      return { ribs: [], veins: straight(edgeAt, spaced(11, 0.22, 0.9)) };
    case 'faint':
    case 'looping':
      return {
        ribs: [],
        veins: looping(edgeAt, spaced(clamp(4 + ratioOf(leaf) * 1.5, 6, 11), 0.2, 0.82)),
      };
    case 'arcuate':
      return {
        ribs: [],
        veins: series(4, (share) =>
          arching(
            edgeAt,
            point(0, lerp(0.04, 0.5, share ** 1.2)),
            lerp(0.25, 0.66, share),
            lerp(0.6, 0.88, share),
            lerp(0.7, 0.25, share),
          ),
        ),
      };
    case 'three':
      return {
        ribs: [arching(edgeAt, ORIGIN, 0.32, 0.74, 0.45)],
        veins: [
          ...looping(edgeAt, spaced(3, 0.7, 0.86)),
          ...spaced(4, 0.32, 0.56).map((share) =>
            bowKnots(edgeAt(share, lerp(0.3, 0.72, share)), edgeAt(share + 0.09, 0.86), 0.12),
          ),
        ],
      };
    case 'palmate': {
      const ribs = [0.26, 0.45, 0.66].map((share) => rib(ORIGIN, edgeAt(share, 0.96)));
      const branches =
        prominence < SHOWS.veinlets ? [] : ribs.flatMap((knots) => branchesOf(knots, 0.085, edge));
      return { ribs, veins: [...looping(edgeAt, spaced(3, 0.68, 0.85)), ...branches] };
    }
  }
}
