import { MATCH_RANKS, rankText, type SearchQuery } from '@/domain/searchQuery';

import { yieldToEventLoop } from '../yieldToEventLoop';

const BATCH_SIZE = 500;
/** After that long, the scan lets pending keystrokes run. A text field shows them without waiting for it. */
const MAX_BLOCKING_TIME_MS = 50;

/** Returns the matching `entries`, best rank first and otherwise in their order. An aborted scan returns none. */
export async function findMatches<Entry extends { paddedText: string }>(
  entries: readonly Entry[],
  query: SearchQuery,
  signal?: AbortSignal,
): Promise<Entry[]> {
  const entriesByRank = Array.from({ length: MATCH_RANKS.none }, (): Entry[] => []);
  const [firstTerm] = query.terms;
  if (!firstTerm) return [];
  const { stem } = firstTerm;
  let resumeTime = performance.now();
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    if (performance.now() - resumeTime > MAX_BLOCKING_TIME_MS) {
      await yieldToEventLoop();
      resumeTime = performance.now();
    }
    if (signal?.aborted) return [];
    // Most entries lack the first term, and this test costs an interpreter a fraction of `rankText`.
    const candidates = entries
      .slice(start, start + BATCH_SIZE)
      .filter((entry) => entry.paddedText.includes(stem));
    for (const entry of candidates) entriesByRank[rankText(entry.paddedText, query)]?.push(entry);
  }
  return entriesByRank.flat();
}
