import type { Change } from '@warraq/domain/sync';
import { io } from 'socket.io-client';

/** A live connection that keeps what it hears. */
export async function listenLive(url: string, token: string, onChange?: (change: Change) => void) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  const changes: Change[] = [];
  socket.on('changes', (heard: Change[]) => {
    changes.push(...heard);
    if (onChange) heard.forEach(onChange);
  });
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return { changes, isConnected: () => socket.connected, close: () => void socket.close() };
}
