import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, TextInput, View } from 'react-native';

import { BORDER_WIDTH, scaleSize, SPACING } from '@/constants/design';
import { findTextProblem } from '@/domain/text';
import { useIsAppLocked } from '@/hooks/useAppLock';
import type { DraftEditor } from '@/hooks/useDraftEditor';
import { useInputColors } from '@/hooks/useInputColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { createStyleHook } from '@/hooks/useTheme';

import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Header } from '../Header';
import { Screen, useBottomInset } from '../Screen';
import { detectTextDirection, getProseInputStyle } from '../textStyles';
import { EditorFooter } from './EditorFooter';
import { LeaveGuard } from './LeaveGuard';

const MIN_FIELD_HEIGHT = scaleSize(120);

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
  const inputColors = useInputColors();
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const direction = detectTextDirection(editor.text, useLayoutDirection());
  const isAppLocked = useIsAppLocked();
  const fieldRef = useRef<TextInput>(null);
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
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        {prompt}
        <TextInput
          ref={fieldRef}
          aria-label={fieldLabel}
          value={editor.text}
          onChangeText={editor.changeText}
          placeholder={placeholder}
          {...inputColors}
          // A link can open the editor below the lock screen, where a keyboard would reveal or erase its text.
          autoFocus={shouldAutoFocus && !isAppLocked}
          multiline
          // The field grows, and both platforms then scroll the enclosing view to its caret.
          scrollEnabled={false}
          style={[getProseInputStyle({ direction, variant: 'editor' }), styles.field]}
        />
        {props.children}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => fieldRef.current?.focus()}
          style={styles.fill}
        />
      </ScrollView>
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
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg + SPACING.xs },
  field: { minHeight: MIN_FIELD_HEIGHT, padding: 0, color: colors.text, textAlignVertical: 'top' },
  footer: { borderTopWidth: BORDER_WIDTH.thin, borderColor: colors.border, backgroundColor: colors.surface },
}));
