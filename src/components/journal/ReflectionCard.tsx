import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/design';
import { parseLocalDate } from '@/domain/localDate';
import type { Reflection } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';
import type { Located } from '@/services/passages';

import { AppText } from '../AppText';
import { PressableCard } from '../Card';
import { Pill } from '../Pill';
import type { DeleteActionProps } from '../SwipeToDelete';
import { QuestionText } from './QuestionText';
import { type RenderText, TextPreview } from './TextPreview';

interface ReflectionCardProps extends DeleteActionProps {
  reflection: Located<Reflection>;
  onPress: () => void;
  /** Shows the whole date, for a list that has no month headings. */
  hasFullDate?: boolean;
  /** A short notice beside the reference. */
  badge?: string;
  renderText?: RenderText;
}

export function ReflectionCard({
  reflection,
  hasFullDate = false,
  badge,
  renderText,
  ...pressableProps
}: ReflectionCardProps): ReactNode {
  const { formatDate, formatNumber, formatReference } = useFormatters();
  const { localDate, question, answer } = reflection.item;
  const reference = formatReference(reflection.reference);
  const label = [formatDate(localDate, 'full'), reference, badge, question, answer]
    .filter(Boolean)
    .join(', ');
  return (
    <PressableCard {...pressableProps} label={label} style={styles.card}>
      {!hasFullDate && (
        <View style={styles.date}>
          <AppText variant="heading" color="primary" align="center">
            {formatNumber(parseLocalDate(localDate).getDate())}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {formatDate(localDate, 'weekday')}
          </AppText>
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.heading}>
          <Pill label={reference} />
          {badge !== undefined && <Pill label={badge} tone="accent" icon="copy" />}
          {hasFullDate && (
            <AppText variant="caption" color="textMuted">
              {formatDate(localDate, 'dayMonthYear')}
            </AppText>
          )}
        </View>
        <QuestionText variant="label">{question}</QuestionText>
        <TextPreview text={answer} lineCount={2} renderText={renderText} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  date: { minWidth: SIZE.tile },
  body: { flex: 1, gap: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: SPACING.xxs,
  },
});
