import { geoMercator } from 'd3-geo';
import { select } from 'd3-selection';
import { zoom as zoomBehavior, ZoomTransform, type D3ZoomEvent } from 'd3-zoom';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useColorScheme } from 'react-native';
import { Measured } from '~/components/layout/Measured';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  WORLD_SIZE,
  type Camera,
  type Point,
  type Size,
} from '~/lib/map/camera';
import type { MapViewProps } from '~/services/map';
import { drawGround } from './draw-ground';
import { OutlineMarker } from './OutlineMarker';

type ZoomEvent = D3ZoomEvent<HTMLCanvasElement, unknown>;

const projectionOf = ({ k, x, y }: ZoomTransform) =>
  geoMercator()
    .scale((k * WORLD_SIZE) / (2 * Math.PI))
    .translate([x, y])
    .precision(0);

function transformOf({ lat, lon, zoom }: Camera, { width, height }: Size): ZoomTransform {
  const [x, y] = projectionOf(new ZoomTransform(2 ** zoom, 0, 0))([lon, lat]) ?? [0, 0];
  return new ZoomTransform(2 ** zoom, width / 2 - x, height / 2 - y);
}

function pointAt(transform: ZoomTransform, pixel: [number, number]): Point {
  const [lon, lat] = projectionOf(transform).invert?.(pixel) ?? [0, 0];
  return { lat, lon };
}

function SizedMap({
  camera,
  markers,
  size,
  onCameraChange,
  onPress,
  onLoad,
}: MapViewProps & { size: Size }) {
  const { lat, lon, zoom } = camera;
  const { width, height } = size;
  const dark = useColorScheme() === 'dark';
  const canvas = useRef<HTMLCanvasElement>(null);
  const [transform, setTransform] = useState(() => transformOf(camera, size));

  const rest = useEffectEvent(({ transform: at, sourceEvent }: ZoomEvent) => {
    if (sourceEvent)
      onCameraChange?.({ ...pointAt(at, [width / 2, height / 2]), zoom: Math.log2(at.k) });
  });
  useLayoutEffect(() => {
    if (!canvas.current) return;
    const gestures = zoomBehavior<HTMLCanvasElement, unknown>()
      .scaleExtent([2 ** MIN_ZOOM, 2 ** MAX_ZOOM])
      .clickDistance(4)
      .on('zoom', (event: ZoomEvent) => setTransform(event.transform))
      .on('end', (event: ZoomEvent) => rest(event));
    select(canvas.current)
      .call(gestures)
      .on('dblclick.zoom', null)
      .call(gestures.transform, transformOf({ lat, lon, zoom }, { width, height }));
  }, [lat, lon, zoom, width, height]);

  useLayoutEffect(() => {
    const inView = projectionOf(transform).clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);
    if (canvas.current) drawGround(canvas.current, inView, Math.log2(transform.k), dark);
  }, [transform, width, height, dark]);

  const loaded = useEffectEvent(() => onLoad?.());
  useEffect(() => loaded(), []);

  const project = projectionOf(transform);
  return (
    <div className="absolute inset-0 overflow-clip">
      <canvas
        ref={canvas}
        data-testid="map"
        width={width * devicePixelRatio}
        height={height * devicePixelRatio}
        style={size}
        onClick={({ nativeEvent }) =>
          onPress?.(pointAt(transform, [nativeEvent.offsetX, nativeEvent.offsetY]))
        }
      />
      {markers.map((marker) => (
        <OutlineMarker
          key={marker.id}
          marker={marker}
          at={project([marker.lon, marker.lat]) ?? [0, 0]}
          onDrop={(pixel) => marker.onDragEnd?.(pointAt(transform, pixel))}
        />
      ))}
    </div>
  );
}

/** A map with no tiles: state outlines that pan and zoom, under the app's own markers. */
export function OutlineMap(props: MapViewProps) {
  return <Measured>{(size) => <SizedMap {...props} size={size} />}</Measured>;
}
