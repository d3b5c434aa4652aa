import { clamp } from 'es-toolkit';

export interface Point {
  lat: number;
  lon: number;
}

/** A map's center and its zoom, on the scale where the world is 256 points wide at zoom 0. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const WORLD_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
/** Close enough to tell one trail from the next. */
export const TRAIL_ZOOM = 15;

/** The share of the view that fitted points take, leaving the edges to the map's buttons. */
const FITTED_SHARE = 0.62;

const CONTIGUOUS_US: Point[] = [
  { lat: 45, lon: -115 },
  { lat: 30, lon: -77 },
];

// Web Mercator, with both axes running from 0 to 1.
const xOf = (lon: number) => lon / 360 + 0.5;
const yOf = (lat: number) =>
  clamp(0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI), 0, 1);
const lonAt = (x: number) => (x - 0.5) * 360;
const latAt = (y: number) => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;

export const zoomedBy = (camera: Camera, steps: number): Camera => ({
  ...camera,
  zoom: clamp(camera.zoom + steps, MIN_ZOOM, MAX_ZOOM),
});

/** West, south, east and north of a view of this size. */
export function boundsOf(camera: Camera, size: Size): [number, number, number, number] {
  const world = WORLD_SIZE * 2 ** camera.zoom;
  const [x, y] = [xOf(camera.lon), yOf(camera.lat)];
  const [reachX, reachY] = [size.width / world / 2, size.height / world / 2];
  return [lonAt(x - reachX), latAt(y + reachY), lonAt(x + reachX), latAt(y - reachY)];
}

function extentOf(values: number[]) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, span: most - least };
}

/** The view that shows every point, or the whole country when there are none. */
export function cameraFitting(points: Point[], size: Size): Camera {
  const shown = points.length > 0 ? points : CONTIGUOUS_US;
  const x = extentOf(shown.map(({ lon }) => xOf(lon)));
  const y = extentOf(shown.map(({ lat }) => yOf(lat)));
  const world = FITTED_SHARE * Math.min(size.width / x.span, size.height / y.span);
  return {
    lat: latAt(y.middle),
    lon: lonAt(x.middle),
    zoom: clamp(Math.log2(world / WORLD_SIZE), MIN_ZOOM, TRAIL_ZOOM),
  };
}
