import { View } from 'react-native';
import { formatCount, t } from '~/i18n';
import { Announced } from '../ui/Announced';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The key's pinned count, beside the way to the species themselves. */
export function MatchCounter({ count, onShow }: { count: number; onShow: () => void }) {
  const number = formatCount(count);
  const words = t('key.match', { count });
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Announced message={`${number} ${words}`} className="grow-[4] basis-24">
        <Text testID="match-count">
          <Text face="strong" size="heading">
            {number}
          </Text>{' '}
          {words}
        </Text>
      </Announced>
      <Button label={t('key.showResults')} className="grow" onPress={onShow} />
    </View>
  );
}
