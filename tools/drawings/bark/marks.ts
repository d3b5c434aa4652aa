import {
  darker,
  lighter,
  lines,
  point,
  series,
  step,
  WEIGHT,
  type Part,
  type Path,
  type Point,
} from '../canvas';
import { anywhere, type Surface } from './surface';

export const shifted = (paths: Path[], right: number, up: number): Path[] =>
  paths.map((path) => path.map(({ x, y, sharp }) => point(x + right, y + up, sharp)));

/** An uneven spot. `roughness` is the share by which its radius varies. */
export const blotch = (
  { random }: Surface,
  at: Point,
  wide: number,
  tall: number,
  points: number,
  roughness = 0.35,
): Path =>
  series(points, (_, index) => {
    const angle = (2 * Math.PI * (index + random.jitter(0.35))) / points;
    const reach = 1 + random.jitter(roughness);
    return point(at.x + Math.sin(angle) * wide * reach, at.y + Math.cos(angle) * tall * reach);
  });

/** Fine dark and light scratches that run along a heading. */
export function grain(surface: Surface, count: number, heading: number, length: number): Part {
  const { color, random } = surface;
  return [darker(color, 0.6), lighter(color, 0.45)].map((tone) => {
    const scratches = series(count / 2, () => {
      const middle = anywhere(surface);
      const half = length * random.between(0.2, 0.7);
      return [
        step(middle, heading + random.jitter(9), -half),
        middle,
        step(middle, heading + random.jitter(9), half),
      ];
    });
    return lines(scratches, tone, { weight: WEIGHT.outline, opacity: 0.3 });
  });
}

/**
 * An upright, wandering gash that is pointed at both ends. It returns a way to cut lengthwise
 * strips, where -1 and 1 are its left and right lips.
 */
export function gash(
  { random }: Surface,
  at: Point,
  length: number,
  width: number,
  knotGap: number,
) {
  const [phase, slant] = [random.jitter(Math.PI), random.jitter(0.7 * width)];
  const knots = series(Math.max(5, Math.round(length / knotGap)), (share) => ({
    x:
      at.x +
      slant * (share - 0.5) +
      0.28 * width * Math.sin(phase + (share * length) / 130) +
      random.jitter(0.16 * width),
    y: at.y + length * (share - 0.5) + random.jitter(0.25 * knotGap),
    half: (width / 2) * Math.sin(Math.PI * share) ** 0.7 * random.between(0.6, 1.25),
  }));
  return (from: number, to: number): Path => [
    ...knots.map(({ x, y, half }) => point(x + from * half, y)),
    ...knots.map(({ x, y, half }) => point(x + to * half, y)).reverse(),
  ];
}
