import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { deliverFix, launch, phone, startSighting, storedSightings, tapMap } from '../support/app';
import { SUGAR_MAPLE } from '../support/sightings';
import { control, fire, firstLines, scrollTo, sees, tap, type, wait } from '../support/user';

const BANNER = 'Map needs a connection; sightings are safe';
const at = (lat, lon) => ({ position: { source: 'manual', lat, lon } });

test('twelve sightings on one spot can each be opened', async () => {
  const notes = range(12).map((index) => `Stem ${index}`);
  await launch(Object.fromEntries(notes.map((note) => [note, { ...at(40, -80), note }])));
  await tap('Map');
  for (const note of notes) {
    await tap('12 sightings at 40.000, -80.000');
    await scrollTo(note);
    await tap(note);
    expect(control('Note')).toHaveDisplayValue(note);
    await tap('Close');
  }
});

test('the map opens on every sighting, and follows corrections and filters', async () => {
  await launch({ oak: at(40, -80), maple: { ...at(44, -121), speciesId: SUGAR_MAPLE }, lost: {} });
  await tap('Map');
  expect(firstLines('marker')).toHaveLength(2);
  expect(sees('1 sighting has no position')).toBe(true);

  await tap('White oak at 40.000, -80.000', 'Quercus alba', 'Set on map');
  await tapMap({ lat: 30, lon: -84 });
  await tap('Done', 'Save');
  expect(firstLines('marker')).toContain('White oak at 30.000, -84.000');

  await tap('All species', 'Sugar maple');
  expect(firstLines('marker')).toEqual(['Sugar maple at 44.000, -121.000']);
  expect(firstLines('pin-card')).toEqual([]);
});

test('tiles that do not come bring the banner, until they do', async () => {
  await launch();
  await tap('Map');
  expect(sees(BANNER)).toBe(false);
  await wait(10);
  expect(sees(BANNER)).toBe(true);
  await fire(screen.getByTestId('map'), 'load');
  expect(sees(BANNER)).toBe(false);
});

describe('Set on map, offline and with no fix', () => {
  beforeEach(async () => {
    phone.online = false;
    await launch();
    await startSighting();
    await tap('Set on map');
  });

  test('shows the banner, stops waiting, and can try GPS again', async () => {
    expect(sees(BANNER)).toBe(true);
    await wait(15);
    expect(sees('Finding your position…')).toBe(false);
    phone.searches = [];
    await tap('Try GPS again');
    await deliverFix();
    await tap('Done', 'Save');
    expect(await storedSightings()).toMatchObject([{ position_source: 'gps' }]);
  });

  test('takes pasted coordinates, and explains impossible ones', async () => {
    await tap('Type coordinates');
    await type('Latitude, longitude', '-121.3, 44.05');
    await tap('Place pin');
    expect(sees(/Latitude comes first/)).toBe(true);
    await type('Latitude, longitude', '44.05° N, 121.3° W');
    await tap('Place pin', 'Done', 'Save');
    expect(await storedSightings()).toMatchObject([
      { lat: 44.05, lon: -121.3, position_source: 'manual' },
    ]);
  });
});
