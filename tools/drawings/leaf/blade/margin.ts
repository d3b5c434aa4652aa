import type { LeafTraits } from '../../../catalogue/traits';
import { along, clamp, corner, curve, lengthOf, lerp, series, step, type Path } from '../../canvas';
import { SHOWS, type Cut } from './half-blade';
import { ratioOf } from './outline';

type Knot = [along: number, out: number, sharp?: boolean];

interface Toothing {
  /** Teeth to one blade's length of edge. */
  frequency: number;
  /** As a share of the blade's length. */
  height: number;
  tooth: Knot[];
}

const SAW: Knot[] = [
  [0, -0.4, true],
  [0.88, 0.6, true],
];

const TOOTHINGS: Record<Exclude<LeafTraits['margin'][number], 'entire'>, Toothing> = {
  wavy: {
    frequency: 5,
    height: 0.02,
    tooth: [
      [0, -0.5],
      [0.5, 0.5],
    ],
  },
  fine: { frequency: 32, height: 0.011, tooth: SAW },
  toothed: { frequency: 18, height: 0.022, tooth: SAW },
  coarse: {
    frequency: 9,
    height: 0.044,
    tooth: [
      [0, -0.6, true],
      [0.45, 0.02],
      [0.86, 0.45, true],
    ],
  },
  double: {
    frequency: 11,
    height: 0.034,
    tooth: [
      [0, -0.5, true],
      [0.36, 0.2, true],
      [0.42, -0.15, true],
      [0.92, 0.6, true],
    ],
  },
  scalloped: {
    frequency: 11,
    height: 0.026,
    tooth: [
      [0, -0.6, true],
      [0.35, 0.25],
      [0.78, 0.3],
    ],
  },
  spiny: {
    frequency: 5.5,
    height: 0.065,
    tooth: [
      [0, -0.25],
      [0.38, -0.28],
      [0.86, 0.85, true],
    ],
  },
};

/** The other margins that an observer might name tell how large and few the teeth are. */
function boldnessOf([margin, ...others]: LeafTraits['margin']): number {
  if (margin === 'scalloped' && others.includes('coarse'))
    return others.includes('wavy') ? 2.8 : 1.35;
  return margin === 'coarse' && others[0] === 'entire' ? 2.6 : 1;
}

/** Cuts the recorded margin into the stretch of an edge between two shares of its length. */
export function toothed(
  edge: Path,
  { leaf, random, prominence }: Cut,
  from = 0.12,
  to = 0.97,
): Path {
  const [margin = 'entire'] = leaf.margin;
  if (margin === 'entire' || prominence < SHOWS.teeth) return edge;
  const { tooth, ...usual } = TOOTHINGS[margin];
  const boldness = boldnessOf(leaf.margin);
  const [frequency, height] = [
    usual.frequency / boldness,
    usual.height * boldness ** (margin === 'coarse' ? 0.3 : 1),
  ];
  // On a small blade the finest teeth would blur into the outline, so there are fewer, larger ones.
  const visibleFrequency = Math.min(frequency, prominence * 55);
  const narrowing = clamp(2.6 / ratioOf(leaf), 0.35, 1);
  const size = height * narrowing * (frequency / visibleFrequency) ** 0.6;
  const count = Math.max(1, Math.round(lengthOf(edge) * (to - from) * visibleFrequency));
  const stationAt = along(edge);

  const teeth = series(count, (share, index) => {
    const reach = size * lerp(0.6, 1.05, Math.sin(Math.PI * share)) * random.between(0.85, 1.15);
    return tooth.map(([offset, out, sharp]) => {
      const { at, heading } = stationAt(lerp(from, to, (index + offset) / count));
      const knot = step(at, heading + 90, index + offset === 0 ? 0 : out * reach);
      return sharp ? corner(knot) : knot;
    });
  });
  const plainBase = series(5, (share) => stationAt(share * from).at).slice(0, -1);
  return curve(
    [...plainBase, ...teeth.flat(), stationAt(to).at, stationAt(1).at],
    prominence < SHOWS.veinlets ? 2 : 4,
  );
}
