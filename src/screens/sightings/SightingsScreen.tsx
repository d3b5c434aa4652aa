import { View } from 'react-native';
import { Header } from '~/components/layout/Header';
import { useColumn } from '~/components/layout/measures';
import { Screen } from '~/components/layout/Screen';
import { OptionList } from '~/components/sheets/OptionList';
import { ListFilterChip, SpeciesFilterChip } from '~/components/sightings/FilterChips';
import { useOpenEditor } from '~/components/sightings/use-open-editor';
import { Chip } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { t } from '~/i18n';
import { SIGHTING_SORTS, type SightingSort } from '~/lib/sightings/sighting';
import { useLists } from '~/stores/lists';
import { openSheet } from '~/stores/sheet';
import { sortSightings, useSightingView } from '~/stores/sightings';
import { SightingList } from './SightingList';

function SortChip({ sort }: { sort: SightingSort }) {
  const name = t(`sightings.sorts.${sort}`);
  const options = SIGHTING_SORTS.map((value) => ({ value, label: t(`sightings.sorts.${value}`) }));
  const choose = () =>
    openSheet({
      title: t('sightings.sortBy'),
      content: <OptionList options={options} chosen={sort} onChoose={sortSightings} />,
    });
  return (
    <Chip
      icon="swap-vertical"
      endIcon="chevron-down"
      label={name}
      aria-label={t('sightings.sortChip', { name })}
      onPress={choose}
    />
  );
}

export function SightingsScreen() {
  const { filter, sort } = useSightingView();
  const { addSighting } = useOpenEditor();
  const openList = useLists().data?.find(({ id }) => id === filter.listId);
  const { margin } = useColumn();

  return (
    <Screen
      header={
        <Header title={t('tabs.Sightings')}>
          <IconButton
            icon="add"
            label={t('sightings.add')}
            onPress={() => addSighting(filter.speciesId, openList?.name)}
          />
        </Header>
      }
    >
      <View className="flex-row flex-wrap gap-2 pb-2.5" style={{ paddingHorizontal: margin }}>
        <ListFilterChip />
        <SortChip sort={sort} />
        {filter.speciesId !== null && <SpeciesFilterChip speciesId={filter.speciesId} />}
      </View>
      <SightingList />
    </Screen>
  );
}
