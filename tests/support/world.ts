import { randomInt } from 'node:crypto';

import { devKeys } from '@warraq/dev-server/keys';
import type { SentSms } from '@warraq/dev-server/sms-outbox';
import type { SignUp } from '@warraq/domain/accounts';
import { baghdadClock } from '@warraq/domain/baghdad-time';
import { weekdays } from '@warraq/domain/shop';
import type { SignedIn } from '@warraq/domain/shop';

import { caller, ok } from './caller';
import { sellerOf } from './seller';
import type { ShopSeed } from './shop-seeding';

export type World = ReturnType<typeof connectWorld>;

type ShopDetails = Partial<SignUp['shop']>;

export const PASSCODE = 'reed-pen7';

export const shopDetails: SignUp['shop'] = {
  name: 'Tigris Bookshop',
  addressText: 'Mutanabbi Street',
  lat: 33.3406,
  lng: 44.3889,
  language: 'en',
};

export function newPhone() {
  return `+96477${randomInt(10_000_000, 100_000_000)}`;
}

function everyDay(opensAt: string, closesAt: string) {
  return weekdays.map((weekday) => ({ weekday, closed: false, opensAt, closesAt }));
}

/** Hours cannot cover a whole day, so the one closed minute is put six hours into the past. */
export function aroundTheClock() {
  const hour = String((baghdadClock(new Date()).getHours() + 18) % 24).padStart(2, '0');
  return everyDay(`${hour}:38`, `${hour}:37`);
}

/** Lists the SMS sent to a phone, newest first. */
type SmsReader = (phone: string) => Promise<SentSms[]>;

function smsFromTestHook(url: string): SmsReader {
  return async (phone) => (await ok(caller(url).get('/dev/sms', { params: { phone } }))).items;
}

/** Everyone who talks to a server, over HTTP alone, so that it works under any test runner. */
export function connectWorld(url: string, smsTo = smsFromTestHook(url)) {
  const anyone = caller(url);
  const customer = caller(url, devKeys.customer);
  const backOffice = caller(url, devKeys.admin);

  async function requestCode(phone: string, purpose = 'sign_up') {
    await ok(anyone.post('/auth/sms-code', { phone, purpose, language: 'en' }));
    return (await smsTo(phone))[0].code;
  }

  /** Stops the server's clock there and runs the work that is then due. */
  async function setClock(now: string | Date | null) {
    await ok(anyone.put('/dev/clock', { now }));
  }

  async function resetStandIns() {
    await ok(anyone.put('/dev/sms', { outcome: 'sent' }));
    await ok(anyone.put('/dev/courier', { mode: 'timer', fee: null }));
    await setClock(null);
  }

  /** A shop that signs up as a seller does, with an SMS code. */
  async function signUp(details: ShopDetails = {}, phone = newPhone()) {
    const request = {
      phone,
      code: await requestCode(phone),
      passcode: PASSCODE,
      shop: { ...shopDetails, ...details },
    };
    const signedIn = await ok(anyone.post<SignedIn>('/auth/verify', request));
    return { phone, passcode: PASSCODE, ...sellerOf(url, signedIn) };
  }

  /** An approved shop that takes orders whenever the test runs. */
  async function openShop(details: ShopDetails = {}) {
    const seller = await signUp(details);
    await seller.updateShop({ hours: aroundTheClock() });
    return { ...seller, shop: await seller.review('approved') };
  }

  return {
    url,
    anyone,
    customer,
    backOffice,
    smsTo,
    requestCode,
    setClock,
    resetStandIns,
    signUp,
    pendingShop: signUp,
    openShop,
  };
}

/** The world of a test server, whose shops are seeded with one request in place of a sign-up. */
export function connectTestWorld(url: string): World {
  const world = connectWorld(url);

  async function seedShop(seed: ShopSeed) {
    const signedIn = await ok(world.anyone.post<SignedIn>('/dev/seeded-shops', seed));
    return { phone: seed.shop.phone, passcode: PASSCODE, ...sellerOf(url, signedIn) };
  }

  return {
    ...world,
    pendingShop: (details, phone = newPhone()) =>
      seedShop({
        shop: { ...shopDetails, ...details, phone },
        hours: everyDay('09:00', '21:00'),
        approved: false,
      }),
    openShop: (details) =>
      seedShop({
        shop: { ...shopDetails, ...details, phone: newPhone() },
        hours: aroundTheClock(),
        approved: true,
      }),
  };
}
