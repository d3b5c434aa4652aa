import { greatest, mean } from 'd3-array';
import { interpolateNumber, piecewise } from 'd3-interpolate';
import { lerp, point, series, type Point } from '../../canvas';
import { anyFrontLayer, REAR, type Clump } from '../foliage/clump';
import { textureOf } from '../foliage/texture';
import type { Sitter } from '../sitter';

/** The space that a crown fills, and how it fills it. */
export interface Envelope {
  /** Shares of the full width, at even steps from the foot of the crown to its top. */
  profile: number[];
  foot: number;
  clumps: number;
  /** The clumps' area over the crown's. */
  cover: number;
  /** How far the outline strays from the profile. */
  unevenness: number;
  /** The share of the crown's height up to which the wood is left in view. */
  window: number;
}

const CANDIDATES = 6;

function gapAround({ x, y }: Point, others: Point[], aspect: number): number {
  let gap = Infinity;
  for (const other of others)
    gap = Math.min(gap, (x - other.x) ** 2 / aspect + (y - other.y) ** 2 * aspect);
  return gap;
}

/** Scatters clumps through a crown, each at the roomiest of a few random places. */
export function fillEnvelope(sitter: Sitter, envelope: Envelope): Clump[] {
  const { width, height, random } = sitter;
  const { profile, foot, clumps, cover, unevenness, window } = envelope;
  const { aspect } = textureOf(sitter);
  const breadthAt = piecewise(interpolateNumber, profile);
  const area = width * (height - foot) * (mean(profile) ?? 1);
  const radius = Math.sqrt((cover * area) / clumps / Math.PI);
  const [halfWide, halfTall] = [radius * Math.sqrt(aspect), radius / Math.sqrt(aspect)];
  const [leftPhase, rightPhase] = [random.jitter(Math.PI), random.jitter(Math.PI)];

  const anywhere = () => {
    const level = random.between(0, 1);
    const across = random.jitter(1);
    const bays =
      1 - unevenness * (1 + Math.sin(11 * level + (across < 0 ? leftPhase : rightPhase)));
    const reach = Math.max(
      0,
      (breadthAt(level) * bays * (1 + 0.8 * unevenness) * width) / 2 - 0.55 * halfWide,
    );
    return point(across * reach, lerp(foot + 0.8 * halfTall, height - 0.8 * halfTall, level));
  };
  const places = [point(random.jitter(0.2 * width * breadthAt(1)), height - 0.8 * halfTall)];
  while (places.length < clumps) {
    places.push(
      greatest(series(CANDIDATES, anywhere), (place) => gapAround(place, places, aspect)) ??
        anywhere(),
    );
  }

  const windowMiddle = random.jitter(0.06 * width);
  return places.map((at) => {
    const level = (at.y - foot) / (height - foot);
    const inWindow = ((at.x - windowMiddle) / (0.22 * width)) ** 2 + (level / window) ** 4 < 1;
    const isRear = random.chance(inWindow ? 1.15 - level : lerp(0.3, 0.05, level));
    const size = lerp(0.7, 1.05, breadthAt(level)) * random.between(0.75, 1.25);
    return { at, radius: radius * size, layer: isRear ? REAR : anyFrontLayer(random) };
  });
}
