import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Draft } from '@/domain/draft';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenNoteEditor } from '@/hooks/useOpenTextRecord';
import { getEditionsKey, useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import { listUnfinishedDrafts } from '@/services/journal/drafts';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

/** The way back to each draft that the question card does not show. */
export function UnfinishedDrafts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNoteEditor = useOpenNoteEditor();
  const { formatDate, formatReference } = useFormatters();
  const active = useActiveEdition();
  const today = useToday();
  const isFocused = useIsFocused();
  const { data } = useStoreQuery(
    ['unfinishedDrafts', today, getEditionsKey(active)],
    ['drafts'],
    (services) => listUnfinishedDrafts(services, active, today),
    { enabled: isFocused },
  );

  function openDraft({ id, recordId, subject }: Draft): void {
    if (subject.type === 'reflection') navigation.navigate('Reflect', { localDate: subject.localDate });
    else openNoteEditor(subject, id === recordId ? recordId : undefined);
  }

  if (!data?.length) return null;
  return (
    <RowGroup>
      {data.map(({ draft, reference }) => (
        <Row
          key={draft.id}
          icon={draft.subject.type === 'note' ? 'edit-3' : 'feather'}
          tone="neutral"
          title={t(`journal.today.unfinished.${draft.subject.type}`)}
          subtitle={
            draft.subject.type === 'note'
              ? formatReference(reference)
              : formatDate(draft.subject.localDate, 'weekdayDayMonth')
          }
          onPress={() => openDraft(draft)}
        />
      ))}
    </RowGroup>
  );
}
