import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/design';
import type { AnnotatedChapter } from '@/domain/annotatedChapter';
import { getBookReferenceName } from '@/domain/books';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition, usePreferences } from '@/hooks/usePreferences';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProseText } from '../ProseText';

interface ChapterHeadingProps extends Pick<ViewProps, 'onLayout'> {
  chapter: AnnotatedChapter;
  onOpenNotes: () => void;
}

function NotesButton({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      isCompact
      icon="edit-3"
      label={t('reader.notes.chapterNoteCount', { count })}
      onPress={onPress}
      style={styles.noteButton}
    />
  );
}

export function ChapterHeading({ chapter, onOpenNotes, onLayout }: ChapterHeadingProps): ReactNode {
  const { language, formatReference } = useFormatters();
  const { direction } = useActiveEdition().edition;
  const { textScale } = usePreferences().appearance;
  return (
    <View testID="chapter-heading" onLayout={onLayout} style={styles.heading}>
      <View accessible role="heading" aria-label={formatReference(chapter)}>
        <AppText variant="overline" color="textMuted" align="center">
          {getBookReferenceName(chapter.bookId, language)}
        </AppText>
        <ProseText variant="display" direction="ltr" color="primary" align="center">
          {chapter.chapter}
        </ProseText>
      </View>
      {chapter.title !== undefined && (
        <ProseText
          variant="preview"
          direction={direction}
          scale={textScale}
          color="textMuted"
          align="center"
          isItalic
        >
          {chapter.title}
        </ProseText>
      )}
      {chapter.notes.length > 0 && <NotesButton count={chapter.notes.length} onPress={onOpenNotes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  noteButton: { alignSelf: 'center', marginTop: SPACING.md },
});
