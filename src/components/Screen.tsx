import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, CONTENT_COLUMN, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

interface ScreenProps {
  header?: ReactNode;
  /** Fixed below the content, above the home bar. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The bottom safe-area inset, or 0 in a tab screen, where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The `contentContainerStyle` of a list that fills a Screen. */
export function useListContentStyle(): ViewStyle {
  const paddingBottom = SPACING.xl + useBottomInset();
  return { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom };
}

function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  return (
    <View
      style={[
        styles.footerBar,
        { paddingBottom, borderColor: colors.border, backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

function ScreenFrame({ header, footer, background = 'background', children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      {children}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

/** A screen whose content has no padding and does its own scrolling, such as a list or an editor. */
export function Screen({ contentStyle, children, ...props }: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...props}>
      <View style={[styles.fill, styles.column, contentStyle]}>{children}</View>
    </ScreenFrame>
  );
}

/** A padded, scrolling screen that spaces its children and keeps a focused field above the keyboard. */
export function ScrollScreen({ contentStyle, children, ...props }: ScreenProps): ReactNode {
  const paddingStyle = useListContentStyle();
  return (
    <ScreenFrame {...props}>
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.column, styles.scrollContent, paddingStyle, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: CONTENT_COLUMN,
  scrollContent: { flexGrow: 1, gap: SPACING.md },
  footerBar: { borderTopWidth: BORDER_WIDTH.thin },
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
