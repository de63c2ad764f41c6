import { beforeEach, expect, jest, test } from '@jest/globals';
import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { createListener } from './listener.android';

jest.mock('expo-battery', () => ({}));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.useFakeTimers();

const service = jest.mocked(BackgroundService);
const notice = { title: 'Listening for orders', body: 'A new order will ring.' };
let events: string[];

const afterSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1_000);

async function outcomeOfStart() {
  const outcome = createListener().start(notice);
  await afterSeconds(10);
  return outcome;
}

// Like the real one, it answers at once and runs the task a moment later.
beforeEach(() => {
  events = [];
  AppState.currentState = 'active';
  service.stop.mockImplementation(async () => void events.push('stop'));
  service.start.mockImplementation(async (task) => {
    events.push('start');
    setTimeout(() => {
      events.push('running');
      void task().then(() => events.push('task ended'));
    }, 1_000);
  });
});

test('the service has the declared type, and shows the notice', async () => {
  expect(await outcomeOfStart()).toBe('started');
  expect(service.start.mock.lastCall?.[1]).toMatchObject({
    foregroundServiceType: ['specialUse'],
    taskTitle: notice.title,
    taskDesc: notice.body,
  });
});

test('a start ends any earlier task, and its own lasts all day', async () => {
  void createListener().start(notice);
  await afterSeconds(24 * 60 * 60);
  expect(events).toEqual(['stop', 'start', 'running']);
});

test('a stop right after a start waits until the service runs', async () => {
  const listener = createListener();
  void listener.start(notice);
  listener.stop();
  await afterSeconds(1);
  expect(events.slice(-2)).toEqual(['running', 'stop']);
});

test('from behind other apps, a running service is left alone', async () => {
  AppState.currentState = 'background';
  await outcomeOfStart();
  expect(events).toEqual([]);
});

test('a start that Android rejects is refused', async () => {
  service.start.mockRejectedValue(new Error('ForegroundServiceStartNotAllowedException'));
  expect(await outcomeOfStart()).toBe('refused');
});

test('a start whose task never runs is refused', async () => {
  service.start.mockResolvedValue();
  expect(await outcomeOfStart()).toBe('refused');
});
