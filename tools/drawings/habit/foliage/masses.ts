import { sum } from 'd3-array';
import { lines, point, series, step, wash, type Mark, type Part } from '../../canvas';
import type { Sitter } from '../sitter';
import { FRONT, raggedOutline, REAR, type Clump } from './clump';
import type { Texture } from './texture';
import { crownTone, lit } from './tones';

/** One coat of paint on a clump: its size, its shift toward the sun, and its light. */
export interface Coat {
  size: number;
  shift: number;
  light: number;
}

export interface Coats {
  rear: Coat[];
  front: Coat[];
}

export const THREE_TONES: Coats = {
  rear: [
    { size: 1, shift: 0, light: -0.44 },
    { size: 0.6, shift: 0.3, light: -0.28 },
  ],
  front: [
    { size: 1, shift: 0, light: -0.28 },
    { size: 0.76, shift: 0.24, light: -0.02 },
    { size: 0.42, shift: 0.5, light: 0.22 },
  ],
};

/** A big crown gets coarser teeth rather than more points than this around its clumps. */
const MOST_POINTS = 1450;

/** The clumps near enough to hide part of one, in its own layer or before it. */
const overlapping = (clump: Clump, clumps: Clump[]) =>
  clumps.filter(
    (other) =>
      other !== clump &&
      other.layer >= clump.layer &&
      (other.at.x - clump.at.x) ** 2 + (other.at.y - clump.at.y) ** 2 <
        1.5 * (clump.radius + other.radius) ** 2,
  );

function paintLayer(
  sitter: Sitter,
  clumps: Clump[],
  layer: number,
  texture: Texture,
  coats: Coat[],
): Part {
  const stretch = Math.sqrt(texture.aspect);
  const members = clumps
    .filter((clump) => clump.layer === layer)
    .map((clump) => ({
      at: clump.at,
      radius: clump.radius,
      neighbors: overlapping(clump, clumps),
    }));
  return coats.map(({ size, shift, light }) => {
    const outlines = members.map(({ at, radius, neighbors }) =>
      raggedOutline(
        {
          at: point(at.x - 0.5 * shift * radius * stretch, at.y + (shift * radius) / stretch),
          radius: radius * size,
          tilt: (2 * texture.tilt * at.x) / sitter.width,
          covers: shift > 0 ? neighbors.filter((other) => other.layer > layer) : neighbors,
        },
        texture,
        sitter.random,
      ),
    );
    return wash(outlines, crownTone(sitter, light), { rounded: true });
  });
}

/** Rear foliage, then the wood, then the layers of foliage that it shows through. */
export function paintMasses(
  sitter: Sitter,
  clumps: Clump[],
  wood: Part,
  finest: Texture,
  coats: Coats,
): Part {
  const edgeLength = sum(clumps, ({ radius }) => 2 * Math.PI * radius);
  const coarseness = Math.max(1, edgeLength / MOST_POINTS / finest.toothGap);
  const texture = {
    ...finest,
    toothGap: coarseness * finest.toothGap,
    toothLength: Math.sqrt(coarseness) * finest.toothLength,
  };
  return [
    ...paintLayer(sitter, clumps, REAR, texture, coats.rear),
    ...wood,
    ...series(FRONT, (_, index) =>
      paintLayer(sitter, clumps, index + 1, texture, coats.front),
    ).flat(),
  ];
}

/** Stray leaves just off each clump, which loosen the edge and sparkle in the shadows. */
export function strayLeaves(
  { green, random }: Sitter,
  clumps: Clump[],
  { aspect, toothGap }: Texture,
): Mark {
  const stretch = Math.sqrt(aspect);
  const dabs = clumps.map(({ at, radius }) => {
    const heading = Math.sign(at.x) * random.between(0, 150);
    const offset = step(point(0, 0), heading, radius * random.between(1.05, 1.3));
    const start = point(at.x + offset.x * stretch, Math.abs(at.y + offset.y / stretch));
    return [start, step(start, heading + random.jitter(50), 9)];
  });
  return lines(dabs, lit(green, -0.08), { weight: Math.round(0.6 * toothGap) });
}
