import type { LeafShape } from '~/lib/key/questions';
import type { LeafTraits, LeafType } from './traits';

const SHAPES: Record<Exclude<LeafType, 'simple'>, LeafShape[]> = {
  'pinnate-lobed': ['lobed'],
  'palmate-lobed': ['lobed'],
  'tip-lobed': ['lobed'],
  tulip: ['lobed'],
  mitten: ['lobed'],
  trifoliate: ['palmate'],
  palmate: ['palmate'],
  pinnate: ['pinnate'],
  bipinnate: ['bipinnate'],
  bundle: ['needle'],
  flat: ['needle'],
  'four-sided': ['needle'],
  tuft: ['needle'],
  'two-ranked': ['needle'],
  scale: ['scale'],
  spray: ['scale'],
  awl: ['scale'],
  heath: ['needle', 'simple_entire'],
  fan: ['other', 'palmate'],
  feather: ['other', 'pinnate'],
  sword: ['other', 'simple_entire'],
  jointed: ['scale', 'other'],
  spines: ['other'],
  leafless: ['other', 'scale'],
};

/** The key's leaf shapes for a leaf, the usual one first. */
export function leafShapes(leaf: LeafTraits): LeafShape[] {
  const unlobed = leaf.margin.map((margin) =>
    margin === 'entire' || margin === 'wavy' ? 'simple_entire' : 'simple_toothed',
  );
  // A heath whose leaves lie flat is drawn as a heath, but is seen first as scaly.
  const types =
    leaf.type.includes('heath') && leaf.type.includes('scale')
      ? (['scale', ...leaf.type] as const)
      : leaf.type;
  return [...new Set(types.flatMap((type) => (type === 'simple' ? unlobed : SHAPES[type])))];
}
