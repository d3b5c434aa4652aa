import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLog } from '~/db/log/log';
import { openSqlite } from './sqlite';

const TABLES = "SELECT name FROM sqlite_master WHERE type = 'table'";

const inUse = [];

afterEach(async () => {
  for (const file of inUse.splice(0)) {
    await file.disconnect();
    rmSync(file.folder, { recursive: true });
  }
});

/** A log's file in a folder of its own, on a disk that a test can make fail or stall. */
export class LogFile {
  folder = mkdtempSync(join(tmpdir(), 'wingseed-log-'));
  path = join(this.folder, 'log.db');
  /** Awaited before each statement, which fails if it throws. */
  beforeStatement = (_sql) => {};
  connections = new Set();

  constructor() {
    inUse.push(this);
  }

  open = async () => {
    const db = openSqlite(this.path);
    this.connections.add(db);
    const watched =
      (method) =>
      async (sql, ...params) => {
        await this.beforeStatement(sql);
        return method(sql, ...params);
      };
    return {
      ...db,
      execAsync: watched(db.execAsync),
      runAsync: watched(db.runAsync),
      getAllAsync: watched(db.getAllAsync),
      closeAsync: async () => this.connections.delete(db) && db.closeAsync(),
    };
  };

  async disconnect() {
    for (const db of this.connections) await db.closeAsync();
    this.connections.clear();
  }

  /** The log as a newly started app has it. */
  async start() {
    await this.disconnect();
    return createLog(this.open);
  }

  fillDisk() {
    this.beforeStatement = (sql) => {
      if (sql === 'COMMIT') throw new Error('database or disk is full');
    };
  }

  mendDisk() {
    this.beforeStatement = () => {};
  }

  /** Holds up every statement until the returned function is called. */
  stall() {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    this.beforeStatement = () => released;
    return release;
  }

  /** Every committed row, by table. */
  async tables() {
    const db = openSqlite(this.path);
    const tables = {};
    for (const { name } of await db.getAllAsync(TABLES, []))
      tables[name] = await db.getAllAsync(`SELECT * FROM ${name} ORDER BY 1`, []);
    await db.closeAsync();
    return tables;
  }
}
