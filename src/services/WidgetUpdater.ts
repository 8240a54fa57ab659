import type { DataSource } from '@/database/Store';
import { getLanguageDirection } from '@/domain/language';
import { addLocalDays, listLocalDates, type LocalDate } from '@/domain/localDate';
import type { WidgetSnapshot, WidgetVerse } from '@/domain/widgetSnapshot';
import type { Localization } from '@/i18n/localization';

import type { ActiveEdition } from './activeEdition';
import { getDailyVerse } from './dailyVerse';
import type { Services } from './Services';
import { getJournalStatistics, getReadingProgress } from './statistics';

const FUTURE_DAY_COUNT = 90;

/** A commit to one of these changes the snapshot. */
export const WIDGET_SOURCES: readonly DataSource[] = ['reflection', 'chapterRead'];

type StreakFields = Pick<WidgetSnapshot, 'streakLabel' | 'lapsedStreakLabel' | 'streakLapseDate'>;

/** Writes the widget's snapshot for one date, edition and language. */
export class WidgetUpdater {
  private verses: WidgetVerse[] | undefined;
  private revision = 0;

  constructor(
    private readonly services: Services,
    private readonly active: ActiveEdition,
    private readonly today: LocalDate,
    private readonly localization: Localization,
  ) {}

  /** Stops an update in progress from writing. */
  cancelUpdate(): void {
    this.revision += 1;
  }

  async updateSnapshot(): Promise<void> {
    this.cancelUpdate();
    const { revision } = this;
    const snapshot = await this.createSnapshot();
    if (revision === this.revision) await this.services.platform.widgetStorage.write(snapshot);
  }

  private async createSnapshot(): Promise<WidgetSnapshot> {
    const [verses, streakFields, percentageLabel] = await Promise.all([
      this.verses ?? this.listVerses(),
      this.getStreakFields(),
      this.getPercentageLabel(),
    ]);
    this.verses = verses;
    return {
      layoutDirection: getLanguageDirection(this.localization.formatters.language),
      verseDirection: this.active.edition.direction,
      verses,
      ...streakFields,
      percentageLabel,
    };
  }

  private async listVerses(): Promise<WidgetVerse[]> {
    const { formatReference } = this.localization.formatters;
    const dates = [addLocalDays(this.today, -1), ...listLocalDates(this.today, FUTURE_DAY_COUNT + 1)];
    const verses: WidgetVerse[] = [];
    // One query at a time, so that a screen's query never waits behind all of them.
    for (const localDate of dates) {
      const { passage } = await getDailyVerse(this.services, this.active.edition, localDate);
      verses.push({ localDate, text: passage.text, reference: formatReference(passage) });
    }
    return verses;
  }

  private async getStreakFields(): Promise<StreakFields> {
    const { t } = this.localization;
    const { currentStreak, hasReflectionToday } = await getJournalStatistics(this.services, this.today);
    // A streak holds through the day after its last reflection.
    const remainingDayCount = hasReflectionToday ? 2 : 1;
    return {
      streakLabel: t('app.streak', { count: currentStreak }),
      lapsedStreakLabel: t('app.streak', { count: 0 }),
      streakLapseDate: currentStreak === 0 ? this.today : addLocalDays(this.today, remainingDayCount),
    };
  }

  private async getPercentageLabel(): Promise<string> {
    const { t, formatters } = this.localization;
    const { percentRead } = await getReadingProgress(this.services, this.active);
    return t('device.widget.percentRead', { percent: formatters.formatPercent(percentRead) });
  }
}
