import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadCatalogue } from '~/db/catalogue/load-catalogue';
import { openSqlite } from './sqlite';

/** Runs a task on a copy of the built catalogue: this SQLite locks a file even to read it. */
export async function withCatalogueDb(task) {
  const folder = mkdtempSync(path.join(tmpdir(), 'wingseed-'));
  const copy = path.join(folder, 'catalogue.db');
  copyFileSync(path.join(__dirname, '../../assets/catalogue.db'), copy);
  const db = openSqlite(copy);
  try {
    return await task(db, copy);
  } finally {
    await db.closeAsync();
    rmSync(folder, { recursive: true });
  }
}

export const realCatalogue = () => withCatalogueDb(loadCatalogue);
