import { formatAmount } from '@warraq/domain/amount';
import { limits } from '@warraq/domain/limits';

import type { spreadsheet as english } from '../en/spreadsheet';
import type { Translation } from '../translation';

export const spreadsheet: Translation<typeof english> = {
  title: 'جدول المنتجات',
  subtitle: 'أضف منتجات كثيرة أو عدّلها دفعة واحدة',

  sample: {
    label: 'مثال لملف فيه أعمدة الاسم والقسم والسعر',
    notes: { name: 'ملزمة الفيزياء', section: 'الملازم' },
    notebook: { name: 'دفتر 100 ورقة', section: 'الدفاتر' },
    pen: { name: 'قلم أزرق', section: 'الأقلام' },
  },
  export: {
    title: 'ابدأ من منتجاتك',
    message: 'ملف إكسل واحد فيه كل منتجاتك.',
    action: 'تصدير المنتجات',
    fileName: 'منتجات ورّاق.xlsx',
  },
  template: {
    title: 'ابدأ من القالب',
    message: 'ملف إكسل فارغ، عناوين أعمدته جاهزة.',
    action: 'تنزيل القالب',
    fileName: 'قالب ورّاق.xlsx',
  },
  exporting: 'جارٍ تجهيز الملف',
  edit: {
    title: 'املأ الجدول',
    message: 'منتج واحد في كل سطر، في إكسل أو جداول غوغل.',
    action: 'ماذا أكتب في كل عمود؟',
  },
  import: {
    title: 'ارفعه هنا',
    message: 'بصيغة xlsx أو CSV. ترى التغييرات قبل حفظها، ولا يُحذف أي منتج.',
  },
  editsWaiting: {
    title: 'بعض تعديلات المنتجات ما زالت على هذا الهاتف',
    message: 'يمكنك التصدير والاستيراد فور إرسالها.',
  },

  guide: {
    subtitle: 'بأي ترتيب. العمود غير الموجود لا يغيّر شيئاً.',
    required: 'مطلوب للمنتج الجديد',
    name: 'كما يراه الزبائن.',
    section: 'يُنشأ القسم تلقائياً إن لم يكن لديك.',
    price: 'بالدينار، من مضاعفات 250.',
    type: 'كتاب دراسي أو ملزمة أو قرطاسية أو أخرى. المنتج الجديد بلا نوع يُعدّ «أخرى».',
    stage: 'الابتدائية أو المتوسطة أو الإعدادية أو الجامعية. مطلوبة للكتب والملازم.',
    grade: 'رقم من 1 إلى 6.',
    branch: 'العلمي أو الأدبي، للمرحلة الإعدادية.',
    description: 'الخلية الفارغة تمسح الوصف.',
    soldOut: 'نعم أو لا. الخلية الفارغة تعني «لا».',
    hidden: '«نعم» تخفي المنتج عن الزبائن. الخلية الفارغة تعني «لا».',
    id: 'اتركه كما صُدّر، وفارغاً للمنتج الجديد. بوجوده يمكنك تغيير اسم المنتج.',
  },

  choose: 'اختر ملفاً',
  chooseAnother: 'اختر ملفاً آخر',
  putAway: 'إغلاق هذا الملف',
  cannotPick: 'تعذّر فتح هذا الملف. احفظه على الهاتف ثم اختره مرة أخرى.',
  sending: 'جارٍ إرسال الملف',
  checking: 'جارٍ فحص الأسطر',
  saving: 'جارٍ حفظ المنتجات',
  apply: 'تطبيق التغييرات',

  refused: 'لا يمكن استيراد هذا الملف',
  notChecked: 'تعذّر فحص الملف',
  tooLarge: 'أقصى حجم للملف %{megabytes} ميغابايت. احذف منه الصور والأوراق الأخرى.',
  refusals: {
    sheet_encoding: 'ترميز هذا الملف ليس UTF-8. احفظه بصيغة xlsx أو CSV UTF-8.',
    sheet_old_or_locked: 'هذا ملف xls قديم أو محمي بكلمة مرور. احفظه بصيغة xlsx بلا كلمة مرور.',
    sheet_damaged: 'هذا الملف تالف أو ليس جدولاً. احفظه من جديد بصيغة xlsx أو CSV UTF-8.',
    sheet_no_headings: 'لم نجد سطر عناوين فيه عمود الاسم. اكتب الاسم والقسم والسعر فوق المنتجات.',
    sheet_several_menus: 'المنتجات موزعة على أكثر من ورقة في هذا الملف. اجمعها في ورقة واحدة.',
    sheet_too_many_rows: `الحد الأقصى لأسطر المنتجات في الملف ${formatAmount(limits.productsPerShop)}.`,
    sheet_too_heavy: 'هذا الملف كبير جداً بعد فتحه. انسخ المنتجات وحدها إلى ملف جديد.',
  },

  preview: 'لم يُحفظ شيء بعد',
  added: 'الجديدة',
  updated: 'المعدّلة',
  unchanged: 'بلا تغيير',
  row: 'السطر %{row}',
  emptyCell: '(فارغ)',
  change: '%{column}: من %{from} إلى %{to}',
  notListed: {
    zero: 'لا يوجد غيرها',
    one: 'وواحد غيرها',
    two: 'واثنان غيرها',
    few: 'و%{formattedCount} غيرها',
    many: 'و%{formattedCount} غيرها',
    other: 'و%{formattedCount} غيرها',
  },
  newSections: {
    zero: 'لا توجد أقسام جديدة',
    one: 'قسم جديد',
    two: 'قسمان جديدان',
    few: '%{formattedCount} أقسام جديدة',
    many: '%{formattedCount} قسماً جديداً',
    other: '%{formattedCount} قسم جديد',
  },
  ignoredHeadings: 'هذه الأعمدة لن تُستورد',
  nothingToDo: { title: 'لا يوجد ما يتغيّر', message: 'كل ما في هذا الملف موجود في منتجاتك.' },
  noRows: {
    title: 'لا توجد منتجات في هذا الملف',
    message: 'اكتب منتجاً في كل سطر تحت العناوين، ثم اختره مرة أخرى.',
  },
  problemCount: {
    zero: 'لا توجد أخطاء',
    one: 'خطأ واحد يحتاج إلى تصحيح',
    two: 'خطآن يحتاجان إلى تصحيح',
    few: '%{formattedCount} أخطاء تحتاج إلى تصحيح',
    many: '%{formattedCount} خطأً يحتاج إلى تصحيح',
    other: '%{formattedCount} خطأ يحتاج إلى تصحيح',
  },
  fixProblems: 'صحّح الملف ثم اختره مرة أخرى. لن يُحفظ شيء منه قبل ذلك.',
  problems: {
    type_unknown: 'اكتب «كتاب دراسي» أو «ملزمة» أو «قرطاسية» أو «أخرى»',
    stage_unknown: 'اكتب الابتدائية أو المتوسطة أو الإعدادية أو الجامعية',
    grade_unknown: 'اكتب الصف رقماً من 1 إلى 6',
    branch_unknown: 'اكتب العلمي أو الأدبي',
    yes_or_no: 'اكتب نعم أو لا',
    date_cell: 'حوّل البرنامج هذه الخلية إلى تاريخ. اجعل تنسيقها نصاً واكتبها من جديد',
    several_matches: 'يطابق هذا السطر أكثر من منتج لديك. انسخ المعرّف الصحيح من ملف مصدَّر',
    several_sections: 'لديك أكثر من قسم بهذا الاسم. غيّر اسم أحدها',
    repeated_product: 'هذا المنتج مذكور في سطر سابق',
    repeated_id: 'هذا المعرّف مذكور في سطر سابق. اتركه فارغاً للمنتج الجديد',
    repeated_column: 'يوجد عمود سابق بالمعنى نفسه. أبقِ واحداً منهما',
    extra_cells: 'خلايا هذا السطر أكثر من العناوين. ضع القيمة التي فيها فاصلة بين علامتي اقتباس',
    split_price: 'يبدو أن فاصلة قسمت السعر. احذفها، أو احفظ الملف بصيغة xlsx إن كان السطر صحيحاً',
    broken_quotes: 'في هذا السطر علامة اقتباس في غير مكانها أو لم تُغلق',
  },

  done: {
    title: 'تم تحديث منتجاتك',
    message: 'يمكنك الآن إضافة الصور من صفحة المنتجات.',
    action: 'عرض المنتجات',
  },
};
