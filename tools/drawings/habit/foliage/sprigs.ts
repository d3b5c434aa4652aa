import {
  clamp,
  corner,
  lerp,
  ORIGIN,
  placing,
  point,
  series,
  sideOf,
  SIDES,
  step,
  wash,
  WEIGHT,
  type Part,
  type Path,
  type Station,
} from '../../canvas';
import { bears, isConifer, leafLength, type Sitter } from '../sitter';
import { exposure, lit } from './tones';

/** A leaf reduced to a few points, pointing up from the origin. */
export interface Blade {
  outline: Path;
  length: number;
}

const LEAF_LIGHTS = [-0.18, -0.02, 0.15, 0.33];
const LOBED = [
  point(-0.52, 0.2),
  point(-0.3, 0.36),
  point(-0.48, 0.72),
  point(-0.16, 0.64),
  point(0, 1),
  point(0.16, 0.64),
  point(0.48, 0.72),
  point(0.3, 0.36),
  point(0.52, 0.2),
];

const isFeathered = (sitter: Sitter) =>
  bears(sitter, 'pinnate', 'bipinnate', 'heath') || isConifer(sitter);

/** The true length of one leaf, or of one leaflet of a feathered leaf. */
export const bladeLength = (sitter: Sitter): number =>
  leafLength(sitter) * (isFeathered(sitter) ? 0.3 : 1);

/** Leaves are enlarged, the smallest most, or they would vanish on a tile. */
export function bladeOf(sitter: Sitter): Blade {
  const { ratio = 2, tip, outline } = sitter.leaf;

  // Where no masses stand behind them, leaves alone must make the crown.
  const smallest = sitter.form === 'open' || sitter.form === 'arching' ? 78 : 56;
  const slimness = clamp(ratio, 1.3, 6);
  const length =
    clamp(14.5 * Math.sqrt(bladeLength(sitter)), smallest, isFeathered(sitter) ? 100 : 160) *
    (slimness / 2) ** 0.35;
  const width = length / slimness;
  if (bears(sitter, 'palmate-lobed'))
    return {
      length,
      outline: LOBED.map(({ x, y }) => point(1.15 * x * length, 1.15 * y * length, true)),
    };
  if (tip[0] === 'round' || tip[0] === 'notched' || bears(sitter, 'tip-lobed')) {
    return { length, outline: [point(-0.9 * width, length), point(0.9 * width, length)] };
  }
  const waist = length * (outline[0]?.startsWith('ob') ? 0.6 : 0.38);
  return {
    length,
    outline: [point(-width, waist), point(0, 1.1 * length, true), point(width, waist)],
  };
}

/** One leaf, as a loop that starts and ends on its twig, so that a run of them makes one path. */
export function leafAt({ at, heading }: Station, blade: Blade, { random }: Sitter): Path {
  const setDown = placing({
    at,
    heading: heading + random.jitter(14),
    scale: random.between(0.82, 1.15),
  });
  const node = corner(at);
  return [node, ...blade.outline.map(setDown), node];
}

/** Where the leaves or leaflets of a sprig sit: how far along it in leaf lengths, and at what angle. */
function seatsOf(sitter: Sitter): [along: number, angle: number][] {
  const pairs = (count: number, gap: number, angle: number) =>
    series(count, (_, node) =>
      SIDES.map((side): [number, number] => [node * gap, side * angle]),
    ).flat();
  const { arrangement, details, leaflets } = sitter.leaf;
  // A pair of leaflets passes for one leaf at this distance.
  if (isFeathered(sitter) && leaflets?.[1] !== 2) return [...pairs(4, 0.5, 64), [1.6, 0]];
  if (bears(sitter, 'palmate-lobed'))
    return [
      [0, -85],
      [0.3, 85],
      [0.9, 0],
    ];
  if (bears(sitter, 'trifoliate')) return [...pairs(1, 0, 75), [0.15, 0]];
  if (bears(sitter, 'palmate') || details.includes('clustered') || arrangement[0] === 'whorled') {
    return series(5, (share) => [0.2, lerp(-115, 115, share)]);
  }
  if (arrangement[0] === 'opposite') return [...pairs(2, 0.75, 58), [1, 0]];
  return series(5, (share, node) => [1.3 * share, share < 1 ? sideOf(node) * 54 : 0]);
}

/** About `leaves` leaves in all, on sprigs that are set wherever `siteAt` says. */
export function sprigs(
  sitter: Sitter,
  leaves: number,
  siteAt: (share: number, index: number) => Station | undefined,
): Path[] {
  const blade = bladeOf(sitter);
  const seats = seatsOf(sitter);
  const count = Math.round(leaves / seats.length / (bears(sitter, 'palmate-lobed') ? 2 : 1));
  return series(count, (share, index) => {
    const { at = ORIGIN, heading = 0 } = siteAt(share, index) ?? {};
    return seats.flatMap(([along, angle]) =>
      leafAt(
        { at: step(at, heading, along * blade.length), heading: heading + angle },
        blade,
        sitter,
      ),
    );
  });
}

/** Sorts leaves into tones by the sun that they get, and paints the brightest last. */
export function paintLeaves(sitter: Sitter, leaves: Path[]): Part {
  const { green, random } = sitter;
  const tones = leaves.map(([base]) => {
    const sun = (base ? exposure(sitter, base) : 0) + random.jitter(0.3);
    return clamp(Math.floor(sun * LEAF_LIGHTS.length), 0, LEAF_LIGHTS.length - 1);
  });
  return LEAF_LIGHTS.map((light, tone) =>
    wash(
      leaves.filter((_, index) => tones[index] === tone),
      lit(green, light),
      { stroke: lit(green, light / 2 - 0.45), weight: WEIGHT.hair, rounded: true },
    ),
  );
}
