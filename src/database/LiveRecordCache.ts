import { Q } from '@nozbe/watermelondb';

import type { RecordOf, RecordType } from '@/domain/records';

import { decodeRecord } from './recordRows';
import { RECORD_TABLES } from './recordTables';
import type { Row, RowChange, RowStore } from './RowStore';

/** Each batch crosses the native bridge in one step, during which touches wait. */
export const LOAD_BATCH_SIZE = 1000;

/**
 * One value for each live record of a type. The table is read on first use, and each later commit is applied
 * in memory, so that a statistic over years of records does not read them again after every write.
 */
export class LiveRecordCache<Type extends RecordType, Value> {
  private valuesById: Promise<Map<string, Value>> | undefined;

  constructor(
    private readonly rows: RowStore,
    private readonly type: Type,
    private readonly selectValue: (record: RecordOf<Type>) => Value,
  ) {
    rows.subscribe(RECORD_TABLES[type].name, (changes) => this.applyChanges(changes));
  }

  /** The result is unordered. */
  async listValues(): Promise<Value[]> {
    try {
      return Array.from((await (this.valuesById ??= this.loadValues())).values());
    } catch (error) {
      this.valuesById = undefined;
      throw error;
    }
  }

  private async loadValues(): Promise<Map<string, Value>> {
    const valuesById = new Map<string, Value>();
    let batch: Row[] = [];
    do {
      batch = await this.rows.fetch(
        RECORD_TABLES[this.type].name,
        Q.where('id', Q.gt(batch.at(-1)?.id ?? '')),
        Q.sortBy('id'),
        Q.take(LOAD_BATCH_SIZE),
      );
      for (const row of batch) this.applyRow(valuesById, row.id, row);
    } while (batch.length === LOAD_BATCH_SIZE);
    return valuesById;
  }

  /** Changes wait for a load in progress, which may or may not have read them. */
  private applyChanges(changes: readonly RowChange[]): void {
    void this.valuesById?.then(
      (valuesById) => changes.forEach(({ id, row }) => this.applyRow(valuesById, id, row)),
      // `listValues` reports the failed load.
      () => undefined,
    );
  }

  private applyRow(valuesById: Map<string, Value>, id: string, row: Row | null): void {
    if (row?.deleted_at === null) valuesById.set(id, this.selectValue(decodeRecord(this.type, row)));
    else valuesById.delete(id);
  }
}
