import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { PressableCard } from './Card';
import { ConfirmSheet } from './ConfirmSheet';
import { ProgressRing } from './ProgressRing';
import { Row } from './Row';
import { ScrollScreen } from './Screen';
import { SwipeToDelete } from './SwipeToDelete';

jest.mock('@/hooks/useFormatters', () => ({ useFormatters: () => ({ language: 'en' }) }));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: (key: string) => key }),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ignores a press on a busy button', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isBusy onPress={onPress} />, { wrapper: ScrollScreen });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('exposes a switch row as one checked control', () => {
  render(<Row title="Reminder" icon="bell" role="switch" isChecked onPress={jest.fn()} />);

  expect(screen.getByRole('switch', { name: 'Reminder' })).toBeChecked();
});

it('deletes a swipeable row through its accessibility action', () => {
  const onDelete = jest.fn();
  render(
    <SwipeToDelete onDelete={onDelete}>
      {(actionProps) => (
        <PressableCard {...actionProps} label="Note">
          {null}
        </PressableCard>
      )}
    </SwipeToDelete>,
  );

  fireEvent(screen.getByRole('button', { name: 'Note' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it('closes a confirmation on cancel', () => {
  const onClose = jest.fn();
  render(<ConfirmSheet isVisible title="Delete?" actions={[]} onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'common.cancel' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('reports a progress of 0 / 0 as 0 percent', () => {
  render(<ProgressRing label="Goal" progress={NaN} />);

  expect(screen.getByRole('progressbar', { name: 'Goal' })).toHaveAccessibilityValue({ now: 0 });
});
