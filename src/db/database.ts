export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}
