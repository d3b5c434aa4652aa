import type { LeafTraits } from '../../../catalogue/traits';
import { bezier, curve, lerp, ORIGIN, point, type Path, type Point } from '../../canvas';

type Base = NonNullable<LeafTraits['base']>;
type Tip = LeafTraits['tip'][number];

interface Outline {
  ratio: number;
  /** The stretch of the midrib over which the blade is at its widest. */
  widest: [from: number, to: number];
  base: Base;
  /** Below 1, the sides are straighter and meet at more of an angle. */
  fullness?: number;
}

const OUTLINES: Record<LeafTraits['outline'][number], Outline> = {
  linear: { ratio: 9, widest: [0.28, 0.68], base: 'wedge' },
  lance: { ratio: 4, widest: [0.33, 0.33], base: 'wedge' },
  oblanceolate: { ratio: 3.6, widest: [0.69, 0.69], base: 'wedge' },
  oblong: { ratio: 2.6, widest: [0.4, 0.52], base: 'round', fullness: 1.25 },
  elliptic: { ratio: 2, widest: [0.49, 0.49], base: 'wedge' },
  ovate: { ratio: 1.65, widest: [0.36, 0.36], base: 'round' },
  obovate: { ratio: 1.8, widest: [0.64, 0.64], base: 'wedge' },
  wedge: { ratio: 2.2, widest: [0.8, 0.8], base: 'wedge', fullness: 0.6 },
  diamond: { ratio: 1.5, widest: [0.44, 0.44], base: 'wedge', fullness: 0.4 },
  round: { ratio: 1.08, widest: [0.47, 0.47], base: 'round', fullness: 1.08 },
  heart: { ratio: 1.15, widest: [0.3, 0.3], base: 'heart' },
  triangle: { ratio: 1.2, widest: [0.18, 0.18], base: 'flat', fullness: 0.55 },
};

export const outlineOf = (leaf: LeafTraits): Outline => OUTLINES[leaf.outline[0] ?? 'elliptic'];
export const ratioOf = (leaf: LeafTraits): number => leaf.ratio ?? outlineOf(leaf).ratio;
export const baseOf = (leaf: LeafTraits): Base => leaf.base ?? outlineOf(leaf).base;

function lowerEdge(base: Base, widest: Point, fullness: number, side: number): Path {
  const { x: width, y: height } = widest;
  const sweep = (leaving: Point, drop: number, start = ORIGIN) =>
    bezier(start, leaving, point(width, height - drop), widest);
  // A blade that is widest high up has only a narrow base to round off.
  const foot = height > 0.55 ? width * 0.55 : width;
  const flank = height > 0.55 ? height * 0.42 : height * 0.58;
  switch (base) {
    case 'wedge':
      return sweep(point(foot * 0.4, height * 0.26), height * 0.45 * fullness);
    case 'round':
      return sweep(point(foot * 0.6, 0.005), flank);
    case 'flat':
      return sweep(point(foot * 0.85, -0.015), flank * 1.5);
    case 'heart': {
      const lobe = point(foot * 0.42, -foot * 0.2);
      return [
        ...bezier(ORIGIN, point(foot * 0.08, lobe.y * 0.6), point(lobe.x * 0.55, lobe.y), lobe, 6),
        ...sweep(point(lerp(lobe.x, width, 0.6), lobe.y), (height - lobe.y) * 0.55, lobe),
      ];
    }
    case 'oblique':
      return side < 0
        ? sweep(point(foot * 0.5, -foot * 0.3), flank * 1.3)
        : sweep(point(foot * 0.5, height * 0.2), flank * 0.8, point(0, 0.035));
    case 'eared': {
      const waist = point(width * 0.34, 0.07);
      const ear = curve([ORIGIN, point(width * 0.16, -0.045), point(width * 0.35, -0.02), waist]);
      return [...ear, ...sweep(point(width * 0.4, height * 0.4), height * 0.35, waist)];
    }
  }
}

function upperEdge(tip: Tip, widest: Point, fullness: number): Path {
  const { x: width, y: height } = widest;
  const at = (across: number, up: number) => point(width * across, lerp(height, 1, up));
  const sweep = (rise: number, arriving: Point) =>
    bezier(widest, at(1, rise * fullness), arriving, point(0, 1));
  switch (tip) {
    case 'acute':
      // A blade as broad as it is long comes to its point abruptly.
      return width > 0.85 * (1 - height)
        ? sweep(0.58, at(0.3, 0.8))
        : sweep(0.42, at(0.46, lerp(0.6, 0.78, fullness)));
    case 'bristle':
      return sweep(0.48, at(0.5, 0.84));
    case 'taper':
      return sweep(0.55, at(0.16, 0.64));
    case 'round':
      return sweep(0.5, at(height < 0.4 ? 0.48 : 0.62, 1));
    case 'notched':
      return sweep(0.7, point(width * 0.42, 1 + width * 0.36));
  }
}

/** The right edge of an unlobed, untoothed blade. */
export function smoothEdge(leaf: LeafTraits, side: number, tip = leaf.tip[0] ?? 'acute'): Path {
  const {
    widest: [from, to],
    fullness = 1,
  } = outlineOf(leaf);
  const halfWidth = 0.5 / ratioOf(leaf);
  return [
    ...lowerEdge(baseOf(leaf), point(halfWidth, from), fullness, side),
    ...upperEdge(tip, point(halfWidth, to), fullness),
  ];
}
