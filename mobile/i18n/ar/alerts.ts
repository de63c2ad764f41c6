import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  title: 'تنبيهات الطلبات',
  newOrders: {
    zero: 'لا توجد طلبات جديدة',
    one: 'لديك طلب جديد',
    two: 'لديك طلبان جديدان',
    few: 'لديك %{formattedCount} طلبات جديدة',
    many: 'لديك %{formattedCount} طلباً جديداً',
    other: 'لديك %{formattedCount} طلب جديد',
  },
  tapToOpen: 'اضغط لفتحه',
  tapToOpenOldest: 'اضغط لفتح الأقدم',
  silence: 'إسكات',
  orderCancelled: 'أُلغي الطلب %{number}',
  anOrderCancelled: 'أُلغي أحد الطلبات',
  showOrder: 'عرض الطلب',
  ask: {
    title: 'لا تفوّت أي طلب جديد',
    message: 'من دون الإشعارات ستفوتك تنبيهات الطلبات الجديدة.',
    action: 'السماح بالإشعارات',
  },
  denied: { title: 'الإشعارات متوقفة', message: 'ستفوتك تنبيهات الطلبات الجديدة.' },
  notice: {
    title: 'أبقِ ورّاق مفتوحاً لتسمع الطلبات',
    message:
      'التطبيق المغلق لا يرنّ، لذلك تبقى الشاشة مضاءة أثناء استقبال الطلبات. إذا انتظر طلب دقيقتين نرسل إليك رسالة نصية.',
    action: 'فهمت',
  },
  refused: {
    subject: 'أُلغي تعديل على «%{name}»',
    shop: 'أُلغي تعديل على بيانات مكتبتك',
    sections: 'أُلغي تعديل على الأقسام',
    products: 'أُلغي تعديل على المنتجات',
    more: {
      zero: 'لم يُلغَ تعديل آخر',
      one: 'أُلغي تعديل آخر أيضاً',
      two: 'أُلغي تعديلان آخران أيضاً',
      few: 'أُلغيت %{formattedCount} تعديلات أخرى أيضاً',
      many: 'أُلغي %{formattedCount} تعديلاً آخر أيضاً',
      other: 'أُلغي %{formattedCount} تعديل آخر أيضاً',
    },
  },
  disk: {
    write_failed: {
      title: 'تعذّر الحفظ على هذا الهاتف',
      message: 'أفرغ بعض المساحة، وإلا ضاعت التعديلات غير المرسلة عند إغلاق التطبيق.',
    },
    edits_lost: {
      title: 'ضاعت بعض التعديلات غير المرسلة',
      message: 'تعذّرت قراءتها من هذا الهاتف. راجع آخر تعديلاتك.',
    },
  },
  crash: {
    title: 'حدث خطأ غير متوقع',
    message: 'طلباتك وتعديلاتك المحفوظة في أمان. أعد التشغيل للمتابعة.',
    restart: 'إعادة التشغيل',
  },
};
