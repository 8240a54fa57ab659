import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { VerseRef } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { listRecentPositions } from '@/services/readerChapters';

import { Button } from '../Button';
import { SectionLabel } from '../SectionLabel';

/** The last position in each of the latest books that the active edition has. `onSelect` gets a canonical verse. */
export function RecentPositions({ onSelect }: { onSelect: (ref: VerseRef) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatReference } = useFormatters();
  const active = useActiveEdition();
  const { data: positions = [] } = useStoreQuery(
    ['recentPositions', active.edition.sha256],
    ['readingPosition'],
    (services) => listRecentPositions(services, active),
  );

  if (positions.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionLabel>{t('reader.picker.recent')}</SectionLabel>
      <View style={styles.positions}>
        {positions.map(({ ref, reference }) => (
          <Button
            key={ref.bookId}
            variant="secondary"
            isCompact
            icon="clock"
            label={formatReference(reference)}
            onPress={() => onSelect(ref)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  positions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
