import { along, bowKnots, curve, ORIGIN, place, point, type Part, type Subject } from '../canvas';
import { foliagePart } from '../leaf';
import type { Greenery } from './greenery';

/** A twig from the left, with the cluster hanging from its end. */
export function overhead({ twig, leaf, paired, intricate }: Greenery, extent: number): Part {
  const knots = bowKnots(point(-0.62 * extent, 0.02 * extent), point(0.03 * extent, 0), -0.07);
  const nodeAt = (share: number) => along(curve(knots))(share).at;
  return [
    ...leaf(nodeAt(paired ? 0.72 : 0.58), -146),
    ...(paired || !intricate ? leaf(nodeAt(paired ? 0.72 : 0.85), 66, 0.72) : []),
    ...twig(knots),
  ];
}

/** The same, with the leaf held above: for large fruit that sits close to the twig. */
export function beneathLeaf({ twig, leaf, paired }: Greenery, extent: number): Part {
  const node = point(-0.06 * extent, 0);
  return [
    ...leaf(node, paired ? 52 : 38, paired ? 0.75 : 0.9),
    ...(paired ? leaf(node, -40, 0.65) : []),
    ...twig(bowKnots(point(-0.55 * extent, 0.07 * extent), point(0.04 * extent, 0), 0.04)),
  ];
}

/** An upright shoot that ends in the cluster. `clearance` lowers the leaves from under a wide face. */
export function upright({ twig, leaf, paired }: Greenery, extent: number, clearance: number): Part {
  const knots = bowKnots(point(-0.05 * extent, -0.32 * extent - clearance), ORIGIN, -0.04);
  const nodeAt = (share: number) => along(curve(knots))(share).at;
  return [
    ...leaf(nodeAt(paired ? 0.72 : 0.48), -70, 0.82),
    ...leaf(nodeAt(paired ? 0.72 : 0.78), 74, paired ? 0.82 : 0.74),
    ...twig(knots),
  ];
}

/** A level bough of needles or scales, with cones standing on it or hanging below. */
export function bough({ twig, leaf }: Greenery, extent: number, hanging: boolean): Part {
  const fork = point(-0.06 * extent, 0);
  const butt = point(0.3 * extent, 0.02 * extent);
  return [
    ...leaf(fork, hanging ? -128 : -88, hanging ? 0.72 : 0.8),
    ...(hanging ? leaf(fork, -78, 0.85) : leaf(point(0.05 * extent, 0), 104, 0.7)),
    ...twig(
      hanging
        ? bowKnots(butt, fork, -0.04)
        : bowKnots(point(0.1 * extent, -0.24 * extent), ORIGIN, -0.1),
    ),
    ...(hanging ? [] : twig([point(0.07 * extent, 0), fork])),
  ];
}

/** The end of a cactus stem, with its top just above the origin. */
export function cactusStem(subject: Subject, extent: number): Part {
  const scale = extent * 1.35;
  return place(foliagePart(subject), { at: point(0, -0.88 * scale), scale });
}
