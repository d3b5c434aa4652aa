import { geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import { presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';
import albersStates from 'us-atlas/states-albers-10m.json';

type Atlas = Topology<{ states: GeometryCollection<{ name: string }> }>;

/** In square map units: a bend smaller than this cannot be seen on a phone. */
const SMALLEST_BEND = 3;

/** SVG paths by state name, already projected. */
export function stateOutlines(): Map<string, string | null> {
  const atlas = simplify(presimplify(albersStates as unknown as Atlas), SMALLEST_BEND);
  const toPath = geoPath().digits(0);
  const { features } = feature(atlas, atlas.objects.states);
  return new Map(features.map((state) => [state.properties.name, toPath(state)]));
}
