import { mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { Database, type JSValue } from 'node-sqlite3-wasm';
import type { Tables } from './tables';

const toColumn = (value: unknown) =>
  (typeof value === 'object' ? JSON.stringify(value) : value) as JSValue;

function fill(db: Database, tables: Tables): void {
  db.exec('BEGIN');
  db.exec(readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));
  for (const [table, rows] of Object.entries(tables)) {
    for (const row of rows) {
      const columns = Object.keys(row).map((column) => `"${column}"`);
      const slots = columns.map(() => '?');
      db.run(
        `INSERT INTO ${table} (${columns}) VALUES (${slots})`,
        Object.values(row).map(toColumn),
      );
    }
  }
  db.exec('COMMIT');
}

/** Builds beside the target and renames, so a failure leaves the last good database in place. */
export function writeDatabase(file: string, tables: Tables): void {
  mkdirSync(path.dirname(file), { recursive: true });
  const workDir = mkdtempSync(`${file}-`);
  const draft = path.join(workDir, 'draft');
  try {
    const db = new Database(draft);
    try {
      fill(db, tables);
    } finally {
      db.close();
    }
    renameSync(draft, file);
  } finally {
    rmSync(workDir, { recursive: true });
  }
}
