import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { boundsOf, cameraFitting, MAX_ZOOM, TRAIL_ZOOM } from '~/lib/map/camera';
import { clusterSightings } from '~/lib/map/clusters';

const SMALL_PHONE = { width: 320, height: 400 };
const SIZES = fc.constantFrom(
  SMALL_PHONE,
  { width: 390, height: 650 },
  { width: 1180, height: 700 },
);

const between = (min, max) => fc.nat(1e6).map((share) => min + ((max - min) * share) / 1e6);

/** Sightings around one place: on the very same spot, steps apart, or counties apart. */
const GROVE = fc
  .tuple(
    between(26, 48),
    between(-123, -68),
    fc.constantFrom(0, 1e-4, 1e-3, 0.05, 1),
    fc.array(fc.tuple(between(-1, 1), between(-1, 1)), { minLength: 1, maxLength: 15 }),
  )
  .map(([lat, lon, spread, offsets]) =>
    offsets.map(([north, east]) => ({ lat: lat + north * spread, lon: lon + east * spread })),
  );

const LOGS = fc
  .array(GROVE, { minLength: 1, maxLength: 6 })
  .map((groves) =>
    groves.flat().map((point, index) => ({ ...point, id: `${index}`, speciesId: 1 })),
  );

const forAnyLog = (check) =>
  fc.assert(fc.property(LOGS, SIZES, check), { seed: 1017, numRuns: 200 });

function outOfView(points, camera, size) {
  const [west, south, east, north] = boundsOf(camera, size);
  return points.filter(({ lat, lon }) => !(lon > west && lon < east && lat > south && lat < north));
}

test('the fitted view shows every sighting, and its markers count each once', () => {
  forAnyLog((sightings, size) => {
    const camera = cameraFitting(sightings, size);
    expect(outOfView(sightings, camera, size)).toEqual([]);
    const spots = clusterSightings(sightings).spotsIn(camera, size);
    expect(sumBy(spots, ({ count }) => count)).toBe(sightings.length);
  });
});

test('every sighting can be reached by tapping markers', () => {
  forAnyLog((sightings, size) => {
    const clusters = clusterSightings(sightings);
    const [tapped, reached] = [new Set(), new Set()];

    function tapEverythingIn(camera) {
      for (const spot of clusters.spotsIn(camera, size)) {
        if (spot.kind === 'sighting') reached.add(spot.id);
        if (spot.kind === 'sighting' || tapped.has(spot.id)) continue;
        tapped.add(spot.id);
        const zoom = clusters.zoomToSplit(spot.clusterId);
        if (zoom === undefined) {
          for (const id of clusters.sightingIdsIn(spot.clusterId)) reached.add(id);
        } else {
          expect(zoom).toBeGreaterThan(camera.zoom);
          tapEverythingIn({ ...spot, zoom });
        }
      }
    }
    tapEverythingIn(cameraFitting(sightings, size));
    expect(reached.size).toBe(sightings.length);
  });
});

test('sightings on one spot never hide one another, even at the closest zoom', () => {
  const spot = { lat: 38.517, lon: -78.4362 };
  const clusters = clusterSightings(['a', 'b'].map((id) => ({ ...spot, id, speciesId: 1 })));
  expect(clusters.spotsIn({ ...spot, zoom: MAX_ZOOM }, SMALL_PHONE)).toMatchObject([{ count: 2 }]);
});

test('a lone sighting is centered, close enough to tell trails apart', () => {
  expect(cameraFitting([{ lat: 44.05, lon: -121.3 }], SMALL_PHONE)).toEqual({
    lat: expect.closeTo(44.05, 6),
    lon: expect.closeTo(-121.3, 6),
    zoom: TRAIL_ZOOM,
  });
});

test('with no sightings the view holds the corners of the country', () => {
  const corners = [
    { lat: 48.4, lon: -124.7 },
    { lat: 44.8, lon: -66.9 },
    { lat: 24.5, lon: -81.8 },
  ];
  expect(outOfView(corners, cameraFitting([], SMALL_PHONE), SMALL_PHONE)).toEqual([]);
});
