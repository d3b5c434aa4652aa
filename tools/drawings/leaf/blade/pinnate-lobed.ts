import type { LeafTraits } from '../../../catalogue/traits';
import {
  bezier,
  clamp,
  distance,
  headingOf,
  lerp,
  ORIGIN,
  point,
  series,
  step,
  type Path,
} from '../../canvas';
import { usual } from '../specimen';
import type { Cut, HalfBlade } from './half-blade';
import { ANTLERED, BRISTLED, DOME, FINGER, PADDLE, POINT, type LobeShape } from './lobe-shapes';
import { lobed, type Lobe } from './lobes';
import { baseOf, outlineOf, ratioOf, smoothEdge } from './outline';
import { threadlike } from './threadlike';

const DEEP = 0.62;
const VERY_DEEP = 0.8;
const TO_THE_MIDRIB = 0.9;
/** Rise over run. */
const STEEPEST_VEIN = 1.05;
/** The heading on which the edge leaves the stalk. */
const LEAVING = { wedge: 36, round: 76, oblique: 76, flat: 84, heart: 125, eared: 110 };

/** Where a side lobe's vein starts and ends, as heights, and its share of the outline's width. */
interface Rung {
  from: number;
  to: number;
  reach: number;
  /** The depth of the sinus above it, as a share of the recorded depth. */
  cut: number;
}

/** A small pair of lobes under a large square pair, as on a post oak. */
const CROSS: Rung[] = [
  { from: 0.14, to: 0.31, reach: 0.9, cut: 1.1 },
  { from: 0.52, to: 0.7, reach: 1.08, cut: 0.85 },
];

/** A deep waist under a broad end whose lobes are mere scallops, as on a bur oak. */
const FIDDLE: Rung[] = [
  { from: 0.08, to: 0.2, reach: 1.1, cut: 0.7 },
  { from: 0.22, to: 0.37, reach: 1.05, cut: 1.1 },
  { from: 0.48, to: 0.66, reach: 1.1, cut: 0.24 },
  { from: 0.59, to: 0.81, reach: 1.05, cut: 0.24 },
  { from: 0.71, to: 0.93, reach: 0.95, cut: 0.24 },
];

function evenRungs(pairs: number, lowWaisted: boolean): Rung[] {
  const lowest = Math.min((lowWaisted ? 0.2 : 0.17) + 0.4 / pairs, 1.15 / pairs);
  const highest = 0.98 - 0.46 / pairs;
  return series(pairs, (share) => ({
    from: lerp(lowest * 0.45, highest * 0.74, share),
    to: lerp(lowest, highest, share),
    reach: 1,
    cut: share === 1 ? 0.85 : 1,
  }));
}

function planOf(leaf: LeafTraits): { rungs: Rung[]; shape: LobeShape } {
  const { lobes = [7, 7], sinus = 0.4, lobe_tip, margin } = leaf;
  // The deepest sinuses need room, so between two counts they take the smaller.
  const settle = sinus > VERY_DEEP ? Math.floor : Math.round;
  const pairs = clamp(settle((usual(lobes) - 1) / 2), 1, 12);
  const rungs = evenRungs(pairs, outlineOf(leaf).widest[0] < 0.4);
  if (lobe_tip[0] === 'bristle')
    return { rungs, shape: sinus > DEEP && margin[0] === 'coarse' ? ANTLERED : BRISTLED };
  if (lobe_tip[0] === 'pointed') return { rungs, shape: POINT };
  if (sinus > DEEP && margin.includes('scalloped') && leaf.outline[0] === 'obovate')
    return { rungs: FIDDLE, shape: FINGER };
  if (pairs === 2 && sinus >= 0.5 && sinus < 0.7 && ratioOf(leaf) < 1.7)
    return { rungs: CROSS, shape: PADDLE };
  return { rungs, shape: pairs > 6 ? DOME : FINGER };
}

/** From the stalk to the lowest lobe: to its tip, or to its foot if it has teeth of its own. */
function baseEdge(leaf: LeafTraits, { root, tip, shape }: Lobe): Path {
  const vein = headingOf(root, tip);
  const bristled = leaf.lobe_tip[0] === 'bristle';
  const end = bristled
    ? step(step(root, vein, distance(root, tip) * 0.5), vein + 90, root.y * 0.42)
    : tip;
  const reach = distance(ORIGIN, end);
  const arriving = vein - (bristled ? 24 : shape.roundTip ? 85 : 50);
  const belly = shape.roundTip ? lerp(0.36, 0.2, leaf.sinus ?? 0) : 0.35;
  return bezier(
    ORIGIN,
    step(ORIGIN, LEAVING[baseOf(leaf)], reach * 0.42),
    step(end, arriving, -reach * belly),
    end,
  );
}

/** Large teeth would swamp small lobes, and bristled lobes have teeth of their own. */
function marginOf({ margin, lobe_tip }: LeafTraits, pairs: number): LeafTraits['margin'] {
  if (lobe_tip[0] === 'bristle' || margin[0] === 'entire' || margin[0] === 'wavy') return [];
  return pairs > 2 && lobe_tip[0] === 'pointed' ? ['fine'] : margin;
}

/** Lobes along a midrib, as on an oak or a hawthorn. Their tips touch the recorded outline. */
export function pinnateLobed(cut: Cut): HalfBlade {
  const { leaf, random, side } = cut;
  if ((leaf.sinus ?? 0) > TO_THE_MIDRIB) return threadlike(cut);
  const { rungs, shape } = planOf(leaf);
  const envelope = smoothEdge(leaf, side, shape === POINT ? 'acute' : 'round');
  const widthAt = (height: number) => (envelope.find(({ y }) => y >= height) ?? ORIGIN).x;
  const sinusAbove = (rung?: Rung) => (leaf.sinus ?? 0.4) * (rung?.cut ?? 0);
  const stagger = side * 0.012;

  const sideLobes = rungs.map(({ from, to, reach }, index): Lobe => ({
    root: point(0, Math.max(from, to - widthAt(to) * STEEPEST_VEIN) + stagger),
    tip: point(
      widthAt(to) * reach * random.between(0.96, 1.04),
      to + stagger + random.jitter(0.008),
    ),
    shape,
    sinus: sinusAbove(rungs[index - 1]),
  }));

  const endLobe: Lobe = {
    root: point(0, lerp(sideLobes.at(-1)?.root.y ?? 0, 1, 0.15)),
    tip: point(0, 1),
    shape,
    sinus: sinusAbove(rungs.at(-1)),
  };

  return lobed(
    {
      base: baseEdge(leaf, sideLobes[0] ?? endLobe),
      lobes: [...sideLobes, endLobe],
      margin: marginOf(leaf, rungs.length),
    },
    cut,
  );
}
