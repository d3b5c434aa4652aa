import * as fc from 'fast-check';
import { searchSpecies } from '~/lib/search/search';
import { realCatalogue } from '../support/real-catalogue';

let all;
beforeAll(async () => {
  all = (await realCatalogue()).sorted.english;
});

const search = (text, state = null) => searchSpecies(all, text, state);
const found = (text, state) => search(text, state).matches.map(({ english }) => english);
const named = (matches) => matches.map(({ species, via }) => [species.english, via]);

test.each(['cherry', 'oak', 'ash', 'elm', 'pine', 'fir', 'rose', 'quercus', 'ana', 'white oak'])(
  '"%s" finds exactly the species with it in a name',
  (text) => {
    const holders = all.filter(({ english, latin }) =>
      `${english}|${latin}`.toLowerCase().includes(text),
    );
    expect(holders.length).toBeGreaterThan(0);
    expect(search(text).matches).toEqual(holders);
  },
);

test.each([
  'douglas fir',
  'Douglas-fir',
  'douglasfir',
  ' DOUGLAS  FIR\n',
  'Dóuglas–fir',
  'douglas\u00a0fir',
])('%j finds the Douglas-firs', (text) =>
  expect(found(text)).toEqual(['Bigcone Douglas-fir', 'Douglas-fir']),
);

test.each([
  ['red cedar', 'redcedar'],
  ['bald cypress', 'baldcypress'],
  ['devil’s club', "devil's club"],
  ['devils club', "devil's club"],
  ['st johns', "St. John's"],
])('"%s" finds what "%s" does', (typed, clean) => {
  expect(found(clean).length).toBeGreaterThan(0);
  expect(found(typed)).toEqual(found(clean));
});

test('any fragment of a name finds its species, in any case and with stray spaces', () => {
  fc.assert(
    fc.property(
      fc.nat(1016),
      fc.constantFrom('english', 'latin'),
      fc.nat(20),
      fc.nat(12),
      (index, name, start, length) => {
        const fragment = all[index][name].slice(start, start + 2 + length);
        expect(search(fragment).matches).toContain(all[index]);
        expect(found(`  ${fragment.toUpperCase()} `)).toEqual(found(fragment));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('one character does not filter, and two do', () => {
  expect(search(' q ').matches).toHaveLength(1017);
  expect(found('qu')).toContain('Quaking aspen');
  expect(found('qu')).not.toContain('Red maple');
});

test.each(['%%', '.*.*', "' OR 1=1 --", '🌳🌳', 'zqx '.repeat(50_000)])(
  'odd text %# finds nothing',
  (text) => {
    expect(search(text)).toMatchObject({ matches: [], byOtherName: [], nearMisses: [] });
  },
);

test('other and old names match apart from the main list, and say which name matched', () => {
  expect(found('yellow poplar')).toEqual([]);
  expect(named(search('yellow poplar').byOtherName)).toEqual([['Tuliptree', 'Yellow poplar']]);
  expect(named(search('quercus prinus').byOtherName)).toContainEqual([
    'Chestnut oak',
    'Quercus prinus',
  ]);
  expect(search('acacia greggii').byOtherName.map(({ species }) => species.latin)).toContain(
    'Senegalia greggii',
  );
});

test.each([
  ['sasafras', 'Sassafras'],
  ['sicamore', 'American sycamore'],
  ['rododendron', 'Pacific rhododendron'],
  ['shagbark hikory', 'Shagbark hickory'],
  ['oak, white', 'White oak'],
  ['Q. alba', 'White oak'],
  ['oaks', 'White oak'],
  ['fagaceae', 'American beech'],
  ['maple tree', 'Sugar maple'],
  ['norway maple', 'Sugar maple'],
])('"%s" offers %s', (typed, meant) => {
  expect(search(typed).nearMisses.map(({ species }) => species.english)).toContain(meant);
});

test('near misses are not offered beside a match', () => {
  expect(search('maple').nearMisses).toEqual([]);
});

test('a state hides matches, and says how many', () => {
  expect(search('saguaro', 'VA')).toMatchObject({ matches: [], nearMisses: [], hiddenByState: 1 });
  expect(search('saguaro', 'AZ')).toMatchObject({
    matches: [{ english: 'Saguaro' }],
    hiddenByState: 0,
  });
});
