import { View } from 'react-native';
import { useOpenEditor } from '~/components/sightings/use-open-editor';
import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { COMPARE_LIMIT } from '~/lib/compare';
import { useOpenTab } from '~/navigation/use-open-tab';
import { addToCompare, useCompareSet } from '~/stores/compare';
import { notify } from '~/stores/notices';

export function SpeciesActions({ speciesId }: { speciesId: number }) {
  const openTab = useOpenTab();
  const { addSighting } = useOpenEditor();
  const compared = useCompareSet().data ?? [];
  const included = compared.includes(speciesId);
  const noRoom = !included && compared.length >= COMPARE_LIMIT;

  const compare = async () => {
    if (included) openTab('Compare');
    else if (await addToCompare([speciesId])) notify(t('compare.added'));
  };

  return (
    <>
      {noRoom && (
        <Text tone="muted" className="text-center">
          {t('compare.full', { limit: COMPARE_LIMIT })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon="add"
          label={t('species.addSighting')}
          className="grow"
          onPress={() => addSighting(speciesId)}
        />
        <Button
          look="tinted"
          label={included ? t('species.inCompare') : t('species.addToCompare')}
          className="grow"
          disabled={noRoom}
          onPress={compare}
        />
      </View>
    </>
  );
}
