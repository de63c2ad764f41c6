import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import BackgroundService from 'react-native-background-actions';

import { palettes } from '../theme/tokens';
import type { BackgroundListener, LocalAlert } from './device';
import { isInFront } from './front';

// A service that Android turns away never runs its task, and nothing says so.
const START_TIMEOUT_MS = 10_000;

type Outcome = 'started' | 'refused';

/** Settles once the task runs. Stopping the service any sooner ends the app. */
function startService({ title, body }: LocalAlert): Promise<Outcome> {
  return new Promise((settle) => {
    const timeout = setTimeout(() => settle('refused'), START_TIMEOUT_MS);

    // The task has no work of its own. While it lasts, timers run and the phone stays awake.
    function task(): Promise<void> {
      clearTimeout(timeout);
      settle('started');
      return new Promise(() => undefined);
    }

    BackgroundService.start(task, {
      taskName: 'listening',
      taskTitle: title,
      taskDesc: body,
      // expo-notifications' plugin adds the icon under this name.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: palettes.light.action,
      foregroundServiceType: ['specialUse'],
    }).catch(() => settle('refused'));
  });
}

async function restartService(notice: LocalAlert): Promise<Outcome> {
  // From behind, Android would let the running service end and refuse the new one.
  if (!isInFront()) return 'refused';
  await BackgroundService.stop();
  return startService(notice);
}

/** A foreground service. Each start and stop waits for the one before it. */
export function createListener(): BackgroundListener {
  let lastStep: Promise<unknown> = Promise.resolve();

  return {
    start(notice) {
      const outcome = lastStep.then(() => restartService(notice));
      lastStep = outcome;
      return outcome;
    },
    stop() {
      lastStep = lastStep.then(() => BackgroundService.stop());
    },
    isBatteryLimited: isBatteryOptimizationEnabledAsync,
  };
}
