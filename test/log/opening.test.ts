import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { readCompareSet } from '~/db/log/compare-slots';
import { readDraft } from '~/db/log/drafts';
import { readLastUsedListName, readLists } from '~/db/log/lists';
import { MIGRATIONS } from '~/db/log/migrations';
import { readNote } from '~/db/log/notes';
import { LogFile } from '../support/log-file';
import { addSightings, allSightings, fieldsWith } from '../support/sightings';

// Written by version 1 of the log, and never to be made again: every release must open it.
const VERSION_1 = readFileSync('test/fixtures/log-v1.db');

const PAGE = 4096;
const HEADER = { schemaFormat: 44, userVersion: 60 };

async function logHolding(bytes) {
  const file = new LogFile();
  writeFileSync(file.path, bytes);
  return { file, log: await file.start() };
}

describe('a version 1 log', () => {
  let log;
  beforeEach(async () => ({ log } = await logHolding(VERSION_1)));

  test('has every sighting whole', async () => {
    const made = '2026-10-13T06:00:00.000Z';
    const stored = { id: expect.any(String), listId: expect.any(String), createdAt: made };
    expect(await allSightings(log, 'place')).toEqual([
      {
        ...stored,
        speciesId: 413,
        listName: 'General',
        observedAt: '2026-05-02T09:30:00-04:00',
        placeName: 'Big Meadows',
        position: { source: 'manual', lat: 38.517, lon: -78.4362 },
        note: '',
        updatedAt: made,
      },
      {
        ...stored,
        speciesId: 644,
        listName: 'Cañon walk',
        observedAt: '2026-10-12T23:00:00-07:00',
        placeName: 'Tumalo Falls',
        position: { source: 'gps', lat: 44.0339, lon: -121.5669, accuracyM: 6.5 },
        note: 'Two trunks.\nCones on top 🌲',
        updatedAt: made,
      },
      { ...stored, ...fieldsWith({ speciesId: 99999 }), updatedAt: '2026-10-14T06:00:00.000Z' },
    ]);
  });

  test('has its lists, note and compare set', async () => {
    expect(await log.read(readLists)).toMatchObject([
      { name: 'Cañon walk', count: 1 },
      { name: 'General', count: 2 },
      { name: 'Next spring', count: 0 },
    ]);
    expect(await log.read(readLastUsedListName)).toBe('Cañon walk');
    expect(await log.read((db) => readNote(db, 931))).toBe('Tapped in March.');
    expect(await log.read(readCompareSet)).toEqual([931, 413]);
  });

  test('has its unsaved sighting', async () => {
    expect(await log.read(readDraft)).toEqual({
      id: expect.any(String),
      isNew: true,
      fields: fieldsWith({ note: 'Half writ', position: { source: 'manual', lat: 40, lon: -80 } }),
      untouched: fieldsWith(),
    });
  });

  test('takes new sightings into its old lists', async () => {
    await addSightings(log, { added: { listName: 'canon walk' } });
    expect((await log.read(readLists))[0]).toMatchObject({ name: 'Cañon walk', count: 2 });
  });
});

const overwritten = (from, to) => Buffer.from(VERSION_1).fill(0xa5, from, to);

function withHeader(field, value) {
  const bytes = Buffer.from(VERSION_1);
  bytes.writeInt32BE(value, HEADER[field]);
  return bytes;
}

async function expectRefusal(bytes, fault) {
  const { file, log } = await logHolding(bytes);
  await expect(allSightings(log)).rejects.toMatchObject({ fault });
  await expect(addSightings(log, { added: {} })).rejects.toMatchObject({ fault });
  expect(readFileSync(file.path).equals(bytes)).toBe(true);
  expect(readdirSync(file.folder)).toEqual(['log.db']);
}

test.each([
  ['is no database', Buffer.from('Not a database. '.repeat(100))],
  ['has lost its header', overwritten(0, 100)],
  ['has lost its schema', overwritten(100, PAGE)],
  ['is cut short', VERSION_1.subarray(0, 3 * PAGE)],
  ['claims an unknown format', withHeader('schemaFormat', 99)],
  ['has lost its version', withHeader('userVersion', 0)],
  ['has an impossible version', withHeader('userVersion', -1)],
])('a log that %s is called damaged, and left byte for byte', (_, bytes) =>
  expectRefusal(bytes, 'damaged'),
);

test('damage to any one page is noticed', async () => {
  for (let start = 0; start < VERSION_1.length; start += PAGE)
    await expectRefusal(overwritten(start, start + PAGE), 'damaged');
});

test('a log whose index would silently hide a sighting is called damaged', async () => {
  const bytes = Buffer.from(VERSION_1);
  const { log } = await logHolding(bytes);
  const [{ listId }] = await allSightings(log);
  // The index by list is the last place in the file to hold a list's id.
  bytes.write('x', bytes.lastIndexOf(listId) + listId.length - 1);
  await expectRefusal(bytes, 'damaged');
});

test('a log from a newer version is left byte for byte', () =>
  expectRefusal(withHeader('userVersion', MIGRATIONS.length + 1), 'newer'));
