import { randomUUID } from 'node:crypto';

import type { NewPayment } from '@warraq/domain/cash-balance';
import type { OutsideOrder, QuoteRequest } from '@warraq/domain/delivery-request';
import type { OrderRequest } from '@warraq/server/orders/order-request';

import { bookDriver, companyOf, outsideOrder } from './deliveries';
import type { Seller } from './seller';
import type { World } from './world';

/** The three ways in which cash reaches a shop. Every driver charges `fee`. */
export function takingsOf(world: World, seller: Seller, fee = 2_000) {
  const company = companyOf(world.anyone);

  async function sendDriver(request: QuoteRequest) {
    await company.behave({ mode: 'manual', fee });
    await company.report(await bookDriver(seller, request), 'delivered');
  }

  return {
    deliverMyself: (details?: Partial<OrderRequest>) => seller.orderIn('delivered', details),

    async deliverByDriver(details?: Partial<OrderRequest>) {
      await sendDriver({ orderId: (await seller.orderIn('ready', details)).id });
    },

    deliverOutsideOrder: (details?: Partial<OutsideOrder>) =>
      sendDriver({ ...outsideOrder, ...details }),
  };
}

/** Records a payment with the delivery company. It gives the whole answer, refusals included. */
export function pay(
  seller: Seller,
  { id = randomUUID(), ...payment }: NewPayment & { id?: string },
) {
  return seller.api.put(`/cash/payments/${id}`, payment);
}
