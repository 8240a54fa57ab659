import { AppState, Platform, Share } from 'react-native';

import { SHARE_SHEET_TIMEOUT_MS, sharing } from './sharing';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

/** Returns a mock that is called once `shareText` resolves, after the system's `share` call has resolved. */
async function startSharing(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const onResolved = jest.fn();
  void sharing.shareText('Jesus wept.').then(onResolved);
  await new Promise(setImmediate);
  return onResolved;
}

it('resolves with the share sheet on iOS', async () => {
  expect(await startSharing('ios')).toHaveBeenCalled();
});

it('stays pending on Android until the share sheet covers the app', async () => {
  const onResolved = await startSharing('android');
  expect(onResolved).not.toHaveBeenCalled();

  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener('background');
  await new Promise(setImmediate);

  expect(onResolved).toHaveBeenCalled();
});

it('resolves after the timeout on Android when no share sheet covers the app', async () => {
  const onResolved = await startSharing('android');

  await jest.advanceTimersByTimeAsync(SHARE_SHEET_TIMEOUT_MS);

  expect(onResolved).toHaveBeenCalled();
});
