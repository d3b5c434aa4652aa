import { geoContains, geoDistance, geoPath, type GeoProjection } from 'd3-geo';
import { counties, states, type Region } from './atlas';

type Pen = CanvasRenderingContext2D;

const INKS = {
  light: {
    water: '#CFE4EC',
    land: '#EDF0E2',
    state: '#A9B39C',
    county: '#D3D9C4',
    grid: '#E2E6D5',
    label: '#66705C',
  },
  dark: {
    water: '#12262E',
    land: '#222C25',
    state: '#55675A',
    county: '#354338',
    grid: '#2A352D',
    label: '#93A395',
  },
};

const COUNTIES_FROM_ZOOM = 6.5;
/** From here in, no border may be in sight: a grid shows movement, and a caption the place. */
const CLOSE_ZOOM = 11;
const EARTH_RADIUS_M = 6_371_000;

function inView(
  regions: Region[],
  projection: GeoProjection,
  { clientWidth, clientHeight }: Element,
) {
  return regions.filter(({ bounds: [southWest, northEast] }) => {
    const [left, bottom] = projection(southWest) ?? [0, 0];
    const [right, top] = projection(northEast) ?? [0, 0];
    const crossesDateLine = left > right;
    return crossesDateLine || (left < clientWidth && right > 0 && top < clientHeight && bottom > 0);
  });
}

function trace(pen: Pen, projection: GeoProjection, regions: Region[]) {
  pen.beginPath();
  const path = geoPath(projection, pen);
  for (const { shape } of regions) path(shape);
}

/** Names each region that is wide enough on screen to hold its name. */
function drawNames(pen: Pen, projection: GeoProjection, regions: Region[]) {
  for (const { name, center, breadth } of regions) {
    const at = projection(center);
    if (at && pen.measureText(name).width < breadth * projection.scale()) pen.fillText(name, ...at);
  }
}

function drawCloseUp(
  pen: Pen,
  projection: GeoProjection,
  zoom: number,
  regions: Region[],
  gridInk: string,
) {
  const { clientWidth: width, clientHeight: height } = pen.canvas;
  const step = 64 * 2 ** (zoom % 1);
  const groundAt = (x: number) =>
    projection.invert?.([x, height / 2]) ?? ([0, 0] as [number, number]);
  const center = groundAt(width / 2);
  const meters = geoDistance(center, groundAt(width / 2 + step)) * EARTH_RADIUS_M;
  const around = regions.filter(({ shape }) => geoContains(shape, center));

  pen.save();
  pen.fillStyle = gridInk;
  const [originX, originY] = projection.translate();
  for (let x = originX % step; x < width; x += step) pen.fillRect(x, 0, 1, height);
  for (let y = originY % step; y < height; y += step) pen.fillRect(0, y, width, 1);
  pen.restore();

  pen.fillText(around.map(({ name }) => name).join(', '), width / 2, height / 2 + 56);
  pen.fillText(
    `Squares of ${Number(meters.toPrecision(2)).toLocaleString()} m`,
    width / 2,
    height / 2 + 80,
  );
}

/** Paints water, land, state and county lines, and their names. */
export function drawGround(
  canvas: HTMLCanvasElement,
  projection: GeoProjection,
  zoom: number,
  dark: boolean,
) {
  const pen = canvas.getContext('2d');
  if (!pen) return;
  const ink = INKS[dark ? 'dark' : 'light'];
  const shownStates = inView(states(), projection, canvas);
  const shownCounties = zoom >= COUNTIES_FROM_ZOOM ? inView(counties(), projection, canvas) : [];

  pen.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
  pen.fillStyle = ink.water;
  pen.fillRect(0, 0, canvas.clientWidth, canvas.clientHeight);

  trace(pen, projection, shownStates);
  pen.fillStyle = ink.land;
  pen.fill();
  for (const [regions, color] of [
    [shownCounties, ink.county],
    [shownStates, ink.state],
  ] as const) {
    trace(pen, projection, regions);
    pen.strokeStyle = color;
    pen.stroke();
  }

  pen.font = '18px wingseed-latin';
  pen.textAlign = 'center';
  pen.fillStyle = ink.label;
  if (zoom >= CLOSE_ZOOM)
    drawCloseUp(pen, projection, zoom, [...shownCounties, ...shownStates], ink.grid);
  else drawNames(pen, projection, zoom >= COUNTIES_FROM_ZOOM + 1.5 ? shownCounties : shownStates);
}
