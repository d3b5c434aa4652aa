import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { PROVIDER_GOOGLE } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '~/lib/map/camera';
import type { MapViewProps } from '../../map';
import { toPoint } from './lat-lng';
import { Markers } from './Markers';
import { useCamera } from './use-camera';

function MountedMap({ camera, markers, onCameraChange, onPress, onLoad }: MapViewProps) {
  const cameraProps = useCamera(camera, onCameraChange);
  return (
    <NativeMap
      {...cameraProps}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => onLoad?.()}
      onPress={({ nativeEvent }) => {
        // A marker's tap bubbles up to here.
        if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
      }}
      // The label of a park or a trailhead takes the tap from the ground under it.
      onPoiClick={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
    >
      <Markers markers={markers} />
    </NativeMap>
  );
}

export function GoogleMap(props: MapViewProps) {
  // Android detaches a covered screen, and the library then empties its list of markers until some
  // time after the screen is back. Removing a marker in between fails, so the map is made anew.
  const detached = !useIsFocused() && Platform.OS === 'android';
  return detached ? null : <MountedMap {...props} />;
}
