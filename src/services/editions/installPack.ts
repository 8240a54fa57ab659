import JSZip from 'jszip';

import { type ChapterOutline, createChapterOutline } from '@/domain/outline';

import type { Services } from '../Services';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { classifyErrors, DownloadError, throwIfAborted } from './DownloadError';
import { readBook, readManifest } from './packFormat';

interface InstallOptions {
  /** The edition that the pack must hold. */
  expectedId?: string;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Installs a pack. The edition, or its new version, becomes visible only when all of it is stored. */
export async function installPack(
  { store }: Services,
  bytes: Uint8Array,
  sha256: string,
  { expectedId, signal, onProgress }: InstallOptions = {},
): Promise<void> {
  const archive = await classifyErrors('corrupt', () => JSZip.loadAsync(bytes));
  // `loadAsync` visits every byte of the pack in one step.
  await yieldToEventLoop();
  const { books, ...metadata } = await readManifest(archive);
  if (expectedId !== undefined && metadata.id !== expectedId) {
    throw new DownloadError('corrupt', `The pack has id=${metadata.id}, expected ${expectedId}`);
  }
  const edition = { ...metadata, sha256, sizeBytes: bytes.length };
  const outlines: ChapterOutline[] = [];
  for (const [index, book] of books.entries()) {
    // Reading and storing are separate steps. Each timer elapses during its step, so yielding adds no delay.
    const [chapters] = await Promise.all([readBook(archive, book), yieldToEventLoop()]);
    throwIfAborted(signal);
    outlines.push(...chapters.map(createChapterOutline));
    await Promise.all([
      classifyErrors('storage', () => store.scripture.stageChapters(edition, chapters)),
      yieldToEventLoop(),
    ]);
    onProgress?.((index + 1) / books.length);
  }
  throwIfAborted(signal);
  await classifyErrors('storage', () => store.scripture.publishEdition(edition, outlines));
}
