import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns how far the keyboard reaches above the bottom safe-area inset. Unlike KeyboardAvoidingView, it also
 * counts a keyboard that was open before the caller mounted.
 */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()!.height : 0));

  useEffect(() => {
    // Only iOS sends the events that precede the keyboard's movement.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports the height without its navigation bar, and iOS with its home bar.
  return Math.max(Platform.OS === 'ios' ? height - insets.bottom : height, 0);
}
