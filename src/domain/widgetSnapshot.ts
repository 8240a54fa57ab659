/**
 * The data that the home-screen widget renders. Every label is already localized, and every date is a
 * Gregorian `YYYY-MM-DD` string in ASCII digits, so native code only compares strings to select today's values.
 *
 * `WidgetSnapshot.kt` and `WidgetSnapshot.swift` read these field names.
 */
export interface WidgetSnapshot {
  /** Direction of the interface language. */
  layoutDirection: WidgetDirection;
  /** Direction of the edition that `verses` come from. */
  verseDirection: WidgetDirection;
  /**
   * One verse per date, from yesterday (westward travel) to at least 60 days ahead. The widget shows its built-in
   * verse on a date that is not listed.
   */
  verses: WidgetVerse[];
  /** Shown before `streakLapseDate`, such as "5-day streak". */
  streakLabel: string;
  /** Shown on and after `streakLapseDate`, such as "0-day streak". */
  lapsedStreakLabel: string;
  /** The first date on which the streak is 0 without another reflection; today when it is already 0. */
  streakLapseDate: string;
  /** Such as "12.4% read". */
  percentageLabel: string;
}

export interface WidgetVerse {
  localDate: string;
  text: string;
  /** In the edition's own numbering, such as "Matthew 11:28". */
  reference: string;
}

export type WidgetDirection = 'ltr' | 'rtl';
