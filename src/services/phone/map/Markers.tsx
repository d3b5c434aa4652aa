import { intersection, isEqual, union } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { anchorOf, MarkerArt } from '~/components/map/MarkerArt';
import { useTheme } from '~/theme/ThemeProvider';
import type { MapMarker } from '../../map';
import { toLatLng, toPoint } from './lat-lng';

/** Time for art that has been laid out to be painted too. */
const PAINT_MS = 500;

/** The map shows a snapshot of the art. Taking one each frame is slow, so that soon stops. */
function ArtMarker({ marker }: { marker: MapMarker }) {
  const [stage, setStage] = useState<'new' | 'laidOut' | 'painted'>('new');
  useEffect(() => {
    if (stage !== 'laidOut') return;
    const painting = setTimeout(() => setStage('painted'), PAINT_MS);
    return () => clearTimeout(painting);
  }, [stage]);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker)}
      anchor={anchorOf(marker)}
      tracksViewChanges={stage !== 'painted'}
      draggable={marker.onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => marker.onDragEnd?.(toPoint(nativeEvent.coordinate))}
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the snapshot by the first native child, so this one must not be flattened. */}
      <View collapsable={false} onLayout={() => setStage('laidOut')}>
        <MarkerArt marker={marker} />
      </View>
    </Marker>
  );
}

/**
 * The keys, with newcomers always last. On Android, a marker inserted before another overwrites it
 * in the library's list, after which the wrong markers are removed.
 */
function useArrivalOrder(keys: string[]): string[] {
  const [previous, setPrevious] = useState(keys);
  const order = union(intersection(previous, keys), keys);
  if (!isEqual(order, previous)) setPrevious(order);
  return order;
}

export function Markers({ markers }: { markers: MapMarker[] }) {
  const { em } = useTheme();
  const scheme = useColorScheme();
  // A marker whose look changes becomes a new marker, and so gets a new snapshot.
  const lookOf = ({ id, count, selected = false }: MapMarker) =>
    [id, count, selected, em, scheme].join();
  const byLook = new Map(markers.map((marker) => [lookOf(marker), marker]));

  return useArrivalOrder([...byLook.keys()]).map((look) => (
    <ArtMarker key={look} marker={byLook.get(look)!} />
  ));
}
