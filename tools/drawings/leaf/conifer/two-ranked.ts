import {
  along,
  bow,
  inked,
  lerp,
  lines,
  mix,
  ORIGIN,
  place,
  point,
  series,
  shaded,
  sideOf,
  solid,
  sunlit,
  WEIGHT,
  type Part,
} from '../../canvas';
import { secondColor } from '../colors';
import { usualLength, type FoliageType, type Sitter, type Specimen } from '../specimen';
import { twigs } from '../twig';
import { sharpNeedle } from './needles';
import { singleNeedles } from './single-needles';

/** In needle lengths. */
const FEATHER_LENGTH = 5.6;
const TWIG_LENGTH = 7.5;

/** A soft shoot that is shed whole, as on a baldcypress. */
function feather(color: string): Part {
  const spine = bow(ORIGIN, point(0, FEATHER_LENGTH), -0.04);
  const stationAt = along(spine);
  const needles = series(48, (share, index) => {
    const { at, heading } = stationAt(lerp(0.1, 1, share));
    const length = lerp(0.45, 1.05, Math.sin(Math.PI * lerp(0.08, 0.96, share)));
    return sharpNeedle(
      { at, heading: heading + sideOf(index) * lerp(62, 26, share ** 6) },
      length,
      0.14,
    );
  });
  return [
    solid(needles, color, { rounded: true, weight: WEIGHT.hair }),
    lines([spine], mix(color, inked(color), 0.6), { weight: WEIGHT.outline }),
  ];
}

function featheryTwig(sitter: Sitter): Specimen {
  const second = secondColor(sitter);
  const spine = bow(ORIGIN, point(0, TWIG_LENGTH), -0.04);
  const feathers = series(6, (share, index) => {
    const { at, heading } = along(spine)(lerp(0.22, 0.99, share));
    const tone = index % 2 ? sunlit(sitter.color, 0.1) : shaded(sitter.color, 0.08);
    return place(feather(index === 0 && second ? second.color : tone), {
      at,
      heading: heading + sideOf(index) * lerp(56, 14, share ** 2),
      squeeze: sideOf(index),
    });
  });
  return {
    part: place([...feathers.flat(), ...twigs(sitter, [spine], 0.24)], {
      heading: 18,
      scale: usualLength(sitter.leaf),
    }),
    notes: [second ? `The lowest shoot shows ${second.shows}.` : 'A leafy twig.'],
  };
}

const sheds = ({ leaf }: Sitter) => leaf.persistence.includes('deciduous');

export const twoRanked: FoliageType = {
  specimen: (sitter) => (sheds(sitter) ? featheryTwig(sitter) : singleNeedles.specimen(sitter)),
  sample: (sitter) => (sheds(sitter) ? feather(sitter.color) : singleNeedles.sample(sitter)),
};
