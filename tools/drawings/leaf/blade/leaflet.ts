import type { LeafTraits } from '../../../catalogue/traits';
import {
  along,
  bezier,
  bowKnots,
  corner,
  has,
  lerp,
  ORIGIN,
  point,
  series,
  type Point,
} from '../../canvas';
import type { Cut, Cutter, HalfBlade } from './half-blade';
import { toothed } from './margin';
import { ratioOf, smoothEdge } from './outline';
import { pinnateLobed } from './pinnate-lobed';
import { tipLobed } from './tip-lobed';
import { unlobed } from './unlobed';
import { rib, veinsWithin } from './veins';

/** A thumb's tip and the curves around it, in half widths across and lengths up. */
const POINTED = {
  leaving: point(0.8, 0.04),
  arriving: point(1.22, 0.28),
  tip: point(1.14, 0.6),
  shoulder: point(0.2, 0.82),
};
const BLUNT = {
  leaving: point(0.3, 0.24),
  arriving: point(1.45, 0.46),
  tip: point(0.95, 0.57),
  shoulder: point(0.45, 0.92),
};
const NOTCH = point(0.72, 0.53);
/** The half without a thumb is the narrower. */
const INNER_HALF = 0.82;

/** A thumbed leaflet that may be smooth-edged is drawn so. */
const teethOf = (cut: Cut): Cut =>
  cut.leaf.margin.includes('entire') ? { ...cut, leaf: { ...cut.leaf, margin: [] } } : cut;

function withThumb(cut: Cut): HalfBlade {
  const width = 0.5 / ratioOf(cut.leaf);
  const { tip, leaving, arriving, shoulder } = cut.leaf.margin[0] === 'scalloped' ? BLUNT : POINTED;
  const stagger = cut.random.jitter(0.04);
  const at = ({ x, y }: Point, rise = 0) => point(x * width, y + rise);
  const [thumb, notch] = [at(tip, stagger), at(NOTCH, stagger)];
  const below = bezier(ORIGIN, at(leaving), at(arriving, stagger), thumb);
  const above = bezier(notch, at(point(0.74, 0.74)), at(shoulder), point(0, 1));
  const veinTo = ({ x, y }: Point) =>
    bowKnots(point(0, Math.max(0.02, y - x * 0.85)), point(x * 0.84, y), 0.1);
  return {
    lobed: true,
    edge: [
      ...toothed(below, teethOf(cut), 0.55, 0.85),
      corner(thumb),
      corner(notch),
      ...toothed(above, teethOf(cut), 0.05, 0.8),
    ],
    ribs: [rib(point(0, 0.16), thumb)],
    veins: [
      veinTo(along(below)(0.55).at),
      ...series(3, (share) => veinTo(along(above)(lerp(0.1, 0.6, share)).at)),
    ],
  };
}

function withoutThumb(cut: Cut): HalfBlade {
  const edge = smoothEdge(
    { ...cut.leaf, ratio: ratioOf(cut.leaf) / INNER_HALF },
    cut.side,
    'taper',
  );
  return { edge: toothed(edge, teethOf(cut), 0.5, 0.8), ...veinsWithin(edge, cut) };
}

/** How a leaflet is cut. `outer` is its half that faces the leaf's base: 0 for an end leaflet. */
export function leafletCutter(leaf: LeafTraits, outer = 0): Cutter {
  if (has(leaf, 'thumbed')) return (cut) => (cut.side === -outer ? withoutThumb : withThumb)(cut);
  if (!has(leaf, 'lobed')) return unlobed;
  if (leaf.outline[0] === 'wedge') return tipLobed;
  // An outline that narrows upward would pinch the end lobe.
  return (cut) => pinnateLobed({ ...cut, leaf: { ...leaf, outline: ['round'], margin: [] } });
}
