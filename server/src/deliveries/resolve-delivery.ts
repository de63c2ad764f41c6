import type { Delivery } from '@warraq/domain/delivery';
import { choiceField, recordOf } from '@warraq/domain/fields';
import type { InferType } from 'yup';

import type { Context } from '../context';
import { conflict } from '../http/errors';
import { ownReport, recordReports } from './record-reports';

export const resolutionSchema = recordOf({ status: choiceField(['delivered', 'failed'] as const) });

/** The back office ends a delivery that the company never reports. */
export async function resolveDelivery(
  context: Context,
  id: string,
  { status }: InferType<typeof resolutionSchema>,
): Promise<Delivery> {
  const delivery = await recordReports(context, id, [ownReport(status, context.now())]);
  if (delivery.status !== status) {
    throw conflict('delivery_ended', 'The delivery has already ended another way.', delivery);
  }
  return delivery;
}
