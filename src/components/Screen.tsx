import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/design';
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

function ScreenFrame({ header, footer, background = 'background', children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      {children}
      {footer ? <View style={[styles.footer, { marginBottom: bottomInset }]}>{footer}</View> : null}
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
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
