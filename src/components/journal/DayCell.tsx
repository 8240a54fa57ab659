import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/design';
import { type LocalDate, parseLocalDate } from '@/domain/localDate';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** Opens the date's reflection, or the editor when the date is today and unanswered. */
export function DayCell({ localDate, isAnswered }: { localDate: LocalDate; isAnswered: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatNumber } = useFormatters();
  const today = useToday();
  const isToday = localDate === today;
  const date = formatDate(localDate, 'weekdayDayMonth');
  const unansweredColor = isToday ? 'primary' : 'textMuted';

  const tile = (
    <View
      style={[
        styles.tile,
        localDate < today && styles.past,
        isToday && styles.today,
        isAnswered && styles.answered,
      ]}
    >
      <AppText
        variant="label"
        weight={isAnswered || isToday ? 'semibold' : 'regular'}
        color={isAnswered ? 'onPrimary' : unansweredColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
      >
        {formatNumber(parseLocalDate(localDate).getDate())}
      </AppText>
    </View>
  );

  if (!isAnswered && !isToday) {
    return (
      <View accessible role="img" aria-label={date} style={styles.cell}>
        {tile}
      </View>
    );
  }
  return (
    <Touchable
      label={t(isAnswered ? 'journal.calendar.readDay' : 'journal.calendar.writeDay', { date })}
      onPress={() => navigation.navigate(isAnswered ? 'Reflection' : 'Reflect', { localDate })}
      style={styles.cell}
    >
      {tile}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
  },
  tile: {
    width: SIZE.chip,
    height: SIZE.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  past: { backgroundColor: colors.fill },
  today: { borderWidth: BORDER_WIDTH.thick, borderColor: colors.primary },
  answered: { backgroundColor: colors.primary },
}));
