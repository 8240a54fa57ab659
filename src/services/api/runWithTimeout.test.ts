import { REQUEST_TIMEOUT_MS, runWithTimeout } from './runWithTimeout';

const ignoreSignal = () => new Promise(() => undefined);

afterEach(() => jest.useRealTimers());

it('rejects at the timeout when the request ignores its signal', async () => {
  jest.useFakeTimers();
  const result = runWithTimeout(ignoreSignal);

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(result).rejects.toThrow('aborted');
});

it('rejects on an abort when the request ignores its signal', async () => {
  const controller = new AbortController();
  const result = runWithTimeout(ignoreSignal, controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
});

it('starts no request after an abort', async () => {
  const controller = new AbortController();
  const request = jest.fn();
  controller.abort();

  await expect(runWithTimeout(request, controller.signal)).rejects.toThrow('aborted');

  expect(request).not.toHaveBeenCalled();
});
