import { View } from 'react-native';
import { SpeciesPicker } from '~/components/species/pick-species';
import { Announced } from '~/components/ui/Announced';
import { Chip } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { COMPARE_LIMIT } from '~/lib/compare';
import { addToCompare, removeFromCompare, useCompareSet } from '~/stores/compare';
import { closeSheet } from '~/stores/sheet';

export function ComparePicker() {
  const compared = useCompareSet().data ?? [];
  const filled = t('compare.chosen', { count: compared.length, limit: COMPARE_LIMIT });

  const toggle = async (id: number) => {
    if (compared.includes(id)) return removeFromCompare(id);
    // The reason for a refusal shows on the screen below.
    if (!(await addToCompare([id]))) closeSheet();
  };

  return (
    <SpeciesPicker checkedIds={compared} onPick={toggle}>
      <View className="flex-row items-center gap-2">
        <Announced message={filled} className="flex-1">
          <Text>{filled}</Text>
        </Announced>
        <Chip look="primary" label={t('common.done')} className="min-w-24" onPress={closeSheet} />
      </View>
    </SpeciesPicker>
  );
}
