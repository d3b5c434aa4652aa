import { keepPreviousData, QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import { readDetail } from '~/db/catalogue/read-detail';
import type { LogTask } from '~/db/log/log';
import { useApp } from './app';
import { dismissFailure } from './notices';

// Every query reads a local file: none waits for a network, and only a write makes one stale.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
});

export const detailQuery = (speciesId: number) =>
  queryOptions({
    queryKey: ['detail', speciesId],
    queryFn: () => readDetail(useApp.getState().catalogueDb, speciesId),
  });

export const readLog = <T>(task: LogTask<T>): Promise<T> => useApp.getState().log.read(task);

/** For what is saved on each keystroke, and is shown from memory. */
export const writeLogQuietly = <T>(task: LogTask<T>): Promise<T> =>
  useApp.getState().log.write(task);

export async function writeLog<T>(task: LogTask<T>): Promise<T> {
  const result = await writeLogQuietly(task);
  dismissFailure();
  void queryClient.invalidateQueries({ queryKey: ['log'] });
  return result;
}

/** Reads the log, and again after each write. A hidden screen passes `live: false` and catches up later. */
export function useLogQuery<T>(key: unknown[], task: LogTask<T>, live = true) {
  return useQuery({
    queryKey: ['log', ...key],
    queryFn: () => readLog(task),
    placeholderData: keepPreviousData,
    enabled: live,
    gcTime: 0,
  });
}
