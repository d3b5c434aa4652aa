import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useOnline } from '~/components/map/use-tiles';
import { Chip } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { t } from '~/i18n';
import type { Position } from '~/lib/sightings/sighting';
import { useServices } from '~/stores/app';
import { GpsAdvice, PositionStatus } from './PositionStatus';

/** Far enough out to see at a glance that the pin is in the right district. */
const PREVIEW_ZOOM = 9;

export function PositionCard({ position }: { position: Position | null }) {
  const navigation = useNavigation();
  const { MapView } = useServices();
  const online = useOnline();
  const setOnMap = () => navigation.navigate('PlacePin');

  return (
    <Card>
      {position && MapView && online && (
        // Only a picture: a thumb that scrolls the form must not move the pin.
        <Pressable aria-hidden tabIndex={-1} onPress={setOnMap}>
          <View pointerEvents="none" className="h-36">
            <MapView
              camera={{ lat: position.lat, lon: position.lon, zoom: PREVIEW_ZOOM }}
              markers={[
                {
                  id: 'pin',
                  lat: position.lat,
                  lon: position.lon,
                  count: 1,
                  label: t('position.pin'),
                },
              ]}
            />
          </View>
        </Pressable>
      )}
      <View className="gap-2.5 p-3.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <PositionStatus position={position} />
          <Chip look="tinted" label={t('position.setOnMap')} onPress={setOnMap} />
        </View>
        <GpsAdvice position={position} />
      </View>
    </Card>
  );
}
