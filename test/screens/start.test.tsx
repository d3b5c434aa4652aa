import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { launch, openSpecies, phone } from '../support/app';
import { sees, tap } from '../support/user';

const WHOLE_GUIDE = /^1,\d{3} species$/;

test('a failed start shows its cause, and Try again works', async () => {
  jest.spyOn(phone.services, 'openCatalogue').mockRejectedValueOnce(new Error('ENOSPC'));
  await launch();
  expect(sees('Wingseed could not start')).toBe(true);
  expect(sees(/out of storage/)).toBe(true);
  await tap('Try again');
  expect(sees(WHOLE_GUIDE)).toBe(true);
});

const SETTINGS = ['name_order', 'text_size', 'default_state'];

test.each([
  ['damaged', () => AsyncStorage.multiSet(SETTINGS.map((name) => [name, '{"\0']))],
  ['unreadable', () => AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Bad manifest'))],
])('%s settings fall back to the defaults', async (_, damage) => {
  await damage();
  await launch();
  expect(sees(WHOLE_GUIDE)).toBe(true);
  await tap('Settings');
  expect(screen.getByRole('radio', { name: 'English first' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Large' })).toBeChecked();
});

test.each([
  ['damaged', /is damaged.*untouched/, (file) => writeFileSync(file.path, 'Garbled. '.repeat(99))],
  [
    'newer',
    /newer Wingseed/,
    async (file) => (await file.open()).execAsync('PRAGMA user_version = 99'),
  ],
])('a %s log is reported and left alone, while the guide works', async (_, cause, spoil) => {
  await spoil(phone.logFile);
  const bytes = readFileSync(phone.logFile.path);
  await launch();
  expect(sees(cause)).toBe(true);

  await tap('Open the Guide', 'Sightings');
  expect(sees(cause)).toBe(true);
  expect(sees('No sightings yet')).toBe(false);

  await openSpecies('Acer saccharum');
  expect(sees('Habitat')).toBe(true);
  await tap('Add sighting');
  expect(sees(/The sighting could not be opened/)).toBe(true);
  expect(readFileSync(phone.logFile.path).equals(bytes)).toBe(true);
});
