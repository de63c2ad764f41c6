import type { printing as english } from '../en/printing';
import type { Translation } from '../translation';

export const printing: Translation<typeof english> = {
  title: 'الطباعة والاستنساخ',
  pages: {
    zero: 'لا توجد صفحات',
    one: 'صفحة واحدة',
    two: 'صفحتان',
    few: '%{formattedCount} صفحات',
    many: '%{formattedCount} صفحة',
    other: '%{formattedCount} صفحة',
  },
  copies: {
    zero: 'لا توجد نسخ',
    one: 'نسخة واحدة',
    two: 'نسختان',
    few: '%{formattedCount} نسخ',
    many: '%{formattedCount} نسخة',
    other: '%{formattedCount} نسخة',
  },
  blackAndWhite: 'أبيض وأسود',
  colour: 'ملون',
  bound: 'مع تجليد',

  download: 'تنزيل',
  downloadFile: 'تنزيل %{name}',
  downloading: 'جارٍ تنزيل الملف',
  cancelDownload: 'إلغاء التنزيل',
  downloaded: 'نُزّل الملف، ويُطبع دون اتصال.',
  share: 'مشاركة',
  shareFile: 'مشاركة %{name}',
  print: 'طباعة',
  printFile: 'طباعة %{name}',
  fileGone: 'لم يعد هذا الملف محفوظاً. اطلب من الزبون إرساله مرة أخرى.',
  cannotOpen: 'تعذّر فتح الملف على هذا الهاتف. أعد المحاولة.',
};
