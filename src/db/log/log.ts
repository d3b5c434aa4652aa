import { Mutex } from 'es-toolkit';
import type { Database } from '../database';
import { LogError } from './log-error';
import { MIGRATIONS } from './migrations';

export type LogTask<T> = (db: Database) => Promise<T>;

/** The user's database. Tasks run one at a time, in order; a write happens whole or not at all. */
export interface Log {
  read<T>(task: LogTask<T>): Promise<T>;
  write<T>(task: LogTask<T>): Promise<T>;
}

const PAGE_CACHE_KB = 32_000;

async function rollBack(db: Database): Promise<void> {
  if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
}

// Not withTransactionAsync: on a full disk SQLite rolls back by itself, and that method's own
// ROLLBACK then fails and hides the cause.
async function transact<T>(db: Database, task: LogTask<T>): Promise<T> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await task(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    await rollBack(db);
    throw error;
  }
}

// Not quick_check, which passes a damaged index that would hide sightings from a list.
async function isSound(db: Database): Promise<boolean> {
  try {
    // Room for years of records: the check visits pages out of order.
    await db.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KB}`);
    const [row] = await db.getAllAsync<{ integrity_check: string }>('PRAGMA integrity_check', []);
    return row?.integrity_check === 'ok';
  } catch (error) {
    if (/not a database|malformed|unsupported file format/.test(String(error))) return false;
    throw error;
  }
}

const isBlank = async (db: Database): Promise<boolean> =>
  (await db.getAllAsync('SELECT 1 FROM sqlite_master', [])).length === 0;

/** Writes nothing until the file is known to be sound and of a version that this app can read. */
async function prepare(db: Database): Promise<void> {
  if (!(await isSound(db))) throw new LogError('damaged');
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version <= 0 && !(await isBlank(db))) throw new LogError('damaged');
  if (version > MIGRATIONS.length) throw new LogError('newer');

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await transact(db, () => db.execAsync(`${migration} PRAGMA user_version = ${index + 1};`));
  }
  await db.execAsync('PRAGMA foreign_keys = ON');
}

/** Connects on first use, and tries afresh on each use until it succeeds. */
export function createLog(open: () => Promise<Database>): Log {
  const turn = new Mutex();
  let connection: Database | undefined;

  async function connect(): Promise<Database> {
    const db = await open();
    try {
      await prepare(db);
      return db;
    } catch (error) {
      await db.closeAsync();
      throw error;
    }
  }

  async function inTurn<T>(task: LogTask<T>): Promise<T> {
    await turn.acquire();
    try {
      connection ??= await connect();
      // If an earlier rollback failed, half a write would otherwise be read as saved.
      await rollBack(connection);
      return await task(connection);
    } finally {
      turn.release();
    }
  }

  return { read: inTurn, write: (task) => inTurn((db) => transact(db, task)) };
}
