import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'الإشعارات',
  unreadCount: {
    zero: 'لا جديد لديك',
    one: 'إشعار واحد غير مقروء',
    two: 'إشعاران غير مقروءين',
    few: '%{formattedCount} إشعارات غير مقروءة',
    many: '%{formattedCount} إشعاراً غير مقروء',
    other: '%{formattedCount} إشعار غير مقروء',
  },
  unread: 'غير مقروء',
  markAllRead: 'قرأت الكل',
  empty: {
    title: 'لا توجد إشعارات بعد',
    message: 'تظهر هنا الطلبات الجديدة وتحديثات التوصيل ورسائل إدارة ورّاق.',
  },
  note: { title: 'رسالة من الإدارة', sender: 'إدارة ورّاق' },
};
