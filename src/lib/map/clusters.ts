import Supercluster from 'supercluster';
import { boundsOf, MAX_ZOOM, WORLD_SIZE, type Camera, type Point, type Size } from './camera';

/** In points: wider than a marker, so that markers seldom overlap. */
const CLUSTER_RADIUS = 56;
/** Markers reach past the view's edges, so a short pan uncovers no bare map. */
const OVERSCAN = 1.5;

export interface PlacedSighting extends Point {
  id: string;
  speciesId: number;
}

/** One sighting, or several too close together to tell apart at this zoom. */
export type Spot =
  | (PlacedSighting & { kind: 'sighting'; count: 1 })
  | (Point & { kind: 'cluster'; id: string; clusterId: number; count: number });

export function clusterSightings(sightings: PlacedSighting[]) {
  const index = new Supercluster<PlacedSighting, object>({
    radius: CLUSTER_RADIUS,
    extent: WORLD_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    sightings.map((sighting) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [sighting.lon, sighting.lat] },
      properties: sighting,
    })),
  );

  return {
    spotsIn(camera: Camera, { width, height }: Size): Spot[] {
      const bounds = boundsOf(camera, { width: width * OVERSCAN, height: height * OVERSCAN });
      return index.getClusters(bounds, camera.zoom).map(({ geometry, properties }) => {
        if (!('cluster' in properties)) return { ...properties, kind: 'sighting', count: 1 };
        const [lon, lat] = geometry.coordinates as [number, number];
        const { cluster_id: clusterId, point_count: count } = properties;
        return { kind: 'cluster', id: `cluster-${clusterId}`, clusterId, count, lat, lon };
      });
    },

    /** The zoom at which a cluster comes apart; undefined when its sightings share one spot. */
    zoomToSplit(clusterId: number): number | undefined {
      const zoom = index.getClusterExpansionZoom(clusterId);
      return zoom <= MAX_ZOOM ? zoom : undefined;
    },

    sightingIdsIn: (clusterId: number): string[] =>
      index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.id),
  };
}
