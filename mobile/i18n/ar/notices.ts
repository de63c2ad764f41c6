import type { notices as english } from '../en/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof english> = {
  offline: 'غير متصل',
  waitingEdits: {
    zero: 'لا تعديلات بانتظار الإرسال',
    one: 'تعديل واحد بانتظار الإرسال',
    two: 'تعديلان بانتظار الإرسال',
    few: '%{formattedCount} تعديلات بانتظار الإرسال',
    many: '%{formattedCount} تعديلاً بانتظار الإرسال',
    other: '%{formattedCount} تعديل بانتظار الإرسال',
  },
  pending: 'مكتبتك قيد المراجعة؛ يمكنك تجهيز منتجاتك',
  rejected: 'لم تُعتمد مكتبتك',
  resubmit: 'تعديل وإعادة الإرسال',
  suspended: 'مكتبتك موقوفة ولا تصلها طلبات جديدة',
  callSupport: 'اتصل بالدعم',
};
