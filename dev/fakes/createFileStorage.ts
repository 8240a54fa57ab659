import type { FileStorage } from '@/platform/PlatformServices';

type Bytes = Uint8Array<ArrayBuffer>;

/** The methods of a Map, each of which may be asynchronous. */
interface ByteStore {
  keys(): Iterable<string> | Promise<string[]>;
  get(name: string): Bytes | undefined | Promise<Bytes | undefined>;
  set(name: string, bytes: Bytes): unknown;
  delete(name: string): unknown;
}

export function createFileStorage(store: ByteStore): FileStorage {
  return {
    listNames: async () => [...(await store.keys())],
    getSize: async (name) => (await store.get(name))?.length ?? 0,
    async append(name, bytes) {
      const previous = (await store.get(name)) ?? new Uint8Array();
      const joined = new Uint8Array(previous.length + bytes.length);
      joined.set(previous);
      joined.set(bytes, previous.length);
      await store.set(name, joined);
    },
    async read(name) {
      const bytes = await store.get(name);
      if (!bytes) throw new Error(`No file has name=${name}`);
      return bytes;
    },
    async remove(name) {
      await store.delete(name);
    },
  };
}
