import type { BalanceEntry, Statement } from '@warraq/domain/cash-balance';

import type { Locale } from '../../i18n/locales';
import { slipPage, typed } from '../slip/slip-page';
import type { Letterhead } from '../slip/slip-page';
import { debtorOf, describeEntry } from './balance-words';
import { describePeriod } from './describe-period';

function entryHtml(entry: BalanceEntry, locale: Locale): string {
  const { title, detail, change } = describeEntry(locale, entry, locale.format.date(entry.at));
  return `<tr><td>${title}<small>${typed(detail)}</small></td><td class="amount">${change}</td></tr>`;
}

function balanceHtml(end: 'opening' | 'closing', balance: number, { t, format }: Locale): string {
  return `<section class="totals">
    <p class="total row">${t(`cash.statement.${end}`)} <span>${format.money(Math.abs(balance))}</span></p>
    <small>${t(`cash.statement.owedBy.${debtorOf(balance)}`)}</small>
  </section>`;
}

/** A period of the shop's account, worded so that the company can read it too. */
export function statementHtml(statement: Statement, shop: Letterhead, locale: Locale): string {
  const { openingBalance, closingBalance, items } = statement;
  const body = `<p class="note">${describePeriod(locale, statement)}</p>
  ${balanceHtml('opening', openingBalance, locale)}
  <table>${items.map((entry) => entryHtml(entry, locale)).join('')}</table>
  ${balanceHtml('closing', closingBalance, locale)}`;
  return slipPage({ title: locale.t('cash.statement.title'), at: new Date(), body }, shop, locale);
}
