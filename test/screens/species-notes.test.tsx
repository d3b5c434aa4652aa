import { launch, openSpecies, phone, restart } from '../support/app';
import { control, sees, tap, type } from '../support/user';

const storedNotes = async () => (await phone.logFile.tables()).species_note.map(({ text }) => text);

beforeEach(async () => {
  await launch();
  await openSpecies('Acer saccharum');
  await type('My notes', 'Tapped in March');
});

test('a note is there after a restart, on its own species only', async () => {
  await restart();
  await openSpecies('Acer saccharum');
  expect(control('My notes')).toHaveDisplayValue('Tapped in March');
  await tap('Back');
  await openSpecies('Quercus alba');
  expect(control('My notes')).toHaveDisplayValue('');
});

test('an emptied note is deleted', async () => {
  await type('My notes', ' ');
  expect(await storedNotes()).toEqual([]);
});

test('an over-long paste is neither cut nor dropped unasked', async () => {
  await type('My notes', 'x'.repeat(2001));
  expect(sees(/1 character too many/)).toBe(true);
  await tap('Back', 'Keep editing');
  expect(control('My notes')).toHaveDisplayValue('x'.repeat(2001));
  await tap('Back', 'Discard', 'Acer saccharum');
  expect(control('My notes')).toHaveDisplayValue('Tapped in March');
});

test('a note that cannot be saved says so, and can be tried again', async () => {
  phone.logFile.fillDisk();
  await type('My notes', 'Tapped in April');
  expect(sees(/Not saved.*out of storage/)).toBe(true);
  expect(await storedNotes()).toEqual(['Tapped in March']);

  phone.logFile.mendDisk();
  await tap('Back', 'Keep editing', 'Try again');
  expect(sees(/Not saved/)).toBe(false);
  expect(await storedNotes()).toEqual(['Tapped in April']);
});
