import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, type ModalProps, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/design';
import { useIsAppLocked } from '@/hooks/useAppLock';
import { useSideInsetStyle } from '@/hooks/useSideInsetStyle';
import { createStyleHook } from '@/hooks/useTheme';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ErrorToastOutlet } from './ToastProvider';

/** With the default, an iPhone in landscape rotates to portrait to show a modal. */
const SUPPORTED_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** Leaves the screen undimmed, for controls whose effect shows on it. */
  isBackdropClear?: boolean;
}

/** A modal bottom sheet without text fields. The close button, the scrim and Android's back button all call `onClose`. */
export function Sheet({ isVisible, isBackdropClear = false, ...panelProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsetStyle = useSideInsetStyle();
  const isMotionReduced = useReducedMotion();
  // A native modal is drawn above every view, the lock screen included.
  const isAppLocked = useIsAppLocked();
  const isShown = isVisible && !isAppLocked;

  useEffect(() => {
    if (isShown) Keyboard.dismiss();
  }, [isShown]);

  return (
    <Modal
      visible={isShown}
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      aria-label={panelProps.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
    >
      <View
        style={[
          styles.backdrop,
          !isBackdropClear && styles.scrim,
          sideInsetStyle,
          { paddingTop: insets.top + SPACING.xxl },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={panelProps.onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...panelProps} />
      </View>
      {isShown && <ErrorToastOutlet />}
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
}));
