import { View } from 'react-native';
import { t } from '~/i18n';
import type { Species } from '~/lib/species';
import type { SpeciesRow } from '~/lib/species-rows';
import { useChosenState } from '~/stores/settings';
import { LongList, type LongListProps } from '../layout/LongList';
import { GRID_GAP } from '../layout/measures';
import { Chip } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { CardSlice } from '../ui/Card';
import { EmptyMessage } from '../ui/EmptyState';
import { GroupLabel } from '../ui/Text';
import { FamilyHeader } from './FamilyHeader';
import { SpeciesChoice } from './SpeciesChoice';
import { SpeciesTile, useGalleryGrid } from './SpeciesTile';
import { useStateName } from './StateChip';

interface Actions {
  onChoose: (species: Species) => void;
  onShowAllStates?: () => void;
  /** Makes the rows check boxes, with these species checked. */
  checkedIds?: number[];
}

function TileRow({ species, onChoose }: Actions & { species: Species[] }) {
  const { cellWidth } = useGalleryGrid();
  return (
    <View className="flex-row" style={{ gap: GRID_GAP, paddingBottom: GRID_GAP }}>
      {species.map((one, column) => (
        // Keyed by column, so that a recycled row keeps its views.
        <SpeciesTile key={column} species={one} width={cellWidth} onPress={onChoose} />
      ))}
    </View>
  );
}

function HiddenByState({ count, onShow }: { count: number; onShow?: () => void }) {
  const state = useStateName(useChosenState());
  return (
    <Callout tone="accent" icon="location-outline" message={t('search.hidden', { count, state })}>
      <Chip label={t('search.showAllStates')} onPress={onShow} />
    </Callout>
  );
}

function Row({ row, onChoose, onShowAllStates, checkedIds }: Actions & { row: SpeciesRow }) {
  switch (row.kind) {
    case 'tiles':
      return <TileRow species={row.species} onChoose={onChoose} />;
    case 'species':
      return (
        <CardSlice first={row.first} last={row.last}>
          <SpeciesChoice
            species={row.species}
            via={row.via}
            checked={checkedIds?.includes(row.species.id)}
            onPress={onChoose}
          />
        </CardSlice>
      );
    case 'family':
      return <FamilyHeader {...row} />;
    case 'letter':
      return <GroupLabel className="py-2">{row.letter}</GroupLabel>;
    case 'frequency':
      return <GroupLabel className="py-2">{t(`species.frequency.${row.frequency}`)}</GroupLabel>;
    case 'byOtherName':
    case 'nearMisses':
      return <GroupLabel className="py-2">{t(`search.${row.kind}`)}</GroupLabel>;
    case 'hidden':
      return <HiddenByState count={row.count} onShow={onShowAllStates} />;
    case 'nothing':
      return (
        <EmptyMessage icon="search" title={t('search.nothing')} hint={t('search.nothingHint')} />
      );
  }
}

const ROW_HEIGHT = 82;
const TILE_ROW_HEIGHT = 280;

const kindOf = (row: SpeciesRow) => row.kind;

export function SpeciesList({
  onChoose,
  onShowAllStates,
  checkedIds,
  ...list
}: Actions & Omit<LongListProps<SpeciesRow>, 'renderItem'>) {
  return (
    <LongList
      testID="species-list"
      getItemType={kindOf}
      estimatedItemSize={
        list.data.slice(0, 2).some(({ kind }) => kind === 'tiles') ? TILE_ROW_HEIGHT : ROW_HEIGHT
      }
      renderItem={({ item }) => (
        <Row
          row={item}
          checkedIds={checkedIds}
          onChoose={onChoose}
          onShowAllStates={onShowAllStates}
        />
      )}
      {...list}
    />
  );
}
