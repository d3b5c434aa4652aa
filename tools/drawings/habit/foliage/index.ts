import { headingOf, ORIGIN, point, step, type Part, type Point } from '../../canvas';
import { bears, byDensity, isConifer, isShrub, leafLength, type Sitter } from '../sitter';
import { paintWood, type Limb } from '../wood/paint-wood';
import { REAR, type Clump } from './clump';
import { paintMasses, strayLeaves, THREE_TONES, type Coats } from './masses';
import { paintLeaves, sprigs } from './sprigs';
import { textureOf } from './texture';

/** A painted plant, and the places on it where flowers could show. */
export interface Portrait {
  part: Part;
  flowerSites?: Point[];
}

/** Leaves of this true length or more are drawn one by one. */
const VISIBLE_LEAF = 15;
const BEHIND_LEAVES: Coats = {
  rear: [{ size: 1, shift: 0, light: -0.48 }],
  front: [{ size: 0.9, shift: 0, light: -0.34 }],
};

export const showsLeaves = (sitter: Sitter): boolean =>
  isShrub(sitter) &&
  !isConifer(sitter) &&
  !bears(sitter, 'heath', 'leafless', 'jointed') &&
  leafLength(sitter) >= VISIBLE_LEAF;

/** The shadowy depths of a shrub whose outer leaves are drawn one by one. */
export function paintDepths(sitter: Sitter, clumps: Clump[], wood: Part): Part {
  const texture = { ...textureOf(sitter), toothLength: 44, toothGap: 30 };
  const flattened = clumps.map((clump) => ({ ...clump, layer: Math.min(clump.layer, 1) }));
  return paintMasses(sitter, flattened, wood, texture, BEHIND_LEAVES);
}

function paintLeafy(sitter: Sitter, clumps: Clump[], wood: Part): Part {
  const { random, height } = sitter;
  const heart = point(0, 0.15 * height);
  const bearers = [...clumps, ...clumps.filter(({ layer }) => layer !== REAR)];
  const leaves = sprigs(sitter, byDensity(sitter, 270, 300, 320), (share) => {
    const { at = ORIGIN, radius = 0 } = bearers[Math.round(share * (bearers.length - 1))] ?? {};
    const outward = 0.8 * headingOf(heart, at);
    return {
      at: step(at, outward + random.jitter(120), radius * random.between(0.3, 0.85)),
      heading: outward + random.jitter(45),
    };
  });
  return [...paintDepths(sitter, clumps, wood), ...paintLeaves(sitter, leaves)];
}

/** Clothes limbs in foliage: leaf by leaf on a shrub seen close, and else in masses. */
export function clothe(sitter: Sitter, clumps: Clump[], limbs: Limb[]): Portrait {
  const wood = paintWood(limbs, sitter.wood);
  const texture = textureOf(sitter);
  const strays = isConifer(sitter) || bears(sitter, 'leafless', 'jointed') ? [] : clumps;
  return {
    part: showsLeaves(sitter)
      ? paintLeafy(sitter, clumps, wood)
      : [
          ...paintMasses(sitter, clumps, wood, texture, THREE_TONES),
          strayLeaves(sitter, strays, texture),
        ],
    flowerSites: clumps
      .filter(({ layer }) => layer !== REAR)
      .map(({ at, radius }) => step(at, sitter.random.jitter(80), 0.4 * radius)),
  };
}
