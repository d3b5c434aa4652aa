/** @jest-environment ./test/support/time-zone-environment.js */
import {
  deleteRow,
  launch,
  openSpecies,
  phone,
  restart,
  startSighting,
  storedSightings,
} from '../support/app';
import { EASTERN_HEMLOCK, SUGAR_MAPLE, WHITE_FIR } from '../support/sightings';
import { firstLines, happen, sees, tap, type, wait } from '../support/user';

const [OAK, FIR, MAPLE, HEMLOCK] = ['White oak', 'White fir', 'Sugar maple', 'Eastern hemlock'];
const on = (day) => `2026-05-0${day}T09:30:17-04:00`;
const rows = () => firstLines('sighting');

test('a sighting made at 11 pm in Oregon shows that day and time in Maine', async () => {
  globalThis.travelTo('America/Los_Angeles');
  jest.setSystemTime(new Date('2026-10-12T23:00'));
  await launch();
  await startSighting();
  await tap('Save');

  globalThis.travelTo('America/New_York');
  await restart();
  await tap('Sightings', 'Oct 12, 2026');
  expect(sees('Oct 12, 2026, 11:00 PM')).toBe(true);
  phone.pickedTime = '2026-10-12T22:30';
  await tap('When', 'Save');
  expect(await storedSightings()).toMatchObject([{ observed_at: '2026-10-12T22:30:00-07:00' }]);
});

describe('with four sightings', () => {
  let before;
  beforeEach(async () => {
    const position = { source: 'gps', lat: 40.1, lon: -80.2, accuracyM: 12.5 };
    await launch({
      oak: { observedAt: on(4), placeName: 'Zion', listName: 'Oaks', note: 'Hollow', position },
      fir: { observedAt: on(3), speciesId: WHITE_FIR },
      maple: { observedAt: on(2), speciesId: SUGAR_MAPLE, placeName: 'acadia' },
      hemlock: { observedAt: on(1), speciesId: EASTERN_HEMLOCK, placeName: 'Éden' },
    });
    before = await storedSightings();
    await tap('Sightings');
  });

  test('the four sorts follow the name order', async () => {
    expect(rows()).toEqual([OAK, FIR, MAPLE, HEMLOCK]);
    await tap('Sort: Date', 'Place');
    expect(rows()).toEqual([MAPLE, HEMLOCK, OAK, FIR]);
    await tap('Sort: Place', 'Name');
    expect(rows()).toEqual([HEMLOCK, MAPLE, FIR, OAK]);
    await tap('Sort: Name', 'Group');
    expect(rows()).toEqual([HEMLOCK, FIR, MAPLE, OAK]);
    await tap('Settings', 'Latin first', 'Back');
    expect(rows()).toEqual([
      'Abies concolor',
      'Tsuga canadensis',
      'Acer saccharum',
      'Quercus alba',
    ]);
  });

  test('a species’ count opens its sightings, under a chip that can be removed', async () => {
    await openSpecies('Abies concolor');
    await tap('1 sighting');
    expect(rows()).toEqual([FIR]);
    await tap('Remove White fir');
    expect(rows()).toHaveLength(4);
  });

  test('one Undo restores every field of two deleted rows', async () => {
    await deleteRow(OAK);
    await wait(4);
    await deleteRow(MAPLE);
    expect(rows()).toEqual([FIR, HEMLOCK]);
    await wait(4.9);
    await tap('Undo');
    expect(rows()).toHaveLength(4);
    expect(await storedSightings()).toEqual(before);
  });

  test('Undo is gone after 5 s', async () => {
    await deleteRow(OAK);
    await wait(5);
    expect(sees('Undo')).toBe(false);
    expect(await storedSightings()).toHaveLength(3);
  });

  test('Delete tapped twice is one deletion and no failure', async () => {
    const release = phone.logFile.stall();
    await deleteRow(OAK);
    await deleteRow(OAK);
    await happen(release);
    expect(sees('Sighting deleted')).toBe(true);
    expect(sees(/Not deleted/)).toBe(false);
  });

  test('a deletion from the editor is undone to what was last saved', async () => {
    await tap(OAK);
    await type('Note', 'Never saved');
    await tap('Delete sighting');
    expect(rows()).toEqual([FIR, MAPLE, HEMLOCK]);
    await tap('Undo');
    expect(await storedSightings()).toEqual(before);
  });

  test.each([
    ['Move sightings to General', [OAK, FIR, MAPLE, HEMLOCK]],
    ['Delete its sightings too', [FIR, MAPLE, HEMLOCK]],
  ])('deleting the list on show with “%s” shows what is left', async (choice, left) => {
    await tap('List: All lists', 'Oaks');
    expect(rows()).toEqual([OAK]);
    await tap('List: Oaks', 'Manage lists', 'Delete Oaks', choice, 'Back');
    expect(rows()).toEqual(left);
  });

  test('General cannot be moved to itself, but can be renamed to any free name', async () => {
    await tap('List: All lists', 'Manage lists', 'Delete General');
    expect(sees(/3 sightings.*rename the list instead/)).toBe(true);
    expect(sees('Move sightings to General')).toBe(false);
    await tap('Cancel', 'Rename General');
    await type('List name', ' oaks');
    await tap('Done');
    expect(sees('Another list already has that name.')).toBe(true);

    const name = '$& {{count}} $t(appName)';
    await type('List name', name);
    await tap('Done', `Delete ${name}`);
    expect(sees(`There are 3 sightings in “${name}”. Deleting them cannot be undone.`)).toBe(true);
  });
});
