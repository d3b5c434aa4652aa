import { Database } from 'node-sqlite3-wasm';

/** Real SQLite, behind the methods that the app uses of expo-sqlite's connection. */
export function openSqlite(file = ':memory:') {
  const db = new Database(file);
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, params) => db.run(sql, params),
    getAllAsync: async (sql, params) => db.all(sql, params),
    isInTransactionAsync: async () => db.inTransaction,
    closeAsync: async () => db.close(),
  };
}
