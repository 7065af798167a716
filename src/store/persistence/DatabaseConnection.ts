import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { LocalDatabase } from './LocalDatabase';

/** Opens the database on first use and serialises access, so each write sees the one before it. */
export class DatabaseConnection {
  private readonly mutex = new Mutex();
  private database: LocalDatabase | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  /** `operation` must not call `runExclusive` again, or it deadlocks. */
  runExclusive<Result>(operation: (database: LocalDatabase) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.database ??= await LocalDatabase.open(this.storage);
      return operation(this.database);
    });
  }

  /** Makes the next operation open the database again. */
  reset(): void {
    this.database = null;
  }
}
