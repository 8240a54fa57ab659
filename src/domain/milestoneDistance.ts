import { CHAPTER_TARGET, hasBothTestaments, STREAK_TARGETS } from './milestones';
import type { Outline } from './outline';
import type { MilestoneId } from './records';

export interface MilestoneInputs {
  currentStreak: number;
  readChapterCount: number;
  outline: Outline;
}

/** Returns the days or chapters still needed, or null when the edition cannot reach the milestone. */
export function countRemaining(
  milestoneId: MilestoneId,
  { currentStreak, readChapterCount, outline }: MilestoneInputs,
): number | null {
  if (milestoneId === 'bible_complete') {
    return hasBothTestaments(outline) ? outline.chapters.length - readChapterCount : null;
  }
  if (milestoneId === 'chapters_100') return Math.max(0, CHAPTER_TARGET - readChapterCount);
  return Math.max(0, STREAK_TARGETS[milestoneId] - currentStreak);
}
