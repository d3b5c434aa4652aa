import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { AnswerTo, Trait } from '~/lib/key/questions';
import { traitSchemas, type Traits } from '../../catalogue/traits';
import { FOLIAGE, seededRandom, type Part } from '../canvas';
import type { Sitter } from '../leaf/specimen';

/** Draws every answer to one question, at any size. */
export type Icons<T extends Trait> = () => Record<AnswerTo<T>, Part>;

type OneOrList<Value> = Value extends (infer Item)[] ? Item | Value : Value;

/** Some traits as a record would give them, where one value may stand for a list or a range. */
export type Sketch<Kind extends keyof Traits> = {
  [Field in keyof Traits[Kind]]?: OneOrList<Traits[Kind][Field]>;
};

type Sketches = { [Kind in keyof Traits]?: Sketch<Kind> };

const SEED = 7;
/** A plain leaf's blade is one unit long, and starts this far up. */
export const LEAF_STALK = 0.14;

const PLAIN: Required<Sketches> = {
  plant: { habit: 'tree', form: 'round', height_ft: 40 },
  leaf: {
    type: 'simple',
    color: 'green',
    length_in: 1,
    outline: 'elliptic',
    ratio: 1.7,
    stalk: LEAF_STALK,
  },
  flower: {},
  fruit: { type: 'berry', color: 'brown', size_in: 1 },
  bark: { color: 'brown' },
};

const traits = z.object(traitSchemas);

/** A plain plant that is no species, so that answers differ only in the traits given. */
export function typical(sketches: Sketches = {}): Sitter {
  const subject = traits.parse(
    mapValues(PLAIN, (plain, kind) => ({ ...plain, ...sketches[kind] })),
  );
  return { ...subject, id: SEED, color: FOLIAGE[subject.leaf.color], random: seededRandom(SEED) };
}
