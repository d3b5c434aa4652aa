import type { LeafType } from '../../catalogue/traits';
import {
  boundsOf,
  fit,
  FOLIAGE,
  place,
  plate,
  seededRandom,
  writeSvg,
  type Drawing,
  type Part,
  type Subject,
} from '../canvas';
import { bipinnate, mittens, palmate, pinnate, single } from './broad';
import { bundle } from './conifer/bundle';
import { awl, scale, spray } from './conifer/scales';
import { singleNeedles } from './conifer/single-needles';
import { tuft } from './conifer/tuft';
import { twoRanked } from './conifer/two-ranked';
import { cactus } from './other/cactus';
import { fan } from './other/fan';
import { feather } from './other/feather';
import { heath } from './other/heath';
import { jointed } from './other/jointed';
import { leafless } from './other/leafless';
import { sword } from './other/sword';
import type { FoliageType, Sitter } from './specimen';

const TYPES: Record<LeafType, FoliageType> = {
  simple: single,
  'pinnate-lobed': single,
  'palmate-lobed': single,
  'tip-lobed': single,
  tulip: single,
  mitten: mittens,
  trifoliate: palmate,
  palmate,
  pinnate,
  bipinnate,
  bundle,
  flat: singleNeedles,
  'four-sided': singleNeedles,
  tuft,
  'two-ranked': twoRanked,
  scale,
  spray,
  awl,
  heath,
  fan,
  feather,
  sword,
  jointed,
  spines: cactus,
  leafless,
};

/** The gallery crops the leaf to a circle. */
const FRAMING = { withinCircle: true };

const sitterFor = (subject: Subject, color = FOLIAGE[subject.leaf.color]): Sitter => ({
  ...subject,
  color,
  random: seededRandom(subject.id),
});

export function drawLeaf(subject: Subject): Drawing {
  const { part, notes, unmeasured } = TYPES[subject.leaf.type[0]].specimen(sitterFor(subject));
  return unmeasured
    ? { svg: writeSvg(fit(part, FRAMING).part), caption: notes.join(' ') }
    : plate(part, notes, FRAMING);
}

/**
 * A species' foliage, to `place` in another drawing: one leaf, or a small shoot of needles, scales
 * or tiny leaves. It rises from the origin for one unit, in its recorded color or the one given.
 */
export function foliagePart(subject: Subject, color?: string): Part {
  const sample = TYPES[subject.leaf.type[0]].sample(sitterFor(subject, color));
  return place(sample, { scale: 1 / boundsOf(sample).top });
}
