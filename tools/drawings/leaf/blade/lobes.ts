import {
  between,
  bowKnots,
  corner,
  curve,
  distance,
  headingOf,
  placing,
  point,
  radians,
  reversed,
  step,
  type Path,
  type Point,
} from '../../canvas';
import { SHOWS, type Cut, type HalfBlade } from './half-blade';
import type { LobeShape } from './lobe-shapes';
import { toothed } from './margin';
import { branchesOf } from './veins';

/** A lobe is built around its vein. */
export interface Lobe {
  root: Point;
  tip: Point;
  shape: LobeShape;
  /** The depth of the sinus below it, from 0 to 1. */
  sinus: number;
}

export interface Lobing {
  /** The edge from the stalk to the foot of the lowest lobe. */
  base: Path;
  /** From the lowest to the one that ends the midrib. */
  lobes: Lobe[];
  /** Whether the recorded margin is cut into the lobes, on top of their own shape. */
  serrated: boolean;
}

const SAMPLES = 6;
const BRISTLE = 0.022;
const WIDEST_PARTING = 35;

/** The deepest point of a sinus, and the heading on which it opens. */
interface Sinus {
  at: Point;
  opening: number;
}

function sinusBetween(lower: Lobe, upper: Lobe): Sinus {
  const [root, mouth] = [between(lower.root, upper.root), between(lower.tip, upper.tip)];
  return { at: between(mouth, root, upper.sinus), opening: headingOf(root, mouth) };
}

/** One side of a lobe, from a sinus to the tip. `side` is 1 below the vein and -1 above it. */
function flankOf({ root, tip, shape }: Lobe, sinus: Sinus, side: number, teeth?: Cut): Path {
  const heading = headingOf(root, tip);
  const { x, y } = placing({ heading: -heading })(point(sinus.at.x - tip.x, sinus.at.y - tip.y));
  const [width, length] = [x * side, -y];
  const parting = (sinus.opening - heading) * side;
  const flare = length * Math.tan(radians(Math.min(parting, WIDEST_PARTING)));
  const start = point(width, 0, !shape.roundSinus);
  const end = point(0, length, !shape.roundTip);
  const knots = shape.flank({ width, length, flare });

  // A reflected knot beyond each end makes neighboring flanks meet without a kink.
  const [first = end, last = start] = [knots[0], knots.at(-1)];
  const before = step(start, 2 * parting - headingOf(start, first), distance(start, first));
  const flank = curve([before, start, ...knots, end, point(-last.x, last.y)], SAMPLES).slice(
    SAMPLES,
    -SAMPLES,
  );
  const toBlade = placing({ at: step(tip, heading, -length), heading, squeeze: side });
  return (teeth ? toothed(flank, teeth, 0.08, 0.88) : flank).map(toBlade);
}

/** Wraps an edge around the veins of a lobed half blade. */
export function lobed({ base, lobes, serrated }: Lobing, cut: Cut): HalfBlade {
  const teeth = serrated ? cut : undefined;
  const [approach, foot] = base.slice(-2) as [Point, Point];
  const half: Required<HalfBlade> = {
    edge: teeth ? toothed(base, teeth, 0.5, 1) : base,
    ribs: [],
    veins: [],
    bristles: [],
  };
  let below: Sinus = { at: foot, opening: headingOf(approach, foot) + 90 };

  lobes.forEach((lobe, index) => {
    const { root, tip } = lobe;
    const next = lobes[index + 1];
    const above = next && sinusBetween(lobe, next);
    const edge = [
      ...flankOf(lobe, below, 1, teeth),
      ...(above ? reversed(flankOf(lobe, above, -1, teeth)) : [corner(tip)]),
    ];
    half.edge = [...half.edge, ...edge];
    if (above) half.ribs.push(bowKnots(root, between(root, tip, 0.95), root.y > 0 ? -0.04 : 0.015));
    if (cut.prominence >= SHOWS.veinlets) {
      const { at } = above ?? below;
      const spread =
        distance(root, at) *
        Math.abs(Math.sin(radians(headingOf(root, at) - headingOf(root, tip))));
      half.veins.push(...branchesOf(root, tip, spread * 0.6, distance(root, tip) > 0.45 ? 3 : 2));
    }
    if (cut.leaf.lobe_tip[0] === 'bristle') {
      const points = edge.filter(({ sharp }) => sharp);
      half.bristles.push(
        ...points.map((at) => [at, step(at, headingOf(between(root, tip), at), BRISTLE)]),
      );
    }
    below = above ?? below;
  });
  return half;
}
