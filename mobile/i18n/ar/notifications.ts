import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'الإشعارات',
  unreadCount: {
    zero: 'لا جديد لديك',
    one: 'إشعار واحد غير مقروء',
    two: 'إشعاران غير مقروءين',
    few: '%{count} إشعارات غير مقروءة',
    many: '%{count} إشعاراً غير مقروء',
    other: '%{count} إشعار غير مقروء',
  },
  unread: 'غير مقروء',
  markAllRead: 'قرأت الكل',
  empty: {
    title: 'لا توجد إشعارات بعد',
    message: 'تظهر هنا الطلبات الجديدة وتحديثات التوصيل ورسائل إدارة ورّاق.',
  },
  note: { title: 'رسالة من الإدارة', sender: 'إدارة ورّاق' },
};
