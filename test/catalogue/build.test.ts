import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse, stringify } from 'yaml';
import { buildCatalogue } from '../../tools/catalogue/build';

const OAKS = 'species/fagaceae/quercus.yaml';
const PINES = 'species/pinaceae/pinus.yaml';
const KEPT = ['Quercus alba', 'Quercus agrifolia', 'Pinus strobus'];

let root;
const at = (file) => path.join(root, file);
const build = () => buildCatalogue(root, at('assets'));
const database = () => readFileSync(at('assets/catalogue.db'));

function change(file, edit) {
  const content = parse(readFileSync(at(file), 'utf8'));
  edit(content);
  writeFileSync(at(file), stringify(content));
}

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'wingseed-'));
  for (const file of ['edition.yaml', 'states.yaml', 'families.yaml', OAKS, PINES]) {
    mkdirSync(path.dirname(at(file)), { recursive: true });
    cpSync(path.join('catalogue', file), at(file));
  }
  writeFileSync(at('glossary.yaml'), '{}');
  writeFileSync(at('photos.csv'), readFileSync('catalogue/photos.csv', 'utf8').split('\n')[0]);
  for (const file of [OAKS, PINES]) {
    change(file, (genus) => {
      genus.species = genus.species
        .filter(({ latin }) => KEPT.includes(latin))
        .map((record) => ({ ...record, similar: {} }));
    });
  }
});
afterEach(() => rmSync(root, { recursive: true }));

const changeWhiteOak = (edit) =>
  change(OAKS, ({ species: [liveOak, whiteOak] }) => edit(whiteOak, liveOak));

test.each([
  ['have acorns', (oak) => (oak.fruit.type = 'berry')],
  ['leaf.margin', (oak) => (oak.leaf.margin = 'frilly')],
  ['Unrecognized key', (oak) => (oak.hieght = 3)],
  ['account.bark', (oak) => delete oak.account.bark],
  ['smaller number first', (oak) => (oak.plant.height_ft = [100, 60])],
  ['HI is not in states.yaml', (oak) => (oak.states = 'VA HI')],
  ['Quercus robur is not in the guide', (oak) => (oak.similar = { 'Quercus robur': 'Eared.' })],
  ['shares no state', (oak) => (oak.similar = { 'Quercus agrifolia': 'Spiny.' })],
  ['never suggests eating', (oak) => (oak.account.fruit += ' The acorns are edible.')],
  ['inches and feet', (oak) => (oak.account.size += ' Up to 30 m.')],
])('a bad record is refused with its file, its species and "%s"', (cause, spoil) => {
  changeWhiteOak(spoil);
  expect(build).toThrow(new RegExp(`quercus.yaml: Quercus alba: .*${cause}`));
});

test.each([
  ['id', (oak, other) => (oak.id = other.id)],
  ['English name', (oak, other) => (oak.name = other.name.toUpperCase())],
  ['description', (oak, other) => (oak.account.description = other.account.description)],
])('a repeated %s is refused', (field, spoil) => {
  changeWhiteOak(spoil);
  expect(build).toThrow(`has the same ${field} as Quercus`);
});

test('a pine with broad leaves is refused', () => {
  change(PINES, ({ species: [pine] }) =>
    Object.assign(pine.leaf, { type: 'simple', margin: 'entire' }),
  );
  expect(build).toThrow('Pinus strobus: a conifer has either needles or scales');
});

test('a retired id is refused', () => {
  change('edition.yaml', (edition) => edition.retired_ids.push(413));
  expect(build).toThrow('Quercus alba: id 413 is retired');
});

test('a file that is not UTF-8 is refused by name', () => {
  writeFileSync(at(OAKS), readFileSync(at(OAKS), 'utf8'), 'latin1');
  expect(build).toThrow('quercus.yaml: save this file as UTF-8');
});

test('a refusal leaves the last good database in place', () => {
  build();
  const good = database();
  changeWhiteOak((oak) => (oak.fruit.type = 'berry'));
  expect(build).toThrow();
  expect(database().equals(good)).toBe(true);
});

test('the same content gives the same bytes, also when pasted and saved on Windows', () => {
  build();
  const first = database();
  rmSync(at('assets'), { recursive: true });
  writeFileSync(
    at(OAKS),
    `\ufeff${readFileSync(at(OAKS), 'utf8').replaceAll('\n', '\r\n').replace('id: ', 'id:\u00a0')}`,
  );
  build();
  expect(database().equals(first)).toBe(true);
});

test('drawings are made again only when a trait changes or a file is missing', () => {
  const leaf = at('assets/drawings/413/leaf.svg');
  build();
  const [drawn, svg] = [statSync(leaf).mtimeMs, readFileSync(leaf, 'utf8')];

  changeWhiteOak((oak) => (oak.account.habitat += ' Also on ridges.'));
  build();
  expect(statSync(leaf).mtimeMs).toBe(drawn);

  rmSync(leaf);
  build();
  expect(readFileSync(leaf, 'utf8')).toBe(svg);

  changeWhiteOak((oak) => (oak.leaf.sinus = 0.1));
  build();
  expect(readFileSync(leaf, 'utf8')).not.toBe(svg);
});
