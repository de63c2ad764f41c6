import { createLiveLink } from '@warraq/mobile/device/live-link';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startNetworkProxy } from '../support/phone/network-proxy';
import { serverForThisFile } from '../support/server-per-file';

const { url, openShop } = await serverForThisFile();

function register(token: string, serverUrl = url) {
  const link = createLiveLink();
  const events = { onConnect: vi.fn(), onRefused: vi.fn(), onMessage: vi.fn() };
  link.onMessage(events.onMessage);
  const close = link.register({ serverUrl, token, ...events });
  onTestFinished(close);
  const connected = (times = 1) => expect.poll(() => events.onConnect).toHaveBeenCalledTimes(times);
  return { ...events, connected, close };
}

test('the link hears which order changed', async () => {
  const seller = await openShop();
  const { onMessage, connected } = register(seller.token);
  await connected();

  const { id } = await seller.placeOrder();

  await expect.poll(() => onMessage.mock.calls.flat(2)).toContainEqual({ kind: 'order', id });
});

test('a token that the server does not know is reported as refused', async () => {
  const { onRefused } = register('not-a-token');
  await expect.poll(() => onRefused).toHaveBeenCalledOnce();
});

test('a session that ends is reported as refused', async () => {
  const seller = await openShop();
  const { onRefused, connected } = register(seller.token);
  await connected();

  await seller.api.post('/auth/logout', {});

  await expect.poll(() => onRefused).toHaveBeenCalledOnce();
});

test('an outage is no refusal: the link connects again by itself', async () => {
  const network = await startNetworkProxy(url);
  onTestFinished(network.close);
  const { onRefused, connected } = register((await openShop()).token, network.url);
  await connected();

  network.setDown(true);
  network.setDown(false);

  await connected(2);
  expect(onRefused).not.toHaveBeenCalled();
});

test('closing the link is no refusal', async () => {
  const { onRefused, connected, close } = register((await openShop()).token);
  await connected();

  close();

  expect(onRefused).not.toHaveBeenCalled();
});
