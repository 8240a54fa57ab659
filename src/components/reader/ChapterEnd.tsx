import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { scaleSize, SPACING } from '@/constants/design';
import type { ChapterOutline } from '@/domain/outline';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { SunriseIllustration } from '../SunriseIllustration';

const ILLUSTRATION_SIZE = scaleSize(104);

interface ChapterEndProps {
  chapter: ChapterOutline;
  next: ChapterOutline | undefined;
  isRead: boolean;
  onOpenChapter: (chapter: ChapterOutline) => void;
  onOpenNotes: () => void;
}

export function ChapterEnd({
  chapter,
  next,
  isRead,
  onOpenChapter,
  onOpenNotes,
}: ChapterEndProps): ReactNode {
  const { t } = useTranslation();
  const { formatReference } = useFormatters();
  const { edition } = useActiveEdition();
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <SunriseIllustration size={ILLUSTRATION_SIZE} />
          <AppText role="heading" variant="heading" align="center">
            {t('reader.end.title', { reference: formatReference(chapter) })}
          </AppText>
          {isRead ? (
            <Pill icon="check" label={t('reader.end.read')} />
          ) : (
            <Pill tone="neutral" label={t('reader.end.unread')} />
          )}
        </View>
        {next && (
          <Button
            icon="arrow-right"
            iconPosition="end"
            label={t('reader.end.continue', { reference: formatReference(next) })}
            onPress={() => onOpenChapter(next)}
          />
        )}
        <Button variant="text" icon="edit-3" label={t('reader.end.writeNote')} onPress={onOpenNotes} />
      </Card>
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        style={{ writingDirection: edition.direction }}
      >
        {edition.attribution}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  card: { gap: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  summary: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.lg },
});
