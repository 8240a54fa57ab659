import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import {
  BORDER_WIDTH,
  CONTENT_COLUMN,
  ICON_SIZE,
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACING,
} from '@/constants/design';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

/** Returns the `tabBarIcon` option of a tab. */
export function createTabIcon(name: IconName): (props: { focused: boolean }) => ReactNode {
  return function TabIcon({ focused }) {
    return <Icon name={name} size="lg" color={focused ? 'primary' : 'textMuted'} />;
  };
}

/** Use as `tabBar={(props) => <TabBar {...props} />}`: the navigator calls that prop as a plain function. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactWidth();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const label = options?.title ?? route.name;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';

          function handlePress() {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              label={label}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={handlePress}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE.lg })}
              </View>
              <AppText
                variant={isCompact ? 'compactTab' : 'caption'}
                weight={isSelected ? 'semibold' : 'regular'}
                color={color}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { borderTopWidth: BORDER_WIDTH.thin, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', minHeight: SIZE.tabBar, paddingHorizontal: SPACING.xxs },
  // The basis is the content width, so a long label takes space from the short ones.
  tab: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingTop: SPACING.xs },
  indicator: {
    width: SIZE.tabIndicatorWidth,
    height: SIZE.tabIndicatorHeight,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
