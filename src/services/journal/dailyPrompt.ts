import { getQuestion } from '@/domain/dailyEntry';
import type { Language } from '@/domain/language';
import type { LocalDate } from '@/domain/localDate';
import type { Reflection } from '@/domain/records';
import { toVerseRef } from '@/domain/scripture';
import type { ReflectionSubject } from '@/domain/textSubject';

import type { ActiveEdition } from '../activeEdition';
import { getDailyVerse } from '../dailyVerse';
import { locateAnchors, type Located } from '../passages';
import type { Services } from '../Services';
import { getDraftKey } from './drafts';
import { getReflectionId } from './reflections';
import { listOtherVersions } from './textRecords';

export interface DailyPrompt {
  verse: Located<ReflectionSubject>;
  reflection: Reflection | null;
  draftText: string | null;
  hasOtherVersion: boolean;
}

export async function getDailySubject(
  services: Services,
  { edition }: ActiveEdition,
  language: Language,
  localDate: LocalDate,
): Promise<ReflectionSubject> {
  const { entry } = await getDailyVerse(services, edition, localDate);
  return { type: 'reflection', ...toVerseRef(entry), localDate, question: getQuestion(entry, language) };
}

/** A reflection or a draft fixes the date's verse and question, which otherwise depend on edition and language. */
export async function getDailyPrompt(
  services: Services,
  active: ActiveEdition,
  language: Language,
  localDate: LocalDate,
): Promise<DailyPrompt> {
  const id = getReflectionId(localDate);
  const [reflection, draft] = await Promise.all([
    services.store.records.findLive('reflection', id),
    services.store.getDocument(getDraftKey(id)),
  ]);
  const draftSubject = draft?.subject.type === 'reflection' ? draft.subject : null;
  const subject =
    reflection ?? draftSubject ?? (await getDailySubject(services, active, language, localDate));
  const [verse] = await locateAnchors<ReflectionSubject>(services, active.installedEditions, [subject]);
  const hasOtherVersion = reflection !== null && (await listOtherVersions(services, [reflection])).length > 0;
  return { verse: verse!, reflection, draftText: draft?.text ?? null, hasOtherVersion };
}
