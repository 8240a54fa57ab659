import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/design';
import { LANGUAGE_NAMES } from '@/domain/language';
import type { InstalledEdition } from '@/domain/scripture';
import { useCachedEdition } from '@/hooks/useCatalog';
import { useFormatters } from '@/hooks/useFormatters';
import type { Download } from '@/services/editions/EditionDownloader';

import { Pill } from '../Pill';
import { Row, type RowProps } from '../Row';
import { DownloadStatus, useDownloadDescription } from './DownloadStatus';

const MAX_TILE_TEXT_LENGTH = 4;

interface EditionRowProps extends Pick<
  RowProps,
  'onPress' | 'role' | 'isChecked' | 'hasIndicator' | 'trailing'
> {
  edition: InstalledEdition;
  download?: Download;
  /** A short status, such as "In use". */
  badge?: string;
}

export function EditionRow({ edition, download, badge, ...rowProps }: EditionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMegabytes } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const describeDownload = useDownloadDescription();
  const { name, abbreviation, language, sizeBytes } = edition;
  const testaments = useCachedEdition(edition.id)?.testaments;
  const summary = t('editions.summary', {
    size: t('app.megabytes', { size: formatMegabytes(sizeBytes) }),
    language: LANGUAGE_NAMES[language],
  });
  const coverage = testaments && !testaments.includes('OT') ? t('editions.newTestamentOnly') : undefined;
  const tileText = abbreviation.length <= MAX_TILE_TEXT_LENGTH ? abbreviation : language.toUpperCase();
  // On a narrow screen, a tile and two controls would leave the name less than a word's width.
  const isCompact = width / fontScale < SIZE.compactBreakpoint;
  const labelParts = [name, summary, coverage, badge, download && describeDownload(download)];

  return (
    <Row
      {...rowProps}
      title={name}
      subtitle={summary}
      tileText={isCompact ? undefined : tileText}
      tone={rowProps.isChecked ? 'solid' : 'primary'}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
    >
      {(coverage ?? badge ?? download) && (
        <View style={styles.details}>
          {coverage && <Pill label={coverage} tone="accent" />}
          {badge && <Pill label={badge} />}
          {download && <DownloadStatus download={download} />}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.xs } });
