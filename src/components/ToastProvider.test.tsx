import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { DURATION } from '@/constants/design';
import { useToast, type ToastOptions } from '@/hooks/useToast';

import { ToastProvider } from './ToastProvider';

jest.mock('@/hooks/useFormatters', () => ({ useFormatters: () => ({ language: 'en' }) }));

function showToasts(...toasts: ToastOptions[]) {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  toasts.forEach((toast) => act(() => result.current(toast)));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('replaces the visible toast with a new one', () => {
  showToasts({ message: 'First' }, { message: 'Second' });

  expect(screen.getByRole('alert')).toHaveTextContent('Second');
});

it('removes a toast after its duration', () => {
  showToasts({ message: 'Saved' });

  act(() => jest.advanceTimersByTime(DURATION.toast));

  expect(screen.queryByRole('alert')).toBeNull();
});

it('removes a toast on a press of its message', () => {
  showToasts({ message: 'Saved' });

  fireEvent.press(screen.getByRole('alert'));

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps a toast with an action for longer', () => {
  showToasts({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } });

  act(() => jest.advanceTimersByTime(DURATION.toast));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('runs the action and removes the toast on a press', () => {
  const onPress = jest.fn();
  showToasts({ message: 'Deleted', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});
