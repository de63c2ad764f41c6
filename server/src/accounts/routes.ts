import {
  accountDeletionSchema,
  codeRequestSchema,
  passcodeResetSchema,
  signInSchema,
  signUpSchema,
  typedCodeSchema,
} from '@warraq/domain/accounts';
import { idField, recordOf } from '@warraq/domain/fields';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { forAnyoneWithinReason } from '../http/guard';
import { parse } from '../http/input';
import { deleteAccount } from './delete-account';
import { isDeleted } from './is-deleted';
import { resetPasscode } from './reset-passcode';
import { sendCode } from './send-code';
import { signIn } from './sign-in';
import { signOut } from './sign-out';
import { signUp } from './sign-up';
import { checkCode } from './spend-code';

const deletionQuery = recordOf({ shopId: idField });

export function accountRoutes(app: FastifyInstance, context: Context): void {
  app.post('/auth/sms-code', forAnyoneWithinReason, (request) =>
    sendCode(context, parse(codeRequestSchema, request.body)),
  );

  app.post('/auth/check-code', forAnyoneWithinReason, async (request, reply) => {
    await checkCode(context, parse(typedCodeSchema, request.body));
    return reply.status(204).send();
  });

  app.post('/auth/verify', forAnyoneWithinReason, (request) =>
    signUp(context, parse(signUpSchema, request.body)),
  );

  app.post('/auth/login', forAnyoneWithinReason, (request) =>
    signIn(context, parse(signInSchema, request.body)),
  );

  app.post('/auth/reset', forAnyoneWithinReason, (request) =>
    resetPasscode(context, parse(passcodeResetSchema, request.body)),
  );

  app.post('/auth/logout', async (request, reply) => {
    await signOut(context, request.session);
    return reply.status(204).send();
  });

  // Open to anyone, since the phone that asks has just lost its session.
  app.get('/account/deletion', forAnyoneWithinReason, async (request) => ({
    deleted: await isDeleted(context.db, parse(deletionQuery, request.query).shopId),
  }));

  app.delete('/account', async (request, reply) => {
    const { passcode } = parse(accountDeletionSchema, request.body);
    await deleteAccount(context, request.session.shopId, passcode);
    return reply.status(204).send();
  });
}
