import {
  along,
  between,
  bowKnots,
  curve,
  ORIGIN,
  place,
  point,
  type Path,
  type Subject,
} from '../canvas';
import { foliagePart } from '../leaf';
import type { Bearer, Greenery } from './greenery';

const nodesOf = (knots: Path) => (share: number) => along(curve(knots))(share).at;

/** A twig from the left, with the cluster hanging from its end. */
export function overhead({ twig, leaf, paired, intricate }: Greenery, extent: number): Bearer {
  const knots = bowKnots(point(-0.56 * extent, 0.02 * extent), point(0.02 * extent, 0), -0.07);
  const nodeAt = nodesOf(knots);
  return {
    foliage: [
      ...leaf(nodeAt(paired ? 0.72 : 0.6), -146),
      ...(paired || !intricate ? leaf(nodeAt(paired ? 0.72 : 0.85), 66, 0.72) : []),
    ],
    wood: twig(knots, 0.9),
  };
}

/** The same, with the leaves held above: for wide things that would hide them. */
export function beneathLeaf({ twig, leaf, paired }: Greenery, extent: number): Bearer {
  const node = point(-0.06 * extent, 0);
  return {
    foliage: paired ? [...leaf(node, 58, 0.66), ...leaf(node, -48, 0.6)] : leaf(node, 42, 0.88),
    wood: twig(bowKnots(point(-0.55 * extent, 0.05 * extent), point(0.04 * extent, 0), 0.04)),
  };
}

/**
 * An upright shoot that ends in the cluster. `clearance` lowers the leaves from under a wide face,
 * and a `backed` cluster has one leaf raised behind it.
 */
export function upright(
  { twig, leaf, paired, intricate }: Greenery,
  extent: number,
  clearance: number,
  backed: boolean,
): Bearer {
  const knots = bowKnots(point(-0.05 * extent, -0.26 * extent - clearance), ORIGIN, -0.04);
  const nodeAt = nodesOf(knots);
  return {
    foliage: [
      ...leaf(nodeAt(0.8), backed ? -20 : -60, backed ? 1.2 : 0.85),
      ...(backed && intricate && !paired
        ? []
        : leaf(nodeAt(paired ? 0.8 : 0.5), backed ? 58 : 70, paired ? 0.85 : 0.78)),
    ],
    wood: twig(knots, 0.85),
  };
}

/** A forked bough of needles or scales, from which things hang. */
export function bough({ twig, leaf }: Greenery, extent: number): Bearer {
  const fork = point(-0.06 * extent, 0);
  return {
    foliage: [...leaf(fork, -128, 0.72), ...leaf(fork, -78, 0.85)],
    wood: twig(bowKnots(point(0.3 * extent, 0.02 * extent), fork, -0.04)),
  };
}

/** A level shoot of needles, on which a cone stands. */
export function perch({ twig, leaf }: Greenery, extent: number): Bearer {
  const butt = point(-0.55 * extent, -0.03 * extent);
  return {
    foliage: [...leaf(between(butt, ORIGIN, 0.12), 87, 0.8), ...leaf(ORIGIN, 93, 0.8)],
    wood: twig([butt, point(0.04 * extent, 0)], 0.7),
  };
}

/** The end of a cactus stem, with its top just above the origin. */
export function cactusStem(subject: Subject, extent: number): Bearer {
  const scale = Math.max(extent * 0.8, 1.6);
  return { foliage: place(foliagePart(subject), { at: point(0, -0.9 * scale), scale }), wood: [] };
}
