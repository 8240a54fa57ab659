import { MIN_DAILY_GOAL } from '@/constants/limits';
import { defineLocalValue } from '@/database/documents';
import { type Appearance, DEFAULT_APPEARANCE } from '@/domain/appearance';
import { appendGoalChange } from '@/domain/dailyGoal';
import { DEFAULT_EDITION_IDS, type Language, resolveLanguage } from '@/domain/language';
import { getSettingsId, type Settings } from '@/domain/records';

import { getToday, type Services } from './Services';

export const APPEARANCE = defineLocalValue<Appearance>('appearance', DEFAULT_APPEARANCE);

export function createDefaultSettings(uiLanguage: Language): Settings {
  return {
    uiLanguage,
    editionId: DEFAULT_EDITION_IDS[uiLanguage],
    dailyGoal: MIN_DAILY_GOAL,
    reminderTime: null,
    goalHistory: [],
  };
}

/** Returns the device's defaults until the reader changes something. */
export async function getSettings({ store, platform }: Services): Promise<Settings> {
  const record = await store.records.findLive('settings', getSettingsId());
  if (record) {
    const { uiLanguage, editionId, dailyGoal, reminderTime, goalHistory } = record;
    return { uiLanguage, editionId, dailyGoal, reminderTime, goalHistory };
  }
  return createDefaultSettings(resolveLanguage(platform.getLanguageTags()));
}

export function updateSettings(
  services: Services,
  changes: Partial<Omit<Settings, 'goalHistory'>>,
): Promise<void> {
  return services.store.transact(async (transaction) => {
    const previous = await getSettings(services);
    const settings = { ...previous, ...changes };
    if (changes.dailyGoal !== undefined || previous.goalHistory.length === 0) {
      const change = { localDate: getToday(services), dailyGoal: settings.dailyGoal };
      settings.goalHistory = appendGoalChange(previous.goalHistory, change);
    }
    await transaction.saveRecord('settings', getSettingsId(), settings);
  });
}

export function updateAppearance({ store }: Services, changes: Partial<Appearance>): Promise<void> {
  return store.transact(async (transaction) => {
    transaction.putDocument(APPEARANCE, { ...(await store.getDocument(APPEARANCE)), ...changes });
  });
}
