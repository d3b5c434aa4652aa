import type { Species } from '../species';
import { ASKING, isFurther, TRAIT_ANSWERS, type Answer, type Question } from './questions';

const CONIFER_SHAPES = ['needle', 'scale'];

export const valuesOf = (species: Species, question: Question): string[] =>
  question === 'group' ? [species.group] : species.key[question];

export const answerTo = (answers: Answer[], question: Question): string | undefined =>
  answers.find((answer) => answer.question === question)?.value;

function fits(species: Species, { question, value }: Answer): boolean {
  const values = valuesOf(species, question);
  // An unknown trait never rules a species out.
  return values.length === 0 || values.includes(value);
}

// Every answer on screen shows its count, so the same few lists are asked for again and again.
const narrowed = new WeakMap<Species[], Record<string, Species[]>>();

function narrow(species: Species[], answer: Answer): Species[] {
  const known = narrowed.get(species) ?? {};
  narrowed.set(species, known);
  return (known[`${answer.question} ${answer.value}`] ??= species.filter((one) =>
    fits(one, answer),
  ));
}

export const matching = (species: Species[], answers: Answer[]): Species[] =>
  answers.reduce(narrow, species);

/** The leaf shapes that step 3 shows after the answer to step 2. */
export const shapesOffered = (group: string | undefined): readonly string[] =>
  group === 'conifer' ? CONIFER_SHAPES : TRAIT_ANSWERS.leaf_shape;

/**
 * Gives, changes or (with no value) withdraws an answer. Answers that rested on the old one go
 * with it, so none keeps filtering unseen. The newest answer is last.
 */
export function withAnswer(answers: Answer[], question: Question, value?: string): Answer[] {
  if (answerTo(answers, question) === value) return answers;

  let kept = answers.filter((answer) => answer.question !== question);
  if (question === 'leaf_shape') {
    kept = kept.filter(
      (answer) => !(isFurther(answer.question) && ASKING[answer.question].onlyFor),
    );
  }
  const shape = answerTo(kept, 'leaf_shape');
  if (question === 'group' && shape && !shapesOffered(value).includes(shape)) {
    kept = withAnswer(kept, 'leaf_shape');
  }
  return value === undefined ? kept : [...kept, { question, value }];
}

export interface Choice {
  value: string;
  /** How many species would match once it is picked. */
  count: number;
}

export const countAfter = (
  species: Species[],
  answers: Answer[],
  question: Question,
  value?: string,
): number => matching(species, withAnswer(answers, question, value)).length;
