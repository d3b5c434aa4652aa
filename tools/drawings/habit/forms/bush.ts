import { clothe, showsLeaves, type Portrait } from '../foliage';
import { tipsOf } from '../foliage/clump';
import { byDensity, type Sitter } from '../sitter';
import { groundStems } from '../wood/trunks';
import { fillEnvelope, type Envelope } from './envelope';

/** Here `foot` is a share of the height, and `footprint` a share of the width. */
interface Bush extends Envelope {
  stems: number;
  footprint: number;
}

const FEWEST_STEMS = 3;
const GIRTH = 58;

const bushOf =
  (shape: Bush) =>
  (sitter: Sitter): Portrait => {
    const clumps = fillEnvelope(sitter, {
      ...shape,
      foot: shape.foot * sitter.height,
      clumps: showsLeaves(sitter) ? Math.round(0.67 * shape.clumps) : shape.clumps,
      cover: shape.cover * byDensity(sitter, 0.68, 1, 1.25),
    });
    const stems = Math.max(FEWEST_STEMS, sitter.plant.stems ?? shape.stems);
    return clothe(
      sitter,
      clumps,
      groundStems(sitter, tipsOf(clumps), {
        stems,
        girth: GIRTH,
        footprint: shape.footprint * sitter.width,
      }),
    );
  };

/** Rounded, and leafy almost to the ground. */
export const bushy = bushOf({
  profile: [0.72, 0.95, 1, 0.98, 0.88, 0.7, 0.4],
  foot: 0.07,
  clumps: 42,
  cover: 1.25,
  unevenness: 0.08,
  window: 0.36,
  stems: 8,
  footprint: 0.17,
});

/** A close dome that sits on the ground. */
export const mound = bushOf({
  profile: [1, 1, 0.96, 0.88, 0.76, 0.58, 0.3],
  foot: 0.01,
  clumps: 45,
  cover: 1.6,
  unevenness: 0.02,
  window: 0.22,
  stems: 9,
  footprint: 0.18,
});
