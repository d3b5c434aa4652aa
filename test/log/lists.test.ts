import * as lists from '~/db/log/lists';
import { changeSighting, deleteSighting, restoreSighting } from '~/db/log/write-sightings';
import { LogFile } from '../support/log-file';
import { addSightings, allSightings } from '../support/sightings';

let log;
beforeEach(async () => (log = await new LogFile().start()));

const counts = async () =>
  Object.fromEntries((await log.read(lists.readLists)).map(({ name, count }) => [name, count]));

const onList = (name, change, ...rest) =>
  log.write(async (db) => change(db, (await lists.listNamed(db, name)).id, ...rest));

test.each([
  ['Oaks', ' oaks'],
  ['Old oaks', 'OLD\u00a0 oaks\n'],
  ['Cañon', 'Can\u0303on'],
  ['Érables', 'erables'],
  ['Ann’s woods', "ann's woods"],
  ['Дубы', 'дубы'],
])('%j and %j are one list, spelled as at first', async (first, second) => {
  await addSightings(log, { first: { listName: first }, second: { listName: second } });
  expect(await counts()).toEqual({ [first]: 2 });
});

test.each([
  ['Plot 1-2', 'Plot 12'],
  ['🌲', '🌳'],
  ['松', '杉'],
  ['%', '_'],
])('%j and %j are two lists', async (first, second) => {
  await addSightings(log, { first: { listName: first }, second: { listName: second } });
  expect(await counts()).toEqual({ [first]: 1, [second]: 1 });
});

describe('with a sighting in General and a later one in Oaks', () => {
  beforeEach(() => addSightings(log, { general: {}, oak: { listName: 'Oaks' } }));

  test('a list can be respelled, but cannot take the name of another', async () => {
    await onList('Oaks', lists.renameList, ' OAKS ');
    await expect(onList('Oaks', lists.renameList, 'général')).rejects.toThrow('listNameTaken');
    expect(await counts()).toEqual({ General: 1, OAKS: 1 });
  });

  test('moving General to General loses nothing', async () => {
    const before = await allSightings(log);
    await onList('General', lists.dissolveList);
    expect(await allSightings(log)).toEqual(before);
  });

  test('General comes back when it is needed', async () => {
    await onList('General', lists.renameList, '2025');
    await onList('Oaks', lists.dissolveList);
    expect(await counts()).toEqual({ 2025: 1, General: 1 });
  });

  test('correcting an old sighting does not change the list last used', async () => {
    await log.write((db) => changeSighting(db, 'general', { note: 'Corrected' }));
    expect(await log.read(lists.readLastUsedListName)).toBe('Oaks');
  });

  test('an undone deletion follows its list through a renaming', async () => {
    const deleted = await log.write((db) => deleteSighting(db, 'oak'));
    await onList('Oaks', lists.renameList, 'Quercus');
    await log.write((db) => lists.listNamed(db, 'Oaks'));
    await log.write((db) => restoreSighting(db, deleted));
    expect(await counts()).toEqual({ General: 1, Oaks: 0, Quercus: 1 });
  });
});
