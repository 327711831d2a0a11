import {waitForDelay} from './waitForDelay';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves when the delay has passed', async () => {
  const onResolved = jest.fn();
  waitForDelay(1_000, new AbortController().signal).then(onResolved);

  await jest.advanceTimersByTimeAsync(999);
  expect(onResolved).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResolved).toHaveBeenCalled();
});

test('resolves and clears its timer when the signal aborts', async () => {
  const controller = new AbortController();
  const delay = waitForDelay(1_000, controller.signal);

  controller.abort();
  await delay;

  expect(jest.getTimerCount()).toBe(0);
});
