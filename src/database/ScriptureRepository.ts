import { Q } from '@nozbe/watermelondb';

import { splitIntoBatches } from '@/domain/batches';
import { type ChapterOutline, Outline } from '@/domain/outline';
import type { Chapter, ChapterRef, InstalledEdition } from '@/domain/scripture';
import { normalizeSearchLines } from '@/domain/searchText';

import { decodeDocument, encodeDocument } from './documents';
import type { Row, RowStore } from './RowStore';
import { CHAPTER_SEARCH_TABLE, CHAPTER_TABLE } from './schema';

type PackIdentity = Pick<InstalledEdition, 'id' | 'sha256'>;

const PACK_KEY_HASH_LENGTH = 12;
const DELETE_BATCH_SIZE = 150;

/** Separates the chapters of two versions of one edition while an update installs. */
export function getPackKey({ id, sha256 }: PackIdentity): string {
  return `${id}-${sha256.slice(0, PACK_KEY_HASH_LENGTH)}`;
}

export function getChapterId(edition: PackIdentity, { bookId, chapter }: ChapterRef): string {
  return `${getPackKey(edition)}-${bookId}-${chapter}`;
}

function decodeChapter(row: Row): Chapter {
  return JSON.parse(row.content as string) as Chapter;
}

/** Stores scripture as one row per chapter. `search_text` has one normalized line per verse. */
export class ScriptureRepository {
  private readonly outlinesByPackKey = new Map<string, Outline>();

  constructor(private readonly rows: RowStore) {}

  async listEditions(): Promise<InstalledEdition[]> {
    const rows = await this.rows.fetch('editions', Q.sortBy('id'));
    return rows.map((row) => decodeDocument<InstalledEdition>(row));
  }

  async getOutline(edition: InstalledEdition): Promise<Outline> {
    const packKey = getPackKey(edition);
    const cachedOutline = this.outlinesByPackKey.get(packKey);
    if (cachedOutline) return cachedOutline;
    const [row] = await this.rows.fetchByIds('outlines', [packKey]);
    if (!row) throw new Error(`No outline is stored for pack_key=${packKey}`);
    const outline = new Outline(decodeDocument<ChapterOutline[]>(row));
    this.outlinesByPackKey.set(packKey, outline);
    return outline;
  }

  /** Takes printed numbers. The result is unordered and omits absent chapters. */
  async listChapters(edition: InstalledEdition, printed: readonly ChapterRef[]): Promise<Chapter[]> {
    const ids = new Set(printed.map((chapter) => getChapterId(edition, chapter)));
    return (await this.rows.fetchByIds(CHAPTER_TABLE, [...ids])).map(decodeChapter);
  }

  /** The chapters stay invisible until `publishEdition`. */
  stageChapters(edition: PackIdentity, chapters: readonly Chapter[]): Promise<void> {
    return this.rows.write((batch) => {
      for (const chapter of chapters) {
        const keys = { id: getChapterId(edition, chapter), pack_key: getPackKey(edition) };
        batch.put(CHAPTER_TABLE, {
          ...keys,
          book_id: chapter.bookId,
          chapter: chapter.chapter,
          content: JSON.stringify(chapter),
        });
        batch.put(CHAPTER_SEARCH_TABLE, {
          ...keys,
          search_text: normalizeSearchLines(chapter.verses.map(({ text }) => text)),
        });
      }
    });
  }

  /** Makes the staged pack the edition's installed version in one commit. */
  publishEdition(edition: InstalledEdition, chapters: readonly ChapterOutline[]): Promise<void> {
    return this.rows.write((batch) => {
      batch.put('outlines', encodeDocument(getPackKey(edition), chapters));
      batch.put('editions', encodeDocument(edition.id, edition));
    });
  }

  unpublishEdition(editionId: string): Promise<void> {
    return this.rows.write((batch) => batch.delete('editions', editionId));
  }

  /** Frees the text of replaced, removed and half-installed packs. It must not run during an install. */
  async deleteUnpublishedPacks(): Promise<void> {
    const isUnpublished = Q.notIn((await this.listEditions()).map(getPackKey));
    for (const table of [CHAPTER_TABLE, CHAPTER_SEARCH_TABLE]) {
      const ids = await this.rows.fetchIds(table, Q.where('pack_key', isUnpublished));
      for (const batchIds of splitIntoBatches(ids, DELETE_BATCH_SIZE)) await this.deleteRows(table, batchIds);
    }
    await this.deleteRows('outlines', await this.rows.fetchIds('outlines', Q.where('id', isUnpublished)));
  }

  private deleteRows(table: string, ids: readonly string[]): Promise<void> {
    return this.rows.write((batch) => ids.forEach((id) => batch.delete(table, id)));
  }
}
