import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, RADIUS, SPACING } from '@/constants/design';
import type { HighlightColor } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useTheme } from '@/hooks/useTheme';
import type { Located } from '@/services/passages';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { TextPreview } from '../journal/TextPreview';
import { Pill } from '../Pill';
import { ProseText } from '../ProseText';
import type { DeleteActionProps } from '../SwipeToDelete';
import { Touchable } from '../Touchable';

const QUOTE_LINE_COUNT = 2;
const NOTE_LINE_COUNT = 4;

interface PassageCardProps extends Pick<Located<unknown>, 'reference' | 'passage'>, DeleteActionProps {
  /** Without it the card is not a control. */
  onPress?: () => void;
  tint?: HighlightColor;
  /** Short text opposite the reference, such as a date. */
  caption?: string;
  /** The reader's note, which then takes precedence over the verse. A chapter note has no verse. */
  note?: string;
  /** A row of controls below the text. */
  actions?: ReactNode;
  /** Replaces the passage's text with inline content, such as the text with marked matches. */
  children?: ReactNode;
}

/** A verse with its reference. It names the edition when that is not the active one. */
export function PassageCard({
  reference,
  passage,
  onPress,
  tint,
  caption,
  note,
  actions,
  children,
  ...actionProps
}: PassageCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { edition } = useActiveEdition();
  const referenceLabel = useFormatters().formatReference(reference);
  const otherEdition = passage && passage.edition.id !== edition.id ? passage.edition : undefined;
  const colorName = tint && t(`app.colors.${tint}`);
  const details = [colorName, caption].filter(Boolean).join(' · ');
  const isUnavailable = !passage && reference.verse !== null;
  const text = isUnavailable ? t('app.verseUnavailable') : passage?.text;

  const content = (
    <>
      <View style={styles.heading}>
        <View style={styles.pills}>
          <Pill label={referenceLabel} />
          {otherEdition && <Pill tone="neutral" icon="book" label={otherEdition.abbreviation} />}
        </View>
        {details !== '' && (
          <View style={styles.details}>
            {tint && <View style={[styles.dot, { backgroundColor: colors.swatch[tint] }]} />}
            <AppText variant="caption" color="textMuted" style={styles.caption}>
              {details}
            </AppText>
          </View>
        )}
      </View>
      {passage && note === undefined && (
        <View style={tint && [styles.tinted, { backgroundColor: colors.highlight[tint] }]}>
          <ProseText direction={passage.edition.direction}>{children ?? text}</ProseText>
        </View>
      )}
      {passage && note !== undefined && (
        <View style={[styles.tinted, { backgroundColor: colors.fill }]}>
          <ProseText
            direction={passage.edition.direction}
            variant="preview"
            color="textMuted"
            numberOfLines={QUOTE_LINE_COUNT}
          >
            {text}
          </ProseText>
        </View>
      )}
      {isUnavailable && (
        <AppText variant="bodySmall" color="textMuted">
          {text}
        </AppText>
      )}
      {note !== undefined && <TextPreview text={note} lineCount={NOTE_LINE_COUNT} color="text" />}
    </>
  );
  const contentStyle = [styles.content, actions ? styles.contentAboveActions : null];

  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable
          {...actionProps}
          label={[referenceLabel, otherEdition?.name, colorName, caption, note ?? text]
            .filter(Boolean)
            .join(', ')}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  contentAboveActions: { paddingBottom: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  pills: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  details: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + SPACING.xxs },
  caption: { flexShrink: 1 },
  dot: { width: ICON_SIZE.xs, height: ICON_SIZE.xs, borderRadius: RADIUS.full },
  tinted: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.pill },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
