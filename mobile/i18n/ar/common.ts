import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'ورّاق',
  language: 'اللغة',
  languages: { ar: 'العربية', en: 'English' },

  add: 'إضافة',
  back: 'رجوع',
  close: 'إغلاق',
  confirm: 'تأكيد',
  continue: 'متابعة',
  delete: 'حذف',
  dismiss: 'إخفاء',
  done: 'تم',
  loading: 'جارٍ التحميل',
  notNow: 'ليس الآن',
  openSettings: 'فتح الإعدادات',
  retry: 'إعادة المحاولة',
  save: 'حفظ',
  saved: 'تم الحفظ',

  optional: '%{label} (اختياري)',
  phone: 'رقم الهاتف',
  clearSearch: 'مسح البحث',
  showPasscode: 'إظهار الرمز السري',
  hidePasscode: 'إخفاء الرمز السري',
  call: 'اتصال',
  callName: 'اتصال: %{name}',
  cannotCall: 'تعذّر الاتصال من هذا الجهاز. الرقم هو %{phone}',

  currency: 'د.ع',
  today: 'اليوم',
  yesterday: 'أمس',
  tomorrow: 'غداً',
  morningTime: '%{time} ص',
  eveningTime: '%{time} م',
  dayAndTime: '%{day}، %{time}',
  // These follow منذ or بعد, so the duals are genitive.
  minutes: {
    zero: 'أقل من دقيقة',
    one: 'دقيقة',
    two: 'دقيقتين',
    few: '%{formattedCount} دقائق',
    many: '%{formattedCount} دقيقة',
    other: '%{formattedCount} دقيقة',
  },
  hours: {
    zero: 'أقل من ساعة',
    one: 'ساعة',
    two: 'ساعتين',
    few: '%{formattedCount} ساعات',
    many: '%{formattedCount} ساعة',
    other: '%{formattedCount} ساعة',
  },
  days: {
    zero: 'أقل من يوم',
    one: 'يوم',
    two: 'يومين',
    few: '%{formattedCount} أيام',
    many: '%{formattedCount} يوماً',
    other: '%{formattedCount} يوم',
  },

  discard: {
    title: 'هل تريد تجاهل التغييرات؟',
    message: 'لم يُحفظ ما غيّرته هنا بعد.',
    confirm: 'تجاهل التغييرات',
    cancel: 'متابعة التعديل',
  },
  photo: {
    camera: 'التقاط صورة',
    library: 'اختيار من الصور',
    remove: 'إزالة الصورة',
    denied: {
      camera: 'لا يملك ورّاق إذن الكاميرا. اسمح به من الإعدادات، أو تابع من دون صورة.',
      library: 'لا يملك ورّاق إذن الصور. اسمح به من الإعدادات، أو تابع من دون صورة.',
    },
    failed: 'تعذّر استخدام هذه الصورة. جرّب صورة أخرى.',
  },
  notFound: {
    title: 'هذه الصفحة غير موجودة',
    message: 'قد يكون الرابط قديماً أو ناقصاً.',
    action: 'العودة إلى البداية',
  },
};
