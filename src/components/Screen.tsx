import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, CONTENT_COLUMN, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { KeyboardSpacer } from './KeyboardSpacer';

interface ScreenProps {
  header?: ReactNode;
  /** Fixed below the content, above the home bar. */
  footer?: ReactNode;
  /** Shrinks the screen to the space above the keyboard. */
  hasTextField?: boolean;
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

function ScreenFrame({
  header,
  footer,
  hasTextField,
  background = 'background',
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      {children}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      {hasTextField && <KeyboardSpacer />}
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

/** A padded, scrolling screen that spaces its children. */
export function ScrollScreen({ contentStyle, children, ...props }: ScreenProps): ReactNode {
  const paddingStyle = useListContentStyle();
  // The keyboard would cover the inset's share of the viewport, where a focused field can scroll to.
  const bottomInset = useBottomInset();
  return (
    <ScreenFrame {...props}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.fill, props.hasTextField && { marginBottom: bottomInset }]}
        contentContainerStyle={[styles.column, styles.scrollContent, paddingStyle, contentStyle]}
      >
        {children}
      </ScrollView>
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
