import {
  along,
  bezier,
  between,
  lerp,
  point,
  series,
  sideOf,
  step,
  type Point,
} from '../../canvas';
import { clothe, showsLeaves, type Portrait } from '../foliage';
import { anyFrontLayer, REAR, type Clump } from '../foliage/clump';
import { byDensity, grows, type Sitter } from '../sitter';
import type { Limb } from '../wood/paint-wood';

/** A stem that runs from the ground to its own tip, with short side shoots. */
interface Cane {
  root: Point;
  tip: Point;
  /** The share of its length without foliage. */
  bare: number;
}

const STOUTEST = 27;
/** Low shoots that clothe the foot of a thicket. */
const SUCKERS = 9;

function growCane(sitter: Sitter, { root, tip, bare }: Cane, shoots: number, radius: number) {
  const { random, height } = sitter;
  const wander = tip.y * (grows(sitter, 'crooked') ? 0.12 : 0.06);
  const knee = point(lerp(root.x, tip.x, 0.3) + random.jitter(wander), 0.3 * tip.y);
  const shoulder = point(lerp(root.x, tip.x, 0.8) + random.jitter(wander), 0.62 * tip.y);
  const stationAt = along(bezier(root, knee, shoulder, tip, 6));
  const stature = tip.y / height;
  const limbs: Limb[] = [
    { spine: [root, knee, shoulder, tip], baseWidth: STOUTEST * stature, tipWidth: 6 },
  ];
  const clumps = series(Math.max(2, Math.round(shoots * stature)), (share, index): Clump => {
    const { at, heading } = stationAt(lerp(1, bare, share * random.between(0.8, 1.1)));
    const size = radius * lerp(0.6, 1, stature) * random.between(0.8, 1.25);
    if (index === 0) return { at, radius: 0.85 * size, layer: anyFrontLayer(random) };
    const side = sideOf(index + Math.round(tip.y));
    const end = step(at, heading + side * random.between(30, 55), size * random.between(0.8, 1.4));
    limbs.push({
      spine: [at, step(between(at, end), side * 120, 12), end],
      baseWidth: 10,
      tipWidth: 6,
    });
    return {
      at: end,
      radius: size,
      layer: random.chance(lerp(0.45, 1, share) - (1.8 * Math.abs(end.x)) / sitter.width)
        ? REAR
        : anyFrontLayer(random),
    };
  });
  return { limbs, clumps };
}

function clotheCanes(
  sitter: Sitter,
  canes: Cane[],
  cover: number,
  undergrowth: Clump[] = [],
): Portrait {
  // Without sprigs to bridge them, clumps must be large enough to run together.
  const [clumps, fullness] = showsLeaves(sitter) ? [44, 1] : [50, 1.35];
  const area = sitter.width * sitter.height * cover * fullness * byDensity(sitter, 0.7, 1, 1.15);
  const radius = Math.sqrt(area / clumps / Math.PI);
  const grown = canes.map((cane) =>
    growCane(sitter, cane, (clumps - undergrowth.length * 0.45) / canes.length, radius),
  );
  return clothe(
    sitter,
    [...undergrowth, ...grown.flatMap((cane) => cane.clumps)],
    grown.flatMap((cane) => cane.limbs),
  );
}

/** A sheaf of stems that rise from one stool, bare at the knees and uneven at the top. */
export function upright(sitter: Sitter): Portrait {
  const { width, height, plant, random } = sitter;
  const stems = Math.min(9, Math.max(5, plant.stems ?? Math.round(random.between(7, 9))));
  const canes = series(stems, (share, index): Cane => {
    const across = 2 * share - 1;
    return {
      root: point(0.07 * width * across, -8),
      tip: point(
        0.4 * width * (across + random.jitter(0.1)),
        height *
          (0.96 - 0.26 * across ** 2) *
          (index % 2 ? random.between(0.92, 1.02) : random.between(0.7, 0.92)),
      ),
      bare: random.between(0.16, 0.36),
    };
  });
  return clotheCanes(sitter, canes, 1.08);
}

/** A colony: separate stems all along the ground, the youngest at the edges. */
export function thicket(sitter: Sitter): Portrait {
  const { width, height, random } = sitter;
  const canes = series(width > 1.25 * height ? 13 : 9, (share, index): Cane => {
    const across = 2 * share - 1 + random.jitter(0.05);
    const age = index % 2 ? random.between(0.88, 1) : random.between(0.5, 0.78);
    return {
      root: point(width * (0.3 * across + random.jitter(0.03)), random.jitter(12)),
      tip: point(
        width * (0.43 * across + random.jitter(0.05)),
        height * age * (0.98 - 0.36 * Math.abs(across) ** 3),
      ),
      bare: random.between(0.14, 0.36),
    };
  });
  const radius = Math.sqrt(width * height) * byDensity(sitter, 0.07, 0.095, 0.11);
  const fartherStems = series(8, (share, index) => ({
    at: point(width * lerp(-0.33, 0.33, share), height * (index % 2 ? 0.62 : 0.42)),
    radius,
    layer: REAR,
  }));
  const suckers = series(SUCKERS, (share, index) => {
    const size = radius * random.between(0.8, 1.15);
    return {
      at: point(
        width * (lerp(-0.39, 0.39, share) + random.jitter(0.02)),
        size * (index % 2 ? 2.1 : 1.15) * random.between(0.9, 1.2),
      ),
      radius: size,
      layer: index % 4 === 2 ? REAR : anyFrontLayer(random),
    };
  });
  return clotheCanes(sitter, canes, 1.35, [...fartherStems, ...suckers]);
}
