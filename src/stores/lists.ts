import {
  deleteListAndSightings,
  dissolveList,
  listNamed,
  readLists,
  renameList,
} from '~/db/log/lists';
import { t } from '~/i18n';
import { reportFailure } from './notices';
import { useLogQuery, writeLog } from './queries';
import { filterSightings, useSightingView } from './sightings';

export const useLists = () => useLogQuery(['lists'], readLists);

export const addList = (name: string) => writeLog((db) => listNamed(db, name));

export const changeListName = (id: string, name: string) =>
  writeLog((db) => renameList(db, id, name));

export function removeList(id: string, sightings: 'move' | 'delete'): Promise<void> {
  const remove = sightings === 'move' ? dissolveList : deleteListAndSightings;
  return writeLog((db) => remove(db, id)).then(
    () => {
      if (useSightingView.getState().filter.listId === id) filterSightings({ listId: null });
    },
    reportFailure(t('failed.delete')),
  );
}
