import { useFocusEffect } from '@react-navigation/native';
import debounce from 'lodash.debounce';
import { useCallback, useMemo, useState } from 'react';

import type { ChapterOutline } from '@/domain/outline';
import {
  findOpeningVerse,
  findReaderTarget,
  type MissingTarget,
  parseAnchor,
  type ReaderTarget,
} from '@/domain/readerTarget';
import {
  type Anchor,
  type Chapter,
  type ChapterRef,
  getPrimaryRef,
  toChapterKey,
  type Verse,
  type VerseRef,
} from '@/domain/scripture';
import type { ReaderParams } from '@/navigation/routes';
import { convertToCanonical } from '@/services/readerChapters';
import { saveReadingPosition } from '@/services/readingPositions';

import { useAppStateChange } from './useAppStateChange';
import { useActiveEdition } from './usePreferences';
import { useStoreQuery } from './useStoreQuery';
import { useWrite } from './useWrite';

const POSITION_DEBOUNCE_MS = 400;

/** The same words under both numberings, so that they stay on screen when the edition changes. */
interface Location {
  printed?: { editionId: string; anchor: Anchor };
  /** Undefined for printed route parameters, which are converted by a query. */
  canonical?: Anchor;
  shouldFlash?: boolean;
}

interface Visit {
  id: number;
  params: ReaderParams | undefined;
  location: Location;
  /** Defined when the visit began at the top of this printed chapter. */
  openedChapter?: ChapterRef;
}

export interface ReaderLocation {
  /** Undefined until another edition's printed numbers are converted. */
  target: ReaderTarget | MissingTarget | undefined;
  shouldFlash: boolean;
  /** Changes with each navigation, also to the chapter that is open, and with the edition. */
  visitKey: string;
  /** The `visitKey` that `openChapter(chapter)` would give, and that no other navigation gives. */
  getNextVisitKey: (chapter: ChapterRef) => string;
  isError: boolean;
  retry: () => void;
  /** Its identity is stable during a visit. */
  openChapter: (chapter: ChapterOutline) => void;
  /** `ref` is canonical. */
  openVerse: (ref: VerseRef) => void;
  /** Takes the verse that the reader's own scroll brought to the top. */
  recordScroll: (chapter: Chapter, verse: Verse) => void;
}

function parseLocation(params: Partial<ReaderParams> = {}): Location {
  const anchor = parseAnchor(params);
  const { editionId, shouldFlash } = params;
  return editionId ? { printed: { editionId, anchor }, shouldFlash } : { canonical: anchor, shouldFlash };
}

function createPrinted(
  editionId: string,
  { bookId, chapter }: ChapterRef,
  verse: number | null,
): Location['printed'] {
  return { editionId, anchor: { bookId, chapter, verse } };
}

/** Holds what the Reader shows, and saves it as the reading position when the reader moves it. */
export function useReaderLocation(params: ReaderParams | undefined): ReaderLocation {
  const { edition, outline } = useActiveEdition();
  const runWrite = useWrite();
  const [visit, setVisit] = useState<Visit>(() => ({ id: 0, params, location: parseLocation(params) }));
  if (visit.params !== params) setVisit({ id: visit.id + 1, params, location: parseLocation(params) });
  const { printed, canonical, shouldFlash = false } = visit.location;

  const conversion = useStoreQuery(
    ['canonicalAnchor', canonical ? null : printed],
    [],
    (services) => convertToCanonical(services, printed!.editionId, printed!.anchor),
    { enabled: !canonical },
  );
  const isPrinted = printed?.editionId === edition.id;
  const anchor = isPrinted ? printed.anchor : (canonical ?? conversion.data);
  const target = useMemo(
    () => anchor && findReaderTarget(outline, anchor, isPrinted),
    [outline, anchor, isPrinted],
  );

  const savePosition = useMemo(
    () =>
      debounce((visitId: number, location: Location & { canonical: VerseRef }) => {
        setVisit((current) =>
          current.id === visitId && current.location !== location ? { ...current, location } : current,
        );
        void runWrite((services) => saveReadingPosition(services, edition.id, location.canonical));
      }, POSITION_DEBOUNCE_MS),
    [runWrite, edition.id],
  );
  useAppStateChange(() => savePosition.flush());
  useFocusEffect(useCallback(() => () => savePosition.flush(), [savePosition]));

  const openLocation = useCallback(
    (location: Location & { canonical: VerseRef }, openedChapter?: ChapterRef) => {
      // The pending position may belong to another book, which keeps its own.
      savePosition.flush();
      setVisit({ id: visit.id + 1, params, location, openedChapter });
      savePosition(visit.id + 1, location);
    },
    [savePosition, visit.id, params],
  );
  const openChapter = useCallback(
    (chapter: ChapterOutline) =>
      openLocation(
        {
          printed: createPrinted(edition.id, chapter, null),
          canonical: findOpeningVerse(outline, chapter),
        },
        chapter,
      ),
    [openLocation, edition.id, outline],
  );

  const createVisitKey = (visitId: number, openedChapter: ChapterRef | undefined): string =>
    [edition.sha256, visitId, openedChapter && toChapterKey(openedChapter)].join(' ');

  return {
    target,
    shouldFlash,
    visitKey: createVisitKey(visit.id, visit.openedChapter),
    getNextVisitKey: (chapter) => createVisitKey(visit.id + 1, chapter),
    isError: !anchor && conversion.isError,
    retry: () => void conversion.refetch(),
    openChapter,
    openVerse: (ref) => openLocation({ canonical: ref }),
    recordScroll: (chapter, verse) =>
      savePosition(visit.id, {
        printed: createPrinted(edition.id, chapter, verse.verse),
        canonical: getPrimaryRef(chapter, verse),
      }),
  };
}
