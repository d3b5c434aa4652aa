import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '~/i18n';
import { MAX_ZOOM, MIN_ZOOM, TRAIL_ZOOM, zoomedBy, type Camera } from '~/lib/map/camera';
import { findFix } from '~/services/location';
import type { MapViewProps } from '~/services/map';
import { useServices } from '~/stores/app';
import { notify } from '~/stores/notices';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useTiles } from './use-tiles';

interface Props extends Omit<MapViewProps, 'onLoad'> {
  onCameraChange: (camera: Camera) => void;
  /** What floats over the map's top edge, below its zoom buttons, and over its bottom edge. */
  top?: ReactNode;
  extraButton?: ReactNode;
  bottom?: ReactNode;
}

function LocateButton({ camera, onCameraChange }: Pick<Props, 'camera' | 'onCameraChange'>) {
  const { location } = useServices();
  const [searching, setSearching] = useState(false);

  const locate = async () => {
    setSearching(true);
    // Gives up when the search turns slow: a map that jumped a minute later would only confuse.
    const result = await new Promise<Awaited<ReturnType<typeof findFix>>>((resolve) => {
      void findFix(location, () => resolve('failed')).then(resolve);
    });
    setSearching(false);
    if (typeof result === 'string') notify(t(`position.status.${result}`));
    else
      onCameraChange({ lat: result.lat, lon: result.lon, zoom: Math.max(camera.zoom, TRAIL_ZOOM) });
  };

  return <IconButton icon="locate" label={t('map.locate')} disabled={searching} onPress={locate} />;
}

/** A line of text over the map, which taps pass through. */
export function MapNote({ text }: { text: string }) {
  return (
    <Card pointerEvents="none" className="max-w-full px-3 py-1.5">
      <Text className="text-center">{text}</Text>
    </Card>
  );
}

/** A map with its buttons, and the banner that shows when it has no tiles. */
export function MapPanel({ top, extraButton, bottom, ...map }: Props) {
  const { MapView } = useServices();
  const tiles = useTiles();
  const { camera, onCameraChange } = map;

  return (
    <View className="flex-1 overflow-hidden bg-line">
      {MapView && <MapView {...map} onLoad={tiles.onLoad} />}
      <View pointerEvents="box-none" className="absolute inset-0 gap-2 px-4 py-3">
        {top}
        {tiles.missing && (
          <Callout tone="warning" icon="cloud-offline-outline" message={t('map.offline')} />
        )}
        <View
          pointerEvents="box-none"
          className="min-h-11 flex-1 flex-wrap-reverse content-start gap-2"
        >
          {MapView && (
            <>
              <IconButton
                icon="add"
                label={t('map.zoomIn')}
                disabled={camera.zoom >= MAX_ZOOM}
                onPress={() => onCameraChange(zoomedBy(camera, 1))}
              />
              <IconButton
                icon="remove"
                label={t('map.zoomOut')}
                disabled={camera.zoom <= MIN_ZOOM}
                onPress={() => onCameraChange(zoomedBy(camera, -1))}
              />
              <LocateButton camera={camera} onCameraChange={onCameraChange} />
              {extraButton}
            </>
          )}
        </View>
        {/* The margin keeps Google's logo in sight, as its terms ask. */}
        <View
          pointerEvents="box-none"
          className="mb-6 w-full max-w-xl shrink items-center gap-2 self-center"
        >
          {bottom}
        </View>
      </View>
    </View>
  );
}
