import AsyncStorage from '@react-native-async-storage/async-storage';
import { changeCompareSet } from '~/db/log/compare-slots';
import {
  deleteRow,
  launch,
  openSpecies,
  phone,
  startSighting,
  storedSightings,
} from '../support/app';
import { WHITE_FIR } from '../support/sightings';
import { control, fire, firstLines, sees, tap, type, wait } from '../support/user';

beforeEach(async () => {
  const log = await phone.logFile.start();
  await log.write((db) => changeCompareSet(db, () => [WHITE_FIR]));
  await launch({ oak: { listName: 'Oaks' } });
  await tap('Sightings');
});

const inLists = (...taps) => tap('List: All lists', 'Manage lists', ...taps);

async function nameList(button) {
  await inLists(button);
  await type('List name', 'Elms');
  await tap('Done');
}

async function correctNote(...taps) {
  await tap('White oak');
  await type('Note', 'Hollow');
  await tap(...taps);
}

const addToCompare = () => openSpecies('Acer saccharum').then(() => tap('Add to compare'));
const removeSlot = () =>
  tap('Compare').then(() => fire(control(/^White fir/), 'accessibilityAction'));

test.each([
  ['editing a sighting', 'Not saved', () => correctNote('Save')],
  ['keeping a draft', 'will be lost if the app closes', () => correctNote()],
  ['dropping a draft', 'may come back at the next start', () => correctNote('Close', 'Discard')],
  ['deleting in the editor', 'Not deleted', () => tap('White oak', 'Delete sighting')],
  ['deleting a row', 'Not deleted', () => deleteRow('White oak')],
  ['adding a list', '', () => nameList('New list')],
  ['renaming a list', '', () => nameList('Rename Oaks')],
  ['deleting a list', 'Not deleted', () => inLists('Delete Oaks', 'Delete its sightings too')],
  ['moving a list', 'Not deleted', () => inLists('Delete Oaks', 'Move sightings to General')],
  ['adding to Compare', 'Not saved', addToCompare],
  ['removing from Compare', 'Not deleted', removeSlot],
  ['clearing Compare', 'Not deleted', () => tap('Compare', 'Clear all')],
])('%s on a full disk changes nothing, and the user is told', async (_, outcome, attempt) => {
  const before = await phone.logFile.tables();
  phone.logFile.fillDisk();
  await attempt();
  await wait(6);
  expect(sees(new RegExp(`${outcome}.*The phone is out of storage`))).toBe(true);
  expect(await phone.logFile.tables()).toEqual(before);
});

test('a failed save keeps the form, and works once there is room', async () => {
  await startSighting();
  await type('Note', 'Champion tree');
  phone.logFile.fillDisk();
  await tap('Save');
  expect(sees(/Not saved.*out of storage/)).toBe(true);
  expect(control('Note')).toHaveDisplayValue('Champion tree');

  phone.logFile.mendDisk();
  await tap('Save');
  expect(sees(/Not saved/)).toBe(false);
  expect((await storedSightings()).map(({ note }) => note)).toContain('Champion tree');
});

test('a deletion that works at the second try no longer says “Not deleted”', async () => {
  phone.logFile.fillDisk();
  await deleteRow('White oak');
  phone.logFile.mendDisk();
  await deleteRow('White oak');
  expect(sees('No sightings yet')).toBe(true);
  expect(sees(/Not deleted/)).toBe(false);
});

test('a failed Undo holds on to the sighting for another try', async () => {
  await deleteRow('White oak');
  phone.logFile.fillDisk();
  await tap('Undo');
  await wait(60);
  expect(sees(/Not undone.*out of storage/)).toBe(true);
  phone.logFile.mendDisk();
  await tap('Try again');
  expect(firstLines('sighting')).toEqual(['White oak']);
});

test('a setting that cannot be stored says so', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space left on device'));
  await tap('Settings', 'Latin first');
  expect(sees(/will not be remembered.*out of storage/)).toBe(true);
});
