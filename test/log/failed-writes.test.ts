import { changeCompareSet } from '~/db/log/compare-slots';
import { clearDraft, writeDraft } from '~/db/log/drafts';
import { deleteListAndSightings, dissolveList, listNamed, renameList } from '~/db/log/lists';
import { writeNote } from '~/db/log/notes';
import * as writes from '~/db/log/write-sightings';
import { describeError } from '~/stores/describe-error';
import { LogFile } from '../support/log-file';
import { addSightings, allSightings, fieldsWith } from '../support/sightings';

const WRITES = {
  'adding a sighting to a new list': (db) =>
    writes.addSighting(db, 'new', fieldsWith({ listName: 'Firs' })),
  'editing a sighting': (db) =>
    writes.changeSighting(db, 'kept', { listName: 'Firs', note: 'Tall' }),
  'attaching a fix': (db) => writes.attachFirstFix(db, 'kept', { lat: 40, lon: -80, accuracyM: 5 }),
  'deleting a sighting': (db) => writes.deleteSighting(db, 'kept'),
  'undoing into a deleted list': (db, { deleted }) => writes.restoreSighting(db, deleted),
  'adding a list': (db) => listNamed(db, 'Firs'),
  'renaming a list': (db, { oaks }) => renameList(db, oaks.id, 'Old oaks'),
  'deleting a list': (db, { oaks }) => deleteListAndSightings(db, oaks.id),
  'moving a list to General': (db, { oaks }) => dissolveList(db, oaks.id),
  'changing a note': (db) => writeNote(db, 1, 'Changed'),
  'emptying a note': (db) => writeNote(db, 1, ''),
  'changing the compare set': (db) => changeCompareSet(db, (ids) => [3, ...ids]),
  'keeping a draft': (db) => writeDraft(db, { id: 'later' }),
  'dropping a draft': clearDraft,
};

async function usedLog() {
  const file = new LogFile();
  const log = await file.start();
  await addSightings(log, { kept: { listName: 'Oaks' }, gone: { listName: 'Elms' } });
  const made = await log.write(async (db) => {
    const deleted = await writes.deleteSighting(db, 'gone');
    await deleteListAndSightings(db, deleted.list.id);
    await writeNote(db, 1, 'A note');
    await changeCompareSet(db, () => [1, 2]);
    await writeDraft(db, { id: 'earlier' });
    return { deleted, oaks: await listNamed(db, 'Oaks') };
  });
  return { file, log, made };
}

/** Fails the first statement, then the second and so on, until the attempt gets through. */
async function failEachStatement(file, attempt, afterFailure) {
  const fault = new Error('disk I/O error');
  for (let failing = 1; ; failing++) {
    let reached = 0;
    file.beforeStatement = () => {
      if (++reached === failing) throw fault;
    };
    const [outcome] = await Promise.allSettled([attempt()]);
    if (reached < failing) return expect(outcome.status).toBe('fulfilled');
    expect(outcome.reason).toBe(fault);
    await afterFailure();
  }
}

test.each(Object.keys(WRITES))('%s happens whole or not at all', async (kind) => {
  const { file, log, made } = await usedLog();
  const before = await file.tables();
  await failEachStatement(
    file,
    () => log.write((db) => WRITES[kind](db, made)),
    async () => expect(await file.tables()).toEqual(before),
  );
  expect(await file.tables()).not.toEqual(before);
});

test('a log whose making fails at any statement is made at the next try', async () => {
  const file = new LogFile();
  const log = await file.start();
  await failEachStatement(
    file,
    () => allSightings(log),
    () => expect(file.connections.size).toBe(0),
  );
  file.mendDisk();
  await addSightings(log, { first: {} });
  expect(await allSightings(log)).toHaveLength(1);
});

test('half a write is never read, even when it cannot be rolled back', async () => {
  const { file, log } = await usedLog();
  const before = await allSightings(log);
  file.beforeStatement = (sql) => {
    if (sql === 'COMMIT' || sql === 'ROLLBACK') throw new Error(`${sql} failed`);
  };
  await expect(addSightings(log, { unsaved: {} })).rejects.toThrow();
  file.mendDisk();
  expect(await allSightings(log)).toEqual(before);
  await addSightings(log, { saved: {} });
  expect(await allSightings(log)).toHaveLength(before.length + 1);
});

test('a failed write does not take the writes queued around it along', async () => {
  const log = await new LogFile().start();
  await Promise.allSettled([
    addSightings(log, { first: {} }),
    addSightings(log, { half: {}, impossible: { observedAt: 'never' } }),
    addSightings(log, { last: {} }),
  ]);
  expect((await allSightings(log)).map(({ id }) => id).sort()).toEqual(['first', 'last']);
});

test('a really full database says so, keeps all that it held, and works once there is room', async () => {
  const { file, log } = await usedLog();
  const allowPages = (count) => log.read((db) => db.execAsync(`PRAGMA max_page_count = ${count}`));
  const addLong = (id) => addSightings(log, { [id]: { listName: id, note: '🌳'.repeat(1000) } });
  await addLong('fits');
  const before = await file.tables();

  // SQLite raises a limit that is too low to the file's present size.
  await allowPages(1);
  expect(await addLong('spills').catch(describeError)).toMatch(/out of storage/);
  expect(await file.tables()).toEqual(before);

  await allowPages(1000);
  await addLong('spills');
  expect(await allSightings(await file.start())).toHaveLength(3);
});
