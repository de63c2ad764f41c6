import { timingSafeEqual } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { sha256 } from '../accounts/secrets';
import type { Session, SessionFinder } from '../accounts/sessions';
import { unauthorized } from './errors';
import { onePerTurn } from './one-per-turn';

export interface ApiKeys {
  customer: string;
  admin: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that names none needs a seller's session. */
    access?: keyof ApiKeys | 'public';
  }
  interface FastifyRequest {
    /** Set on the sellers' routes. */
    session: Session;
  }
}

export const forCustomers = { config: { access: 'customer' } } as const;
export const forBackOffice = { config: { access: 'admin' } } as const;
export const forAnyone = { config: { access: 'public' } } as const;

/** The limit is generous, since mobile carriers put many people behind one address. */
export const forAnyoneWithinReason = {
  config: { access: 'public', rateLimit: { max: 600, timeWindow: '1 minute' } },
  // Hundreds of phones may sign in at once.
  preParsing: onePerTurn,
} as const;

function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw unauthorized();
  return token;
}

function isSameKey(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(sha256(given)), Buffer.from(sha256(expected)));
}

export function guardRoutes(app: FastifyInstance, findSession: SessionFinder, keys: ApiKeys): void {
  app.decorateRequest('session');
  // Before the body is read, so that a stranger cannot make the server take an upload.
  app.addHook('preParsing', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = bearerToken(request);
    if (access) {
      if (!isSameKey(token, keys[access])) throw unauthorized();
      return;
    }
    const session = await findSession(token);
    if (!session) throw unauthorized();
    request.session = session;
  });
}
