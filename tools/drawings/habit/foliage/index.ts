import { sort } from 'd3-array';
import {
  clamp,
  distance,
  headingOf,
  ORIGIN,
  point,
  step,
  type Part,
  type Point,
} from '../../canvas';
import { bears, byDensity, isConifer, isLeafless, isShrub, type Sitter } from '../sitter';
import { paintWood, type Limb } from '../wood/paint-wood';
import { isHidden, REAR, type Clump } from './clump';
import { paintMasses, strayLeaves, THREE_TONES, type Coats } from './masses';
import { needleTufts } from './needles';
import { bladeLength, paintLeaves, sprigs } from './sprigs';
import { textureOf } from './texture';

/** A painted plant, and the places on it where flowers could show. */
export interface Portrait {
  part: Part;
  flowerSites?: Point[];
}

/** Leaves of this true length or more are drawn one by one. */
const VISIBLE_LEAF = 32;
const RIM_LEAVES = 50;
/** As a heading, so that no sprig points into the ground. */
const LOWEST_SPRIG = 75;
const BEHIND_LEAVES: Coats = {
  rear: [{ size: 0.92, shift: 0, light: -0.42 }],
  front: [{ size: 0.8, shift: 0, light: -0.28 }],
};

const BEHIND_NEEDLES: Coats = { rear: BEHIND_LEAVES.rear, front: THREE_TONES.front.slice(0, 2) };

export const showsLeaves = (sitter: Sitter): boolean =>
  isShrub(sitter) &&
  !isConifer(sitter) &&
  !isLeafless(sitter) &&
  !bears(sitter, 'heath') &&
  bladeLength(sitter) >= VISIBLE_LEAF;

/** The shadowy depths of a shrub whose outer leaves are drawn one by one. */
export function paintDepths(sitter: Sitter, clumps: Clump[], wood: Part): Part {
  const texture = { ...textureOf(sitter), toothLength: 52, toothGap: 27, leafy: true };
  const flattened = clumps.map((clump) => ({ ...clump, layer: Math.min(clump.layer, 1) }));
  return paintMasses(sitter, flattened, wood, texture, BEHIND_LEAVES);
}

/** Sprigs that reach outward from the clumps, the outermost first. */
function paintSprigs(sitter: Sitter, clumps: Clump[], count: number): Part {
  const { random, height } = sitter;
  const heart = point(0, 0.15 * height);
  const bearers = sort(clumps, ({ at }) => -distance(point(0, 0.35 * height), at));
  const leaves = sprigs(sitter, count, (_, index) => {
    const { at = ORIGIN, radius = 0 } = bearers[index % bearers.length] ?? {};
    const outward = clamp(0.8 * headingOf(heart, at), -LOWEST_SPRIG, LOWEST_SPRIG);
    return {
      at: step(at, outward + random.jitter(120), radius * random.between(0.1, 0.75)),
      heading: outward + random.jitter(45),
    };
  });
  return paintLeaves(sitter, leaves);
}

function paintCrown(sitter: Sitter, clumps: Clump[], wood: Part): Part {
  if (showsLeaves(sitter))
    return [
      ...paintDepths(sitter, clumps, wood),
      ...paintSprigs(sitter, clumps, byDensity(sitter, 255, 268, 272)),
    ];
  const texture = textureOf(sitter);
  if (bears(sitter, 'bundle')) {
    return [
      ...paintMasses(sitter, clumps, wood, texture, BEHIND_NEEDLES),
      ...needleTufts(sitter, clumps, texture),
    ];
  }
  const masses = paintMasses(sitter, clumps, wood, texture, THREE_TONES);
  if (!texture.leafy || isConifer(sitter) || bears(sitter, 'heath')) return masses;
  return [
    ...masses,
    ...(isShrub(sitter)
      ? paintSprigs(sitter, clumps, RIM_LEAVES)
      : [strayLeaves(sitter, clumps, texture)]),
  ];
}

/** Clothes limbs in foliage: leaf by leaf on a shrub seen close, and else in masses. */
export function clothe(sitter: Sitter, clumps: Clump[], limbs: Limb[]): Portrait {
  const { aspect } = textureOf(sitter);
  const inFront = clumps.filter(({ layer }) => layer !== REAR);
  const inView = limbs.filter(({ spine }) =>
    spine.some(({ x, y }) => !isHidden(x, y, inFront, aspect)),
  );
  return {
    part: paintCrown(sitter, clumps, paintWood(showsLeaves(sitter) ? limbs : inView, sitter.wood)),
    flowerSites: inFront.map(({ at, radius }) => step(at, sitter.random.jitter(80), 0.4 * radius)),
  };
}
