import type { LocalDate } from './localDate';
import type { GoalChange, Settings } from './records';

/** A date before the first change takes the first goal. */
export function getGoalOnDate({ goalHistory, dailyGoal }: Settings, localDate: LocalDate): number {
  const change = goalHistory.filter((entry) => entry.localDate <= localDate).at(-1) ?? goalHistory[0];
  return change?.dailyGoal ?? dailyGoal;
}

export function appendGoalChange(goalHistory: readonly GoalChange[], change: GoalChange): GoalChange[] {
  const earlierChanges = goalHistory.filter((entry) => entry.localDate < change.localDate);
  return earlierChanges.at(-1)?.dailyGoal === change.dailyGoal ? earlierChanges : [...earlierChanges, change];
}
