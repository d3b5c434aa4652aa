import { boundsOf, has, place, point } from '../../canvas';
import { beside, withCloseUp } from '../beside';
import { blade } from '../blade';
import { mitten } from '../blade/mitten';
import { ratioOf } from '../blade/outline';
import { unlobed } from '../blade/unlobed';
import { secondColor } from '../colors';
import { usualLength, type FoliageType, type Sitter, type Specimen } from '../specimen';
import { bipinnateLeaf } from './bipinnate';
import { palmateLeaf } from './palmate';
import { pinnateLeaf } from './pinnate';
import { singleLeaf } from './single';
import { sprig, type LeafMaker } from './sprig';

/** Lengths in inches below which leaves are shown on a twig. */
const SPRIG_BELOW = { any: 1.2, unlobed: 2.3, plain: 3.6 };
/** In inches. A smaller leaf needs a close-up. */
const TINY = 0.7;
const WILLOWY_RATIO = 5;
const SAMPLE_PROMINENCE = 0.45;

function suitsSprig(sitter: Sitter): boolean {
  const { leaf, plant } = sitter;
  const length = usualLength(leaf);
  if (leaf.type[0] === 'palmate-lobed') return length < TINY;
  if (leaf.type[0] !== 'simple' || (leaf.stalk ?? 0) > 0.5) return length < SPRIG_BELOW.any;
  const isShrub = plant.habit[0] === 'shrub';
  if (isShrub && has(leaf, 'clustered')) return true;
  if (!secondColor(sitter) && leaf.arrangement[0] !== 'alternate') return true;
  const isPlain =
    !secondColor(sitter) || (isShrub && leaf.margin[0] === 'entire' && leaf.veins !== 'palmate');
  return (
    ratioOf(leaf) >= WILLOWY_RATIO || length < (isPlain ? SPRIG_BELOW.plain : SPRIG_BELOW.unlobed)
  );
}

function onTwig(sitter: Sitter, makeLeaf: LeafMaker): Specimen {
  const second = secondColor(sitter);
  const compound = makeLeaf !== singleLeaf;
  if (compound || usualLength(sitter.leaf) < TINY) {
    const twig = place(
      sprig(sitter, makeLeaf, { leaves: compound ? 5 : 10, prominence: compound ? 0.7 : 1 }),
      {
        heading: 4,
      },
    );
    return {
      part: withCloseUp(twig, makeLeaf(sitter, 0.55), 0.48, 20),
      notes: ['One leaf is enlarged beside the twig.'],
    };
  }
  const leaves =
    ratioOf(sitter.leaf) >= WILLOWY_RATIO
      ? 8
      : usualLength(sitter.leaf) < SPRIG_BELOW.unlobed
        ? 5
        : 4.5;
  return {
    part: place(sprig(sitter, makeLeaf, { leaves, prominence: 1, turned: second?.color }), {
      heading: 20,
    }),
    notes: [second ? `The lowest leaf on the twig shows ${second.shows}.` : 'A leafy twig.'],
  };
}

function withSmallLeaf(sitter: Sitter, makeLeaf: LeafMaker): Specimen {
  const second = secondColor(sitter);
  if (!second) return { part: place(makeLeaf(sitter, 1), { heading: 16 }), notes: ['One leaf.'] };
  const small = place(makeLeaf({ ...sitter, color: second.color }, 0.5), {
    heading: 24,
    scale: 0.54,
  });
  return {
    part: beside(place(makeLeaf(sitter, 1), { heading: -7 }), small),
    notes: [`The small leaf shows ${second.shows}.`],
  };
}

function withLeaflet(sitter: Sitter, makeLeaf: LeafMaker): Specimen {
  const second = secondColor(sitter);
  const whole = makeLeaf(sitter, 1);
  if (!second) return { part: place(whole, { heading: 24 }), notes: ['One whole leaf.'] };
  return {
    part: withCloseUp(
      place(whole, { heading: 12 }),
      blade({ ...sitter, color: second.color }, 0.45),
      0.33,
      38,
    ),
    notes: [`One whole leaf. The loose leaflet, not to scale, shows ${second.shows}.`],
  };
}

/** The three shapes that grow together on a tree with mitten leaves. */
function threeShapes(sitter: Sitter): Specimen {
  const second = secondColor(sitter);
  const main = singleLeaf(sitter, 1);
  const apart = boundsOf(main).right * 0.42;
  return {
    part: [
      ...place(singleLeaf(sitter, 0.5, unlobed), {
        at: point(-apart, 0),
        heading: -42,
        scale: 0.54,
      }),
      ...place(singleLeaf({ ...sitter, ...second }, 0.5, mitten), {
        at: point(apart, 0),
        heading: 40,
        scale: 0.58,
      }),
      ...main,
    ],
    notes: [
      'Three shapes grow on one plant.',
      ...(second ? [`The mitten shows ${second.shows}.`] : []),
    ],
  };
}

const broadleaf = (makeLeaf: LeafMaker, alone: typeof withSmallLeaf): FoliageType => ({
  specimen(sitter) {
    const { part, notes } = (suitsSprig(sitter) ? onTwig : alone)(sitter, makeLeaf);
    // Nobody should rule out poison ivy for want of a lobe.
    const varies = has(sitter.leaf, 'lobed') || has(sitter.leaf, 'thumbed');
    return { part, notes: varies ? ['Leaflets vary, and may have no lobes.', ...notes] : notes };
  },
  sample: (sitter) =>
    makeLeaf === singleLeaf && usualLength(sitter.leaf) < TINY
      ? sprig(sitter, makeLeaf, { leaves: 7, prominence: 0.26 })
      : makeLeaf(sitter, SAMPLE_PROMINENCE),
});

export const single = broadleaf(singleLeaf, withSmallLeaf);
export const mittens = broadleaf(singleLeaf, threeShapes);
export const palmate = broadleaf(palmateLeaf, withSmallLeaf);
export const pinnate = broadleaf(pinnateLeaf, withLeaflet);
export const bipinnate = broadleaf(bipinnateLeaf, withLeaflet);
