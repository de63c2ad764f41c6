// The shop's account with the delivery company. Above zero, the company owes the shop.
import type { InferType } from 'yup';

import type { Page } from './api';
import type { BaghdadDay } from './baghdad-time';
import { recordOf, textField, wholeNumberField } from './fields';
import { limits } from './limits';

/** What drivers delivered on one day. */
export interface DriversDay {
  kind: 'day';
  /** The same as `day`. */
  id: string;
  day: BaghdadDay;
  deliveries: number;
  driverCash: number;
  driverFees: number;
  /** The time of its last delivery. */
  at: string;
}

/** Cash that changed hands between the shop and the company. */
export interface Payment {
  kind: 'payment';
  id: string;
  /** Above zero the shop received it, and below zero the shop paid. */
  amount: number;
  note: string | null;
  at: string;
}

export type BalanceEntry = DriversDay | Payment;

/** The answer to `GET /cash/balance`. Items are newest first. */
export interface BalancePage extends Page<BalanceEntry> {
  balance: number;
  lastPaymentAt: string | null;
}

/** Both days are included. */
export interface Period {
  from: BaghdadDay;
  to: BaghdadDay;
}

/** The answer to `GET /cash/statement`. Items are oldest first. */
export interface Statement extends Period {
  openingBalance: number;
  closingBalance: number;
  items: BalanceEntry[];
}

/** The body of `PUT /cash/payments/:id`, and the payment form. */
export const paymentSchema = recordOf({
  amount: wholeNumberField(limits.payment, 'payment_out_of_range').notOneOf(
    [0],
    'payment_out_of_range',
  ),
  note: textField('note').nullable().optional(),
});
export type NewPayment = InferType<typeof paymentSchema>;

export function balanceChange(entry: BalanceEntry): number {
  return entry.kind === 'day' ? entry.driverCash - entry.driverFees : -entry.amount;
}
