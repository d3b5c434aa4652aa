import {
  along,
  bow,
  lerp,
  ORIGIN,
  place,
  point,
  series,
  sideOf,
  stem,
  step,
  twigColor,
  type Part,
} from '../../canvas';
import { secondColor } from '../colors';
import { usualLength, type FoliageType, type Sitter } from '../specimen';
import { twigs } from '../twig';
import { clothe, sharpNeedle } from './needles';

/** In needle lengths. */
const SPUR_GAP = 0.52;
const SPUR_LENGTH = 0.2;

function spurredTwig(
  sitter: Sitter,
  spurs: number,
  needlesEach: number,
  turned = sitter.color,
): Part {
  const { random, color } = sitter;
  const spine = bow(ORIGIN, point(0, (spurs + 1) * SPUR_GAP), -0.05);
  const tufts = series(spurs, (share, index) => {
    const node = along(spine)(lerp(0.24, 0.96, share));
    const heading = node.heading + sideOf(index) * lerp(68, 40, share ** 3);
    const at = step(node.at, heading, SPUR_LENGTH);
    const needles = series(needlesEach, (fan) =>
      sharpNeedle(
        { at, heading: heading + lerp(-58, 58, fan) + random.jitter(4) },
        random.between(0.78, 1.08),
        0.042,
      ),
    );
    return [
      ...clothe([], needles, index === 0 ? turned : color),
      ...stem([node.at, step(at, heading, 0.04)], 0.1, 0.13, twigColor(sitter)),
    ];
  });
  return [...tufts.flat(), ...twigs(sitter, [spine], 0.11)];
}

/** Larch needles, in tufts on short spurs. */
export const tuft: FoliageType = {
  specimen(sitter) {
    const second = secondColor(sitter);
    return {
      part: place(spurredTwig(sitter, 6, 22, second?.color), {
        heading: 26,
        scale: usualLength(sitter.leaf),
      }),
      notes: [second ? `The lowest tuft shows ${second.shows}.` : 'Needles grow in tufts.'],
    };
  },
  sample: (sitter) => spurredTwig(sitter, 3, 13),
};
