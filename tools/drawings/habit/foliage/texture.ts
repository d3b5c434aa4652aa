import { clamp } from '../../canvas';
import {
  bears,
  grows,
  hasSingleNeedles,
  isConifer,
  isLeafless,
  isShrub,
  leafLength,
  type Sitter,
} from '../sitter';

/** How a clump of foliage looks from too far off to see its leaves. */
export interface Texture {
  /** A clump's width over its height. */
  aspect: number;
  /** The degrees by which clumps at the side of the crown tip outward. */
  tilt: number;
  toothLength: number;
  toothGap: number;
  /** Combs the teeth upward, or downward when negative. */
  lift: number;
  /** The degrees by which teeth stray. */
  scatter: number;
  /** Teeth are rounded like leaves, rather than pointed like needles. */
  leafy?: boolean;
}

const BROAD: Texture = {
  aspect: 1.6,
  tilt: 16,
  toothLength: 24,
  toothGap: 19,
  lift: -0.25,
  scatter: 55,
  leafy: true,
};
const LAYERED: Texture = { ...BROAD, aspect: 2.7, tilt: 4 };
const DROOPING: Texture = {
  aspect: 1.45,
  tilt: 26,
  toothLength: 36,
  toothGap: 17,
  lift: -1.2,
  scatter: 28,
};
const WEEPING: Texture = { ...DROOPING, aspect: 0.6, tilt: -8, toothLength: 60 };
const BRISTLY: Texture = {
  aspect: 2.2,
  tilt: -14,
  toothLength: 34,
  toothGap: 9,
  lift: 0.9,
  scatter: 12,
};
const FEATHERY: Texture = {
  aspect: 2.3,
  tilt: 8,
  toothLength: 28,
  toothGap: 15,
  lift: -0.5,
  scatter: 25,
};
const FLAMING: Texture = {
  aspect: 0.92,
  tilt: 32,
  toothLength: 30,
  toothGap: 12,
  lift: 1.2,
  scatter: 18,
  leafy: true,
};
/** The pointed, upswept sprays of a juniper or cypress. */
const PLUMED: Texture = {
  aspect: 0.62,
  tilt: 42,
  toothLength: 44,
  toothGap: 10,
  lift: 2.4,
  scatter: 9,
};
const TWIGGY: Texture = {
  aspect: 1.2,
  tilt: 20,
  toothLength: 80,
  toothGap: 13,
  lift: 0.4,
  scatter: 30,
};
const FINE: Texture = { ...BROAD, aspect: 1.1, tilt: 30, toothGap: 24, lift: 0.5, scatter: 40 };

export function textureOf(sitter: Sitter): Texture {
  const longest = sitter.leaf.length_in?.[1] ?? 0;
  if (sitter.form === 'weeping') return WEEPING;
  if (bears(sitter, 'bundle') && sitter.form === 'round')
    return { ...BRISTLY, aspect: 1.8, tilt: -24 };
  if (bears(sitter, 'bundle'))
    return {
      ...BRISTLY,
      aspect: sitter.form === 'tiered' ? 2.5 : clamp(2.5 - longest / 16, 1.3, 2.3),
      toothLength: 22 + 0.7 * longest,
    };
  if (sitter.form === 'mat') {
    const isNeedled = isConifer(sitter) || bears(sitter, 'heath');
    return isNeedled
      ? { ...BRISTLY, toothLength: 46, lift: 1.3 }
      : { ...FINE, aspect: 1.6, toothLength: 40 };
  }
  if (bears(sitter, 'scale'))
    return sitter.form === 'flat-topped' ? { ...PLUMED, aspect: 2.5, tilt: 4 } : PLUMED;
  if (bears(sitter, 'spray', 'heath')) return FLAMING;
  if (isLeafless(sitter)) return TWIGGY;
  if (grows(sitter, 'drooping')) return { ...DROOPING, leafy: !hasSingleNeedles(sitter) };
  if (hasSingleNeedles(sitter)) return isShrub(sitter) ? BRISTLY : FEATHERY;
  if (grows(sitter, 'layered') || sitter.form === 'flat-topped') return LAYERED;
  if (isShrub(sitter)) {
    const toothLength = clamp(22 + 3 * (sitter.leaf.ratio ?? 2) + leafLength(sitter) / 3, 30, 48);
    return sitter.form === 'upright'
      ? { ...FINE, toothLength, aspect: 0.8 }
      : { ...FINE, toothLength };
  }
  if (bears(sitter, 'awl')) return { ...BROAD, leafy: false };
  if (bears(sitter, 'bipinnate')) return FEATHERY;
  const toothLength = clamp(20 + leafLength(sitter) / 2, 22, 42);
  const isWillowy = bears(sitter, 'pinnate') || (sitter.leaf.ratio ?? 0) >= 4.5;
  return isWillowy
    ? { ...BROAD, toothLength: 1.2 * toothLength, lift: -0.6, scatter: 30 }
    : { ...BROAD, toothLength, toothGap: 0.75 * toothLength };
}
