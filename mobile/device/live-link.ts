import type { Change, LiveEvents } from '@warraq/domain/sync';
import { io, type Socket } from 'socket.io-client';

import type { PushGateway } from './device';

export type LiveLink = Pick<PushGateway, 'register' | 'onMessage'>;

/** The socket.io half of the push gateway. It reconnects by itself after an outage. */
export function createLiveLink(): LiveLink {
  const handlers = new Set<(changes: Change[]) => void>();

  return {
    register({ serverUrl, token, onConnect, onRefused }) {
      const socket: Socket<LiveEvents> = io(serverUrl, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
      });

      // A socket stays active through a network failure, but not when the server turns it away.
      const reportRefusal = (): void => {
        if (!socket.active) onRefused();
      };

      socket.on('connect', onConnect);
      socket.on('connect_error', reportRefusal);
      socket.on('disconnect', reportRefusal);
      socket.on('changes', (changes) => handlers.forEach((handler) => handler(changes)));

      return () => {
        socket.off();
        socket.disconnect();
      };
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
