import { impactAsync } from 'expo-haptics';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useNameOf } from '~/components/species/Names';
import { WholePicture } from '~/components/species/Picture';
import { Badge } from '~/components/ui/Badge';
import { Icon } from '~/components/ui/Icon';
import { Tappable } from '~/components/ui/Tappable';
import { t } from '~/i18n';
import { removeFromCompare } from '~/stores/compare';
import type { Slot } from './use-slots';

const HOLD_MS = 500;
/** A little taller than wide, so that a square drawing clears its label. */
const SHAPE = 0.88;

interface Props {
  slot: Slot;
  /** Ties the picture to a caption that stands apart from it. */
  number?: number;
  onOpen: () => void;
}

export function SlotPicture({ slot: { speciesId, picture, loading }, number, onOpen }: Props) {
  const name = useNameOf()(speciesId);
  const noPhoto = !loading && picture?.kind !== 'photo';
  const remove = () => {
    void impactAsync();
    void removeFromCompare(speciesId);
  };

  return (
    <GestureDetector
      gesture={Gesture.LongPress().minDuration(HOLD_MS).runOnJS(true).onStart(remove)}
      touchAction="pan-y"
    >
      <View collapsable={false}>
        <Tappable
          testID="slot"
          aria-label={noPhoto ? `${name}, ${t('compare.noPhoto')}` : name}
          accessibilityActions={[{ name: 'remove', label: t('compare.remove') }]}
          onAccessibilityAction={remove}
          onPress={onOpen}
          className="items-center justify-center bg-paper"
          style={{ aspectRatio: SHAPE }}
        >
          {picture && (
            <View className={`absolute inset-x-0 bottom-0 ${noPhoto ? 'top-7' : 'top-0 bg-card'}`}>
              <WholePicture picture={picture} />
            </View>
          )}
          {noPhoto && !picture && <Icon name="image-outline" tone="on-paper" size={40} />}
          {noPhoto && (
            <Badge
              tone="on-paper"
              label={t('compare.noPhoto')}
              className="absolute left-1.5 top-1.5"
            />
          )}
          {number !== undefined && (
            <Badge label={String(number)} className="absolute bottom-1.5 right-1.5" />
          )}
        </Tappable>
      </View>
    </GestureDetector>
  );
}
