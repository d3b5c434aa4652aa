import * as fc from 'fast-check';
import { answerTo, matching, shapesOffered, withAnswer } from '~/lib/key/answers';
import { openQuestions } from '~/lib/key/narrowing';
import { ASKING } from '~/lib/key/questions';
import { GROUPS, nativeTo } from '~/lib/species';
import { walkKey, WALKERS } from '../support/key-walk';
import { realCatalogue } from '../support/real-catalogue';

let all;
beforeAll(async () => {
  all = (await realCatalogue()).sorted.english;
});

const answering = (given) =>
  Object.entries(given).reduce(
    (answers, [question, value]) => withAnswer(answers, question, value),
    [],
  );
const left = (state, given) => matching(nativeTo(all, state), answering(given));
const offered = (state, given) =>
  openQuestions(left(state, given), answering(given)).map(({ question }) => question);

test('no honest answer, usual or not, ever loses the species', () => {
  fc.assert(
    fc.property(fc.nat(1016), fc.infiniteStream(fc.nat(99)), (index, dice) => {
      const anyOf = (values) => values[dice.next().value % values.length];
      const plant = all[index];
      const { remaining } = walkKey(
        nativeTo(all, anyOf(plant.states)),
        plant,
        WALKERS['every question'],
        anyOf,
      );
      expect(remaining).toContain(plant);
    }),
    { seed: 2, numRuns: 400 },
  );
});

test('after any taps, each count is what its answer leaves and no answer is hidden', () => {
  const taps = fc.array(fc.tuple(fc.nat(5), fc.nat(99), fc.nat(99)), { maxLength: 10 });
  fc.assert(
    fc.property(taps, (sequence) => {
      const inState = nativeTo(all, 'TX');
      let answers = [];
      for (const [kind, first, second] of sequence) {
        const pick = (values, die) => values[die % values.length];
        const open = openQuestions(matching(inState, answers), answers);
        if (kind === 0) answers = withAnswer(answers, 'group', pick([...GROUPS, undefined], first));
        else if (kind < 3 || open.length === 0) {
          answers = withAnswer(
            answers,
            'leaf_shape',
            pick([...shapesOffered(answerTo(answers, 'group')), undefined], first),
          );
        } else {
          const { question, choices } = pick(open, first);
          const { value, count } = pick(choices, second);
          answers = withAnswer(answers, question, value);
          expect(matching(inState, answers)).toHaveLength(count);
        }

        const shape = answerTo(answers, 'leaf_shape');
        expect([...shapesOffered(answerTo(answers, 'group')), undefined]).toContain(shape);
        for (const { question } of answers)
          expect(ASKING[question]?.onlyFor ?? [shape]).toContain(shape);
      }
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('an unknown trait rules nothing out', () => {
  const saguaro = all.find(({ english }) => english === 'Saguaro');
  expect(saguaro.key.arrangement).toEqual([]);
  expect(left('AZ', { arrangement: 'opposite' })).toContain(saguaro);
});

test('the most telling question comes first, and one that cannot split is not asked', () => {
  const pines = { group: 'conifer', leaf_shape: 'needle' };
  expect(offered('VA', pines)[0]).toBe('needles');
  expect(offered('VA', pines)).not.toContain('thorns');
  expect(offered('VA', { ...pines, needles: 'five' })).toEqual([]);
});

test('nobody is asked to crush a leaf that could be poison ivy', () => {
  expect(offered('OH', { leaf_shape: 'palmate', arrangement: 'alternate' })).not.toContain('scent');
  expect(offered('OH', { leaf_shape: 'simple_toothed' })).toContain('scent');
});

// Answers as the plant looks from the trail, not as its record has them.
test.each([
  ['Red maple', 'ME', 'leaf_shape=lobed lobes=hand arrangement=opposite habit=tree underside=pale'],
  ['Paper birch', 'VT', 'leaf_shape=simple_toothed height=tall bark=papery edge=double fruit=cone'],
  ['Blue spruce', 'CO', 'group=conifer leaf_shape=needle needles=square'],
  ['Eastern white pine', 'ME', 'group=conifer leaf_shape=needle needles=five'],
  [
    'Shagbark hickory',
    'OH',
    'leaf_shape=pinnate arrangement=alternate leaflets=four_to_seven height=tall edge=fine fruit=nut',
  ],
  [
    'Eastern poison ivy',
    'OH',
    'leaf_shape=palmate arrangement=alternate thorns=thornless habit=shrub fruit_color=white',
  ],
  [
    'Southern magnolia',
    'GA',
    'leaf_shape=simple_entire habit=tree persistence=evergreen underside=hairy leaf_length=over_8',
  ],
  ['Sweetgum', 'GA', 'leaf_shape=lobed lobes=hand arrangement=alternate height=tall edge=fine'],
  ['Quaking aspen', 'CO', 'leaf_shape=simple_toothed outline=round height=tall thorns=thornless'],
  ['Big sagebrush', 'CO', 'leaf_shape=lobed lobes=tip scent=scented height=head'],
  [
    'Pacific madrone',
    'OR',
    'leaf_shape=simple_entire persistence=evergreen height=tall fruit=fleshy',
  ],
  [
    'Salal',
    'OR',
    'leaf_shape=simple_toothed habit=shrub persistence=evergreen leaf_length=from_2_to_4 fruit_color=dark',
  ],
])('%s keys out in %s to a short list', (name, state, seen) => {
  const given = Object.fromEntries(seen.split(' ').map((answer) => answer.split('=')));
  const names = left(state, given).map(({ english }) => english);
  expect(names).toContain(name);
  expect(names.length).toBeLessThanOrEqual(8);
});
