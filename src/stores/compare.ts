import { without } from 'es-toolkit';
import { changeCompareSet, readCompareSet } from '~/db/log/compare-slots';
import { t } from '~/i18n';
import { COMPARE_LIMIT, withAdded } from '~/lib/compare';
import { notify, offerUndo, reportFailure } from './notices';
import { useLogQuery, writeLog } from './queries';

export const useCompareSet = () => useLogQuery(['compare'], readCompareSet);

const change = (edit: (ids: number[]) => number[]) => writeLog((db) => changeCompareSet(db, edit));

async function insert(ids: number[], at?: number): Promise<boolean> {
  const { after } = await change((set) => withAdded(set, ids, at));
  const fitted = ids.every((id) => after.includes(id));
  if (!fitted) notify(t('compare.full', { limit: COMPARE_LIMIT }));
  return fitted;
}

/** Resolves to whether the set now holds them all. If not, the user has been told why. */
export const addToCompare = (ids: number[]): Promise<boolean> =>
  insert(ids)
    .catch(reportFailure(t('failed.save')))
    .then(Boolean);

export const removeFromCompare = (id: number): Promise<void> =>
  change((set) => without(set, id)).then(
    ({ before }) =>
      offerUndo(
        'compare-removed',
        (count) => t('compare.removed', { count }),
        () => insert([id], before.indexOf(id)),
      ),
    reportFailure(t('failed.delete')),
  );

export const clearCompare = (): Promise<void> =>
  change(() => []).then(
    ({ before }) =>
      offerUndo(
        'compare-cleared',
        () => t('compare.cleared'),
        () => insert(before, 0),
      ),
    reportFailure(t('failed.delete')),
  );
