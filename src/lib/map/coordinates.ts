import type { Point } from './camera';

export type CoordinateFault = 'unreadable' | 'latitude' | 'longitude' | 'minutes' | 'zero' | 'east';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, then perhaps minutes and seconds. */
const ANGLE = String.raw`[+-]?${NUMBER}(?: ${NUMBER}){0,2}`;
const pair = (half: string, between: string) => new RegExp(`^(${half})${between}(${half})$`);

const LAYOUTS = [
  pair(`${ANGLE} ?[NSEW]`, '[ ,]*'),
  pair(`[NSEW] ?${ANGLE}`, '[ ,]*'),
  pair(`${ANGLE}(?: ?[NSEW])?`, '(?: ?, ?| ?(?=-))'),
  pair(`[+-]?${NUMBER}`, ' '),
];

/** Text direction marks, which come along unseen with text copied from a web page. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Leaves numbers, signs, compass letters and the comma between the two halves. */
function simplify(text: string): string {
  const simple = text
    .toUpperCase()
    .replace(INVISIBLE, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/LAT(ITUDE)?|LO?NG(ITUDE)?|LON|GEO|[°º˚'‘’′"“”″:=()[\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const decimalCommas = /^([+-]?\d+),(\d+)[ ,;]+([+-]?\d+),(\d+)$/;
  return simple.replace(decimalCommas, '$1.$2,$3.$4').replace(/[;/]/, ',');
}

const contradictsItself = (half: string) => half.includes('-') && /[NE]/.test(half);

function readAngle(half: string) {
  const [degrees = 0, minutes = 0, seconds = 0] = (half.match(/[\d.]+/g) ?? []).map(Number);
  const size = degrees + minutes / 60 + seconds / 3600;
  return {
    degrees: /[-SW]/.test(half) ? -size : size,
    // Only the last of degrees, minutes and seconds may have a fraction.
    sound: minutes < 60 && seconds < 60 && !/\.\d+ \d/.test(half),
  };
}

/** 0, 0 is what a receiver reports when it has no fix. */
export const isPlaceholder = ({ lat, lon }: Point): boolean => lat === 0 && lon === 0;

/** Reads coordinates as maps and GPS units write them: decimal, or with minutes and seconds. */
export function parseCoordinates(text: string): Point | CoordinateFault {
  const simple = simplify(text);
  const [, first, second] = LAYOUTS.map((layout) => layout.exec(simple)).find(Boolean) ?? [];
  if (!first || !second || [first, second].some(contradictsItself)) return 'unreadable';

  const longitudeFirst = /[EW]/.test(first) || /^\W*l(on|ng)/i.test(text);
  const [latText, lonText] = longitudeFirst ? [second, first] : [first, second];
  if (/[EW]/.test(latText) || /[NS]/.test(lonText)) return 'unreadable';

  const [lat, lon] = [readAngle(latText), readAngle(lonText)];
  if (!lat.sound || !lon.sound) return 'minutes';
  const point = { lat: lat.degrees, lon: lon.degrees };
  if (Math.abs(point.lat) > 90) return 'latitude';
  if (Math.abs(point.lon) > 180) return 'longitude';
  if (isPlaceholder(point)) return 'zero';
  // A forgotten minus sign would silently put an American tree in Asia.
  if (point.lon > 0 && !/[+E]/.test(lonText)) return 'east';
  return point;
}

export const formatCoordinates = ({ lat, lon }: Point): string =>
  [lat, lon].map((degrees) => degrees.toFixed(5).replace('-', '−')).join(', ');
