import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { deliverFix, launch, phone, restart, startSighting, storedSightings } from '../support/app';
import { control, fire, firstLines, happen, sees, tap, type } from '../support/user';

describe('a new sighting', () => {
  beforeEach(async () => {
    await launch();
    await startSighting();
  });

  test('closes without a question when only GPS has changed it', async () => {
    await deliverFix();
    await tap('Close');
    expect(sees('My notes')).toBe(true);
  });

  test('asks before it discards what was typed', async () => {
    await type('Place', 'Big Meadows');
    await tap('Close', 'Keep editing');
    expect(control('Place')).toHaveDisplayValue('Big Meadows');
    await tap('Close', 'Discard');
    expect(sees('My notes')).toBe(true);
    expect(await phone.logFile.tables()).toMatchObject({ sighting: [], draft: [] });
  });

  test('stays open when Android’s back button closes a sheet', async () => {
    await tap('List');
    await fire(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(sees('Choose a list')).toBe(false);
    expect(sees('New sighting')).toBe(true);
  });

  test('is stored once however often Save is tapped', async () => {
    const release = phone.logFile.stall();
    await tap('Save', 'Save');
    await happen(release);
    expect(sees('1 sighting')).toBe(true);
  });

  test('closes after a slow save that ended behind another screen', async () => {
    const release = phone.logFile.stall();
    await tap('Save', 'Settings');
    await happen(release);
    await tap('Back');
    expect(sees('New sighting')).toBe(false);
  });

  test('keeps what is typed while a slow save waits its turn', async () => {
    const release = phone.logFile.stall();
    await type('Note', 'Hollow trnuk');
    await tap('Save');
    await type('Note', 'Hollow trunk');
    await happen(release);
    expect(await storedSightings()).toMatchObject([{ note: 'Hollow trunk' }]);
    expect(sees('My notes')).toBe(true);
  });

  test.each([
    ['Place', 100, '100 of 100', /Shorten the place name/],
    ['Note', 1000, '1,000 of 1,000', /Shorten the note/],
  ])('never cuts text pasted into %s', async (field, limit, count, advice) => {
    await type(field, 'x'.repeat(limit + 5));
    await tap('Save');
    expect(control(field)).toHaveDisplayValue('x'.repeat(limit + 5));
    expect(sees(/5 characters too many/)).toBe(true);
    expect(sees(advice)).toBe(true);
    expect(await storedSightings()).toEqual([]);

    await type(field, 'x'.repeat(limit));
    expect(sees(count)).toBe(true);
    await tap('Save');
    expect(Object.values((await storedSightings())[0])).toContain('x'.repeat(limit));
  });

  test('passes its list on to the next, even after a restart', async () => {
    await tap('List', 'New list');
    await type('List name', ' Ridge  trail');
    await tap('Done', 'Save');
    await restart();
    await startSighting();
    expect(sees('Ridge trail')).toBe(true);
  });
});

test('a sighting begun in the list needs a species, and no filter hides it once saved', async () => {
  await launch({ oak: { listName: 'Oaks' }, other: {} });
  await tap('Sightings', 'List: All lists', 'Oaks', 'New sighting', 'Save');
  expect(sees('Choose a species first.')).toBe(true);
  await tap('Choose a species');
  await type('Search species', 'Tsuga canadensis');
  await tap('Eastern hemlock', 'List', 'General', 'Save');
  expect(firstLines('sighting')).toEqual(['Eastern hemlock', 'White oak', 'White oak']);
});

test('a sighting begun in a list goes to that list', async () => {
  await launch({ one: { listName: 'Oaks' }, later: { listName: 'General' } });
  await tap('Sightings', 'List: All lists', 'Oaks', 'New sighting');
  expect(sees('General')).toBe(false);
  expect(sees('Oaks')).toBe(true);
});

test('a date in the future is pointed out', async () => {
  await launch({ mistyped: { observedAt: '2262-10-12T10:00:00-04:00' } });
  await tap('Sightings', 'White oak');
  expect(sees('This date is in the future.')).toBe(true);
});
