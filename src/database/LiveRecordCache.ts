import type { RecordType } from '@/domain/records';

import type { FieldOf, PartialRecord, RecordRepository } from './RecordRepository';
import { decodeRecord } from './recordRows';
import { RECORD_TABLES } from './recordTables';
import type { RowChange, RowStore } from './RowStore';

/** Each batch crosses the native bridge in one step, during which touches wait. */
export const LOAD_BATCH_SIZE = 1000;

/**
 * One value for each live record of a type. The table is read on first use, and each later commit is applied
 * in memory, so that a statistic over years of records does not read them again after every write.
 */
export class LiveRecordCache<Type extends RecordType, Field extends FieldOf<Type>, Value> {
  private valuesById: Promise<Map<string, Value>> | undefined;

  constructor(
    rows: RowStore,
    private readonly records: RecordRepository,
    private readonly type: Type,
    private readonly fields: readonly Field[],
    private readonly selectValue: (record: PartialRecord<Type, Field>) => Value,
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
    let batch: PartialRecord<Type, Field>[] = [];
    do {
      const page = { afterId: batch.at(-1)?.id ?? '', size: LOAD_BATCH_SIZE };
      batch = await this.records.listLiveFields(this.type, this.fields, { page });
      for (const record of batch) valuesById.set(record.id, this.selectValue(record));
    } while (batch.length === LOAD_BATCH_SIZE);
    return valuesById;
  }

  /** Changes wait for a load in progress, which may or may not have read them. */
  private applyChanges(changes: readonly RowChange[]): void {
    void this.valuesById?.then(
      (valuesById) => changes.forEach((change) => this.applyChange(valuesById, change)),
      // `listValues` reports the failed load.
      () => undefined,
    );
  }

  private applyChange(valuesById: Map<string, Value>, { id, row }: RowChange): void {
    if (row?.deleted_at === null) {
      valuesById.set(id, this.selectValue(decodeRecord(this.type, row) as PartialRecord<Type, Field>));
    } else {
      valuesById.delete(id);
    }
  }
}
