import { fireEvent, screen } from '@testing-library/react-native';

import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { resolveLocale } from '@/i18n/locale';

import { press } from './launchApp';

/** Returns the `t` function of an interface language. */
export function getTranslator(language) {
  return createI18n(createFormatters(resolveLocale(language, [], null))).t;
}

/** Sends the native picker's own event, then confirms. */
export async function pickDailyGoal(dailyGoal) {
  await press(/^Daily goal/);
  const picker = await screen.findByLabelText('Chapters a day');
  fireEvent(picker, 'change', { nativeEvent: { newValue: dailyGoal, newIndex: dailyGoal - 1 } });
  await press('Done');
}
