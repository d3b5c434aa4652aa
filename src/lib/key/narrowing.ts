import type { Species } from '../species';
import { answerTo, type Choice } from './answers';
import {
  ASKING,
  FURTHER_QUESTIONS,
  TRAIT_ANSWERS,
  type Answer,
  type FurtherQuestion,
} from './questions';

export interface OpenQuestion {
  question: FurtherQuestion;
  choices: Choice[];
}

function canAsk(question: FurtherQuestion, remaining: Species[], answers: Answer[]): boolean {
  if (answerTo(answers, question) !== undefined) return false;
  // Never have someone crush a leaf that could still be poison ivy.
  if (question === 'scent') return !remaining.some((species) => species.harmsOnTouch);
  const shape = answerTo(answers, 'leaf_shape');
  // Nobody can tell how scales are arranged without a lens.
  if (question === 'arrangement') return shape !== 'scale';
  return ASKING[question].onlyFor?.some((suited) => suited === shape) ?? true;
}

function weigh(question: FurtherQuestion, remaining: Species[]): OpenQuestion & { worth: number } {
  const tallies = new Map<string, { listed: number; usual: number }>(
    TRAIT_ANSWERS[question].map((value) => [value, { listed: 0, usual: 0 }]),
  );
  let unknown = 0;
  for (const species of remaining) {
    const values = species.key[question];
    if (values.length === 0) unknown++;
    for (const value of values) {
      const tally = tallies.get(value);
      if (!tally) continue;
      tally.listed++;
      if (value === values[0]) tally.usual++;
    }
  }

  const given = [...tallies].filter(([, { listed }]) => listed > 0);
  // Each species in turn is the plant in hand, and gives its usual answer.
  const ruledOut = given.reduce(
    (sum, [, { listed, usual }]) => sum + usual * (remaining.length - unknown - listed),
    0,
  );
  return {
    question,
    choices: given.map(([value, { listed }]) => ({ value, count: listed + unknown })),
    worth: ruledOut * ASKING[question].ease,
  };
}

/** The questions that can still split the remaining species, easiest and most telling first. */
export function openQuestions(remaining: Species[], answers: Answer[]): OpenQuestion[] {
  return FURTHER_QUESTIONS.filter((question) => canAsk(question, remaining, answers))
    .map((question) => weigh(question, remaining))
    .filter(({ choices }) => choices.some(({ count }) => count < remaining.length))
    .sort((a, b) => b.worth - a.worth);
}
