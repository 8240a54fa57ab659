import type { DatabaseAdapter } from '@nozbe/watermelondb';

import type { LocalDate } from '@/domain/localDate';
import { READ_EXTENT_FIELDS, type ReadExtent } from '@/domain/readChapters';
import type { RecordType } from '@/domain/records';
import type { Clock } from '@/platform/PlatformServices';

import { decodeDocument, type DocumentKey } from './documents';
import { LiveRecordCache } from './LiveRecordCache';
import { RecordRepository } from './RecordRepository';
import { RECORD_TABLES, RECORD_TYPES } from './recordTables';
import { RowStore } from './RowStore';
import { DOCUMENT_TABLES, type DocumentTable } from './schema';
import { ScriptureRepository } from './ScriptureRepository';
import { Transaction } from './Transaction';

/** Something whose changes can be observed. Installing or removing an edition changes `editions`. */
export type DataSource = RecordType | DocumentTable;

/** The device database. */
export class Store {
  readonly rows: RowStore;
  readonly records: RecordRepository;
  readonly scripture: ScriptureRepository;
  readonly chapterReads: LiveRecordCache<'chapterRead', keyof ReadExtent, ReadExtent>;
  readonly reflectionDates: LiveRecordCache<'reflection', 'localDate', LocalDate>;

  constructor(
    adapter: DatabaseAdapter,
    private readonly clock: Clock,
  ) {
    this.rows = new RowStore(adapter);
    this.records = new RecordRepository(this.rows);
    this.scripture = new ScriptureRepository(this.rows);
    this.chapterReads = new LiveRecordCache(
      this.rows,
      this.records,
      'chapterRead',
      READ_EXTENT_FIELDS,
      (read) => read,
    );
    this.reflectionDates = new LiveRecordCache(
      this.rows,
      this.records,
      'reflection',
      ['localDate'],
      ({ localDate }) => localDate,
    );
  }

  /** Resolves once the writes are committed. Calls run one at a time and cannot nest. */
  transact<Result>(work: (transaction: Transaction) => Promise<Result> | Result): Promise<Result> {
    return this.rows.write((batch) => work(new Transaction(batch, this.records, this.clock.now())));
  }

  async getDocument<Value>({ table, id, defaultValue }: DocumentKey<Value>): Promise<Value> {
    const [row] = await this.rows.fetchByIds(table, [id]);
    return row ? decodeDocument<Value>(row) : defaultValue;
  }

  async listDocuments<Value>(table: DocumentTable): Promise<Value[]> {
    return (await this.rows.fetch(table)).map((row) => decodeDocument<Value>(row));
  }

  putDocument<Value>(key: DocumentKey<Value>, value: Value): Promise<void> {
    return this.transact((transaction) => transaction.putDocument(key, value));
  }

  /** Calls `listener` after each commit, once for each source that it changed. */
  subscribe(listener: (source: DataSource) => void): () => void {
    const unsubscribes = [
      ...RECORD_TYPES.map((type) => this.rows.subscribe(RECORD_TABLES[type].name, () => listener(type))),
      ...DOCUMENT_TABLES.map((table) => this.rows.subscribe(table, () => listener(table))),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }
}
