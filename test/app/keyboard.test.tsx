import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';
import { enterDraft } from '../writing';

const KEYBOARD_HEIGHT = 300;

function sendKeyboardEvent(name) {
  return act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { height: KEYBOARD_HEIGHT } }));
}

afterEach(() => sendKeyboardEvent('keyboardDidHide'));

it.each(['note/JHN/3', 'search', 'journal/search', 'sign-in'])('ends %s above the keyboard', async (path) => {
  await launchApp(await createDevice(), path);
  await screen.findByTestId('keyboard-spacer');

  await sendKeyboardEvent('keyboardDidShow');

  await waitFor(() => expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: KEYBOARD_HEIGHT }));
});

it('closes the keyboard when a sheet opens over an editor', async () => {
  await launchApp(await createDevice(), 'note/JHN/3');
  await enterDraft('Half a thought');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await press('Discard draft');

  await waitFor(() => expect(dismiss).toHaveBeenCalled());
});
