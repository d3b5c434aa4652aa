import { impactAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SightingSummary } from '~/components/sightings/SightingSummary';
import { Icon } from '~/components/ui/Icon';
import { Tappable } from '~/components/ui/Tappable';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import type { Sighting } from '~/lib/sightings/sighting';
import { changeSetting } from '~/stores/settings';
import { removeSighting } from '~/stores/sightings';

const NUDGE_OPENS_MS = 700;
const NUDGE_CLOSES_MS = 1700;

interface Props {
  sighting: Sighting;
  /** Slides the row open for a moment, to show that it can be swiped. */
  nudge: boolean;
  onOpen: (id: string) => void;
}

export function SightingRow({ sighting, nudge, onOpen }: Props) {
  const row = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string>();
  const swiped = swipedId === sighting.id;

  // A recycled row must not arrive already swiped open.
  useEffect(() => {
    row.current?.reset();
  }, [sighting.id]);

  useEffect(() => {
    if (!nudge) return;
    const done = () => changeSetting('swipe_hint', 'shown');
    if (swiped) return done();
    const steps = [
      setTimeout(() => row.current?.openRight(), NUDGE_OPENS_MS),
      setTimeout(() => {
        row.current?.close();
        done();
      }, NUDGE_CLOSES_MS),
    ];
    return () => steps.forEach(clearTimeout);
  }, [nudge, swiped]);

  const remove = () => {
    void impactAsync();
    setSwipedId(undefined);
    row.current?.close();
    void removeSighting(sighting.id);
  };

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedId(sighting.id)}
      onSwipeableClose={() => setSwipedId(undefined)}
      renderRightActions={() => (
        <Tappable
          aria-hidden={!swiped}
          tabIndex={swiped ? 0 : -1}
          className="items-center justify-center gap-1 bg-danger px-5"
          onPress={remove}
        >
          <Icon name="trash-outline" tone="on-accent" size={26} />
          <Text face="strong" tone="on-accent">
            {t('common.delete')}
          </Text>
        </Tappable>
      )}
    >
      <View className="bg-card">
        <Tappable
          testID="sighting"
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={remove}
          onPress={() => swiped || onOpen(sighting.id)}
        >
          <SightingSummary sighting={sighting} />
        </Tappable>
      </View>
    </Swipeable>
  );
}
