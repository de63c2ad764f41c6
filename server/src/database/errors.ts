import pg from 'pg';

const SOCKET_FAILURES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// pg gives these no code.
const LOST_CONNECTION =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

export class StandbyDatabase extends Error {}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

export function isDatabaseAway(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return error.severity === 'FATAL';
  if (!(error instanceof Error)) return false;
  return (
    error instanceof StandbyDatabase ||
    LOST_CONNECTION.test(error.message) ||
    ('code' in error && SOCKET_FAILURES.includes(String(error.code)))
  );
}
