import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { LocalDate } from '@/domain/localDate';
import type { ChapterOutline } from '@/domain/outline';
import { listChapterReads, markChapterRead } from '@/services/chapterReads';
import { recordReadingMilestones } from '@/services/milestones';

import { useIsAppLocked } from './useAppLock';
import { useAppStateChange } from './useAppStateChange';
import { useChapterReadState } from './useChapterQueries';
import { useFormatters } from './useFormatters';
import { useMilestoneAnnouncement } from './useMilestoneAnnouncement';
import { useActiveEdition } from './usePreferences';
import { useDeleteWithUndo, useWrite } from './useWrite';

const READING_SECONDS = 30;
const TICK_MS = 1000;

export interface ReadMarking {
  /** Undefined when the chapter is unread. */
  lastReadDate: LocalDate | undefined;
  /** Marks the chapter unless it was already marked, read or unread, in this visit. */
  markReadOnce: () => void;
  markRead: () => void;
  /** Deletes the reads of every day, with undo. */
  markUnread: () => void;
}

/** Calls `onElapsed` once the screen has been in view for `READING_SECONDS` in total during one visit. */
function useReadingTimer(visitKey: string, isPaused: boolean, onElapsed: () => void): void {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  useAppStateChange((status) => setIsForeground(status === 'active'));
  const isFocused = useIsFocused();
  const isLocked = useIsAppLocked();
  const isRunning = isForeground && isFocused && !isLocked && !isPaused;
  const elapsedSeconds = useRef(0);
  const handleElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    elapsedSeconds.current = 0;
  }, [visitKey]);

  useEffect(() => {
    if (!isRunning || elapsedSeconds.current >= READING_SECONDS) return undefined;
    // Counting ticks, unlike comparing timestamps, cannot include time that the process spent suspended.
    const timer = setInterval(() => {
      elapsedSeconds.current += 1;
      if (elapsedSeconds.current < READING_SECONDS) return;
      clearInterval(timer);
      handleElapsed();
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning, visitKey]);
}

export function useReadMarking(chapter: ChapterOutline, visitKey: string, isCovered: boolean): ReadMarking {
  const { t } = useTranslation();
  const { formatReference } = useFormatters();
  const active = useActiveEdition();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const announceMilestones = useMilestoneAnnouncement();
  const markedVisitKey = useRef<string>(null);
  const writingVisitKey = useRef<string>(null);
  const { data } = useChapterReadState(chapter);

  async function markRead(): Promise<void> {
    if (writingVisitKey.current === visitKey) return;
    markedVisitKey.current = visitKey;
    writingVisitKey.current = visitKey;
    await runWrite(async (services) => {
      await markChapterRead(services, active.edition.id, chapter);
      announceMilestones(await recordReadingMilestones(services, active));
    });
    writingVisitKey.current = null;
  }

  function markReadOnce(): void {
    if (markedVisitKey.current !== visitKey) void markRead();
  }

  function markUnread(): void {
    markedVisitKey.current = visitKey;
    void runWrite(async (services) => {
      const reads = await listChapterReads(services, active.edition.id, chapter);
      await deleteWithUndo(reads, t('reader.markedUnread', { reference: formatReference(chapter) }));
    });
  }

  useReadingTimer(visitKey, isCovered, markReadOnce);
  return { lastReadDate: data?.lastReadDate, markReadOnce, markRead: () => void markRead(), markUnread };
}
