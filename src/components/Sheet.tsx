import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/design';
import { useIsAppLocked } from '@/hooks/useAppLock';
import { createStyleHook } from '@/hooks/useTheme';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** A modal bottom sheet. The close button, the scrim and Android's back button all call `onClose`. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A native modal is drawn above every view, the lock screen included.
  const isAppLocked = useIsAppLocked();
  return (
    <Modal
      visible={isVisible && !isAppLocked}
      aria-label={panelProps.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={panelProps.onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
}));
