import { setTimeout as sleep } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { Change, LiveEvents } from '@warraq/domain/sync';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';

import type { Session, SessionFinder } from '../accounts/sessions';
import { createAdapterPool } from './adapter-pool';

/** Call these after the commit. A message between servers can be lost, so phones also poll. */
export interface LiveLink {
  tell: (shopId: string, changes: Change[]) => void;
  tellEveryShop: (changes: Change[]) => void;
  disconnect: (sessions: readonly Pick<Session, 'tokenHash'>[]) => void;
}

const LAST_MESSAGES_MS = 1_000;
// Each phone answers a message with requests, so telling them all at once would stall the server.
const BETWEEN_PHONES_MS = 15;

type NoEvents = Record<string, never>;

interface Message {
  shopId: string;
  changes: Change[];
}

interface EventsBetweenServers {
  tell: (messages: Message[]) => void;
  tellEveryShop: LiveLink['tellEveryShop'];
}

export function openLiveLink(
  app: FastifyInstance,
  databaseUrl: string,
  findSession: SessionFinder,
): LiveLink {
  const pool = createAdapterPool(databaseUrl);
  const io = new Server<NoEvents, LiveEvents, EventsBetweenServers, Session>(app.server, {
    transports: ['websocket'],
    serveClient: false,
    // Phones send nothing but their token.
    maxHttpBufferSize: 1_024,
    adapter: createAdapter(pool, {
      errorHandler: (error) => app.log.warn({ err: error }, 'live message not relayed'),
    }),
  });

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    findSession(typeof token === 'string' ? token : '').then(
      (session) => {
        if (session) socket.data = session;
        next(session ? undefined : new Error('unauthorized'));
      },
      // The database is away. A phone retries a dropped link, but not a refused one.
      () => socket.conn.close(),
    );
  });
  io.on('connection', (socket) => socket.join([socket.data.shopId, socket.data.tokenHash]));

  function tellOwnPhones({ shopId, changes }: Message): void {
    io.local.to(shopId).emit('changes', changes);
  }
  io.on('tell', (messages) => messages.forEach(tellOwnPhones));

  // Messages made together go to the other servers in one statement.
  const unrelayed: Message[] = [];
  function relay(message: Message): void {
    if (unrelayed.length === 0) setImmediate(() => io.serverSideEmit('tell', unrelayed.splice(0)));
    unrelayed.push(message);
  }

  function tellOwnPhonesInTurn(changes: Change[]): void {
    [...io.sockets.sockets.values()].forEach((socket, turn) =>
      setTimeout(() => socket.emit('changes', changes), turn * BETWEEN_PHONES_MS).unref(),
    );
  }
  io.on('tellEveryShop', tellOwnPhonesInTurn);

  // Dropping the transports, unlike disconnecting, makes phones reconnect to another server.
  app.addHook('preClose', (done) => {
    io.engine.close();
    done();
  });
  app.addHook('onClose', async () => {
    await io.of('/').adapter.close();
    // Closed while it is still connecting, the adapter keeps that connection and the pool never ends.
    await Promise.race([pool.end(), sleep(LAST_MESSAGES_MS, undefined, { ref: false })]);
  });

  return {
    tell(shopId, changes) {
      tellOwnPhones({ shopId, changes });
      relay({ shopId, changes });
    },
    tellEveryShop(changes) {
      tellOwnPhonesInTurn(changes);
      io.serverSideEmit('tellEveryShop', changes);
    },
    disconnect(sessions) {
      for (const { tokenHash } of sessions) io.in(tokenHash).disconnectSockets(true);
    },
  };
}
