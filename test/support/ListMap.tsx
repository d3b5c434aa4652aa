import { Pressable, Text, View } from 'react-native';

/** A map as a plain list of its markers. Tests tap, drag and pan it by firing events. */
export function ListMap({ camera, markers, onPress, onCameraChange, onLoad }) {
  return (
    <View testID="map" {...{ camera, onTap: onPress, onPan: onCameraChange, onLoad }}>
      {markers.map(({ id, label, lat, lon, onPress: onMarkerPress, onDragEnd }) => (
        <Pressable key={id} testID="marker" onPress={() => onMarkerPress?.()} {...{ onDragEnd }}>
          <Text>{`${label} at ${lat.toFixed(3)}, ${lon.toFixed(3)}`}</Text>
        </Pressable>
      ))}
    </View>
  );
}
