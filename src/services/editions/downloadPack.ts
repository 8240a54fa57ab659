import { getPackKey } from '@/database/ScriptureRepository';
import type { CatalogEdition } from '@/domain/editions';

import { runWithTimeout } from '../api/runWithTimeout';
import type { Services } from '../Services';
import { classifyErrors, DownloadError, throwIfAborted } from './DownloadError';

/** Small enough to arrive within the request timeout on a 2G connection. */
export const CHUNK_SIZE_BYTES = 128 * 1024;

const PARTIAL_CONTENT_STATUS = 206;

interface DownloadOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** The name includes the hash, so the bytes of two versions are never joined. */
export function getPartialFileName(edition: CatalogEdition): string {
  return `${getPackKey(edition)}.part`;
}

async function fetchChunk(
  { api }: Services,
  { id, sha256, sizeBytes }: CatalogEdition,
  offset: number,
  signal: AbortSignal,
): Promise<{ bytes: Uint8Array; isWholePack: boolean }> {
  const lastIndex = Math.min(offset + CHUNK_SIZE_BYTES, sizeBytes) - 1;
  const headers = { Range: `bytes=${offset}-${lastIndex}`, 'If-Range': `"${sha256}"` };
  const options = { params: { path: { id } }, headers, parseAs: 'arrayBuffer' } as const;
  const { data, response } = await classifyErrors('server', () =>
    runWithTimeout((signal) => api.GET('/editions/{id}/pack', { ...options, signal }), signal),
  );
  if (!data?.byteLength) {
    throw new DownloadError('server', `Pack ${id} returned no bytes, with status ${response.status}`);
  }
  return { bytes: new Uint8Array(data), isWholePack: response.status !== PARTIAL_CONTENT_STATUS };
}

/** Fetches what the partial file lacks, and returns the pack once it matches the catalog's SHA-256. */
export function downloadPack(
  services: Services,
  edition: CatalogEdition,
  { signal, onProgress }: DownloadOptions,
): Promise<Uint8Array> {
  const { files, computeSha256 } = services.platform;
  const fileName = getPartialFileName(edition);
  return classifyErrors('storage', async () => {
    let offset = await files.getSize(fileName);
    while (offset < edition.sizeBytes) {
      onProgress(offset / edition.sizeBytes);
      const { bytes, isWholePack } = await fetchChunk(services, edition, offset, signal);
      throwIfAborted(signal);
      if (isWholePack) await files.remove(fileName);
      await files.append(fileName, bytes);
      offset = isWholePack ? edition.sizeBytes : offset + bytes.length;
    }
    const pack = await files.read(fileName);
    const sha256 = await computeSha256(pack);
    if (sha256 === edition.sha256) return pack;
    await files.remove(fileName);
    throw new DownloadError('corrupt', `Pack ${edition.id} has sha256=${sha256}, expected ${edition.sha256}`);
  });
}
