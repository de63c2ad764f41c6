import { check } from '@warraq/domain/check';
import type { Checker } from '@warraq/domain/check';
import { field, idField, recordOf } from '@warraq/domain/fields';
import type { FastifyRequest } from 'fastify';

import { invalid, notFound } from './errors';

const pathSchema = recordOf({ id: idField });
const flagWords: Record<string, boolean> = { true: true, 1: true, false: false, 0: false };

/** A yes or no in a query, where every value is text. */
export const queryFlag = field(
  (value) => typeof value === 'boolean',
  'invalid',
  (typed) => flagWords[typed] ?? typed,
).optional();

/** The clean value of a body or query, or a 422. */
export function parse<Value>(schema: Checker<Value>, input: unknown): Value {
  const checked = check(schema, input);
  if (!checked.ok) throw invalid(checked.fields);
  return checked.value;
}

/** The `:id` of the path. One that is no UUID names nothing, so it is a 404. */
export function pathId(request: FastifyRequest): string {
  const checked = check(pathSchema, request.params);
  if (!checked.ok) throw notFound('record');
  return checked.value.id;
}

/** A record that must belong to the signed-in shop. */
export interface OwnId {
  id: string;
  shopId: string;
}

export function ownId(request: FastifyRequest): OwnId {
  return { id: pathId(request), shopId: request.session.shopId };
}
