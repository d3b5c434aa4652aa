import * as fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from '~/lib/map/coordinates';

const near = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });

test.each([
  '38.5170, -78.4362',
  '38.5170,-78.4362',
  '38.5170 -78.4362',
  ' 38.5170\t-78.4362\n',
  '(38.5170, −78.4362)',
  '38.5170; –78.4362',
  '+38.5170-078.4362',
  '38,5170, -78,4362',
  '38.5170° N, 78.4362° W',
  '38.5170n 78.4362w',
  '38.5170 N, -78.4362 W',
  '78.4362 W 38.5170 N',
  `38°31'01.2"N 78°26'10.3"W`,
  '38°31′01.2″N 78°26′10.3″W\ufeff',
  'N 38° 31.020 W 078° 26.172',
  '38 31 01.2, -78 26 10.3',
  'Lat: 38.5170, Long: -78.4362',
  'lng=-78.4362 lat=38.5170',
  'geo:38.5170,-78.4362',
  '\u200e38.5170, \u202a-78.4362\u202c',
])('%j is Big Meadows', (text) => {
  expect(parseCoordinates(text)).toEqual(near({ lat: 38.517, lon: -78.4362 }));
});

test.each([
  ['', 'unreadable'],
  ['Big Meadows', 'unreadable'],
  ['38.5170', 'unreadable'],
  ['38.5, -78.4, 1070', 'unreadable'],
  ['38.5 N, 78.4 N', 'unreadable'],
  ['-38.5 N, 78.4 W', 'unreadable'],
  ['38,5170° N, 78,4362° W', 'unreadable'],
  ['17S 723512 4266234', 'unreadable'],
  ['90.1, -78', 'latitude'],
  ['-121.3, 44.05', 'latitude'],
  ['38, -180.1', 'longitude'],
  ['38 60 N 78 26 W', 'minutes'],
  ['38.5, -78.4 30', 'minutes'],
  ['0, 0', 'zero'],
  ['38.5170, 78.4362', 'east'],
  ['-78.4362, 38.5170', 'east'],
])('%j is refused: %s', (text, fault) => {
  expect(parseCoordinates(text)).toBe(fault);
});

test('east is accepted when it is spelled out', () => {
  expect(parseCoordinates('51.478 N, 0.295 E')).toEqual({ lat: 51.478, lon: 0.295 });
});

function withSeconds(degrees, letters) {
  const seconds = Math.round(Math.abs(degrees) * 360_000) / 100;
  const [whole, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${whole}°${minutes}'${(seconds % 60).toFixed(2)}"${letters[Number(degrees < 0)]}`;
}

test.each([
  ['as the app shows it', formatCoordinates],
  ['with seconds', ({ lat, lon }) => `${withSeconds(lat, 'NS')} ${withSeconds(lon, 'EW')}`],
])('any western point written %s reads back', (_, write) => {
  const points = fc.record({
    lat: fc.integer({ min: -90e6, max: 90e6 }).map((millionths) => millionths / 1e6),
    lon: fc.integer({ min: -180e6, max: -1e3 }).map((millionths) => millionths / 1e6),
  });
  fc.assert(
    fc.property(points, (point) => {
      expect(parseCoordinates(write(point))).toEqual(near(point));
    }),
    { seed: 1017, numRuns: 500 },
  );
});
