import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEditor } from '@/components/editor/TextEditor';
import { Header } from '@/components/Header';
import { PendingScreen } from '@/components/journal/PendingScreen';
import { QuestionText } from '@/components/journal/QuestionText';
import { VerseQuote } from '@/components/journal/VerseQuote';
import { SectionLabel } from '@/components/SectionLabel';
import { useDraftEditor } from '@/hooks/useDraftEditor';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useReflectionAnnouncement } from '@/hooks/useReflectionAnnouncement';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/routes';
import { type EditorSession, openReflectionSession } from '@/services/journal/editorSessions';

function ReflectionEditor({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const editor = useDraftEditor(session);
  const announceReflection = useReflectionAnnouncement();
  const { subject } = session.draft;
  return (
    <TextEditor
      editor={editor}
      title={t('journal.reflect.title')}
      fieldLabel={t('journal.reflect.fieldLabel')}
      placeholder={t('journal.reflect.placeholder')}
      onSaved={(isNew) => void announceReflection(isNew)}
      prompt={
        subject.type === 'reflection' && (
          <>
            {subject.localDate !== today && (
              <SectionLabel>{formatDate(subject.localDate, 'full')}</SectionLabel>
            )}
            <VerseQuote anchor={session.anchor} />
            <QuestionText>{subject.question}</QuestionText>
          </>
        )
      }
    />
  );
}

export function ReflectScreen({ navigation, route }: StackScreenProps<'Reflect'>): ReactNode {
  const { t } = useTranslation();
  const active = useActiveEdition();
  const { language } = useFormatters();
  const { localDate } = route.params;
  // With no sources, and no edition or language in the key, the session stays as it was opened.
  const query = useStoreQuery(
    ['reflectionSession', route.key, localDate],
    [],
    (services) => openReflectionSession(services, active, language, localDate),
    { gcTime: 0 },
  );
  if (query.data) return <ReflectionEditor key={localDate} session={query.data} />;
  return (
    <PendingScreen
      header={<Header title={t('journal.reflect.title')} onClose={() => navigation.goBack()} />}
      query={query}
      missingTitle={t('journal.reflection.missingTitle')}
      missingMessage={t('journal.reflect.missingMessage')}
      onLeave={() => navigation.goBack()}
    />
  );
}
