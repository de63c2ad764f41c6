import type { Change } from '@warraq/domain/sync';
import type { PushGateway } from '@warraq/mobile/device/device';

interface FakePush extends PushGateway {
  emitNewOrder: (orderId: string) => void;
  emitDeliveryUpdate: (deliveryId: string) => void;
}

/** The given gateway, with messages of your own on demand. Each makes the app sync at once. */
export function createFakePush(gateway: PushGateway): FakePush {
  const handlers = new Set<(changes: Change[]) => void>();
  const emit = (change: Change): void =>
    handlers.forEach((handler) => handler([change, { kind: 'notifications' }]));

  return {
    ...gateway,
    onMessage(handler) {
      handlers.add(handler);
      const unsubscribe = gateway.onMessage(handler);
      return () => {
        handlers.delete(handler);
        unsubscribe();
      };
    },
    emitNewOrder: (id) => emit({ kind: 'order', id }),
    emitDeliveryUpdate: (id) => emit({ kind: 'delivery', id }),
  };
}

/** Lets a debugger's console call `fakePush.emitNewOrder(id)`. */
export function exposeFakePush(gateway: PushGateway): PushGateway {
  const fakePush = createFakePush(gateway);
  Object.assign(globalThis, { fakePush });
  return fakePush;
}
