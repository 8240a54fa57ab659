import { Q } from '@nozbe/watermelondb';
import type LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import type { Row } from '@/database/RowStore';

/** LokiJS has no SQL, so this translates the one statement of `RowStore.fetchLiveFields` into its query. */
export function supportSelectStatements(adapter: LokiJSAdapter): void {
  const queryRows = adapter.unsafeQueryRaw.bind(adapter);
  adapter.unsafeQueryRaw = (query, callback) => {
    const { sql: statement, ...description } = query.description;
    if (!statement) return queryRows(query, callback);
    const { sql, values } = statement;
    const where = [...sql.matchAll(/(\w+) (is|>) \?/g)].map(([, column, operator], index) =>
      Q.where(column!, operator === 'is' ? Q.eq(values[index]!) : Q.gt(values[index]!)),
    );
    const limit = /order by id limit (\d+)$/.exec(sql)?.[1];
    const page = limit ? { sortBy: [Q.sortBy('id')], take: Number(limit) } : {};
    const aliases = [...sql.matchAll(/(\w+) as (\w+)/g)];
    function selectFields(row: Row): Row {
      const selected: Row = { id: row.id };
      for (const [, column, field] of aliases) selected[field!] = row[column!]!;
      return selected;
    }
    queryRows({ ...query, description: { ...description, ...page, where } }, (result) =>
      callback('error' in result ? result : { value: result.value.map(selectFields) }),
    );
  };
}
