import { View } from 'react-native';
import { ListFilterChip, SpeciesFilterChip } from '~/components/sightings/FilterChips';
import { SpeciesPicker } from '~/components/species/pick-species';
import { Chip } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { t } from '~/i18n';
import { openSheet } from '~/stores/sheet';
import { filterSightings, useLoggedSpecies, useSightingView } from '~/stores/sightings';

function LoggedSpeciesPicker() {
  const logged = useLoggedSpecies().data;
  if (!logged) return null;
  if (logged.length === 0)
    return (
      <EmptyState
        icon="journal-outline"
        title={t('sightings.empty')}
        hint={t('sightings.emptyHint')}
      />
    );
  return (
    <SpeciesPicker
      among={new Set(logged.map(({ id }) => id))}
      onPick={(speciesId) => filterSightings({ speciesId })}
    />
  );
}

const chooseSpecies = () =>
  openSheet({ title: t('editor.chooseSpecies'), tall: true, content: <LoggedSpeciesPicker /> });

export function MapFilters() {
  const speciesId = useSightingView((view) => view.filter.speciesId);
  return (
    <View pointerEvents="box-none" className="flex-row flex-wrap gap-2">
      <ListFilterChip />
      {speciesId === null ? (
        <Chip
          icon="leaf-outline"
          endIcon="chevron-down"
          label={t('map.allSpecies')}
          onPress={chooseSpecies}
        />
      ) : (
        <SpeciesFilterChip speciesId={speciesId} />
      )}
    </View>
  );
}
