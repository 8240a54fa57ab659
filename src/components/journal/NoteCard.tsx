import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { Note } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';
import type { Located } from '@/services/passages';

import { AppText } from '../AppText';
import { PressableCard } from '../Card';
import { Pill } from '../Pill';
import type { DeleteActionProps } from '../SwipeToDelete';
import { type RenderText, TextPreview } from './TextPreview';

interface NoteCardProps extends DeleteActionProps {
  note: Located<Note>;
  onPress: () => void;
  renderText?: RenderText;
}

export function NoteCard({ note, renderText, ...pressableProps }: NoteCardProps): ReactNode {
  const { formatReference, formatTimestamp } = useFormatters();
  const reference = formatReference(note.reference);
  const date = formatTimestamp(note.item.createdAt, 'dayMonthYear');
  return (
    <PressableCard
      {...pressableProps}
      label={[reference, date, note.item.text].join(', ')}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Pill label={reference} icon="edit-3" />
        <AppText variant="caption" color="textMuted">
          {date}
        </AppText>
      </View>
      <TextPreview text={note.item.text} lineCount={3} color="text" renderText={renderText} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
