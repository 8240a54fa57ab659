import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReferenceJump } from '@/services/search/scriptureSearch';

import { AppText } from '../AppText';
import { PressableCard } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ProseText } from '../ProseText';

export function ReferenceJumpCard({
  jump,
  onPress,
}: {
  jump: ReferenceJump;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { passage, missingVerse } = jump;
  const title = t('search.scripture.goTo', { reference: useFormatters().formatReference(jump) });
  const notice =
    missingVerse === undefined ? null : t('search.scripture.verseMissing', { verse: missingVerse });
  return (
    <PressableCard
      label={notice ? `${title}, ${notice}` : title}
      accessibilityHint={passage?.text}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <IconTile icon="book-open" tone="solid" />
        <AppText variant="subheading" style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      {passage && <ProseText direction={passage.edition.direction}>{passage.text}</ProseText>}
      {notice && (
        <AppText variant="bodySmall" color="textMuted">
          {notice}
        </AppText>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
