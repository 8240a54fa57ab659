import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChapterRef } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReadMarking } from '@/hooks/useReadMarking';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface RereadSheetProps {
  chapter: ChapterRef;
  marking: ReadMarking;
  onClose: () => void;
}

export function RereadSheet({ chapter, marking, onClose }: RereadSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatReference } = useFormatters();
  const { lastReadDate, markRead, markUnread } = marking;
  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet isVisible title={formatReference(chapter)} onClose={onClose}>
      {lastReadDate && (
        <AppText color="textMuted">
          {t('reader.reread.lastRead', { date: formatDate(lastReadDate, 'dayMonthYear') })}
        </AppText>
      )}
      <Button icon="check-circle" label={t('reader.reread.markRead')} onPress={closeAndRun(markRead)} />
      <Button variant="text" label={t('reader.reread.markUnread')} onPress={closeAndRun(markUnread)} />
    </Sheet>
  );
}
