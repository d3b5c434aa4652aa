import { View } from 'react-native';
import { t } from '~/i18n';
import type { Family } from '~/lib/species';
import { flipFamily } from '~/stores/guide';
import { useNameOrder } from '~/stores/settings';
import { Badge } from '../ui/Badge';
import { CardSlice } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { inOrder, Names } from './Names';

export function FamilyHeader({
  family,
  count,
  open,
}: {
  family: Family;
  count: number;
  open: boolean;
}) {
  const order = useNameOrder();
  return (
    <CardSlice first last={!open || count === 0}>
      <Tappable
        testID="family"
        aria-expanded={open}
        aria-label={[...inOrder(family, order), t('species.count', { count })].join(', ')}
        className="flex-row flex-wrap items-center gap-x-2 px-3.5 py-2.5"
        onPress={() => flipFamily(family.latin)}
      >
        <View className="max-w-full grow">
          <Names of={family} rank="family" />
        </View>
        <View className="ml-auto flex-row items-center gap-2">
          <Badge label={String(count)} />
          <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </View>
      </Tappable>
      {open && <Text className="px-3.5 pb-3">{family.knowBy}</Text>}
    </CardSlice>
  );
}
