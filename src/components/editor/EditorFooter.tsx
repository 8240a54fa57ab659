import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { CONTENT_COLUMN, MAX_FONT_SCALE, scaleSize, SIZE, SPACING } from '@/constants/design';
import { MAX_TEXT_LENGTH } from '@/constants/limits';
import { countCharacters } from '@/domain/text';
import type { DraftEditor } from '@/hooks/useDraftEditor';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText, type AppTextProps } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

/** Below this width the status takes a line of its own, as an error always does. */
const MIN_STATUS_WIDTH = scaleSize(112);

interface Status {
  message: string;
  icon: IconName;
  color: ColorRole;
}

/** Limits its growth, because the footer shares the space above the keyboard with the text. */
function FooterText(props: AppTextProps): ReactNode {
  return <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.header} {...props} />;
}

/** The state of the draft, or the reason that Save is disabled, with the character count. */
export function EditorFooter({
  editor,
  onDiscard,
}: {
  editor: DraftEditor;
  onDiscard: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const characterCount = countCharacters(editor.text);
  const excessCount = characterCount - MAX_TEXT_LENGTH;
  const counts = { length: formatNumber(characterCount), limit: formatNumber(MAX_TEXT_LENGTH) };

  function getStatus(): Status | null {
    const error = { icon: 'alert-circle', color: 'error' } as const;
    if (excessCount > 0) return { ...error, message: t('journal.editor.tooLong', { count: excessCount }) };
    if (characterCount === 0)
      return { icon: 'feather', color: 'textMuted', message: t('journal.editor.empty') };
    if (editor.draftStatus === 'failed') return { ...error, message: t('journal.editor.draftFailed') };
    if (editor.draftStatus === 'absent') return null;
    return { icon: 'check', color: 'textMuted', message: t('journal.editor.draftStored') };
  }
  const status = getStatus();

  return (
    <View style={styles.footer}>
      <View style={[styles.status, status?.color === 'error' && styles.errorStatus]}>
        {status && <Icon name={status.icon} size="xs" color={status.color} />}
        <FooterText aria-live="polite" color={status?.color} style={styles.message}>
          {status?.message}
        </FooterText>
      </View>
      {editor.isDirty && (
        <Touchable label={t('journal.editor.discardDraft')} onPress={onDiscard} style={styles.discard}>
          <FooterText weight="semibold" color="primary">
            {t('journal.discard')}
          </FooterText>
        </Touchable>
      )}
      <FooterText color={excessCount > 0 ? 'error' : 'textMuted'}>
        {t('journal.editor.length', counts)}
      </FooterText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg + SPACING.xs,
  },
  status: {
    flexGrow: 1,
    flexBasis: MIN_STATUS_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  errorStatus: { flexBasis: '100%', paddingTop: SPACING.sm, paddingBottom: 0 },
  message: { flex: 1 },
  discard: { justifyContent: 'center' },
});
