export interface DatabaseFile {
  /** Rejects when something else has the database open. */
  claim(): Promise<void>;
  /** The database must be closed. A missing file is no error. */
  remove(fileName: string): Promise<void>;
}
