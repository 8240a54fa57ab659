import { act, renderHook, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { useToast } from '@/hooks/useToast';

import { Sheet } from './Sheet';
import { ToastProvider } from './ToastProvider';

jest.mock('@/hooks/useFormatters', () => ({ useFormatters: () => ({ language: 'en' }) }));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

function renderSheet() {
  let isVisible = true;
  const wrapper = ({ children }) => (
    <ToastProvider>
      <Sheet isVisible={isVisible} title="Appearance" onClose={jest.fn()} />
      {children}
    </ToastProvider>
  );
  const { result, rerender } = renderHook(useToast, { wrapper });
  return {
    modal: screen.UNSAFE_getByType(Modal),
    showToast: (options) => act(() => result.current(options)),
    closeSheet: () => {
      isVisible = false;
      rerender({});
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not rotate an iPhone that is in landscape', () => {
  expect(renderSheet().modal.props.supportedOrientations).toContain('landscape');
});

it('shows an error toast above the open sheet', () => {
  const { modal, showToast } = renderSheet();

  showToast({ message: 'Not saved', tone: 'error' });

  expect(within(modal).getByRole('alert')).toBe(screen.getByRole('alert'));
});

it('keeps an error toast when the sheet closes', () => {
  const { showToast, closeSheet } = renderSheet();
  showToast({ message: 'Not saved', tone: 'error' });

  closeSheet();

  expect(screen.getByRole('alert')).toHaveTextContent('Not saved');
});

it('does not cover the sheet with another toast', () => {
  const { modal, showToast } = renderSheet();

  showToast({ message: 'Saved' });

  expect(within(modal).queryByRole('alert')).toBeNull();
});
