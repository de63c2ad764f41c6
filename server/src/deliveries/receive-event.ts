import type { Context } from '../context';
import type { IncomingEvent } from '../gateways/courier';
import { invalid, Refusal } from '../http/errors';
import { recordReports } from './record-reports';

export async function receiveEvent(context: Context, incoming: IncomingEvent): Promise<void> {
  const event = context.courier.readEvent(incoming, context.now());
  if (event === 'bad_signature') {
    throw new Refusal(401, { code: 'bad_signature', message: 'The signature is wrong or stale.' });
  }
  if (!event.ok) throw invalid(event.fields);
  await recordReports(context, event.value.reference, [event.value]);
}
