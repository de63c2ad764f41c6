import type { Recipient } from '@warraq/domain/delivery';
import { recordOf, textField } from '@warraq/domain/fields';
import { compactPhone } from '@warraq/domain/phone';

import type { Database } from '../database/connect';
import { phoneHas } from '../orders/customer-search';

const MAX_SUGGESTIONS = 3;

export const customersQuery = recordOf({ phone: textField('name') });

/**
 * The latest outside customers whose phone holds these digits, each as last sent to. A platform
 * customer's details were given for that order alone.
 */
export function suggestCustomers(
  db: Database,
  shopId: string,
  typedPhone: string,
): Promise<Recipient[]> {
  const own = db.selectFrom('deliveries').where('shopId', '=', shopId);
  const latestOfEach = own
    .select((eb) => eb.fn.max('outsideNumber').as('latest'))
    .where('orderId', 'is', null)
    .where(phoneHas(compactPhone(typedPhone)))
    .groupBy('customerPhone')
    .orderBy('latest', 'desc')
    .limit(MAX_SUGGESTIONS);
  return own
    .select(['customerName', 'customerPhone', 'addressText', 'lat', 'lng'])
    .where('outsideNumber', 'in', latestOfEach)
    .orderBy('outsideNumber', 'desc')
    .execute();
}
