import { useState } from 'react';
import { View } from 'react-native';
import { Header } from '~/components/layout/Header';
import { Measured } from '~/components/layout/Measured';
import { Screen } from '~/components/layout/Screen';
import { MapNote, MapPanel } from '~/components/map/MapPanel';
import { Button, Chip } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { t } from '~/i18n';
import { cameraFitting, type Camera, type Point } from '~/lib/map/camera';
import { pinnedAt } from '~/lib/sightings/sighting';
import { useEditor } from '~/stores/editor/state';
import { askCoordinates } from './ask-coordinates';
import { PositionStatus } from './PositionStatus';
import { usePinExit } from './use-pin-exit';

/** A pin placed here reaches the sighting only through Done. The map's own center never does. */
export function PlacePinScreen() {
  const stored = useEditor((editor) => editor.draft?.fields.position ?? null);
  const gps = useEditor((editor) => editor.gps);
  const [pin, setPin] = useState<Point>();
  /** Until the user moves the map, it follows the position. */
  const [moved, setMoved] = useState<Camera>();
  const { tryGps, finish } = usePinExit(stored, pin !== undefined);
  const shown = pin ? pinnedAt(pin) : stored;
  const gpsTrouble = !pin && gps !== 'idle' && gps !== 'searching';

  const goTo = (point?: Point) => {
    setPin(point);
    setMoved(undefined);
  };
  const askGps = () => {
    goTo(undefined);
    tryGps();
  };

  return (
    <Screen
      header={<Header title={t('position.setOnMap')} exit="close" />}
      dock={
        <>
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <PositionStatus position={shown} />
            </View>
            {shown && (
              <IconButton
                icon="trash-outline"
                label={t('position.remove')}
                onPress={() => finish(null)}
              />
            )}
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Chip
              label={t('position.type')}
              className="grow"
              onPress={() => askCoordinates(goTo)}
            />
            <Chip
              label={gpsTrouble ? t('position.retryGps') : t('position.useGps')}
              className="grow"
              onPress={askGps}
            />
            <Button
              label={t('common.done')}
              className="grow basis-24"
              onPress={() => finish(pin && pinnedAt(pin))}
            />
          </View>
        </>
      }
    >
      <Measured>
        {(size) => {
          const camera = moved ?? cameraFitting(shown ? [shown] : [], size);
          const place = (point: Point) => {
            setMoved(camera);
            setPin(point);
          };
          return (
            <MapPanel
              camera={camera}
              onCameraChange={setMoved}
              onPress={place}
              markers={
                shown
                  ? [
                      {
                        id: 'pin',
                        lat: shown.lat,
                        lon: shown.lon,
                        count: 1,
                        label: t('position.pin'),
                        onDragEnd: place,
                      },
                    ]
                  : []
              }
              bottom={
                gpsTrouble ? (
                  <MapNote text={t(`position.status.${gps}`)} />
                ) : (
                  !pin && <MapNote text={t('position.placeHint')} />
                )
              }
            />
          );
        }}
      </Measured>
    </Screen>
  );
}
