import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { LayoutDirectionProvider } from './useLayoutDirection';
import { useSideInsetStyle } from './useSideInsetStyle';

function getSideInsetStyle({ width, left = 0, right = 0, direction = 'ltr' }) {
  Dimensions.set({ window: { width, height: 360, scale: 3, fontScale: 1 } });
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left, right }}>
      <LayoutDirectionProvider direction={direction}>{children}</LayoutDirectionProvider>
    </SafeAreaInsetsContext>
  );
  return renderHook(useSideInsetStyle, { wrapper }).result.current;
}

it('keeps content clear of a navigation bar at the side', () => {
  expect(getSideInsetStyle({ width: 720, right: 48 })).toEqual({ paddingStart: 0, paddingEnd: 48 });
});

it('pads the physical side in a right-to-left layout', () => {
  expect(getSideInsetStyle({ width: 720, right: 48, direction: 'rtl' })).toEqual({
    paddingStart: 48,
    paddingEnd: 0,
  });
});

it('adds no padding when the content column is clear of the insets', () => {
  expect(getSideInsetStyle({ width: 852, left: 59, right: 59 })).toBeUndefined();
});
