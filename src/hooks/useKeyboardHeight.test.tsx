import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useKeyboardHeight } from './useKeyboardHeight';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function renderKeyboardHeight() {
  const wrapper = ({ children }) => <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
  return renderHook(useKeyboardHeight, { wrapper }).result;
}

function sendEvent(name, height = 334) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height } }));
}

afterEach(() => {
  sendEvent('keyboardDidHide');
  jest.restoreAllMocks();
});

it('leaves out the home bar on iOS, before the keyboard moves', () => {
  const height = renderKeyboardHeight();

  sendEvent('keyboardWillShow');

  expect(height.current).toBe(300);
});

it('takes the reported height on Android, which already leaves out the navigation bar', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const height = renderKeyboardHeight();

  sendEvent('keyboardDidShow', 280);

  expect(height.current).toBe(280);
});

it('is 0 for a floating keyboard, whose height Android reports as negative', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const height = renderKeyboardHeight();

  sendEvent('keyboardDidShow', -48);

  expect(height.current).toBe(0);
});

it('counts a keyboard that was open before the mount', () => {
  expect(Keyboard.isVisible()).toBe(false);
  sendEvent('keyboardDidShow');

  expect(renderKeyboardHeight().current).toBe(300);
});

it.each(['keyboardWillHide', 'keyboardDidHide'])('is 0 after %s', (name) => {
  const height = renderKeyboardHeight();
  sendEvent('keyboardDidShow');

  sendEvent(name);

  expect(height.current).toBe(0);
});
