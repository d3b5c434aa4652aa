import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import * as lists from '~/db/log/lists';
import { countSightings, readPlacedSightings, readSightings } from '~/db/log/read-sightings';
import * as writes from '~/db/log/write-sightings';
import { SIGHTING_SORTS } from '~/lib/sightings/sighting';
import { orderFor } from '~/stores/sightings';
import { LogFile } from '../support/log-file';
import { LIST_NAMES, Model, PLACES, sorted, SPECIES, SPECIES_IDS } from './model';

const FIELDS = {
  speciesId: fc.constantFrom(...SPECIES_IDS),
  listName: fc.constantFrom(...Object.keys(LIST_NAMES)),
  // The first two are one instant, and the third is earlier than its clock suggests.
  observedAt: fc.constantFrom(
    '2026-10-12T23:00:00-07:00',
    '2026-10-13T02:00:00-04:00',
    '2026-10-13T01:00:00-04:00',
    '1968-04-01T12:00:00-06:00',
  ),
  placeName: fc.constantFrom(...PLACES),
  position: fc.constantFrom(
    null,
    { source: 'manual', lat: 0, lon: -78.123456789012 },
    { source: 'gps', lat: 44.1 + 1e-13, lon: -121.3, accuracyM: 4.7 },
    { source: 'gps', lat: 25, lon: -80, accuracyM: null },
  ),
  note: fc.constantFrom('', 'Two trunks', 'In fruit\n\n🌰'),
};

const pick = (items, index) => items[index % items.length];

async function idOf(log, list) {
  return (await log.read(lists.readLists)).find(({ name }) => name === list?.name)?.id ?? null;
}

async function startLog(file) {
  const log = await file.start();
  // Waiting for the disk guards only against a power cut, and would take most of the test's time.
  await log.read((db) => db.execAsync('PRAGMA synchronous = OFF'));
  return log;
}

/** Each does one thing to both the log and the model. */
const ACTIONS = {
  async add({ log, model }, { fields }) {
    const id = `sighting-${Date.now()}`;
    await log.write((db) => writes.addSighting(db, id, fields));
    model.add(id, fields);
  },
  async edit({ log, model }, { sighting, changes }) {
    if (!sighting) return;
    await log.write((db) => writes.changeSighting(db, sighting.id, changes));
    model.edit(sighting, changes);
  },
  async delete({ log, model, undos }, { sighting }) {
    if (!sighting) return;
    undos.push(await log.write((db) => writes.deleteSighting(db, sighting.id)));
    model.delete(sighting);
  },
  async undo({ log, model, undos }) {
    if (undos.length === 0) return;
    await log.write((db) => writes.restoreSighting(db, undos.pop()));
    model.undo();
  },
  async addList({ log, model }, { fields: { listName } }) {
    await log.write((db) => lists.listNamed(db, listName));
    model.addList(listName);
  },
  async renameList({ log, model }, { list, listId, fields: { listName } }) {
    if (!list) return;
    const renaming = log.write((db) => lists.renameList(db, listId, listName));
    if (model.rename(list, listName)) await renaming;
    else await expect(renaming).rejects.toThrow('listNameTaken');
  },
  async deleteList({ log, model }, { list, listId }) {
    if (!list) return;
    await log.write((db) => lists.deleteListAndSightings(db, listId));
    model.deleteList(list);
  },
  async dissolveList({ log, model }, { list, listId }) {
    if (!list) return;
    await log.write((db) => lists.dissolveList(db, listId));
    model.dissolveList(list);
  },
  async restart(world) {
    world.log = await startLog(world.file);
  },
};

const STEP = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'edit', 'delete', ...Object.keys(ACTIONS)),
  target: fc.nat(),
  fields: fc.record(FIELDS),
  changes: fc.record(FIELDS, { requiredKeys: [] }),
  view: fc.record({
    listIndex: fc.option(fc.nat(), { freq: 2, nil: undefined }),
    speciesId: fc.oneof(fc.constant(null), fc.constant(null), FIELDS.speciesId),
    limit: fc.constantFrom(1, 2, 5, 100),
  }),
});

async function expectAgreement({ log, model }, { listIndex, speciesId, limit }) {
  expect(await log.read(lists.readLists)).toMatchObject(
    sortBy(model.lists, ['key']).map((one) => ({
      name: one.name,
      count: model.matching(one).length,
    })),
  );
  expect(await log.read(lists.readLastUsedListName)).toBe(model.lastUsedName);

  const shownList = pick(model.lists, listIndex);
  const filter = { listId: await idOf(log, shownList), speciesId };
  const matching = model.matching(shownList, speciesId);
  for (const sort of SIGHTING_SORTS) {
    const expected = sorted(matching, sort)
      .slice(0, limit)
      .map(({ list, ...rest }) => ({ ...rest, listName: list.name, listId: expect.any(String) }));
    const order = orderFor(sort, SPECIES);
    expect(await log.read((db) => readSightings(db, filter, order, limit))).toEqual(expected);
  }
  expect(await log.read((db) => countSightings(db, filter))).toBe(matching.length);

  const idsOf = (sightings) => sightings.map(({ id }) => id).sort();
  expect(idsOf(await log.read((db) => readPlacedSightings(db, filter)))).toEqual(
    idsOf(matching.filter(({ position }) => position)),
  );
}

test('the log agrees with a simple model after every step of random use', async () => {
  jest.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(fc.array(STEP, { maxLength: 60, size: 'max' }), async (steps) => {
      const [file, model] = [new LogFile(), new Model()];
      const world = { file, model, log: await startLog(file), undos: [] };
      for (const { action, target, view, ...given } of steps) {
        jest.advanceTimersByTime(1000);
        const [sighting, list] = [pick(model.sightings, target), pick(model.lists, target)];
        const listId = await idOf(world.log, list);
        await ACTIONS[action](world, { ...given, sighting, list, listId });
        await expectAgreement(world, view);
      }
    }),
    { seed: 1017, numRuns: 25 },
  );
});
