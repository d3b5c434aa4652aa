import { create } from 'zustand';
import { LogError } from '~/db/log/log-error';
import {
  countBySpecies,
  countSightings,
  readPlacedSightings,
  readSightings,
  readSightingsById,
  readUnplacedIds,
  type SightingOrder,
} from '~/db/log/read-sightings';
import { deleteSighting, restoreSighting, type DeletedSighting } from '~/db/log/write-sightings';
import { t } from '~/i18n';
import { conifersFirst } from '~/lib/ordering';
import type { SightingFilter, SightingSort } from '~/lib/sightings/sighting';
import type { Species } from '~/lib/species';
import { offerUndo, reportFailure } from './notices';
import { useLogQuery, writeLog } from './queries';
import { useNameOrder, useSortedSpecies } from './settings';

export const NO_FILTER: SightingFilter = { listId: null, speciesId: null };

/** Sightings and Map share one filter, and each shows it as chips. */
export const useSightingView = create<{ filter: SightingFilter; sort: SightingSort }>(() => ({
  filter: NO_FILTER,
  sort: 'date',
}));

export const filterSightings = (change: Partial<SightingFilter>): void =>
  useSightingView.setState(({ filter }) => ({ filter: { ...filter, ...change } }));

export const sortSightings = (sort: SightingSort): void => useSightingView.setState({ sort });

/** Drops any filter that would hide a sighting, so that a new one never seems to be lost. */
export const revealSighting = ({ listId, speciesId }: SightingFilter): void =>
  useSightingView.setState(({ filter }) => ({
    filter: {
      listId: filter.listId === listId ? listId : null,
      speciesId: filter.speciesId === speciesId ? speciesId : null,
    },
  }));

export function orderFor(sort: SightingSort, byName: Species[]): SightingOrder {
  if (sort === 'date' || sort === 'place') return sort;
  return { speciesIds: (sort === 'group' ? conifersFirst(byName) : byName).map(({ id }) => id) };
}

export function useSightings(limit: number, live: boolean) {
  const { filter, sort } = useSightingView();
  const nameOrder = useNameOrder();
  const byName = useSortedSpecies();
  return useLogQuery(
    ['sightings', filter, sort, nameOrder, limit],
    async (db) => ({
      sightings: await readSightings(db, filter, orderFor(sort, byName), limit),
      total: await countSightings(db, filter),
      sort,
    }),
    live,
  );
}

export function usePlacedSightings(live: boolean) {
  const filter = useSightingView((view) => view.filter);
  return useLogQuery(
    ['placed', filter],
    async (db) => ({
      placed: await readPlacedSightings(db, filter),
      unplacedIds: await readUnplacedIds(db, filter),
    }),
    live,
  );
}

export const useSightingsById = (ids: string[]) =>
  useLogQuery(['by-id', ids], (db) => readSightingsById(db, ids));

export const useSightingCount = (speciesId: number) =>
  useLogQuery(['count', speciesId], (db) => countSightings(db, { listId: null, speciesId }));

export const useLoggedSpecies = () =>
  useLogQuery(['species'], (db) => countBySpecies(db, NO_FILTER));

export const offerToRestore = (deleted: DeletedSighting): void =>
  offerUndo(
    'sighting-deleted',
    (count) => t('sightings.deleted', { count }),
    () => writeLog((db) => restoreSighting(db, deleted)),
  );

export const removeSighting = (id: string): Promise<void> =>
  writeLog((db) => deleteSighting(db, id)).then(offerToRestore, (error: unknown) => {
    // A second tap finds it deleted already, which is no failure.
    if (!(error instanceof LogError && error.fault === 'sightingGone'))
      reportFailure(t('failed.delete'))(error);
  });
