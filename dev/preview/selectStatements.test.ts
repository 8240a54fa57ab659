import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { schema } from '@/database/schema';
import { Store } from '@/database/Store';

import { supportSelectStatements } from './selectStatements';

function createLokiAdapter() {
  const adapter = new LokiJSAdapter({
    schema,
    useWebWorker: false,
    useIncrementalIndexedDB: false,
    extraLokiOptions: { autosave: false },
  });
  supportSelectStatements(adapter);
  return adapter;
}

const createSqliteAdapter = () => new SQLiteAdapter({ schema, dbName: ':memory:', jsi: false });

async function createRecords(adapter) {
  const store = new Store(adapter, { now: () => 1000 });
  await store.transact(async (transaction) => {
    const saveNote = (id, bookId, chapter, verse, options?) =>
      transaction.saveRecord('note', id, { bookId, chapter, verse, text: id, createdAt: 1 }, options);
    await saveNote('e', 'JHN', 1, 5);
    await saveNote('d', 'GEN', 2, 4);
    await saveNote('c', 'GEN', 1, 3, { isDeleted: true });
    await saveNote('b', 'GEN', 1, null);
    await saveNote('a', 'EXO', 1, 1);
  });
  return store.records;
}

describe.each([
  ['SQLite', createSqliteAdapter],
  ['LokiJS', createLokiAdapter],
])('listLiveFields on %s', (_name, createAdapter) => {
  it('returns the chosen fields of the live records that match the filter', async () => {
    const records = await createRecords(createAdapter());

    const notes = await records.listLiveFields('note', ['bookId', 'verse'], {
      filter: { bookId: 'GEN', chapter: 1 },
    });

    expect(notes).toEqual([{ id: 'b', bookId: 'GEN', verse: null }]);
  });

  it('returns a page of live records in the order of ids', async () => {
    const records = await createRecords(createAdapter());

    const notes = await records.listLiveFields('note', ['text'], { page: { afterId: 'a', size: 2 } });

    expect(notes.map(({ id }) => id)).toEqual(['b', 'd']);
  });
});
