import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { BackHandler, ScrollView } from 'react-native';

import { press, user } from '../launchApp';
import { findChapter, findVerse, layOutChapter, openPsalm23, selectVerse } from '../readerDriver';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

const findHeading = (name) => screen.findByRole('heading', { name });

describe('selection', () => {
  it('opens the sheet with a haptic on a long press', async () => {
    await openPsalm23();

    await user.longPress(await findVerse(4), { duration: 700 });

    expect(await findHeading('Psalm 23:4')).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalled();
  });

  it('opens the sheet by the accessibility action', async () => {
    await openPsalm23();

    fireEvent(await findVerse(4), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

    expect(await findHeading('Psalm 23:4')).toBeOnTheScreen();
  });

  it('scrolls a later selection only once its own sheet is measured', async () => {
    await openPsalm23();
    await layOutChapter();
    await selectVerse(1);
    fireEvent(await findHeading('Psalm 23:1'), 'layout', { nativeEvent: { layout: { height: 250 } } });
    await press('Close');

    await selectVerse(4);
    const sheetTitle = await findHeading('Psalm 23:4');
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();

    fireEvent(sheetTitle, 'layout', { nativeEvent: { layout: { height: 250 } } });
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 70 }));
  });

  it('is extended and reduced by taps', async () => {
    await openPsalm23();

    await selectVerse(4);
    for (const number of [1, 2, 3, 3]) await user.press(await findVerse(number));

    expect(await findHeading('Psalm 23:1–2,4')).toBeOnTheScreen();
  });

  it('does not carry over to another chapter', async () => {
    await openPsalm23();
    await selectVerse(4);

    await press('Continue to Psalm 24');

    await findChapter('Psalm 24');
    expect(screen.queryByLabelText(/Selected$/)).toBeNull();
  });

  it("is cleared by Android's back button, which stays in the Reader", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openPsalm23();
    await selectVerse(4);

    await act(async () => addListener.mock.calls.findLast(([, listener]) => listener()));

    expect(screen.queryByText('Psalm 23:4')).toBeNull();
    expect(await findChapter('Psalm 23')).toBeOnTheScreen();
    addListener.mockRestore();
  });
});
