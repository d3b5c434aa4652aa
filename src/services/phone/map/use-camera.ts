import { useEffect, useRef, useState } from 'react';
import type NativeMap from 'react-native-maps';
import { WORLD_SIZE, type Camera } from '~/lib/map/camera';
import type { MapViewProps } from '../../map';
import { toLatLng, toPoint } from './lat-lng';

const GLIDE_MS = 300;
const ZOOM_TOLERANCE = 0.001;

const toNative = (camera: Camera) => ({
  center: toLatLng(camera),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

/** The map rounds what it is given, so two views less than a point apart are the same. */
function isSameView(one: Camera, other: Camera): boolean {
  const degreesPerPoint = 360 / (WORLD_SIZE * 2 ** one.zoom);
  return (
    Math.abs(one.zoom - other.zoom) < ZOOM_TOLERANCE &&
    Math.hypot(one.lat - other.lat, one.lon - other.lon) < degreesPerPoint
  );
}

/** The props that keep a map and `camera` in step. Neither is told of a move that it made itself. */
export function useCamera(camera: Camera, onCameraChange: MapViewProps['onCameraChange']) {
  const map = useRef<NativeMap>(null);
  const [initialCamera] = useState(() => toNative(camera));
  // Until it is ready, the map drops commands.
  const [ready, setReady] = useState(false);
  /** Where the map is, or is on its way to. */
  const destination = useRef(camera);

  const { lat, lon, zoom } = camera;
  useEffect(() => {
    const wanted = { lat, lon, zoom };
    if (!ready || isSameView(wanted, destination.current)) return;
    destination.current = wanted;
    map.current?.animateCamera(toNative(wanted), { duration: GLIDE_MS });
  }, [ready, lat, lon, zoom]);

  // Not only after a gesture: iOS also centers the map on a marker that is tapped.
  const reportRest = async () => {
    if (!ready) return;
    const expected = destination.current;
    // The event has no zoom. The call rejects if the map has closed meanwhile.
    const native = await map.current?.getCamera().catch(() => undefined);
    if (native?.zoom === undefined || destination.current !== expected) return;
    const rest = { ...toPoint(native.center), zoom: native.zoom };
    if (isSameView(rest, expected)) return;
    destination.current = rest;
    onCameraChange?.(rest);
  };

  return {
    ref: map,
    initialCamera,
    onMapReady: () => setReady(true),
    onRegionChangeComplete: reportRest,
  };
}
