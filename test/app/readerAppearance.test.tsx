import { screen } from '@testing-library/react-native';

import { getProseFont } from '@/components/textStyles';
import { THEME_COLORS } from '@/constants/colors';

import { launchApp, press, relaunchApp } from '../launchApp';
import { createDevice } from '../testDevice';

it('keeps the text size and typeface after a restart', async () => {
  const device = await createDevice();
  await launchApp(device, 'read/PSA/117');
  await press('Appearance');
  await press('Larger text');
  await screen.findByText('110%');
  await press('Sans serif', 'radio');
  await screen.findByRole('radio', { name: 'Sans serif', checked: true });

  await relaunchApp(device, 'read/PSA/117');

  expect(await screen.findByText(/all ye nations/)).toHaveStyle(
    getProseFont({ direction: 'ltr', variant: 'reader', scale: 1.1, typeface: 'sans' }),
  );
});

it('applies the sepia theme to the text', async () => {
  await launchApp(await createDevice(), 'read/PSA/117');

  await press('Appearance');
  await press('Sepia', 'radio');
  await screen.findByRole('radio', { name: 'Sepia', checked: true });
  await press('Close');

  expect(screen.getByText(/all ye nations/)).toHaveStyle({ color: THEME_COLORS.sepia.text });
});
