import { findBook } from './books';
import type { Outline } from './outline';
import type { MilestoneId } from './records';
import type { Streaks } from './streak';

export const STREAK_TARGETS = { streak_7: 7, streak_30: 30, streak_100: 100 } as const;
export const STREAK_MILESTONE_IDS = Object.keys(STREAK_TARGETS) as (keyof typeof STREAK_TARGETS)[];
export const CHAPTER_TARGET = 100;

export function listStreakMilestones(currentStreak: number): MilestoneId[] {
  return STREAK_MILESTONE_IDS.filter((milestoneId) => currentStreak >= STREAK_TARGETS[milestoneId]);
}

function hasBothTestaments(outline: Outline): boolean {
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

export interface MilestoneInputs extends Streaks {
  readChapterCount: number;
  outline: Outline;
}

/** Returns the days or chapters that the milestone takes in total. */
export function getMilestoneTarget(milestoneId: MilestoneId, outline: Outline): number {
  if (milestoneId === 'bible_complete') return outline.chapters.length;
  return milestoneId === 'chapters_100' ? CHAPTER_TARGET : STREAK_TARGETS[milestoneId];
}

/** Returns the days or chapters still needed, or null when the edition cannot reach the milestone. */
export function countRemaining(
  milestoneId: MilestoneId,
  { currentStreak, bestStreak, readChapterCount, outline }: MilestoneInputs,
): number | null {
  const target = getMilestoneTarget(milestoneId, outline);
  if (milestoneId === 'bible_complete') return hasBothTestaments(outline) ? target - readChapterCount : null;
  if (milestoneId === 'chapters_100') return Math.max(0, target - readChapterCount);
  return bestStreak >= target ? 0 : target - currentStreak;
}
