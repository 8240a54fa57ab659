import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { Skeleton } from './Skeleton';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['pulses on the focused screen', true, 1],
  ['does not pulse on a covered screen', false, 0],
])('%s', (_, isFocused, expectedCount) => {
  const withRepeat = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withRepeat');
  const navigation = { isFocused: () => isFocused, addListener: () => jest.fn() };

  render(
    <NavigationContext value={navigation}>
      <Skeleton />
    </NavigationContext>,
  );

  expect(withRepeat).toHaveBeenCalledTimes(expectedCount);
});
