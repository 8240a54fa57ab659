import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReferenceJump } from '@/services/search/scriptureSearch';

import { ProseText } from '../ProseText';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function ReferenceJumpCard({
  jump,
  onPress,
}: {
  jump: ReferenceJump;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatReference } = useFormatters();
  const { passage, missingVerse } = jump;
  return (
    <RowGroup style={styles.card}>
      <Row
        icon="book-open"
        tone="solid"
        title={t('search.scripture.goTo', { reference: formatReference(jump) })}
        subtitle={
          missingVerse === undefined ? undefined : t('search.scripture.verseMissing', { verse: missingVerse })
        }
        onPress={onPress}
      >
        {passage && (
          <ProseText variant="preview" color="textMuted" direction={passage.edition.direction}>
            {passage.text}
          </ProseText>
        )}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});
