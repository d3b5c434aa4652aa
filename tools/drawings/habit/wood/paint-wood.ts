import {
  darker,
  lerp,
  lighter,
  lines,
  merge,
  point,
  ribbon,
  wash,
  WEIGHT,
  type Part,
  type Stem,
} from '../../canvas';

export interface Limb extends Stem {
  /** How much a trunk swells at the ground, as a share of its width. */
  flare?: number;
}

/** A limb thinner than this is a plain line, which takes a sixth of the bytes. */
const TWIG_WIDTH = 21;
const TWIG_STEP = 4;
const LIT_WIDTH = 0.6;
const FLARE_FADE = 9;

function outline({ spine, baseWidth, tipWidth, flare = 0 }: Limb, breadth: number) {
  const widthAt = (share: number) =>
    lerp(baseWidth, tipWidth, share) * (1 + flare * Math.exp(-FLARE_FADE * share));
  const towardLight = spine.map(({ x, y }, index) =>
    point(x - (widthAt(index / (spine.length - 1)) * (1 - breadth)) / 2.2, y),
  );
  return ribbon(towardLight, (share) => widthAt(share) * breadth);
}

/** All the shaded wood goes down before all the lit wood, so that forks show no seams. */
export function paintWood(limbs: Limb[], color: string): Part {
  const boughs = limbs.filter(({ baseWidth }) => baseWidth >= TWIG_WIDTH);
  const twigColor = darker(color, 0.22);
  const twigs = limbs
    .filter(({ baseWidth }) => baseWidth < TWIG_WIDTH)
    .map(({ spine, baseWidth, tipWidth }) => {
      const weight = Math.ceil((baseWidth + tipWidth) / 2 / TWIG_STEP) * TWIG_STEP;
      return lines([spine], twigColor, { weight, rounded: true });
    });
  return [
    ...merge([twigs]),
    wash(
      boughs.map((limb) => outline(limb, 1)),
      darker(color, 0.36),
      { stroke: darker(color, 0.5), weight: WEIGHT.fine, rounded: true },
    ),
    wash(
      boughs.map((limb) => outline(limb, LIT_WIDTH)),
      lighter(color, 0.06),
      { rounded: true },
    ),
  ];
}
