import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Header } from '~/components/layout/Header';
import { Screen } from '~/components/layout/Screen';
import { Announced } from '~/components/ui/Announced';
import { Badge } from '~/components/ui/Badge';
import { Button, Chip } from '~/components/ui/Button';
import { Callout } from '~/components/ui/Callout';
import { PillTabs } from '~/components/ui/ChoiceStrip';
import { EmptyState, ErrorState } from '~/components/ui/EmptyState';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { COMPARE_LIMIT } from '~/lib/compare';
import { PLANT_PARTS, type PlantPart } from '~/lib/pictures';
import { clearCompare, useCompareSet } from '~/stores/compare';
import { changeSetting, useSettings } from '~/stores/settings';
import { openSheet } from '~/stores/sheet';
import { ComparePicker } from './ComparePicker';
import { SlotGrid } from './SlotGrid';
import { useSlots } from './use-slots';

function Comparison({ speciesIds }: { speciesIds: number[] }) {
  const [part, setPart] = useState<PlantPart>('leaf');
  const withLines = useSettings((settings) => settings.compare_text === 'shown');
  const slots = useSlots(speciesIds, part);

  return (
    <>
      <PillTabs
        label={t('pictures.type')}
        values={PLANT_PARTS}
        labelOf={(type) => t(`pictures.types.${type}`)}
        chosen={part}
        onChoose={setPart}
      />
      <ScrollView className="mt-2.5" contentContainerClassName="gap-2 px-4 pb-4">
        {speciesIds.length >= COMPARE_LIMIT && (
          <Callout
            tone="accent"
            icon="information-circle-outline"
            message={t('compare.full', { limit: COMPARE_LIMIT })}
          />
        )}
        <View className="flex-row flex-wrap justify-between gap-2">
          <Chip
            role="checkbox"
            aria-checked={withLines}
            icon={withLines ? 'checkbox' : 'square-outline'}
            look={withLines ? 'tinted' : 'outlined'}
            label={t('compare.descriptions')}
            onPress={() => changeSetting('compare_text', withLines ? 'hidden' : 'shown')}
          />
          <Chip label={t('compare.clear')} onPress={clearCompare} />
        </View>
        <SlotGrid slots={withLines ? slots : slots.map((slot) => ({ ...slot, lines: '' }))} />
        <Text tone="muted" className="pt-2 text-center">
          {t('compare.hint')}
        </Text>
      </ScrollView>
    </>
  );
}

const add = () => openSheet({ title: t('compare.add'), tall: true, content: <ComparePicker /> });

export function CompareScreen() {
  const { data: speciesIds, error, refetch } = useCompareSet();
  const size = speciesIds?.length ?? 0;
  const filled = t('common.position', { position: size, total: COMPARE_LIMIT });

  return (
    <Screen
      header={
        <Header title={t('tabs.Compare')}>
          {size > 0 && (
            <>
              <Announced message={filled}>
                <Badge label={filled} />
              </Announced>
              <IconButton
                icon="add"
                label={t('compare.add')}
                disabled={size >= COMPARE_LIMIT}
                onPress={add}
              />
            </>
          )}
        </Header>
      }
    >
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : speciesIds?.length === 0 ? (
        <EmptyState icon="grid-outline" title={t('compare.empty')} hint={t('compare.emptyHint')}>
          <Button icon="add" label={t('compare.add')} onPress={add} />
        </EmptyState>
      ) : (
        speciesIds && <Comparison speciesIds={speciesIds} />
      )}
    </Screen>
  );
}
