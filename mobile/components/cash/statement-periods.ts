import { baghdadDay, shiftDay } from '@warraq/domain/baghdad-time';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { Period } from '@warraq/domain/cash-balance';

export interface NamedPeriod extends Period {
  name: 'sincePayment' | 'week' | 'month' | 'lastMonth';
}

function firstOfMonth(day: BaghdadDay): BaghdadDay {
  return day.replace(/\d\d$/, '01');
}

export function statementPeriods(now: Date, lastPaymentAt: string | null): NamedPeriod[] {
  const today = baghdadDay(now);
  const endOfLastMonth = shiftDay(firstOfMonth(today), -1);
  const usual: NamedPeriod[] = [
    { name: 'week', from: shiftDay(today, -6), to: today },
    { name: 'month', from: firstOfMonth(today), to: today },
    { name: 'lastMonth', from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
  ];
  if (lastPaymentAt === null) return usual;
  return [{ name: 'sincePayment', from: baghdadDay(lastPaymentAt), to: today }, ...usual];
}
