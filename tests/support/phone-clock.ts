import { afterEach, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';

// Testing Library would otherwise rush a fake clock while it waits, and time the requests out.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

afterEach(() => void jest.useRealTimers());

/**
 * Gives the phone a clock that runs by itself and that the test can move on, so that it need not
 * sit through one of the app's pauses. Call it before the app opens.
 */
export function startPhoneClock(now = new Date()) {
  jest.useFakeTimers({
    now,
    advanceTimers: 5,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'performance'],
  });
  return {
    skip: (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1_000)),
  };
}
