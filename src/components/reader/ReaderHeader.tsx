import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChapterRef } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';

import { EditionChip } from '../editions/EditionChip';
import { Header } from '../Header';
import { HeaderChip } from '../HeaderChip';
import { IconButton } from '../IconButton';
import { useCompactReference } from './useCompactReference';

/** The share of the window's width that the passage chip's text can take. */
const CHIP_WIDTH_SHARE = 0.28;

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
  const reference = useFormatters().formatReference(chapter);
  return (
    <HeaderChip
      label={useCompactReference(chapter, CHIP_WIDTH_SHARE)}
      accessibilityLabel={t('reader.picker.open', { reference })}
      hasChevron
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
          <EditionChip />
        </>
      )}
    </Header>
  );
}
