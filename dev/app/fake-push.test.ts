import type { Change } from '@warraq/domain/sync';
import { expect, test, vi } from 'vitest';

import { localAlerts } from './browser/local-alerts';
import { createFakePush } from './fake-push';

function listen() {
  const realHandlers = new Set<(changes: Change[]) => void>();
  const push = createFakePush({
    ...localAlerts,
    register: vi.fn(),
    onMessage(handler) {
      realHandlers.add(handler);
      return () => realHandlers.delete(handler);
    },
  });
  const heard: Change[] = [];
  const stop = push.onMessage((changes) => heard.push(...changes));
  const sendRealMessage = (change: Change) => realHandlers.forEach((handler) => handler([change]));
  return { push, heard, stop, sendRealMessage };
}

test('a new-order message arrives on demand', () => {
  const { push, heard } = listen();
  push.emitNewOrder('1');
  expect(heard).toContainEqual({ kind: 'order', id: '1' });
});

test('a delivery update arrives on demand', () => {
  const { push, heard } = listen();
  push.emitDeliveryUpdate('1');
  expect(heard).toContainEqual({ kind: 'delivery', id: '1' });
});

test('the real gateway’s messages still arrive', () => {
  const { heard, sendRealMessage } = listen();
  sendRealMessage({ kind: 'shop' });
  expect(heard).toEqual([{ kind: 'shop' }]);
});

test('a listener that has stopped hears neither kind', () => {
  const { push, heard, stop, sendRealMessage } = listen();
  stop();
  push.emitNewOrder('1');
  sendRealMessage({ kind: 'shop' });
  expect(heard).toEqual([]);
});
