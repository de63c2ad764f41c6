import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'إعدادات المكتبة',
  subtitle: 'ما يراه الزبائن والمندوبون',

  logo: 'الشعار',
  phone: 'هاتف المكتبة',
  phoneHint: 'يتصل به الزبائن والمندوبون. رقم تسجيل الدخول لا يتغيّر.',
  prepNote: 'ملاحظة التجهيز',
  prepNoteExample: 'مثلاً: نجهّز الطلب خلال 20 دقيقة',
  prepNoteHint: 'يقرؤها الزبون قبل أن يطلب.',

  resubmit: {
    advice: 'صحّح البيانات ثم أعد إرسالها',
    action: 'إعادة الإرسال',
    done: 'أُرسلت مكتبتك للمراجعة، وسنبلغك بالنتيجة.',
    failed: 'لم تُرسل مكتبتك للمراجعة. %{reason}',
  },

  hours: {
    title: 'أوقات الدوام',
    subtitle: 'أوقات استقبال الطلبات، بتوقيت بغداد',
    closed: 'مغلق',
    nextDay: 'اليوم التالي',
    openOn: 'مفتوح يوم %{day}',
    opensOn: 'وقت الفتح يوم %{day}',
    closesOn: 'وقت الإغلاق يوم %{day}',
    copy: 'نسخ أوقات %{day} لكل الأيام',
    allClosed: 'كل الأيام مغلقة، فلن يستطيع أي زبون الطلب.',
    correctDay: 'صحّح أوقات يوم %{day} أولاً.',
  },

  printing: {
    subtitle: 'تسري الأسعار الجديدة على الطلبات الجديدة فقط',
    toggle: 'استقبال طلبات الطباعة',
    on: 'يستطيع الزبائن إرسال ملفاتهم',
    off: 'لا يستطيع الزبائن إرسال ملفات',
    blackAndWhitePage: 'صفحة أبيض وأسود',
    colourPage: 'صفحة ملونة',
    binding: 'التجليد',
    bindingHint: 'يُحسب مرة واحدة للملف مهما كان عدد النسخ. اتركه فارغاً إن كنت لا تجلّد.',
    example: 'مثال: %{pages}، %{copies}',
    boundExample: 'المثال نفسه مع التجليد',
    needsPrice: 'راجع السعر',
  },
};
