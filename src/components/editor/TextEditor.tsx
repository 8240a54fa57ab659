import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH } from '@/constants/design';
import { findTextProblem } from '@/domain/text';
import { useIsAppLocked } from '@/hooks/useAppLock';
import type { DraftEditor } from '@/hooks/useDraftEditor';
import { createStyleHook } from '@/hooks/useTheme';

import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Header } from '../Header';
import { Screen, useBottomInset } from '../Screen';
import { EditorFooter } from './EditorFooter';
import { LeaveGuard } from './LeaveGuard';
import { WritingArea } from './WritingArea';

interface TextEditorProps {
  editor: DraftEditor;
  title: string;
  fieldLabel: string;
  placeholder: string;
  shouldAutoFocus?: boolean;
  /** Controls before the Save button. */
  headerActions?: ReactNode;
  /** What the text is about, shown above the field. */
  prompt: ReactNode;
  /** Called after the text is committed and the editor has been closed. */
  onSaved: (isNew: boolean) => void;
  /** Shown below the field. */
  children?: ReactNode;
}

/** The full-screen editor of reflections and notes. */
export function TextEditor(props: TextEditorProps): ReactNode {
  const { editor, title, fieldLabel, placeholder, shouldAutoFocus = true, headerActions, prompt } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const isAppLocked = useIsAppLocked();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The reader may already have left while a write was in progress.
  function closeEditor(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function handleSave(): Promise<void> {
    const result = await editor.save();
    if (!result) return;
    closeEditor();
    props.onSaved(result.isNew);
  }

  async function handleDiscard(): Promise<void> {
    setIsConfirmingDiscard(false);
    if (await editor.discard()) closeEditor();
  }

  const saveButton = (
    <Button
      variant="onHeader"
      label={t('common.save')}
      isDisabled={editor.isFinishing || findTextProblem(editor.text) !== null}
      onPress={() => void handleSave()}
    />
  );

  return (
    <Screen
      hasTextField
      background="surface"
      header={
        <Header
          title={title}
          onClose={closeEditor}
          actions={
            <>
              {headerActions}
              {saveButton}
            </>
          }
        />
      }
    >
      <WritingArea
        prompt={prompt}
        aria-label={fieldLabel}
        value={editor.text}
        onChangeText={editor.changeText}
        placeholder={placeholder}
        // A link can open the editor below the lock screen, where a keyboard would reveal or erase its text.
        autoFocus={shouldAutoFocus && !isAppLocked}
      >
        {props.children}
      </WritingArea>
      <View style={[styles.footer, { paddingBottom: bottomInset }]}>
        <EditorFooter editor={editor} onDiscard={() => setIsConfirmingDiscard(true)} />
      </View>
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title={t('journal.editor.discardTitle')}
        message={t('journal.editor.discardMessage')}
        actions={[
          {
            label: t('journal.editor.eraseDraft'),
            variant: 'destructive',
            onPress: () => void handleDiscard(),
          },
        ]}
        cancelLabel={t('journal.editor.keepWriting')}
        onClose={() => setIsConfirmingDiscard(false)}
      />
      <LeaveGuard editor={editor} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: { borderTopWidth: BORDER_WIDTH.thin, borderColor: colors.border, backgroundColor: colors.surface },
}));
