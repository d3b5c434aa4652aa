import { geoArea, geoBounds, geoCentroid } from 'd3-geo';
import { once } from 'es-toolkit';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import usAtlas from 'us-atlas/counties-10m.json';

type Layer = 'states' | 'counties';

const atlas = usAtlas as unknown as Topology<Record<Layer, GeometryCollection<{ name: string }>>>;

const regionsOf = (layer: Layer) =>
  feature(atlas, atlas.objects[layer]).features.map((shape) => ({
    shape,
    name: shape.properties.name,
    center: geoCentroid(shape),
    bounds: geoBounds(shape),
    /** The side of a square of the same area, in radians. */
    breadth: Math.sqrt(geoArea(shape)),
  }));

export type Region = ReturnType<typeof regionsOf>[number];

export const states = once(() => regionsOf('states'));
export const counties = once(() => regionsOf('counties'));
