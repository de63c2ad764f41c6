import { randomUUID } from 'node:crypto';

import type { CourierEvent } from '@warraq/server/gateways/courier';
import type { HttpCourierSettings } from '@warraq/server/gateways/http-courier';
import { fastify } from 'fastify';

import { Company } from './company';
import { addProtocolRoutes } from './protocol-routes';
import { signatureHeaders } from './signature';

const TICK_MS = 500;
const EVENT_TIMEOUT_MS = 10_000;

export interface CourierStandIn {
  /** What a server needs in order to reach this company. */
  settings: Omit<HttpCourierSettings, 'timeoutMs'>;
  company: Company;
  /** Events go to the first of these servers that takes them. */
  sendEventsTo: (...serverUrls: string[]) => void;
  /** Resolves to whether a server took the event. One that none took is lost, as real ones can be. */
  send: (event: CourierEvent) => Promise<boolean>;
  /** Sends what the timetable has made due. It runs by itself; call it too after moving the clock. */
  sendDueEvents: () => Promise<void>;
  close: () => Promise<void>;
}

/** A delivery company on a loopback port of its own. Any server can use it, a production build too. */
export async function startCourierStandIn(clock: () => Date): Promise<CourierStandIn> {
  const apiKey = randomUUID();
  const signingSecret = randomUUID();
  const company = new Company(clock);
  let servers: string[] = [];

  async function send(event: CourierEvent): Promise<boolean> {
    const body = JSON.stringify(event);
    for (const serverUrl of servers) {
      const response = await fetch(`${serverUrl}/courier/events`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...signatureHeaders(signingSecret, body, clock()),
        },
        body,
        signal: AbortSignal.timeout(EVENT_TIMEOUT_MS),
      }).catch(() => null);
      if (response?.ok) return true;
    }
    return false;
  }

  async function sendDueEvents(): Promise<void> {
    for (const event of company.advanceDrivers()) await send(event);
  }

  const app = fastify({ forceCloseConnections: true });
  addProtocolRoutes(app, company, apiKey);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const ticker = setInterval(() => void sendDueEvents(), TICK_MS);

  return {
    settings: { url, apiKey, signingSecret },
    company,
    sendEventsTo(...serverUrls) {
      servers = serverUrls;
    },
    send,
    sendDueEvents,
    async close() {
      clearInterval(ticker);
      await app.close();
    },
  };
}
