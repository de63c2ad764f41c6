import { formatAmount } from '@warraq/domain/amount';
import { limits } from '@warraq/domain/limits';

import type { errors as english } from '../en/errors';
import { leftToRight } from '../left-to-right';
import type { Translation } from '../translation';

function atMost(length: number): string {
  return `الحد الأقصى لعدد الأحرف ${formatAmount(length)}`;
}

function between({ min, max }: { min: number; max: number }): string {
  return `من ${formatAmount(min)} إلى ${formatAmount(max)}`;
}

export const errors: Translation<typeof english> = {
  fields: {
    required: 'هذا الحقل مطلوب',
    invalid: 'هذه القيمة غير صالحة',
    name_too_long: atMost(limits.nameLength),
    description_too_long: atMost(limits.descriptionLength),
    address_too_long: atMost(limits.addressLength),
    note_too_long: atMost(limits.noteLength),
    page_size_out_of_range: `عدد السجلات ${between(limits.pageSize)}`,

    phone_invalid: `أدخل رقم موبايل عراقياً، مثل ${leftToRight('0770\u00a0123\u00a04567')}`,
    phone_taken: 'لهذا الرقم حساب مسجّل',
    phone_unknown: 'لا يوجد حساب بهذا الرقم',
    passcode_length: `استخدم ${between(limits.passcodeLength)} حرفاً أو رقماً`,
    passcode_mismatch: 'الرمزان غير متطابقين',
    passcode_wrong: 'الرمز السري غير صحيح',
    sign_in_wrong: 'رقم الهاتف أو الرمز السري غير صحيح',
    code_invalid: `أدخل رمز التحقق المكوّن من ${limits.smsCodeLength} أرقام`,
    code_wrong: 'رمز التحقق غير صحيح أو انتهت صلاحيته',
    confirmation_mismatch: 'اكتب الكلمة كما تظهر تماماً',

    amount_invalid: 'أدخل رقماً بلا كسور، مثل 1,500',
    price_out_of_range: `أدخل سعراً ${between(limits.price)}`,
    price_not_multiple: `استخدم مضاعفات ${formatAmount(limits.price.step)}`,
    page_price_out_of_range: `أدخل سعراً ${between(limits.pagePrice)}`,
    binding_price_out_of_range: `أدخل سعراً ${between(limits.bindingPrice)}`,
    cash_out_of_range: `أدخل مبلغاً ${between(limits.cash)}`,
    payment_out_of_range: `اكتب مبلغاً من 1 إلى ${formatAmount(limits.payment.max)}`,
    percentage_out_of_range: `اكتب نسبة ${between(limits.percentage)}`,
    reduction_too_large: 'يجب أن يكون الخفض أقل من 100%',
    quantity_out_of_range: `أدخل كمية ${between(limits.quantity)}`,
    copies_out_of_range: `عدد النسخ ${between(limits.copies)}`,
    nothing_left: 'أبقِ مادة واحدة على الأقل. إن لم يتوفر شيء فارفض الطلب أو اطلب من ورّاق إلغاءه',
    more_than_ordered: 'لا يمكن أن تزيد الكمية على ما طلبه الزبون',
    too_many_lines: `الحد الأقصى لمواد الطلب ${formatAmount(limits.linesPerOrder)}`,

    pin_required: 'حدّد الموقع على الخريطة أولاً',
    pin_outside_iraq: 'يجب أن يكون الموقع داخل العراق',
    link_no_coordinates: `الصق رابط خريطة، أو رمز Plus Code كاملاً، أو رقمين مثل ${leftToRight('33.3152, 44.3661')}`,
    link_short:
      'الرابط المختصر لا يحمل الموقع. اطلب من الزبون أن يرسل موقعه في واتساب (إرفاق، ثم الموقع) والصقه هنا',
    link_without_place:
      'هذا الرابط لا يحدّد المكان. اطلب من الزبون موقعه، أو حدّده بنفسك على الخريطة',
    link_several_places: 'يوجد هنا أكثر من موقع. الصق موقع الزبون وحده',
    time_invalid: 'أدخل وقتاً، مثل 09:00',
    day_repeated: 'اذكر كل يوم مرة واحدة',
    hours_equal: 'يجب أن يختلف وقت الفتح عن وقت الإغلاق',

    stage_required: 'اختر المرحلة الدراسية',
    stage_not_allowed: 'المرحلة الدراسية للكتب والملازم فقط',
    grade_not_in_stage: 'لا يوجد هذا الصف في هذه المرحلة',
    branch_not_allowed: 'الفروع للمرحلة الإعدادية فقط',
    subject_not_allowed: 'المادة الدراسية للكتب والملازم فقط',
    year_invalid: 'اكتب سنة، مثل 2027',
    section_missing: 'هذا القسم لم يعد موجوداً',
    section_exists: 'لديك قسم بهذا الاسم',
    too_many_sections: `الحد الأقصى لأقسام المكتبة ${formatAmount(limits.sectionsPerShop)}`,
    too_many_at_once: `أضف ${formatAmount(limits.productsPerRequest)} منتج على الأكثر في المرة الواحدة`,
    id_repeated: 'اذكر كل منتج مرة واحدة فقط',
    too_many_products: `الحد الأقصى لمنتجات المكتبة ${formatAmount(limits.productsPerShop)}`,

    image_missing: 'هذه الصورة لم تعد متاحة',
    image_unreadable: 'هذا الملف ليس صورة يمكننا قراءتها',
    image_too_many_pixels: 'أبعاد هذه الصورة كبيرة جداً',
    file_missing: 'هذا الملف لم يعد متاحاً',
    file_damaged: 'هذا الملف تالف',
    file_locked: 'هذا الملف محمي بكلمة مرور',
    file_unsupported:
      'أرسل ملف PDF أو صورة JPEG أو PNG أو HEIC أو WebP. احفظ ملف Word بصيغة PDF أولاً',
    too_many_pages: `الحد الأقصى لصفحات الملف ${formatAmount(limits.pagesPerFile)}`,
  },
  loadFailed: 'تعذّر التحميل',

  noAnswer: 'تعذّر الوصول إلى ورّاق. تحقق من الإنترنت وأعد المحاولة.',
  signedOut: 'انتهت صلاحية دخولك. سجّل الدخول من جديد.',
  notApproved: 'هذا متاح للمكتبات المعتمدة فقط.',
  missing: 'لم يعد هذا موجوداً.',
  conflict: 'تغيّر هذا من مكان آخر. راجعه وأعد المحاولة.',
  tooLarge: 'حجم هذا الملف كبير جداً.',
  invalid: 'لم تُقبل بعض البيانات. راجعها وأعد المحاولة.',
  tooOften: 'محاولات كثيرة. أعد المحاولة بعد %{wait}.',
  unexpected: 'حدث خلل من جهتنا. أعد المحاولة بعد قليل.',

  sectionNotEmpty: 'ما زالت في هذا القسم منتجات. انقلها أو احذفها أولاً.',
  smsUnavailable: 'تعذّر إرسال الرسالة الآن. أعد المحاولة.',
  smsRefused: 'تعذّر إرسال رسالة إلى هذا الرقم. تأكد منه وأعد المحاولة.',
  smsPaused: 'لا يمكننا إرسال رسالة الآن. أعد المحاولة بعد %{wait}.',
};
