import type { ReportedStatus } from '@warraq/domain/delivery-progress';

import { bookDriver, companyOf, outsideOrder } from '../support/deliveries';
import { setAfternoon } from './afternoon-shop';
import type { Stage } from './scene';

const wording = {
  ar: {
    shop: { name: 'مكتبة دجلة', addressText: 'شارع المتنبي' },
    product: 'ملزمة الفيزياء 2027',
    customer: { customerName: 'زينب علي', addressText: 'الكرادة، قرب ساحة كهرمانة' },
    caller: {
      customerName: 'نور حسن',
      addressText: 'المنصور، شارع 14 رمضان',
      note: 'اتصل قبل الوصول',
    },
    driverName: 'حيدر كريم',
    reason: 'لم يردّ الزبون',
  },
  en: {
    shop: { name: 'Tigris Bookshop', addressText: 'Mutanabbi Street' },
    product: 'Physics notes 2027',
    customer: { customerName: 'Zainab Ali', addressText: 'Karrada, near Kahramana Square' },
    caller: {
      customerName: 'Noor Hassan',
      addressText: 'Mansour, 14 Ramadan Street',
      note: 'Call before arriving',
    },
    driverName: 'Haider Kareem',
    reason: 'No answer at the door',
  },
};

/** A shop in mid-afternoon whose drivers do only what the scene tells them. */
export async function sendingShop(stage: Stage) {
  const { server, language } = stage;
  const { shop, product, customer, caller, driverName, reason } = wording[language];
  await setAfternoon(stage);
  const company = companyOf(server.anyone);
  await company.behave({ mode: 'manual', fee: 3_000 });
  const seller = await server.openShop({ ...shop, language });
  const notes = await seller.addProduct({ name: product, price: 14_750 });
  const readyOrder = () =>
    seller.orderIn('ready', { ...customer, items: [{ productId: notes.id, qty: 1 }] });

  async function deliveryAfter(...steps: ReportedStatus[]) {
    const delivery = await bookDriver(seller, { orderId: (await readyOrder()).id });
    for (const step of steps)
      await company.report(delivery, step, step === 'assigned' ? { driverName } : { reason });
    return delivery;
  }

  const sendParcel = (details = {}) =>
    bookDriver(seller, { ...outsideOrder, ...caller, ...details });

  return {
    seller,
    company,
    customer,
    caller,
    driverName,
    reason,
    readyOrder,
    deliveryAfter,
    sendParcel,
  };
}
