import {
  along,
  clamp,
  curve,
  has,
  lerp,
  merge,
  ORIGIN,
  place,
  point,
  series,
  shaded,
  sideOf,
  solid,
  spike,
  stem,
  sunlit,
  symmetric,
  wash,
  WEIGHT,
  WOOD,
  type Part,
  type Path,
} from '../../canvas';
import { withCloseUp } from '../beside';
import { toothed } from '../blade/margin';
import { usualLength, type FoliageType, type Sitter } from '../specimen';
import { threads } from './threads';

function edgeOf({ leaf }: Sitter): Path {
  const half = clamp(0.5 / (leaf.ratio ?? 16), 0.011, 0.12);
  return curve(
    [
      point(half * 1.2, 0),
      point(half * 0.75, 0.12),
      point(half, 0.45),
      point(half * 0.62, 0.8),
      point(0, 1),
    ],
    4,
  );
}

const paintSword = (edge: Path, color: string): Part => [
  solid([symmetric(edge)], color, { weight: WEIGHT.fine }),
  wash([[ORIGIN, ...edge]], shaded(color, 0.8), { opacity: 0.22 }),
];

/** One leaf, with whatever its edge and tip bear. */
function oneSword(sitter: Sitter): Part {
  const { leaf, random, color } = sitter;
  const edge = edgeOf(sitter);
  const frayed = series(has(leaf, 'threads') ? 12 : 0, (share, index) => {
    const { x, y } = along(edge)(lerp(0.15, 0.8, share)).at;
    return { at: point(x * sideOf(index), y), heading: sideOf(index) * 35 };
  });
  return [
    threads(frayed, 0.1, random),
    ...paintSword(toothed(edge, { leaf, random, side: 1, prominence: 1 }), sunlit(color, 0.14)),
    solid(
      leaf.tip[0] === 'bristle' ? [spike(point(0, 0.975), 0, 0.055, 0.009)] : [],
      WOOD['dark-brown'],
      { weight: WEIGHT.hair },
    ),
  ];
}

function rosette(sitter: Sitter): Part {
  const { color, random, bark, leaf } = sitter;
  const edge = edgeOf(sitter);
  const count = Math.round(clamp((leaf.ratio ?? 16) * 0.7, 8, 20));
  const rank = (tone: string, leaves: number, spread: number, scale: number, height: number) =>
    merge(
      series(leaves, (share) =>
        place(paintSword(edge, tone), {
          at: point(0, height),
          heading: lerp(-spread, spread, share) + random.jitter(4),
          scale: scale * random.between(0.9, 1.04),
        }),
      ),
    );
  return [
    ...stem([point(0, -0.5), ORIGIN], 0.17, 0.16, WOOD[bark.color]),
    ...rank(shaded(color, 0.3), count, 125, 0.6, -0.06),
    ...rank(shaded(color, 0.15), count, 40, 1, 0.1),
    ...rank(sunlit(color, 0.05), count - 1, 58, 0.82, 0.02),
    ...rank(sunlit(color, 0.24), count - 2, 84, 0.6, -0.06),
  ];
}

/** The stiff leaves of a yucca. */
export const sword: FoliageType = {
  specimen: (sitter) => ({
    part: withCloseUp(
      place(rosette(sitter), { scale: usualLength(sitter.leaf) }),
      oneSword(sitter),
      1,
      3,
    ),
    notes: ['One leaf is enlarged beside the rosette.'],
  }),
  sample: oneSword,
};
