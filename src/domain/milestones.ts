import { findBook } from './books';
import type { Outline } from './outline';
import type { MilestoneId } from './records';

export const STREAK_TARGETS = { streak_7: 7, streak_30: 30, streak_100: 100 } as const;
export const CHAPTER_TARGET = 100;

export function listStreakMilestones(currentStreak: number): MilestoneId[] {
  const milestoneIds = Object.keys(STREAK_TARGETS) as (keyof typeof STREAK_TARGETS)[];
  return milestoneIds.filter((milestoneId) => currentStreak >= STREAK_TARGETS[milestoneId]);
}

export function hasBothTestaments(outline: Outline): boolean {
  return new Set([...outline.books.keys()].map((bookId) => findBook(bookId)?.testament)).size > 1;
}

export function listReadingMilestones(readChapterCount: number, outline: Outline): MilestoneId[] {
  const milestoneIds: MilestoneId[] = [];
  if (readChapterCount >= CHAPTER_TARGET) milestoneIds.push('chapters_100');
  if (readChapterCount === outline.chapters.length && hasBothTestaments(outline)) {
    milestoneIds.push('bible_complete');
  }
  return milestoneIds;
}
