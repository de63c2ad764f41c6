import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';

import type { Random } from '../../support/seeded-random';

/** Spreads connections over servers on this machine, and cuts some just as a reply comes back. */
export async function startLossyBalancer(ports: number[], random: Random) {
  const clients = new Set<Socket>();
  const losses = { probability: 0 };

  const balancer = createServer({ noDelay: true }, (client) => {
    const server = connect({ port: random.pick(ports), host: '127.0.0.1', noDelay: true });
    function cut() {
      clients.delete(client);
      client.destroy();
      server.destroy();
    }
    clients.add(client);
    for (const socket of [client, server]) socket.on('error', cut).on('close', cut);
    client.pipe(server);
    server.on('data', (reply) => {
      if (!random.chance(losses.probability)) return void client.write(reply);
      cut();
    });
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(balancer.address() as AddressInfo).port}`,
    losses,
    close() {
      balancer.close();
      for (const client of clients) client.destroy();
    },
  };
}
