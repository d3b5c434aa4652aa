import { Header } from '~/components/layout/Header';
import { Screen } from '~/components/layout/Screen';
import { ScrollBody } from '~/components/layout/ScrollBody';
import { askListName } from '~/components/sightings/ask-list-name';
import { Button } from '~/components/ui/Button';
import { RowCard } from '~/components/ui/Card';
import { EmptyState, ErrorState } from '~/components/ui/EmptyState';
import { t } from '~/i18n';
import { addList, useLists } from '~/stores/lists';
import { ListRow } from './ListRow';

function Lists() {
  const { data: lists, error, refetch } = useLists();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!lists) return null;
  if (lists.length === 0)
    return (
      <EmptyState icon="albums-outline" title={t('lists.empty')} hint={t('lists.emptyHint')} />
    );
  return (
    <ScrollBody>
      <RowCard>
        {lists.map((list) => (
          <ListRow key={list.id} list={list} />
        ))}
      </RowCard>
    </ScrollBody>
  );
}

export function ListsScreen() {
  return (
    <Screen
      header={<Header title={t('lists.title')} exit="back" />}
      dock={<Button icon="add" label={t('lists.add')} onPress={() => askListName(addList)} />}
    >
      <Lists />
    </Screen>
  );
}
