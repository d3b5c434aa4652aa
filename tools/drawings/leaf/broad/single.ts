import { bow, ORIGIN, place, point, type Part } from '../../canvas';
import { blade, type Cutter } from '../blade';
import { SHOWS } from '../blade/half-blade';
import { MIDRIB_WIDTH } from '../blade/paint-blade';
import { usualLength, type Sitter } from '../specimen';
import { stalks } from './stalk';

const USUAL_STALK = 0.12;

/** A leaf of one blade on its stalk, in inches. */
export function singleLeaf(sitter: Sitter, prominence: number, cutter?: Cutter): Part {
  const { leaf, random } = sitter;
  const top = point(0, leaf.stalk ?? USUAL_STALK);
  const width = MIDRIB_WIDTH * (prominence < SHOWS.veinlets ? 1.5 : 1.1);
  const stalk =
    top.y > 0
      ? [
          stalks(
            sitter,
            [bow(ORIGIN, point(0, top.y + 0.02), random.jitter(0.06), 4)],
            width * 1.2,
            width,
          ),
        ]
      : [];
  return place([...stalk, ...place(blade(sitter, prominence, cutter), { at: top })], {
    scale: usualLength(leaf),
  });
}
