import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, DURATION, RADIUS, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Pass false when `children` is a list that scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  onLayout?: ViewProps['onLayout'];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The surface of a sheet, without a backdrop. The parent positions it and handles Android's back button. */
export function SheetPanel({
  title,
  onClose,
  isScrollable = true,
  onLayout,
  style,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInDown.duration(DURATION.medium)}
      onLayout={onLayout}
      onAccessibilityEscape={onClose}
      style={[styles.panel, { paddingBottom: insets.bottom }, style]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </View>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 0 ${SPACING.xl}px ${colors.shadow}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
