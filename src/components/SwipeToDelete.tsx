import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/design';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export type DeleteActionProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The name of the action; the default is "Delete". */
  label?: string;
  /** Spread the argument on the row's control, which gives screen readers the same action. */
  children: (actionProps: DeleteActionProps) => ReactNode;
}

/** A swipe toward the start edge calls `onDelete` at once, so the caller offers undo. */
export function SwipeToDelete({ onDelete, label, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = useLayoutDirection();
  const isRtl = direction === 'rtl';
  const swipeableRef = useRef<SwipeableMethods>(null);
  const actionLabel = label ?? t('common.delete');

  function handleOpen() {
    // The row stays mounted when the delete fails, and a list may recycle it for another item.
    swipeableRef.current?.close();
    onDelete();
  }

  function renderAction() {
    return (
      <View aria-hidden style={[styles.action, { direction }]}>
        <Icon name="trash-2" color="onError" />
        <AppText
          variant="caption"
          weight="semibold"
          color="onError"
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
        >
          {actionLabel}
        </AppText>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderLeftActions={isRtl ? renderAction : undefined}
      renderRightActions={isRtl ? undefined : renderAction}
      leftThreshold={SIZE.swipeAction}
      rightThreshold={SIZE.swipeAction}
      // The library measures its actions in the direction of I18nManager, which may differ from the layout's.
      containerStyle={{ direction: I18nManager.isRTL ? 'rtl' : 'ltr' }}
      childrenContainerStyle={[styles.row, { direction }]}
      onSwipeableOpen={handleOpen}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: actionLabel }],
        onAccessibilityAction: ({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        },
      })}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Opaque, because a pressed row is translucent and the action is behind it.
  row: { borderRadius: RADIUS.card, backgroundColor: colors.background },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.error,
  },
}));
