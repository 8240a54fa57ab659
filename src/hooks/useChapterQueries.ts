import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { AnnotatedChapter } from '@/domain/annotatedChapter';
import type { ChapterOutline } from '@/domain/outline';
import { toChapterKey } from '@/domain/scripture';
import { type ChapterReadState, getChapterReadState } from '@/services/chapterReads';
import { getAnnotatedChapter } from '@/services/readerChapters';

import { useActiveEdition } from './usePreferences';
import { useServices } from './useServices';
import { createStoreQuery } from './useStoreQuery';

interface ChapterQueries {
  text: UseQueryOptions<AnnotatedChapter>;
  readState: UseQueryOptions<ChapterReadState>;
}

/** The queries read a chapter of the active edition. Those of an undefined chapter must stay disabled. */
function useChapterQueryFactory(): (chapter: ChapterOutline | undefined) => ChapterQueries {
  const services = useServices();
  const { edition } = useActiveEdition();
  return (chapter) => {
    const key = [edition.sha256, chapter && toChapterKey(chapter)];
    return {
      text: createStoreQuery(['annotatedChapter', ...key], ['highlight', 'favorite', 'note'], () =>
        getAnnotatedChapter(services, edition, chapter!),
      ),
      readState: createStoreQuery(['chapterReadState', ...key], ['chapterRead'], () =>
        getChapterReadState(services, edition.id, chapter!),
      ),
    };
  };
}

/** Also starts reading the chapter's read state, so that it does not arrive in a render after the text's. */
export function useAnnotatedChapter(chapter: ChapterOutline | undefined): UseQueryResult<AnnotatedChapter> {
  const queryClient = useQueryClient();
  const { text, readState } = useChapterQueryFactory()(chapter);
  const result = useQuery({ ...text, enabled: chapter !== undefined });
  const prefetchReadState = useEffectEvent(() => queryClient.prefetchQuery(readState));
  useEffect(() => {
    if (result.isLoading) void prefetchReadState();
  }, [result.isLoading]);
  return result;
}

export function useChapterReadState(chapter: ChapterOutline): UseQueryResult<ChapterReadState> {
  return useQuery(useChapterQueryFactory()(chapter).readState);
}

/** Keeps `chapters` current in the cache without rendering the caller. */
export function useChapterPrefetch(chapters: readonly ChapterOutline[]): void {
  const queries = chapters.map(useChapterQueryFactory()).flatMap(({ text, readState }) => [text, readState]);
  useQueries({ queries: queries.map((query) => ({ ...query, notifyOnChangeProps: [] })) });
}

/** The returned function resolves once the chapter is cached or its read has failed. */
export function useChapterLoader(): (chapter: ChapterOutline) => Promise<unknown> {
  const queryClient = useQueryClient();
  const createQueries = useChapterQueryFactory();
  return (chapter) => {
    const { text, readState } = createQueries(chapter);
    return Promise.all([queryClient.prefetchQuery(text), queryClient.prefetchQuery(readState)]);
  };
}
