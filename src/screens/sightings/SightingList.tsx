import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { wordingOf } from '~/components/key/wording';
import { LongList } from '~/components/layout/LongList';
import { useOpenEditor } from '~/components/sightings/use-open-editor';
import { Announced } from '~/components/ui/Announced';
import { Button } from '~/components/ui/Button';
import { CardSlice } from '~/components/ui/Card';
import { EmptyState, ErrorState } from '~/components/ui/EmptyState';
import { GroupLabel, Heading } from '~/components/ui/Text';
import { t } from '~/i18n';
import { useOpenTab } from '~/navigation/use-open-tab';
import { useCatalogue } from '~/stores/app';
import { useSettings } from '~/stores/settings';
import { filterSightings, NO_FILTER, useSightings, useSightingView } from '~/stores/sightings';
import { SightingRow } from './SightingRow';

/** Rows read at first. The number doubles each time the end comes near. */
const FIRST_ROWS = 60;

function NoSightings({ filtered }: { filtered: boolean }) {
  const openTab = useOpenTab();
  return filtered ? (
    <EmptyState icon="funnel-outline" title={t('sightings.noneMatch')}>
      <Button label={t('sightings.showAll')} onPress={() => filterSightings(NO_FILTER)} />
    </EmptyState>
  ) : (
    <EmptyState icon="journal-outline" title={t('sightings.empty')} hint={t('sightings.emptyHint')}>
      <Button label={t('common.openGuide')} onPress={() => openTab('Guide')} />
    </EmptyState>
  );
}

export function SightingList() {
  const { filter, sort } = useSightingView();
  const subject = `${sort} ${filter.listId} ${filter.speciesId}`;
  const [reach, setReach] = useState({ subject, rows: FIRST_ROWS });
  const focused = useIsFocused();
  const { data, error, refetch } = useSightings(
    reach.subject === subject ? reach.rows : FIRST_ROWS,
    focused,
  );
  const nudge = useSettings((settings) => settings.swipe_hint === 'due') && focused;
  const { species } = useCatalogue();
  const { editSighting } = useOpenEditor();

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return null;
  const { sightings, total } = data;
  if (total === 0)
    return <NoSightings filtered={filter.listId !== null || filter.speciesId !== null} />;

  const groupAt = (index: number) =>
    data.sort === 'group' ? species.get(sightings[index]?.speciesId ?? NaN)?.group : undefined;
  const count = t('sightings.count', { count: total });
  return (
    <LongList
      testID="sighting-list"
      data={sightings}
      subject={subject}
      onEndReachedThreshold={2}
      onEndReached={() =>
        sightings.length < total && setReach({ subject, rows: sightings.length * 2 })
      }
      ListHeaderComponent={
        <Announced testID={`sorted-by-${data.sort}`} message={count}>
          <GroupLabel className="pb-2">{count}</GroupLabel>
        </Announced>
      }
      renderItem={({ item, index }) => {
        const group = groupAt(index);
        const opensGroup = index === 0 || group !== groupAt(index - 1);
        return (
          <>
            {opensGroup && group && (
              <Heading className="px-1 pb-1.5">{wordingOf('group').answers[group]}</Heading>
            )}
            <CardSlice
              first={opensGroup}
              last={index === total - 1 || group !== groupAt(index + 1)}
            >
              <SightingRow sighting={item} nudge={nudge && index === 0} onOpen={editSighting} />
            </CardSlice>
          </>
        );
      }}
    />
  );
}
