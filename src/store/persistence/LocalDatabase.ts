import { z } from 'zod/v3';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { AggregateRepository } from './AggregateRepository';
import { parseValue } from './parseValue';
import { Quarantine } from './Quarantine';
import { FORMAT_VERSION_KEY, KEY_PREFIXES } from './storageKeys';
import { TransactionalStorage } from './TransactionalStorage';

const FORMAT_VERSION = 1;

const formatVersionSchema = z.number().int().positive();

/** In removal order: a head goes before its pages, so that an interruption leaves whole cuttings. */
const LIBRARY_KEY_PREFIXES = [
  KEY_PREFIXES.head,
  KEY_PREFIXES.page,
  KEY_PREFIXES.activeHint,
  KEY_PREFIXES.quarantine,
];

export class UnsupportedFormatError extends Error {
  constructor(storedVersion: number) {
    super(
      `Stored format version ${storedVersion} is newer than supported version ${FORMAT_VERSION}`,
    );
  }
}

/** The app's data in key-value storage. Callers must not overlap calls. */
export class LocalDatabase {
  readonly aggregates: AggregateRepository;
  readonly quarantine: Quarantine;

  private constructor(
    private readonly storage: TransactionalStorage,
    storedKeys: readonly string[],
  ) {
    this.quarantine = new Quarantine(storage, storedKeys);
    this.aggregates = new AggregateRepository(storage, this.quarantine, storedKeys);
  }

  /** Rejects with `UnsupportedFormatError`, having written nothing, for a newer version's data. */
  static async open(keyValueStorage: KeyValueStorage): Promise<LocalDatabase> {
    const storage = new TransactionalStorage(keyValueStorage);
    const database = new LocalDatabase(storage, await storage.open());
    const version = await database.readValue(FORMAT_VERSION_KEY, formatVersionSchema);
    if (version === undefined) {
      // A missing version means version 1, so a full disk need not prevent the launch.
      await storage.write([[FORMAT_VERSION_KEY, String(FORMAT_VERSION)]]).catch(() => {});
    } else if (version > FORMAT_VERSION) {
      throw new UnsupportedFormatError(version);
    }
    return database;
  }

  /** Returns undefined for a missing document, and for an unreadable one after quarantining it. */
  readDocument<Output>(
    name: string,
    schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  ): Promise<Output | undefined> {
    return this.readValue(KEY_PREFIXES.document + name, schema);
  }

  writeDocument(name: string, document: object): Promise<void> {
    return this.storage.write([[KEY_PREFIXES.document + name, JSON.stringify(document)]]);
  }

  /** Removes every record and quarantined value, and keeps the documents. Open the database again afterwards. */
  async removeLibrary(): Promise<void> {
    const keys = await this.storage.open();
    for (const prefix of LIBRARY_KEY_PREFIXES) {
      await this.storage.remove(keys.filter(key => key.startsWith(prefix)));
    }
  }

  private async readValue<Output>(
    key: string,
    schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  ): Promise<Output | undefined> {
    const storedValue = (await this.storage.read([key])).get(key);
    const value = parseValue(storedValue, schema);
    if (storedValue !== undefined && value === undefined) {
      await this.quarantine.moveValues([key]);
    }
    return value;
  }
}
