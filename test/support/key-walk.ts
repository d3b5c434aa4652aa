import { matching, valuesOf, withAnswer } from '~/lib/key/answers';
import { openQuestions } from '~/lib/key/narrowing';
import { nativeTo } from '~/lib/species';

const NEEDS_FLOWER_OR_FRUIT = ['fruit', 'fruit_color', 'flower_color'];

export const WALKERS = {
  'three steps alone': null,
  'plant and leaves only': (question) => !NEEDS_FLOWER_OR_FRUIT.includes(question),
  'every question': () => true,
};

/** Takes the key's questions as they are offered, until one species is left or no question helps. */
export function walkKey(inState, plant, canAnswer, choose = (values) => values[0]) {
  let answers = withAnswer([], 'group', plant.group);
  answers = withAnswer(answers, 'leaf_shape', choose(plant.key.leaf_shape));
  let remaining = matching(inState, answers);
  const asked = [];

  while (canAnswer) {
    const next = openQuestions(remaining, answers).find(
      ({ question }) => !asked.includes(question),
    );
    if (!next) break;
    asked.push(next.question);
    const values = valuesOf(plant, next.question);
    if (!canAnswer(next.question) || values.length === 0) continue;
    answers = withAnswer(answers, next.question, choose(values));
    remaining = matching(remaining, answers);
  }
  // Two steps and "Show results", then "Narrow further" and each answer or "Not sure".
  return { remaining, taps: 3 + Math.sign(asked.length) + asked.length };
}

/** One walk for every species in every one of its states. */
export const walkEverywhere = (catalogue, canAnswer) =>
  [...catalogue.states.keys()].flatMap((state) => {
    const inState = nativeTo(catalogue.sorted.english, state);
    return inState.map((plant) => ({ plant, ...walkKey(inState, plant, canAnswer) }));
  });
