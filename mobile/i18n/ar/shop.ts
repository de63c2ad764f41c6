import type { shop as english } from '../en/shop';
import type { Translation } from '../translation';

export const shop: Translation<typeof english> = {
  switch: {
    label: 'استقبال الطلبات',
    labelUnapproved: 'استقبال الطلبات بعد الاعتماد',
    open: 'مفتوح',
    closed: 'مغلق',
    paused: 'متوقف',
    unapproved: 'مكتبتك لا تظهر للزبائن',
    pausing: 'لم يُرسل الإيقاف بعد',
    opening: 'لم يُرسل الفتح بعد',
    until: ' حتى %{when}',
    opens: '، يفتح %{when}',
    reopens: '، يعود %{when}',
    tomorrowAt: 'غداً %{time}',
  },
  pause: {
    title: 'تظهر مكتبتك مغلقة للزبائن',
    unsent: 'لم يصل الإيقاف إلى ورّاق بعد، وقد تصلك طلبات جديدة.',
    choose: 'حدّد موعد العودة',
    change: 'غيّر موعد العودة',
    question: 'متى تعود لاستقبال الطلبات؟',
    promise: 'تُفتح المكتبة تلقائياً ولو كان التطبيق مغلقاً',
    halfHour: 'بعد 30 دقيقة',
    hour: 'بعد ساعة',
    today: 'بداية دوام اليوم',
    tomorrow: 'بداية دوام الغد',
    nextWorkingDay: 'بداية الدوام القادم',
    time: 'في ساعة محددة',
    timeTitle: 'ساعة العودة',
    date: 'في تاريخ محدد',
    dateTitle: 'يوم العودة',
    byHand: 'عندما أفتحها بنفسي',
  },
};
