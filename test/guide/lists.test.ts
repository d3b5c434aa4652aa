import * as fc from 'fast-check';
import { COMPARE_LIMIT, withAdded } from '~/lib/compare';
import { termMarker } from '~/lib/glossary';
import { sortByName } from '~/lib/ordering';
import { nativeTo } from '~/lib/species';
import { alphabetRows, familyRows, likeliestFirstRows } from '~/lib/species-rows';
import { preview } from '~/lib/text';
import { realCatalogue } from '../support/real-catalogue';

let catalogue;
beforeAll(async () => {
  catalogue = await realCatalogue();
});

const speciesIn = (rows) => rows.flatMap((row) => row.species ?? []);

test('names sort word by word, whatever their case, accents or hyphens', () => {
  const names = ['Ébano', 'elm', 'Red alder', 'Red-osier dogwood', 'Red spruce', 'Redbay'];
  const shuffled = [...names].reverse().map((english) => ({ english, latin: '' }));
  expect(sortByName(shuffled, 'english').map(({ english }) => english)).toEqual(names);
});

test.each(['english', 'latin'])(
  'A–Z, %s first, holds every species once, under its letter',
  (order) => {
    const rows = alphabetRows(catalogue.sorted[order], order);
    expect(speciesIn(rows).map(({ id }) => id)).toEqual(
      catalogue.sorted[order].map(({ id }) => id),
    );
    let letter;
    for (const row of rows) {
      if (row.kind === 'letter') letter = row.letter;
      else expect(row.species[order][0]).toBe(letter);
    }
  },
);

test('family counts add up to the state’s, and only an opened family lists its species', () => {
  const virginian = nativeTo(catalogue.sorted.english, 'VA');
  const rows = familyRows(virginian, [...catalogue.families.values()], {
    order: 'english',
    searching: false,
    flipped: ['Altingiaceae'],
  });
  expect(rows.reduce((sum, row) => sum + (row.count ?? 0), 0)).toBe(virginian.length);
  expect(speciesIn(rows).map(({ english }) => english)).toEqual(['Sweetgum']);
});

test('results run from common to scarce, each part by name', () => {
  const species = [
    ['A', 'scarce'],
    ['B', 'common'],
    ['C', 'occasional'],
    ['D', 'common'],
  ].map(([english, frequency]) => ({ english, frequency }));
  expect(speciesIn(likeliestFirstRows(species, 2)).map(({ english }) => english)).toEqual([
    'B',
    'D',
    'C',
    'A',
  ]);
});

test('the compare set never repeats, overflows or takes half of a pair', () => {
  fc.assert(
    fc.property(
      fc.array(fc.array(fc.nat(25), { minLength: 1, maxLength: 2 }), {
        minLength: 20,
        maxLength: 40,
      }),
      (additions) => {
        additions.reduce((set, ids) => {
          const next = withAdded(set, ids);
          const union = [...new Set([...set, ...ids])];
          expect(next).toEqual(union.length <= COMPARE_LIMIT ? union : set);
          return next;
        }, []);
      },
    ),
    { seed: 4 },
  );
});

test('a glossary term is marked once, as a whole word, and the longest form wins', () => {
  const mark = termMarker([
    { term: 'Bract', forms: ['bract', 'bracts'] },
    { term: 'Resin', forms: ['resin'] },
    { term: 'Resin dot', forms: ['resin dots'] },
  ]);
  const passage = 'Bracts and bractlets bear resin dots; each bract falls.';
  expect(
    mark(passage)
      .map(({ text }) => text)
      .join(''),
  ).toBe(passage);
  expect(
    mark(passage)
      .filter(({ entry }) => entry)
      .map(({ text }) => text),
  ).toEqual(['Bracts', 'resin dots']);
});

test('a note preview ends at a whole word', () => {
  expect(preview('Open-grown,\r\nheavy acorn crop', 20)).toBe('Open-grown, heavy…');
  expect(preview('Short', 20)).toBe('Short');
});
