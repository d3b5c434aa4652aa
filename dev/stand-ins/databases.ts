import { once } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '~/db/database';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 2000;

// The browser lets only one tab at a time hold SQLite's files.
const beTheOnlyTab = once(
  () =>
    new Promise<void>((held, refused) => {
      navigator.locks
        .request('wingseed-sqlite', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
          held();
          return new Promise(() => {});
        })
        .catch(() =>
          refused(new Error('Wingseed is open in another tab. Close it and reload this one.')),
        );
    }),
);

/** A browser has no folder to install into, so the bundled file is opened in memory. */
export async function openCatalogue(): Promise<Database> {
  await beTheOnlyTab();
  const response = await fetch(Asset.fromModule(require('../../assets/catalogue.db')).uri, {
    cache: 'no-cache',
  });
  if (!response.ok) throw new Error(`The species data could not be loaded (${response.status}).`);
  return deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
}

export const openLog = (): Promise<Database> => openDatabaseAsync('log.db');
