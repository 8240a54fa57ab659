import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import type { Note } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from '../AppText';
import { PressableCard } from '../Card';
import { ProseText } from '../ProseText';
import { Sheet } from '../Sheet';

const PREVIEW_LINE_COUNT = 3;

interface NoteChooserProps {
  notes: readonly Note[];
  onSelect: (note: Note) => void;
  onClose: () => void;
}

/** Two devices can each write a note on one anchor, and a selection can include several anchors. */
export function NoteChooser({ notes, onSelect, onClose }: NoteChooserProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  return (
    <Sheet isVisible title={t('reader.notes.choose')} onClose={onClose}>
      {notes.map((note) => {
        const date = formatTimestamp(note.createdAt, 'dayMonthYear');
        return (
          <PressableCard
            key={note.id}
            label={`${date}, ${note.text}`}
            onPress={() => onSelect(note)}
            style={styles.card}
          >
            <AppText variant="caption" color="textMuted">
              {date}
            </AppText>
            <ProseText numberOfLines={PREVIEW_LINE_COUNT}>{note.text}</ProseText>
          </PressableCard>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
