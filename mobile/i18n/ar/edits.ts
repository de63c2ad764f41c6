import type { edits as english } from '../en/edits';
import type { Translation } from '../translation';

export const edits: Translation<typeof english> = {
  waitingToBeSent: 'التعديل بانتظار الإرسال، ولا يراه الزبائن بعد.',

  title: 'تعديلات لم تُحفظ',
  subtitle: 'لا يراها الزبائن بعد',
  empty: {
    title: 'لا شيء بانتظار الإرسال',
    message: 'يظهر التعديل هنا حتى يصل إلى ورّاق.',
  },
  waiting: 'بانتظار الإرسال',
  refused: 'لم يُقبل',
  review: 'اعرض التعديلات غير المحفوظة',
  chooseSection: 'اختر قسماً آخر',
  sectionIsForAll: 'لكل ما كان سيوضع في القسم المحذوف',
  discard: {
    action: 'تجاهل',
    spoken: 'تجاهل: %{about}، %{does}',
    title: 'هل تتجاهل هذا التعديل؟',
    refused: '%{about}\n%{does}',
    waiting: '%{about}\n%{does}\n\nإن كان قد وصل إلى ورّاق فسيبقى. راجعه عند عودة الاتصال.',
  },

  about: {
    shop: 'مكتبتك',
    sections: 'الأقسام',
    products: {
      zero: 'لا منتجات',
      one: 'منتج واحد',
      two: 'منتجان',
      few: '%{formattedCount} منتجات',
      many: '%{formattedCount} منتجاً',
      other: '%{formattedCount} منتج',
    },
  },
  details: 'تعديل البيانات',
  shop: {
    open: 'استقبال الطلبات',
    pause: 'إيقاف الطلبات',
    hours: 'تعديل أوقات الدوام',
    printing: 'تعديل الطباعة والاستنساخ',
    address: 'تعديل العنوان',
    language: 'تغيير اللغة',
    logo: 'شعار جديد',
    removeLogo: 'إزالة الشعار',
  },
  sections: {
    create: 'قسم جديد',
    change: 'تغيير اسم القسم',
    order: 'تغيير الترتيب',
    delete: 'حذف القسم',
  },
  products: {
    create: 'منتج جديد بسعر %{price}',
    createMany: 'إضافة إلى المنتجات',
    soldOut: 'نفدت الكمية',
    inStock: 'متوفر من جديد',
    hide: 'إخفاء عن الزبائن',
    show: 'إظهار للزبائن',
    price: 'تغيير السعر إلى %{price}',
    setPrices: 'تغيير السعر',
    move: 'نقل إلى قسم آخر',
    photo: 'صورة جديدة',
    removePhoto: 'إزالة الصورة',
    delete: 'حذف المنتج',
    deleteMany: 'حذف من المنتجات',
  },

  undone: {
    new: 'تعذّرت إضافة «%{name}»',
    newProducts: 'تعذّرت إضافة منتجاتك الجديدة',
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
  beforeReview: {
    waiting: 'تعديلاتك ما زالت بانتظار الإرسال. حاول مجدداً بعد إرسالها.',
    undone: 'لم يُحفظ أحد تعديلاتك. راجع البيانات وحاول مجدداً.',
  },
};
