import {
  deleteRow,
  deliverFix,
  launch,
  phone,
  startSighting,
  storedSightings,
  tapMap,
} from '../support/app';
import { firstLines, happen, sees, tap, type, wait } from '../support/user';

const latitudes = async () => (await storedSightings()).map(({ lat }) => lat);

beforeEach(async () => {
  await launch();
  await startSighting();
});

test('a fix that comes in the middle of the save is not lost', async () => {
  const release = phone.logFile.stall();
  await tap('Save');
  await deliverFix();
  await happen(release);
  expect(await latitudes()).toEqual([38.517]);
});

test('the fix for a discarded sighting stores nothing', async () => {
  await tap('Close');
  await deliverFix();
  expect(await phone.logFile.tables()).toMatchObject({ sighting: [], draft: [] });
});

describe('a sighting saved before any fix', () => {
  beforeEach(() => tap('Save'));

  test('is stored at once with no position, and gets the fix that comes within 15 s', async () => {
    expect(await storedSightings()).toMatchObject([{ lat: null, position_source: 'none' }]);
    await tap('Back', 'Map');
    await wait(14);
    await deliverFix();
    expect(firstLines('marker')).toEqual(['Sugar maple at 38.517, -78.436']);
  });

  test('does not get a later fix', async () => {
    await wait(15);
    await deliverFix();
    expect(await latitudes()).toEqual([null]);
  });

  test('does not get the fix of a phone that slept, timers and all, for a mile', async () => {
    jest.setSystemTime(Date.now() + 20 * 60_000);
    await deliverFix();
    expect(await latitudes()).toEqual([null]);
  });

  test('gets its own fix while the next sighting is being written', async () => {
    await tap('Add sighting');
    await deliverFix();
    expect(await latitudes()).toEqual([38.517]);
    expect(sees('Finding your position…')).toBe(true);
  });

  test('keeps a fix that comes while it is open again', async () => {
    await tap('1 sighting', 'Sugar maple');
    await type('Note', 'Forked');
    await deliverFix();
    expect(sees('GPS, within 8 m')).toBe(true);
    await tap('Save');
    expect(await storedSightings()).toMatchObject([{ lat: 38.517, note: 'Forked' }]);
  });

  test.each(['before', 'after'])('keeps a pin saved %s the fix comes', async (moment) => {
    await tap('1 sighting', 'Sugar maple', 'Set on map');
    await tapMap({ lat: 44, lon: -121 });
    await tap('Done');
    if (moment === 'after') await deliverFix();
    await tap('Save');
    if (moment === 'before') await deliverFix();
    expect(await latitudes()).toEqual([44]);
  });

  test('is not brought back by the fix once it is deleted', async () => {
    await tap('1 sighting');
    await deleteRow('Sugar maple');
    await deliverFix();
    expect(await latitudes()).toEqual([]);
  });

  test('says so when the fix cannot be stored', async () => {
    phone.logFile.fillDisk();
    await deliverFix();
    expect(sees(/saved, but its GPS position is not.*out of storage/)).toBe(true);
  });
});
