import {
  bowKnots,
  corner,
  inked,
  lens,
  mix,
  ribbon,
  shaded,
  solid,
  step,
  sunlit,
  WEIGHT,
  type Part,
  type Path,
  type Station,
} from '../../canvas';

/** Needles are outlines for `rounded` marks. */
export const sharpNeedle = ({ at, heading }: Station, length: number, width: number): Path =>
  lens(at, step(at, heading, length), width * 1.15, 0.55);

export function bluntNeedle({ at, heading }: Station, length: number, width: number): Path {
  const [low, tip] = [step(at, heading, length * 0.1), step(at, heading, length)];
  const edge = (turn: number) => [
    step(low, heading + turn, width / 2),
    step(tip, heading + turn, width / 2),
  ];
  return [corner(at), ...edge(-90), ...edge(90).reverse()];
}

export const longNeedle = (
  { at, heading }: Station,
  length: number,
  width: number,
  bulge: number,
): Path =>
  ribbon(
    bowKnots(at, step(at, heading, length), bulge),
    (share) => width * (share === 1 ? 0.35 : 1 + share / 2),
  );

/** Sets wood among its needles, which are dealt into a shaded layer behind and two in front. */
export function clothe(wood: Part, needles: Path[], color: string): Part {
  const tones = [shaded(color, 0.26), sunlit(color, 0.02), sunlit(color, 0.22)];
  const layers = tones.map((tone, layer) =>
    solid(
      needles.filter((_, index) => index % tones.length === layer),
      tone,
      {
        rounded: true,
        stroke: mix(tone, inked(color), 0.85),
        weight: WEIGHT.hair,
      },
    ),
  );
  return [...layers.slice(0, 1), ...wood, ...layers.slice(1)];
}
