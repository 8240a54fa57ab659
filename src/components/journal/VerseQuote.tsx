import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';
import type { Located } from '@/services/passages';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProseText } from '../ProseText';

/** The verse or chapter that a text is about. It names the edition when that is not the active one. */
export function VerseQuote({ anchor: { passage, reference } }: { anchor: Located<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { edition } = useActiveEdition();
  const referenceLabel = useFormatters().formatReference(reference);
  const isChapter = reference.verse === null;
  return (
    <Card variant="tinted" style={styles.card}>
      {passage ? (
        <ProseText direction={passage.edition.direction}>{passage.text}</ProseText>
      ) : (
        <AppText variant="bodySmall" color="textMuted">
          {t(isChapter ? 'journal.note.wholeChapter' : 'app.verseUnavailable')}
        </AppText>
      )}
      <AppText variant={isChapter ? 'subheading' : 'caption'} weight="semibold" color="primary">
        {passage && passage.edition.id !== edition.id
          ? t('journal.citation', { reference: referenceLabel, edition: passage.edition.abbreviation })
          : referenceLabel}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
