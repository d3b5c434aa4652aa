import { useNavigation } from '@react-navigation/native';
import { t } from '~/i18n';
import { useLists } from '~/stores/lists';
import { closeSheet, openSheet } from '~/stores/sheet';
import { filterSightings, useSightingView } from '~/stores/sightings';
import { OptionList } from '../sheets/OptionList';
import { useNameOf } from '../species/Names';
import { Button, Chip } from '../ui/Button';
import { RemovableChip } from '../ui/RemovableChip';

export function ListFilterChip() {
  const navigation = useNavigation();
  const lists = useLists().data ?? [];
  const listId = useSightingView((view) => view.filter.listId);
  const name = lists.find(({ id }) => id === listId)?.name ?? t('lists.all');

  const manage = () => {
    closeSheet();
    navigation.navigate('Lists');
  };
  const choose = () =>
    openSheet({
      title: t('lists.choose'),
      content: (
        <>
          <OptionList
            options={[
              { value: null, label: t('lists.all') },
              ...lists.map((list) => ({
                value: list.id,
                label: list.name,
                detail: t('sightings.count', { count: list.count }),
              })),
            ]}
            chosen={listId}
            onChoose={(id) => filterSightings({ listId: id })}
          />
          <Button look="tinted" icon="create-outline" label={t('lists.manage')} onPress={manage} />
        </>
      ),
    });

  return (
    <Chip
      look={listId ? 'tinted' : 'outlined'}
      icon="albums-outline"
      endIcon="chevron-down"
      label={name}
      aria-label={t('lists.chip', { name })}
      onPress={choose}
    />
  );
}

export function SpeciesFilterChip({ speciesId }: { speciesId: number }) {
  const nameOf = useNameOf();
  return (
    <RemovableChip
      label={nameOf(speciesId)}
      onRemove={() => filterSightings({ speciesId: null })}
    />
  );
}
