import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, CONTENT_COLUMN, MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Controls at the end: IconButton with `color="onHeader"`, HeaderChip, or an `onHeader` Button. */
  actions?: ReactNode;
  /** Content in place of the title, such as chips or a SearchField. */
  children?: ReactNode;
}

export function Header({ title, onBack, onClose, actions, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton icon="arrow-left" label={t('common.back')} color="onHeader" onPress={onBack} />
        )}
        {onClose && <IconButton icon="x" label={t('common.close')} color="onHeader" onPress={onClose} />}
        <View style={[styles.content, !onBack && !onClose && styles.contentAtEdge]}>
          {title !== undefined && (
            <AppText
              role="heading"
              variant="title"
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE.header}
              style={styles.title}
            >
              {title}
            </AppText>
          )}
          {children}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  // The dark header has the color of the cards and editors that scroll below it.
  header: {
    backgroundColor: colors.header,
    borderBottomWidth: isDark ? BORDER_WIDTH.thin : 0,
    borderColor: colors.border,
  },
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  contentAtEdge: { paddingStart: SPACING.xs },
  title: { flexShrink: 1, marginStart: SPACING.xs },
}));
