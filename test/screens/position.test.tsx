import { screen } from '@testing-library/react-native';
import {
  deliverFix,
  GOOD_FIX,
  launch,
  phone,
  startSighting,
  storedSightings,
  tapMap,
} from '../support/app';
import { fire, firstLines, happen, sees, tap, type, wait } from '../support/user';

const PIN = { lat: 44.05, lon: -121.3 };
const PINNED = { ...PIN, position_source: 'manual', accuracy_m: null };
const NOWHERE = { lat: null, lon: null, position_source: 'none' };

describe('a new sighting', () => {
  beforeEach(async () => {
    await launch();
    await startSighting();
  });

  test('takes the fix, and shows in the list and on the map', async () => {
    await deliverFix();
    await tap('Save', '1 sighting');
    expect(firstLines('sighting')).toEqual(['Sugar maple']);
    await tap('Map');
    expect(firstLines('marker')).toEqual(['Sugar maple at 38.517, -78.436']);
    expect(await storedSightings()).toMatchObject([{ position_source: 'gps', accuracy_m: 8 }]);
  });

  test.each(['before', 'after'])('keeps its pin when the fix comes %s Done', async (moment) => {
    await tap('Set on map');
    await tapMap(PIN);
    if (moment === 'before') await deliverFix();
    await tap('Done');
    if (moment === 'after') await deliverFix();
    expect(sees('Placed by you')).toBe(true);
    await tap('Save');
    expect(await storedSightings()).toMatchObject([PINNED]);
  });

  test('loses its accuracy when the pin is dragged', async () => {
    await deliverFix();
    await tap('Set on map');
    await fire(screen.getByTestId('marker'), 'dragEnd', PIN);
    await tap('Done', 'Save');
    expect(await storedSightings()).toMatchObject([PINNED]);
  });

  test('offers the map after 15 s, and still takes a later fix', async () => {
    await wait(14.9);
    expect(sees('Finding your position…')).toBe(true);
    await wait(0.1);
    expect(sees(/No GPS fix yet.*on the map/)).toBe(true);
    await deliverFix();
    expect(sees('GPS, within 8 m')).toBe(true);
  });

  test('does not take the center of a map that was only looked at', async () => {
    await tap('Set on map', 'Done', 'Set on map');
    await fire(screen.getByTestId('map'), 'pan', { ...PIN, zoom: 12 });
    await tap('Done', 'Save');
    expect(await storedSightings()).toMatchObject([NOWHERE]);
  });

  test('warns of an accuracy of 101 m, and not of 100 m', async () => {
    await deliverFix({ ...GOOD_FIX, accuracyM: 101 });
    expect(sees(/may be off by more than 100 m/)).toBe(true);
    await tap('Try GPS again');
    await deliverFix({ ...GOOD_FIX, accuracyM: 100 });
    expect(sees('GPS, within 100 m')).toBe(true);
    expect(sees(/may be off/)).toBe(false);
  });

  test('keeps a rough fix when the second try fails', async () => {
    await deliverFix({ ...GOOD_FIX, accuracyM: 400 });
    await tap('Try GPS again');
    await happen(() => phone.searches.shift().reject(new Error('No satellites')));
    expect(sees(/could not get a fix/)).toBe(true);
    await tap('Save');
    expect(await storedSightings()).toMatchObject([{ accuracy_m: 400 }]);
  });

  test('takes a fix of 0, 0 for no fix', async () => {
    await deliverFix({ lat: 0, lon: 0, accuracyM: null });
    expect(sees(/could not get a fix/)).toBe(true);
    await tap('Save');
    expect(await storedSightings()).toMatchObject([NOWHERE]);
  });
});

test('denied permission says what to do, and the sighting can be placed later', async () => {
  phone.locationAccess = 'denied';
  await launch();
  await startSighting();
  expect(sees(/Allow it in the phone’s settings/)).toBe(true);
  await tap('Open phone settings');
  expect(phone.services.location.openSettings).toHaveBeenCalled();

  await tap('Save', 'Back', 'Map');
  expect(sees('1 sighting has no position')).toBe(true);
  await tap('Sightings', 'Sugar maple', 'Set on map');
  await tapMap(PIN);
  await tap('Done', 'Save', 'Map');
  expect(firstLines('marker')).toEqual(['Sugar maple at 44.050, -121.300']);
});

test('switched-off location says what to do, and works once it is on', async () => {
  phone.locationAccess = 'off';
  await launch();
  await startSighting();
  expect(sees(/Location is switched off. Turn it on/)).toBe(true);
  phone.locationAccess = 'granted';
  await tap('Try GPS again');
  await deliverFix();
  expect(sees('GPS, within 8 m')).toBe(true);
});

test.each([
  ['a position', { ...GOOD_FIX, source: 'gps' }],
  ['no position', null],
])('fixing a typo in an old sighting with %s changes nothing else', async (_, position) => {
  await launch({ old: { position, note: 'Hollow trnuk' } });
  const [before] = await storedSightings();
  await tap('Sightings', 'White oak');
  await type('Note', 'Hollow trunk');
  await tap('Save');

  expect(sees('Hollow trunk')).toBe(true);
  expect(phone.services.location.requestAccess).not.toHaveBeenCalled();
  expect(await storedSightings()).toEqual([
    { ...before, note: 'Hollow trunk', updated_at: expect.any(String) },
  ]);
});

test('Use GPS, then Close, leaves an old sighting where it was', async () => {
  await launch({ old: { position: { ...PIN, source: 'manual' } } });
  await tap('Sightings', 'White oak', 'Set on map', 'Use GPS', 'Close');
  await deliverFix();
  await tap('Save');
  expect(await storedSightings()).toMatchObject([PINNED]);
});

test('closing Set on map asks before it drops a placed pin', async () => {
  await launch({ old: { position: null } });
  await tap('Map', '1 sighting has no position', 'White oak', 'Set on map');
  await tapMap(PIN);
  await tap('Close', 'Keep editing');
  expect(sees('Placed by you')).toBe(true);
  await tap('Close', 'Discard', 'Save');
  expect(await storedSightings()).toMatchObject([{ position_source: 'none' }]);
});
