import * as fc from 'fast-check';
import { readNote, writeNote } from '~/db/log/notes';
import { readSighting } from '~/db/log/read-sightings';
import { isTooLong, TEXT_RULES } from '~/lib/sightings/limits';
import { LogFile } from '../support/log-file';
import { addSightings, WHITE_OAK } from '../support/sightings';

let file, log;
beforeEach(async () => {
  file = new LogFile();
  log = await file.start();
});

let added = 0;

/** Stores text in one of the fields that can be typed in, and reads it back. */
async function stored(field, text) {
  if (field === 'speciesNote') {
    await log.write((db) => writeNote(db, WHITE_OAK, text));
    return log.read((db) => readNote(db, WHITE_OAK));
  }
  const id = `sighting-${added++}`;
  await addSightings(log, { [id]: { [field]: text } });
  return (await log.read((db) => readSighting(db, id)))[field];
}

test.each([
  "'); DROP TABLE sighting; --",
  '" OR ""="',
  '? :name $1 %_\\',
  'NULL',
  '007',
  '1e3',
  '{"id": [1]}',
  '👩🏽‍🌾 🇺🇸 𠮷',
  '\u202eبلوط\u202c',
  '5′ 3″ ½ m² ﬁr',
])('%j stays text in every field', async (text) => {
  for (const field of Object.keys(TEXT_RULES)) expect(await stored(field, text)).toBe(text);
});

test('any printable text comes back as it reads', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      expect(await stored('note', text)).toBe(text.normalize().trim());
    }),
    { seed: 1017, numRuns: 50 },
  ));

test('a note keeps its lines, and all that follows a NUL', async () => {
  expect(await stored('note', 'One\r\n\r\n  two\0 three\n')).toBe('One\n\n  two three');
});

test('an empty species note is deleted', async () => {
  await stored('speciesNote', 'Sweet acorns');
  await stored('speciesNote', ' \n ');
  expect((await file.tables()).species_note).toEqual([]);
});

describe.each([
  ['listName', 60],
  ['placeName', 100],
  ['note', 1000],
  ['speciesNote', 2000],
])('%s holds %i characters', (field, limit) => {
  test.each(['a', '🌳', 'e\u0301'])('of %j, in the form and in the log alike', async (letter) => {
    const [full, over] = [` ${letter.repeat(limit)} `, letter.repeat(limit + 1)];
    expect(isTooLong(full, TEXT_RULES[field])).toBe(false);
    expect(await stored(field, full)).toBe(full.normalize().trim());
    expect(isTooLong(over, TEXT_RULES[field])).toBe(true);
    await expect(stored(field, over)).rejects.toThrow(/CHECK constraint/);
  });
});
