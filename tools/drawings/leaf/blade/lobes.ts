import {
  between,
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
import { branchesOf, rib } from './veins';

/** A lobe is built around its vein. */
export interface Lobe {
  root: Point;
  tip: Point;
  shape: LobeShape;
  /** The depth of the sinus below it, from 0 to 1. */
  sinus: number;
}

export interface Lobing {
  /** The edge from the stalk to the lowest lobe: to its foot, or all the way to its tip. */
  base: Path;
  /** From the lowest to the one that ends the midrib. */
  lobes: Lobe[];
  /** The margin to cut into the lobes, on top of their own shape. */
  margin: Cut['leaf']['margin'];
}

const SAMPLES = 6;
const SAME_PLACE = 1e-6;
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
function flankOf({ root, tip, shape }: Lobe, sinus: Sinus, side: number, teeth: Cut): Path {
  const heading = headingOf(root, tip);
  const { x, y } = placing({ heading: -heading })(point(sinus.at.x - tip.x, sinus.at.y - tip.y));
  const [width, length] = [x * side, -y];
  const parting = (sinus.opening - heading) * side;
  const flare = length * Math.tan(radians(Math.min(parting, WIDEST_PARTING)));
  const start = point(width, 0);
  const end = point(0, length);
  const knots = shape.flank({ width, length, flare });

  // A reflected knot beyond each end makes neighboring flanks meet without a kink.
  const [first = end, last = start] = [knots[0], knots.at(-1)];
  const before = step(start, 2 * parting - headingOf(start, first), distance(start, first));
  const lead = shape.roundSinus ? [before] : [];
  const trail = shape.roundTip ? [point(-last.x, last.y)] : [];
  const traced = curve(
    [...lead, start, ...knots, shape.roundTip ? end : corner(end), ...trail],
    SAMPLES,
  );
  const flank = traced.slice(lead.length * SAMPLES, traced.length - trail.length * SAMPLES);
  const toBlade = placing({ at: step(tip, heading, -length), heading, squeeze: side });
  return toothed(flank, teeth, 0.08, 0.86).map(toBlade);
}

/** How far a sinus lies to the side of a lobe's vein. */
const clearance = ({ root, tip }: Lobe, { at }: Sinus) =>
  distance(root, at) * Math.abs(Math.sin(radians(headingOf(root, at) - headingOf(root, tip))));

/** Wraps an edge around the veins of a lobed half blade. */
export function lobed({ base, lobes, margin }: Lobing, cut: Cut): HalfBlade {
  const teeth = { ...cut, leaf: { ...cut.leaf, margin } };
  const [approach, foot] = base.slice(-2) as [Point, Point];
  const parts = lobes.map((lobe, index) => {
    const [previous, next] = [lobes[index - 1], lobes[index + 1]];
    const below = previous
      ? sinusBetween(previous, lobe)
      : { at: foot, opening: headingOf(approach, foot) + 90 };
    const above = next && sinusBetween(lobe, next);
    const outline = [
      ...(distance(below.at, lobe.tip) > SAME_PLACE ? flankOf(lobe, below, 1, teeth) : []),
      ...(above ? reversed(flankOf(lobe, above, -1, teeth)) : []),
    ];
    return {
      ...lobe,
      outline,
      vein: rib(lobe.root, lobe.tip),
      spread: clearance(lobe, above ?? below) * 0.8,
    };
  });

  const edge = [...toothed(base, teeth, 0.35, 0.94), ...parts.flatMap(({ outline }) => outline)];
  const bristly = cut.leaf.lobe_tip[0] === 'bristle' ? parts : [];
  const veined = cut.prominence >= SHOWS.veinlets ? parts : [];
  return {
    lobed: true,
    edge,
    ribs: parts.slice(0, -1).map(({ vein }) => vein),
    veins: veined.flatMap(({ vein, spread }) => branchesOf(vein, spread, edge)),
    bristles: bristly.flatMap(({ root, tip, shape, outline }) =>
      (shape.roundTip ? [tip] : outline.filter(({ sharp }) => sharp)).map((at) => [
        at,
        step(at, headingOf(between(root, tip), at), BRISTLE),
      ]),
    ),
  };
}
