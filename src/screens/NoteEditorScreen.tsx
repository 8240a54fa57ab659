import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TextEditor } from '@/components/editor/TextEditor';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { OtherVersions } from '@/components/journal/OtherVersions';
import { PendingScreen } from '@/components/journal/PendingScreen';
import { VerseQuote } from '@/components/journal/VerseQuote';
import { RETENTION_DAYS } from '@/constants/limits';
import type { TextRecord } from '@/domain/text';
import { useDraftEditor } from '@/hooks/useDraftEditor';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToast } from '@/hooks/useToast';
import { useDeleteWithUndo } from '@/hooks/useWrite';
import type { StackScreenProps } from '@/navigation/routes';
import { type EditorSession, openNoteSession } from '@/services/journal/editorSessions';

function NoteEditor({ session, onReload }: { session: EditorSession; onReload: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useDraftEditor(session);
  const showToast = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { record } = session;

  async function handleDelete(note: TextRecord): Promise<void> {
    setIsConfirmingDelete(false);
    if ((await deleteWithUndo([note], t('journal.note.deleted'))) && (await editor.discard()))
      navigation.goBack();
  }

  return (
    <TextEditor
      editor={editor}
      title={t('journal.note.title')}
      fieldLabel={t('journal.note.fieldLabel')}
      placeholder={t('journal.note.placeholder')}
      // A saved note is as often opened to be read, and the keyboard would cover it.
      shouldAutoFocus={record === null}
      onSaved={() => showToast({ message: t('journal.note.saved') })}
      prompt={<VerseQuote anchor={session.anchor} />}
      headerActions={
        record && (
          <IconButton
            icon="trash-2"
            color="onHeader"
            label={t('journal.note.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
    >
      {record && (
        <>
          <OtherVersions record={record} hasUnsavedChanges={editor.isDirty} onKept={onReload} />
          <ConfirmSheet
            isVisible={isConfirmingDelete}
            title={t('journal.note.deleteTitle')}
            message={t(editor.isDirty ? 'journal.note.deleteWithDraftMessage' : 'journal.deleteMessage', {
              count: RETENTION_DAYS,
            })}
            actions={[
              { label: t('common.delete'), variant: 'destructive', onPress: () => void handleDelete(record) },
            ]}
            onClose={() => setIsConfirmingDelete(false)}
          />
        </>
      )}
    </TextEditor>
  );
}

export function NoteEditorScreen({ navigation, route }: StackScreenProps<'NoteEditor'>): ReactNode {
  const { t } = useTranslation();
  const active = useActiveEdition();
  const { bookId, chapter, verse = null, noteId } = route.params;
  // With no sources, and no edition in the key, the session stays as it was opened.
  const query = useStoreQuery(
    ['noteSession', route.key, route.params],
    [],
    (services) => openNoteSession(services, active, { bookId, chapter, verse }, noteId),
    { gcTime: 0 },
  );
  if (query.data) {
    const { draft } = query.data;
    const key = `${draft.id}:${draft.base?.updatedAt}`;
    return <NoteEditor key={key} session={query.data} onReload={() => void query.refetch()} />;
  }
  const missingItem = noteId === undefined ? 'missingPassage' : 'missingNote';
  return (
    <PendingScreen
      header={<Header title={t('journal.note.title')} onClose={() => navigation.goBack()} />}
      query={query}
      missingTitle={t(`journal.note.${missingItem}.title`)}
      missingMessage={t(`journal.note.${missingItem}.message`)}
      onLeave={() => navigation.goBack()}
    />
  );
}
