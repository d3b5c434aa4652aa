import type { LeafTraits } from '../../../catalogue/traits';
import {
  along,
  bow,
  clamp,
  curve,
  ellipse,
  has,
  lengthOf,
  lerp,
  mirror,
  ORIGIN,
  place,
  point,
  series,
  shaded,
  sideOf,
  SIDES,
  solid,
  step,
  sunlit,
  symmetric,
  taper,
  wash,
  type Part,
  type Path,
} from '../../canvas';
import { withCloseUp } from '../beside';
import { WAX } from '../colors';
import { usualLength, type FoliageType, type Sitter } from '../specimen';
import { twigs } from '../twig';
import { bluntNeedle, clothe, sharpNeedle } from './needles';

const isSquare = (leaf: LeafTraits) => leaf.type[0] === 'four-sided';
const isRanked = (leaf: LeafTraits) => leaf.type[0] === 'two-ranked';
const tipOf = (leaf: LeafTraits) => leaf.tip[0] ?? (isSquare(leaf) ? 'acute' : 'round');
const isBlunt = (leaf: LeafTraits) => ['round', 'notched'].includes(tipOf(leaf));

/** The needles of one twig. Here and below, a needle is one unit long. */
function needlesAlong(
  spine: Path,
  { leaf, random }: Sitter,
  from: number,
  density: number,
): Path[] {
  const stationAt = along(spine);
  const shape = isBlunt(leaf) ? bluntNeedle : sharpNeedle;
  const width = isSquare(leaf)
    ? 0.07
    : clamp(0.1 / usualLength(leaf), 0.075, isRanked(leaf) ? 0.19 : 0.14);
  const count = Math.round(
    lengthOf(spine) *
      (1 - from) *
      density *
      (isRanked(leaf) ? 1.45 / width : clamp(usualLength(leaf) * 40, 9, 18)),
  );
  if (leaf.arrangement[0] === 'whorled') {
    return series(Math.round(count / 6), (share, whorl) => {
      const { at, heading } = stationAt(lerp(from, 1, share));
      return [sideOf(whorl) * 20, -58, 58].map((turn) =>
        shape({ at, heading: heading + turn + random.jitter(7) }, 1, width * 0.8),
      );
    }).flat();
  }
  return series(count, (share, index) => {
    const { at, heading } = stationAt(lerp(from, 1, share));
    // Needles that stand all round the twig are seen at every angle; ranked ones lie flat.
    const facing =
      isRanked(leaf) || index % 5 < 3
        ? random.between(isRanked(leaf) ? 0.95 : 0.82, 1.05)
        : random.between(0.2, 0.8);
    const spread = isRanked(leaf)
      ? 72
      : has(leaf, 'combed')
        ? clamp(usualLength(leaf) * 75, 20, 48)
        : 66;
    const turn = sideOf(index) * spread * facing * lerp(1, 0.35, share ** 12);
    return shape(
      { at, heading: heading + turn },
      random.between(0.92, 1.05) * lerp(1, 0.72, share ** 5),
      width,
    );
  });
}

function branchlet(sitter: Sitter): Part {
  const length = clamp(6 / Math.sqrt(usualLength(sitter.leaf)), 5.2, 7.4);
  const leader = bow(ORIGIN, point(0, length), -0.03);
  const sideTwigs = SIDES.map((side) => {
    const { at, heading } = along(leader)(0.34 - side * 0.04);
    return bow(at, step(at, heading + side * 52, length * (0.53 - side * 0.04)), side * 0.05);
  });
  const needles = [
    ...sideTwigs.flatMap((twig) => needlesAlong(twig, sitter, 0.27, 1)),
    ...needlesAlong(leader, sitter, 0.1, 1),
  ];
  const wood = [
    ...twigs(sitter, sideTwigs, length * 0.018),
    ...twigs(sitter, [leader], length * 0.024),
  ];
  return isRanked(sitter.leaf)
    ? [...clothe([], needles, sitter.color), ...wood]
    : clothe(wood, needles, sitter.color);
}

const HALF_WIDTH = 0.055;
const TIPS = {
  round: [point(HALF_WIDTH, 0.9), point(0.035, 0.98), point(0, 1)],
  notched: [point(HALF_WIDTH, 0.9), point(0.03, 1), point(0, 0.97)],
  sharp: [point(HALF_WIDTH * 0.85, 0.8), point(0, 1)],
};

/** One needle from below, over its cross section. */
function closeUp({ leaf, color }: Sitter): Part {
  const tip = tipOf(leaf);
  const half = curve([
    point(0.02, 0),
    point(0.025, 0.05),
    point(0.05, 0.16),
    point(HALF_WIDTH, 0.5),
    ...TIPS[tip === 'round' || tip === 'notched' ? tip : 'sharp'],
  ]);
  const band = taper([point(0.026, 0.16), point(0.025, 0.82)], 0.022, 0.02);
  const center = point(0, -0.17);
  const section = isSquare(leaf)
    ? series(4, (_, index) => step(center, index * 90, 0.075))
    : ellipse(center, 0.08, 0.028);
  return [
    solid([symmetric(half), section], sunlit(color, 0.12)),
    wash([[ORIGIN, ...half]], shaded(color, 0.8), { opacity: isSquare(leaf) ? 0.35 : 0.18 }),
    wash(has(leaf, 'banded') ? [band, mirror(band)] : [], WAX),
  ];
}

/** Needles borne one by one: fir, spruce, hemlock and yew. */
export const singleNeedles: FoliageType = {
  specimen: (sitter) => ({
    part: withCloseUp(
      place(branchlet(sitter), { heading: -4, scale: usualLength(sitter.leaf) }),
      closeUp(sitter),
      0.36,
      20,
    ),
    notes: ['One needle and its cross section are enlarged beside the twig.'],
  }),
  sample(sitter) {
    const spine = bow(ORIGIN, point(0, 4), -0.03);
    return clothe(
      twigs(sitter, [spine], 0.13),
      needlesAlong(spine, sitter, 0.08, 0.7),
      sitter.color,
    );
  },
};
