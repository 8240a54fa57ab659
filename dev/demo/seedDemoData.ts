import { v4 as createUuid } from 'uuid';

import type { Transaction } from '@/database/Transaction';
import { DAILY_ENTRIES, getDayIndex, getQuestion } from '@/domain/dailyEntry';
import type { Language } from '@/domain/language';
import { addLocalDays, type LocalDate, parseLocalDate } from '@/domain/localDate';
import { CHAPTER_TARGET } from '@/domain/milestones';
import { getCanonicalRange } from '@/domain/readChapters';
import { createKeyedId, HIGHLIGHT_COLORS } from '@/domain/records';
import { toVerseKey, toVerseRef } from '@/domain/scripture';
import { type ActiveEdition, getActiveEdition } from '@/services/activeEdition';
import { recordAllMilestones } from '@/services/milestones';
import { saveReadingPosition } from '@/services/readingPositions';
import { getToday, type Services } from '@/services/Services';
import { getSettings, updateSettings } from '@/services/settings';

import { DEMO_TEXTS } from './demoText';

export const DEMO_NAMES = ['empty', 'year', 'streak99'] as const;
export type DemoName = (typeof DEMO_NAMES)[number];

/** One more than a year, so that today's verse has last year's answer. */
const YEAR_DAY_COUNT = 366;
const CHAPTERS_PER_DAY = [2, 1, 0, 2, 3, 2, 1, 0, 0, 2, 2, 4, 2];

interface DemoDay {
  transaction: Transaction;
  language: Language;
  localDate: LocalDate;
  daysAgo: number;
}

function getDayContent({ language, localDate, daysAgo }: DemoDay) {
  const texts = DEMO_TEXTS[language] ?? DEMO_TEXTS.en;
  const entry = DAILY_ENTRIES[getDayIndex(localDate)]!;
  const anchored = { ...toVerseRef(entry), createdAt: parseLocalDate(localDate).getTime() };
  return { entry, anchored, text: texts[(daysAgo - 1) % texts.length]! };
}

async function addReflection(day: DemoDay): Promise<void> {
  const { entry, anchored, text } = getDayContent(day);
  await day.transaction.saveRecord('reflection', createKeyedId('reflection', day.localDate), {
    ...anchored,
    localDate: day.localDate,
    question: getQuestion(entry, day.language),
    answer: text,
  });
}

async function addAnnotations(day: DemoDay): Promise<void> {
  const { transaction, daysAgo } = day;
  const { entry, anchored, text } = getDayContent(day);
  const verseKey = toVerseKey(entry);
  if (daysAgo % 9 === 2)
    await transaction.saveRecord('favorite', createKeyedId('favorite', verseKey), anchored);
  if (daysAgo % 5 === 1) {
    const color = HIGHLIGHT_COLORS[daysAgo % HIGHLIGHT_COLORS.length]!;
    await transaction.saveRecord('highlight', createKeyedId('highlight', verseKey), { ...anchored, color });
  }
  if (daysAgo % 11 === 3) await transaction.saveRecord('note', createUuid(), { ...anchored, text });
}

async function addChapterRead(
  { transaction, localDate }: DemoDay,
  active: ActiveEdition,
  index: number,
): Promise<void> {
  const chapter = active.outline.chapters[index % active.outline.chapters.length]!;
  const readAt = parseLocalDate(localDate).getTime() + index;
  await transaction.saveRecord('chapterRead', createUuid(), {
    ...getCanonicalRange(chapter),
    editionId: active.edition.id,
    bookId: chapter.bookId,
    chapter: chapter.chapter,
    localDate,
    readAt,
  });
  if (index + 1 === CHAPTER_TARGET) {
    const milestoneId = 'chapters_100';
    await transaction.saveRecord('milestone', createKeyedId('milestone', milestoneId), {
      milestoneId,
      achievedAt: readAt,
    });
  }
}

/** Adds history up to yesterday. An edition must be installed. */
export async function seedDemoData(services: Services, name: DemoName): Promise<void> {
  if (name === 'empty') return;
  const { editionId, uiLanguage } = await getSettings(services);
  const active = await getActiveEdition(services, editionId);
  if (!active) throw new Error(`Demo ${name} needs an installed edition`);

  await services.store.transact(async (transaction) => {
    let chapterIndex = 0;
    for (let daysAgo = name === 'year' ? YEAR_DAY_COUNT : 99; daysAgo > 0; daysAgo -= 1) {
      const day = {
        transaction,
        language: uiLanguage,
        localDate: addLocalDays(getToday(services), -daysAgo),
        daysAgo,
      };
      if (name === 'streak99' || (daysAgo % 35 !== 13 && daysAgo % 61 !== 55)) await addReflection(day);
      if (name === 'streak99') continue;
      await addAnnotations(day);
      const chapterCount = CHAPTERS_PER_DAY[daysAgo % CHAPTERS_PER_DAY.length]!;
      for (let count = 0; count < chapterCount; count += 1) await addChapterRead(day, active, chapterIndex++);
    }
  });
  if (name === 'year') {
    await updateSettings(services, { dailyGoal: 2 });
    await saveReadingPosition(services, active.edition.id, { bookId: 'PSA', chapter: 23, verse: 4 });
  }
  await recordAllMilestones(services);
}
