import { afterEach, beforeAll, expect, jest } from '@jest/globals';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { Language } from '@warraq/domain/language';
import type { SignedIn } from '@warraq/domain/shop';
import { App } from '@warraq/mobile/App';
import { startServices } from '@warraq/mobile/services/start-services';
import type { Services } from '@warraq/mobile/services/start-services';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { createFakePhone } from './phone/fake-phone';
import type { FakePhone } from './phone/fake-phone';
import { NO_WORK, unfinishedWork } from './unfinished-work';
import { connectTestWorld } from './world';
import type { World } from './world';

/** Set by jest/environment.cjs. */
declare const workerServerUrl: () => Promise<string>;

export interface AppOptions {
  /** A seller from `world`. Without one the app opens on Welcome. */
  as?: SignedIn;
  language?: Language;
  /** Opens the app by a link to this screen. */
  at?: string;
  /** Sets the phone up before the app starts. */
  prepare?: (phone: FakePhone) => unknown;
}

/** The real server's other users. Its fields are filled in before the first test. */
export const world = {} as World;

let phoneInUse: FakePhone | undefined;
let running: Promise<Services> | undefined;

// Shorter than the app's poll, which would hide a screen that fails to update by itself.
configure({ asyncUtilTimeout: 20_000 });

beforeAll(async () => {
  Object.assign(world, connectTestWorld(await workerServerUrl()));
  // The server's replies arrive whenever they do, so they cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  await endApp();
  await phoneInUse?.network.close();
  phoneInUse = undefined;
  await world.resetStandIns();
});

/** Ends the app's process, as the system may. */
export async function endApp() {
  if (!running) return;
  await act(async () => cleanup());
  (await running).stop();
  running = undefined;
}

/** Mounts the screens, and starts the services unless they are still running. */
export async function launch({ device, settings }: FakePhone, path = '/') {
  const link = `warraq://${path}`;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  jest
    .spyOn(jest.requireMock<typeof import('expo-linking')>('expo-linking'), 'getLinkingURL')
    .mockReturnValue(link);
  running ??= startServices(device, settings);
  render(<App starting={running} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull(), { interval: 5, timeout: 100_000 });
}

/** Waits for the first sync, every edit and every query's fetch, but not for a later sync. */
export async function untilSettled() {
  const services = await running!;
  await waitFor(() => expect(unfinishedWork(services)).toEqual(NO_WORK), { interval: 10 });
}

/** A test that acted sooner would race the launch's own requests. On a faulty network they may never end. */
async function launchAndSettle(phone: FakePhone, path?: string) {
  const canSettle = phone.network.passesEveryRequest();
  await launch(phone, path);
  if (canSettle) await untilSettled();
}

/** Opens the real app on a new fake phone, against the real server. Call it once in a test. */
export async function openApp({ as: seller, language = 'en', at, prepare }: AppOptions = {}) {
  const phone = await createFakePhone(world.url, language);
  phoneInUse = phone;
  await phone.savePreferences({ alertsNoticeSeen: true });
  if (seller) await phone.saveAccount(seller);
  await prepare?.(phone);
  await launchAndSettle(phone, at);

  return {
    ...phone,
    async restart(path?: string) {
      await endApp();
      await launchAndSettle(phone, path);
    },
    /** Android then unmounts the screens, and the services run on. */
    swipeAway: () => act(async () => screen.unmount()),
    returnToApp() {
      act(() => phone.setInFront(false));
      act(() => phone.setInFront(true));
    },
  };
}

export function goTo(path: string) {
  act(() => router.push(path));
}

type Element = ReturnType<typeof screen.getByText>;

function isOnScreen(element: Element | null): boolean {
  return element !== null && (element === screen.UNSAFE_root || isOnScreen(element.parent));
}

/** A redraw can replace an element just after a wait finds it. An event on the old one is lost. */
async function actOn(find: () => Element, action: (element: Element) => void) {
  const found = await waitFor(find);
  action(isOnScreen(found) ? found : find());
}

/** Waits until the control is there and enabled, then presses it. */
export function tap(name: string | RegExp, role = 'button') {
  return actOn(() => screen.getByRole(role, { name, disabled: false }), fireEvent.press);
}

export function fillIn(label: string | RegExp, text: string) {
  return actOn(
    () => screen.getByLabelText(label),
    (field) => fireEvent.changeText(field, text),
  );
}

/** Waits for something to leave the screen. It takes the element, so the test has seen it come. */
export function untilGone(element: Element) {
  return waitFor(() => expect(element).not.toBeOnTheScreen());
}
