import { formatAmount } from '@warraq/domain/amount';
import { needsSupport } from '@warraq/domain/delivery';
import type { Language } from '@warraq/domain/language';
import type { ShopNotification } from '@warraq/domain/notification';

import type { DeliveryFacts, NotificationFacts } from '../database/tables/notifications';

type Wording = Pick<ShopNotification, 'title' | 'body' | 'deliveryStatus'>;

const english = {
  newOrder: (number: string) => `New order ${number}`,
  cashTotal: (amount: string) => `Cash total ${amount} IQD`,
  cancelled: (number: string) => `Order ${number} was cancelled`,
  cancelledBy: {
    customer: 'The customer cancelled it. Do not prepare it.',
    platform: 'Warraq cancelled it. Stop preparing it.',
  },
  order: (number: string) => `Order ${number}`,
  outsideOrder: 'Outside order',
  driver: (name: string) => `Driver: ${name}`,
  delivery: {
    requested: 'Driver requested',
    assigned: 'Driver assigned',
    picked_up: 'Picked up by the driver',
    delivered: 'Delivered',
    cancelled: 'Delivery cancelled',
    failed: 'Delivery failed',
    untraced: 'Call support about this delivery',
  },
  noRecord: 'The company has no record of the booking',
  review: {
    approved: 'Your shop is approved',
    rejected: 'Your shop needs changes',
    suspended: 'Your shop is suspended',
  },
  visible: 'Customers can now see your shop and order from it.',
};

const arabic: typeof english = {
  newOrder: (number) => `طلب جديد ${number}`,
  cashTotal: (amount) => `المبلغ نقداً ${amount} د.ع`,
  cancelled: (number) => `أُلغي الطلب ${number}`,
  cancelledBy: {
    customer: 'ألغاه الزبون. لا داعي لتجهيزه.',
    platform: 'ألغته إدارة ورّاق. أوقف تجهيزه.',
  },
  order: (number) => `طلب ${number}`,
  outsideOrder: 'طلب خارجي',
  driver: (name) => `المندوب: ${name}`,
  delivery: {
    requested: 'تم طلب مندوب',
    assigned: 'تم تعيين مندوب',
    picked_up: 'استلمه المندوب',
    delivered: 'تم التسليم',
    cancelled: 'أُلغي التوصيل',
    failed: 'تعذّر التوصيل',
    untraced: 'اتصل بالدعم بشأن هذا التوصيل',
  },
  noRecord: 'لا تجد الشركة هذا الحجز في سجلاتها',
  review: {
    approved: 'تم اعتماد مكتبتك',
    rejected: 'مكتبتك تحتاج إلى تعديلات',
    suspended: 'تم إيقاف مكتبتك',
  },
  visible: 'يمكن للزبائن الآن رؤية مكتبتك والطلب منها.',
};

const wordsIn: Record<Language, typeof english> = { ar: arabic, en: english };

/** Inside Arabic text, #1042 turns round unless it is isolated. */
function orderNumber(number: number, language: Language): string {
  return language === 'ar' ? `\u2066#${number}\u2069` : `#${number}`;
}

function wordDeliveryUpdate(facts: DeliveryFacts, language: Language): Wording {
  const words = wordsIn[language];
  const { status, customerName, driverName, bookingProblem = null } = facts;
  const order =
    facts.orderNumber === null
      ? [words.outsideOrder, facts.outsideNumber].filter(Boolean).join(' ')
      : words.order(orderNumber(facts.orderNumber, language));
  const driver = status === 'assigned' && driverName && words.driver(driverName);
  const reason = bookingProblem === 'untraced' ? words.noRecord : facts.endReason;
  const deliveryStatus = needsSupport({ status, bookingProblem }) ? 'untraced' : status;
  return {
    title: words.delivery[deliveryStatus],
    body: [order, customerName, driver, reason].filter(Boolean).join(' · '),
    deliveryStatus,
  };
}

export function wordNotification(facts: NotificationFacts, language: Language): Wording {
  const words = wordsIn[language];
  switch (facts.kind) {
    case 'new_order':
      return {
        title: words.newOrder(orderNumber(facts.orderNumber, language)),
        body: words.cashTotal(formatAmount(facts.total)),
      };
    case 'order_cancelled':
      return {
        title: words.cancelled(orderNumber(facts.orderNumber, language)),
        body: [words.cancelledBy[facts.by], facts.note].filter(Boolean).join('\n'),
      };
    case 'delivery_update':
      return wordDeliveryUpdate(facts, language);
    case 'admin_note':
      return { title: facts.title, body: facts.body };
    case 'approval':
      return { title: words.review[facts.status], body: facts.reason ?? words.visible };
  }
}
