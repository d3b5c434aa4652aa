import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { readDetail } from '~/db/catalogue/read-detail';
import { TRAIT_ANSWERS } from '~/lib/key/questions';
import { WIDEST_NAME, widestWord } from '~/lib/word-width';
import { realCatalogue, withCatalogueDb } from '../support/real-catalogue';

let catalogue;
let all;
beforeAll(async () => {
  catalogue = await realCatalogue();
  all = catalogue.sorted.latin;
});

const species = (name) => all.find(({ latin }) => latin === name);

test('it holds 1,017 species in 96 families, in 48 states and the District', () => {
  expect(all).toHaveLength(1017);
  expect(catalogue.dataVersion.speciesCount).toBe(1017);
  expect(new Set(all.map(({ family }) => family))).toEqual(new Set(catalogue.families.keys()));
  expect(catalogue.families.size).toBe(96);
  expect(
    [...catalogue.states.values()].filter(({ outline }) => outline.startsWith('M')),
  ).toHaveLength(49);
});

test('every released id still means the same plant, or is retired', () => {
  const { retired_ids: retired } = parse(readFileSync('catalogue/edition.yaml', 'utf8'));
  const released = [
    ...readFileSync('test/fixtures/released-ids.txt', 'utf8').matchAll(/(\d+) (.+)/g),
  ];
  expect(released).toHaveLength(all.length + retired.length);
  for (const [, id, name] of released.filter(([, id]) => !retired.includes(Number(id)))) {
    const { latin, synonyms } = catalogue.species.get(Number(id));
    expect([latin, ...synonyms]).toContain(name);
  }
});

test('a species’ row has the specified fields', async () => {
  const [row] = await withCatalogueDb((db) =>
    db.getAllAsync('SELECT * FROM species WHERE id = 413', []),
  );
  expect(row).toMatchObject({
    english_name: 'White oak',
    latin_name: 'Quercus alba',
    family_latin: 'Fagaceae',
    family_english: 'Beech family',
    group: 'deciduous',
    leaf_shape: 'lobed',
    habit: 'tree',
    rare: 0,
  });
  expect(JSON.parse(row.range_states)).toContain('VA');
  expect(JSON.parse(row.account_json).fruit).toMatch(/acorn/i);
});

test('every key answer is one that the key offers', () => {
  for (const [question, offered] of Object.entries(TRAIT_ANSWERS)) {
    expect(new Set(all.flatMap(({ key }) => key[question]))).toEqual(new Set(offered));
  }
});

test.each([
  ['Sassafras albidum', 'leaf_shape', ['lobed', 'simple_entire']],
  ['Morus rubra', 'leaf_shape', ['simple_toothed', 'lobed']],
  ['Aesculus glabra', 'leaf_shape', ['palmate']],
  ['Juniperus virginiana', 'fruit', ['fleshy', 'cone']],
  ['Larix laricina', 'persistence', ['deciduous']],
  ['Quercus alba', 'height', ['tall', 'knee', 'head', 'house']],
])('%s answers %s with %j', (latin, question, values) => {
  expect(species(latin).key[question]).toEqual(values);
});

test('conifers are the pine, cypress and yew families', () => {
  const families = all.filter(({ group }) => group === 'conifer').map(({ family }) => family);
  expect(new Set(families)).toEqual(new Set(['Pinaceae', 'Cupressaceae', 'Taxaceae']));
});

test('states are native ones', () => {
  expect(species('Pinus banksiana').states).not.toContain('MO');
  expect(species('Robinia hispida').states).toContain('VA');
});

test('poison ivy carries its warning, and an unknown id has no account', async () => {
  const ivy = species('Toxicodendron radicans');
  expect(ivy.harmsOnTouch).toBe(true);
  await withCatalogueDb(async (db) => {
    expect((await readDetail(db, ivy.id)).caution.touch).toMatch(/rash/);
    expect(await readDetail(db, 99_999)).toBeNull();
  });
});

test('every species has its leaf, habit and fruit drawn', () => {
  const files = all.flatMap(({ id }) =>
    ['leaf', 'habit', 'fruit'].map((part) => `drawings/${id}/${part}.svg`),
  );
  expect(files.filter((file) => !existsSync(`assets/${file}`))).toEqual([]);
});

test('no name has a word wider than the gallery allows for', () => {
  const tooWide = all.filter(({ english, latin }) => widestWord(english, latin) > WIDEST_NAME);
  expect(tooWide.map(({ latin }) => latin)).toEqual([]);
});
