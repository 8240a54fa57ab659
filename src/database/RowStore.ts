import { Database, type DatabaseAdapter, Model, Q } from '@nozbe/watermelondb';

import { toColumnName } from './recordTables';
import { schema } from './schema';

export type ColumnValue = string | number | boolean | null;
export type Row = { id: string } & Record<string, ColumnValue>;

export interface RowChange {
  id: string;
  /** Null for a removed row. */
  row: Row | null;
}

export interface FieldSelection {
  /** The value that each of these fields must have. */
  filter?: Record<string, string | number | null>;
  /** One page in the order of ids. Without it, the result is unordered. */
  page?: { afterId: string; size: number };
}

/** The puts and deletes of one transaction. Reads do not see them until it commits. */
export class RowBatch {
  /** By table and id. Null deletes the row. */
  readonly changes = new Map<string, Map<string, Row | null>>();

  /** Inserts the row, or replaces the one with its id. `row` has every column. */
  put(table: string, row: Row): void {
    this.getTableChanges(table).set(row.id, row);
  }

  delete(table: string, id: string): void {
    this.getTableChanges(table).set(id, null);
  }

  private getTableChanges(table: string): Map<string, Row | null> {
    const tableChanges = this.changes.get(table) ?? new Map<string, Row | null>();
    this.changes.set(table, tableChanges);
    return tableChanges;
  }
}

function createModelClass(tableName: string): typeof Model {
  return class RowModel extends Model {
    static override table = tableName;
  };
}

/**
 * Plain rows over WatermelonDB. Reads bypass its model cache, because a cached model keeps the values
 * of a write that failed.
 */
export class RowStore {
  private readonly database: Database;

  constructor(adapter: DatabaseAdapter) {
    this.database = new Database({ adapter, modelClasses: Object.keys(schema.tables).map(createModelClass) });
  }

  fetch(table: string, ...clauses: Q.Clause[]): Promise<Row[]> {
    return this.database.get(table).query(clauses).unsafeFetchRaw();
  }

  fetchByIds(table: string, ids: readonly string[]): Promise<Row[]> {
    return this.fetch(table, Q.where('id', Q.oneOf([...ids])));
  }

  /**
   * Returns `id` and `fields` of the live rows of a record table, under the fields' names. It is SQL because
   * WatermelonDB's other clauses send every column of every row across the native bridge.
   */
  fetchLiveFields(
    table: string,
    fields: readonly string[],
    { filter = {}, page }: FieldSelection,
  ): Promise<Row[]> {
    const columns = fields.map((field) => `${toColumnName(field)} as ${field}`).join(', ');
    const conditions = ['deletedAt', ...Object.keys(filter)].map((field) => `${toColumnName(field)} is ?`);
    const values = [null, ...Object.values(filter)];
    let sql = `select id, ${columns} from ${table} where ${conditions.join(' and ')}`;
    if (page) {
      sql += ` and id > ? order by id limit ${page.size}`;
      values.push(page.afterId);
    }
    return this.fetch(table, Q.unsafeSqlQuery(sql, values));
  }

  fetchIds(table: string, ...clauses: Q.Clause[]): Promise<string[]> {
    return this.database.get(table).query(clauses).fetchIds();
  }

  count(table: string, ...clauses: Q.Clause[]): Promise<number> {
    return this.database.get(table).query(clauses).fetchCount();
  }

  /** Runs `work` with no other write in between, then commits its batch atomically. Calls cannot nest. */
  write<Result>(work: (batch: RowBatch) => Promise<Result> | Result): Promise<Result> {
    return this.database.write(async () => {
      const batch = new RowBatch();
      const result = await work(batch);
      if (batch.changes.size > 0) await this.commit(batch);
      return result;
    });
  }

  /** Calls `listener` after each commit that changes `table`. */
  subscribe(table: string, listener: (changes: RowChange[]) => void): () => void {
    return this.database.get(table).experimentalSubscribe((operations) =>
      listener(
        operations.map(({ record, type }) => ({
          id: record.id,
          row: type === 'destroyed' ? null : { ...record._raw },
        })),
      ),
    );
  }

  private async commit({ changes }: RowBatch): Promise<void> {
    const tables = await Promise.all(
      [...changes].map(async ([table, rows]) => {
        const collection = this.database.get(table);
        const models = await collection.query(Q.where('id', Q.oneOf([...rows.keys()]))).fetch();
        return { collection, rows, modelsById: new Map(models.map((model) => [model.id, model])) };
      }),
    );
    // WatermelonDB requires that nothing is awaited between preparing a model and batching it.
    const preparedModels = tables.flatMap(({ collection, rows, modelsById }) =>
      [...rows].flatMap(([id, row]) => {
        const model = modelsById.get(id);
        if (!row) return model?.prepareDestroyPermanently() ?? [];
        return model ? prepareReplace(model, row) : collection.prepareCreateFromDirtyRaw(row);
      }),
    );
    try {
      await this.database.batch(preparedModels);
    } catch (error) {
      // The cached model of a failed delete stays marked as deleted, which would hide its row once updated.
      for (const model of preparedModels) model._raw._status = 'updated';
      throw error;
    }
  }
}

function prepareReplace(model: Model, { id: _id, ...columns }: Row): Model {
  return model.prepareUpdate(() => {
    for (const [column, value] of Object.entries(columns)) model._setRaw(column, value);
  });
}
