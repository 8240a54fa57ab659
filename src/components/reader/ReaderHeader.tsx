import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { scaleSize, SIZE } from '@/constants/design';
import type { ChapterRef } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';

import { EditionChip } from '../editions/EditionChip';
import { Header } from '../Header';
import { HeaderChip } from '../HeaderChip';
import { IconButton } from '../IconButton';
import { useCompactReference } from './useCompactReference';

/** What the three buttons, the edition chip and the passage chip's own padding take of the header's width. */
const RESERVED_WIDTH = scaleSize(275);

interface ReaderHeaderProps {
  /** Undefined when no chapter is open. */
  chapter: ChapterRef | undefined;
  onBack: () => void;
  onOpenPicker: () => void;
  /** Undefined until the chapter's notes are known. */
  onOpenNotes: (() => void) | undefined;
  onOpenAppearance: () => void;
}

function PassageChip({ chapter, onPress }: { chapter: ChapterRef; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasChevron = useWindowDimensions().width >= SIZE.compactBreakpoint;
  const reference = useFormatters().formatReference(chapter);
  return (
    <HeaderChip
      label={useCompactReference(chapter, (columnWidth) => columnWidth - RESERVED_WIDTH)}
      accessibilityLabel={t('reader.picker.open', { reference })}
      hasChevron={hasChevron}
      onPress={onPress}
    />
  );
}

export function ReaderHeader({
  chapter,
  onBack,
  onOpenPicker,
  onOpenNotes,
  onOpenAppearance,
}: ReaderHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Header
      onBack={onBack}
      title={chapter ? undefined : t('app.tabs.bible')}
      actions={
        chapter ? (
          <>
            <IconButton
              icon="edit-3"
              color="onHeader"
              label={t('reader.notes.chapterNote')}
              isDisabled={!onOpenNotes}
              onPress={onOpenNotes}
            />
            <IconButton
              icon="type"
              color="onHeader"
              label={t('reader.appearance.title')}
              onPress={onOpenAppearance}
            />
          </>
        ) : (
          <EditionChip />
        )
      }
    >
      {chapter && (
        <>
          <PassageChip chapter={chapter} onPress={onOpenPicker} />
          <EditionChip hasChevron={false} />
        </>
      )}
    </Header>
  );
}
