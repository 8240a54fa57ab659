import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, press, user } from '../launchApp';
import { createDevice } from '../testDevice';

it('check 12: the widget shows a streak of 1 after the first reflection', async () => {
  const device = await createDevice();
  await launchApp(device);
  await waitFor(() => expect(device.widgetStorage.snapshot?.streakLabel).toBe('0-day streak'));

  await press('Answer');
  await user.paste(await screen.findByLabelText('Your answer'), 'My first reflection');
  await press('Save');

  await waitFor(() =>
    expect(device.widgetStorage.snapshot).toMatchObject({
      streakLabel: '1-day streak',
      streakLapseDate: '2027-03-12',
    }),
  );
});
