import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

/** Lifts the views before it above the keyboard. They must already clear the bottom safe-area inset. */
export function KeyboardSpacer(): ReactNode {
  return <View testID="keyboard-spacer" style={{ height: useKeyboardHeight() }} />;
}
