import { attempt, difference, partition } from 'es-toolkit';
import type { Database } from '~/db/database';
import { t } from '~/i18n';

/** The folder that holds installed catalogues, and nothing else. */
export interface CatalogueFolder {
  list(): string[];
  copyBundledTo(name: string): Promise<void>;
  rename(from: string, to: string): Promise<void>;
  remove(name: string): void;
  open(name: string): Promise<Database>;
}

const INCOMING = 'incoming.tmp';
const isCatalogue = (name: string) => /^catalogue-\w+\.db$/.test(name);

// An empty file passes the check, so a catalogue must also have its version.
const VERSION_IF_SOUND = `
  SELECT version FROM data_version WHERE (SELECT quick_check FROM pragma_quick_check) = 'ok'`;

async function openSound(folder: CatalogueFolder, name: string): Promise<Database> {
  const db = await folder.open(name);
  try {
    const rows = await db.getAllAsync(VERSION_IF_SOUND, []);
    if (rows.length === 0) throw new Error(t('causes.catalogueDamaged'));
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

async function openFirstSound(folder: CatalogueFolder, names: string[]) {
  for (const name of names) {
    const db = await openSound(folder, name).catch(() => undefined);
    if (db) return db;
  }
}

/** A file that cannot be removed is no reason not to start: the next start tries again. */
function keepOnly(folder: CatalogueFolder, kept: string[]): void {
  attempt(() => difference(folder.list(), kept).forEach((name) => folder.remove(name)));
}

/**
 * Opens the catalogue with this hash, installing it if it is missing or damaged. An older one is
 * removed only once the new one has opened, and serves in its place if it cannot be installed.
 */
export async function installCatalogue(folder: CatalogueFolder, hash: string): Promise<Database> {
  const wanted = `catalogue-${hash}.db`;
  const installed = folder.list().filter(isCatalogue);
  const [current, older] = partition(installed, (name) => name === wanted);
  // Before anything is opened, or SQLite would apply a leftover journal to it.
  keepOnly(folder, installed);

  try {
    let db = await openFirstSound(folder, current);
    if (!db) {
      keepOnly(folder, older);
      await folder.copyBundledTo(INCOMING);
      await folder.rename(INCOMING, wanted);
      db = await openSound(folder, wanted);
    }
    keepOnly(folder, [wanted]);
    return db;
  } catch (error) {
    // Half a copy would take the last of the space, which the log needs.
    keepOnly(folder, older);
    const fallback = await openFirstSound(folder, older);
    if (!fallback) throw error;
    return fallback;
  }
}
