import {
  along,
  bow,
  clamp,
  has,
  lerp,
  ORIGIN,
  place,
  point,
  series,
  sideOf,
  solid,
  stem,
  sunlit,
  WEIGHT,
  WOOD,
  type Part,
} from '../../canvas';
import { withCloseUp } from '../beside';
import { usualLength, type FoliageType, type Sitter } from '../specimen';
import { twigs } from '../twig';
import { clothe, longNeedle } from './needles';

const COUNT_WORDS = ['two', 'three', 'four', 'five'];

const countOf = ({ leaf }: Sitter) => leaf.bundle[0] ?? 2;

/** How far a needle bows: every way if it is twisted, and outward if it droops. */
function bulgeOf({ leaf, random }: Sitter, side: number): number {
  if (has(leaf, 'twisted')) return random.jitter(0.16);
  return has(leaf, 'drooping') ? -side * random.between(0.1, 0.24) : side * random.between(0, 0.06);
}

function shoot(sitter: Sitter, needleCount: number): Part {
  const { leaf, random, color } = sitter;
  const length = usualLength(leaf);
  const count = countOf(sitter);
  // Short needles clothe a length of twig like a bottlebrush; long ones burst from its end.
  const twigLength = length * clamp(3.6 / length, 0.7, 2.6);
  const height = twigLength + length;
  const spine = bow(ORIGIN, point(0, twigLength), -0.04);
  const stationAt = along(spine);
  const widest = has(leaf, 'drooping') ? 78 : 56;
  const needles = series(Math.round(needleCount / Math.max(count, 1.6)), (share, index) => {
    const { at, heading } = stationAt(lerp(0.34, 1, share));
    const side = sideOf(index);
    const turn =
      side *
      lerp(widest, 24, share ** 2) *
      (index % 3 ? random.between(0.65, 1) : random.between(0.05, 0.55));
    const own = length * random.between(0.88, 1.05);
    const bulge = bulgeOf(sitter, side);
    return series(count, (splay) =>
      longNeedle(
        { at, heading: heading + turn + (splay - 0.5) * (4 + count * 2) },
        own,
        (height * (count > 3 ? 0.068 : 0.085)) / Math.sqrt(needleCount),
        bulge,
      ),
    );
  });
  return clothe(twigs(sitter, [spine], height * 0.034), needles.flat(), color);
}

function oneBundle(sitter: Sitter): Part {
  const count = countOf(sitter);
  const needles = series(count, (share) =>
    longNeedle(
      { at: point(0, 0.04), heading: (share - 0.5) * (8 + count * 3.5) },
      1,
      0.019,
      bulgeOf(sitter, share < 0.5 ? -1 : 1) * 0.4,
    ),
  );
  return [
    solid(needles, sunlit(sitter.color, 0.08), { rounded: true, weight: WEIGHT.fine }),
    ...stem([ORIGIN, point(0, 0.11)], 0.03, 0.045, WOOD.tan),
  ];
}

/** Pine needles, with one bundle apart so that they can be counted. */
export const bundle: FoliageType = {
  specimen(sitter) {
    const word = COUNT_WORDS[countOf(sitter) - 2];
    return {
      part: withCloseUp(
        place(shoot(sitter, 70 + countOf(sitter) * 10), { heading: -6 }),
        oneBundle(sitter),
        0.66,
        10,
      ),
      notes: [
        `${word ? `A bundle of ${word} needles` : 'A single needle'} is enlarged beside the twig.`,
      ],
    };
  },
  sample: (sitter) => shoot(sitter, 48),
};
