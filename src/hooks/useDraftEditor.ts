import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';

import { hasUnsavedText } from '@/domain/draft';
import { getRecordText } from '@/domain/text';
import { deleteDraft, putDraft } from '@/services/journal/drafts';
import type { EditorSession } from '@/services/journal/editorSessions';
import { saveDraft } from '@/services/journal/textRecords';
import type { Services } from '@/services/Services';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';
import { useWrite } from './useWrite';

export type DraftStatus = 'absent' | 'stored' | 'failed';

export interface DraftEditor {
  text: string;
  isDirty: boolean;
  /** The result of the latest draft write. */
  draftStatus: DraftStatus;
  /** True from the start of a save or a discard, until it fails. */
  isFinishing: boolean;
  changeText: (text: string) => void;
  /** Writes the draft again. Resolves to whether leaving the editor loses nothing. */
  flushDraft: () => Promise<boolean>;
  /** Resolves to null when the write fails. */
  save: () => Promise<{ isNew: boolean } | null>;
  /** Resolves to whether the draft was removed. */
  discard: () => Promise<boolean>;
}

/** Holds an editor's text, and writes it as a draft on each change. */
export function useDraftEditor({ draft, record }: EditorSession): DraftEditor {
  const services = useServices();
  const runWrite = useWrite();
  const savedText = record && getRecordText(record);
  const [text, setText] = useState(draft.text);
  const [draftStatus, setDraftStatus] = useState<DraftStatus>(
    hasUnsavedText(draft.text, savedText) ? 'stored' : 'absent',
  );
  const [isFinishing, setIsFinishing] = useState(false);
  // Events can arrive before the next render, such as an autocorrection that the Save press itself commits.
  const latest = useRef({ text: draft.text, isFinishing: false });

  async function flushDraft(): Promise<boolean> {
    // Writes commit in order, so a draft write after the save would bring the draft back.
    if (latest.current.isFinishing) return true;
    const currentDraft = { ...draft, text: latest.current.text };
    const isUnsaved = hasUnsavedText(currentDraft.text, savedText);
    try {
      await (isUnsaved ? putDraft(services, currentDraft) : deleteDraft(services, draft.id));
      setDraftStatus(isUnsaved ? 'stored' : 'absent');
      return true;
    } catch {
      setDraftStatus(isUnsaved ? 'failed' : 'absent');
      return !isUnsaved;
    }
  }

  function changeText(newText: string): void {
    latest.current.text = newText;
    setText(newText);
    void flushDraft();
  }

  async function finish(write: (services: Services) => Promise<unknown>): Promise<boolean> {
    if (latest.current.isFinishing) return false;
    latest.current.isFinishing = true;
    setIsFinishing(true);
    if (await runWrite(write)) return true;
    latest.current.isFinishing = false;
    setIsFinishing(false);
    await flushDraft();
    return false;
  }

  async function save(): Promise<{ isNew: boolean } | null> {
    let result: { isNew: boolean } | null = null;
    const isSaved = await finish(async () => {
      result = await saveDraft(services, { ...draft, text: latest.current.text });
    });
    if (isSaved) void notificationAsync(NotificationFeedbackType.Success);
    return result;
  }

  useAppStateChange((status) => {
    if (status !== 'active') void flushDraft();
  });

  return {
    text,
    isDirty: hasUnsavedText(text, savedText),
    draftStatus,
    isFinishing,
    changeText,
    flushDraft,
    save,
    discard: () => finish(() => deleteDraft(services, draft.id)),
  };
}
