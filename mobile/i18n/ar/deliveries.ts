import type { deliveries as english } from '../en/deliveries';
import { leftToRight } from '../left-to-right';
import type { Translation } from '../translation';

export const deliveries: Translation<typeof english> = {
  title: 'توصيلاتي',
  detailTitle: 'التوصيل',
  outsideOrder: 'طلب خارجي',
  driver: 'المندوب',
  customer: 'الزبون',
  viewOrder: 'عرض الطلب',
  viewDelivery: 'عرض التوصيل',
  readyAgain: 'عاد الطلب جاهزاً. اطلب مندوباً آخر، أو أوصله بنفسك.',
  stepToCome: 'ليس بعد',

  state: {
    confirming: 'قيد التأكيد',
    requested: 'تم طلب مندوب',
    assigned: 'تم تعيين مندوب',
    picked_up: 'استلمه المندوب',
    delivered: 'تم التسليم',
    cancelled: 'ملغى',
    failed: 'تعذّر التوصيل',
  },
  headline: {
    confirming: 'جارٍ التأكيد مع الشركة',
    requested: 'جارٍ البحث عن مندوب',
    assigned: 'المندوب في الطريق إلى مكتبتك',
    picked_up: 'في الطريق إلى الزبون',
    delivered: 'وصل الطلب إلى الزبون',
    cancelled: 'أُلغي التوصيل',
    failed: 'لم يصل الطلب إلى الزبون',
  },
  advice: {
    confirming: 'ربما حُجز مندوب بالفعل، فلا تطلب غيره. سنخبرك بالنتيجة.',
    requested: 'سنخبرك فور تعيين مندوب.',
    assigned: 'غلّف الطلب ليكون جاهزاً للاستلام.',
    picked_up: 'الطلب الآن مع المندوب.',
    delivered: 'أُضيف إلى حساب الصندوق.',
    cancelled: 'لن يأتي مندوب لاستلامه.',
    failed: 'تعذّر على الشركة إتمام التوصيل.',
  },
  money: {
    fee: 'أجرة المندوب',
    agreedFee: 'أجرة التوصيل على الزبون',
    cash: 'المبلغ المطلوب من الزبون',
    collected: 'المبلغ المستلم من الزبون',
    yours: 'الصافي لك',
    youPay: 'عليك للشركة',
  },

  list: {
    active: {
      zero: 'لا توجد توصيلات جارية',
      one: 'توصيلة واحدة جارية',
      two: 'توصيلتان جاريتان',
      few: '%{formattedCount} توصيلات جارية',
      many: '%{formattedCount} توصيلة جارية',
      other: '%{formattedCount} توصيلة جارية',
    },
    earlier: 'السابقة',
    fee: 'الأجرة %{fee}',
    none: {
      title: 'لا توجد توصيلات بعد',
      message: 'اطلب مندوباً لطلب جاهز، أو أرسل طلباً وصلك من خارج التطبيق.',
    },
    notApproved: {
      title: 'يبدأ التوصيل بعد اعتماد مكتبتك',
      message: 'عندها يمكنك طلب المندوبين ومتابعتهم من هنا.',
    },
  },

  send: {
    title: 'إرسال طلب إلى مندوب',
    subtitle: 'لطلب وصلك من خارج التطبيق',
    afterApproval: 'متاح بعد الاعتماد',
    whileSuspended: 'غير متاح والمكتبة موقوفة',
    name: 'اسم الزبون',
    phone: 'هاتف الزبون',
    address: 'العنوان',
    addressExample: 'المنطقة وأقرب نقطة دالة',
    pin: 'موقع الزبون',
    paste: 'رابط الخريطة أو الإحداثيات',
    pasteHint: 'الصق الموقع الذي أرسله الزبون ليُحدَّد على الخريطة.',
    pasteProblems: {
      no_coordinates: `الصق رابط خريطة، أو رقمين مثل ${leftToRight('33.3152, 44.3661')}`,
      link_without_coordinates:
        'لا توجد إحداثيات في هذا الرابط. افتحه وانسخها، أو حدّد الموقع على الخريطة.',
      several_places: 'يوجد هنا أكثر من موقع. الصق موقع الزبون وحده.',
    },
    cashHint: 'كل ما يدفعه الزبون للمندوب، مع أجرة التوصيل. اكتب 0 إن كان مدفوعاً.',
    note: 'ملاحظة للمندوب',
    again: 'إرساله من جديد',
    submit: 'عرض الأجرة',
  },

  quote: {
    title: 'اطلب مندوباً',
    asking: 'جارٍ حساب الأجرة',
    validFor: 'الأجرة ثابتة لمدة %{time}',
    feeChanged: 'تغيّرت أجرة المندوب من %{fee} إلى',
    confirmNewFee: 'تأكيد الأجرة الجديدة',
    deliverMyself: 'سأوصله بنفسي',
    unanswered: {
      title: 'ربما حُجز مندوب بالفعل',
      message: 'انقطع الاتصال قبل وصول الرد. إعادة المحاولة لا تحجز مندوباً ثانياً.',
      action: 'إعادة المحاولة',
      beforeLeaving: 'راجع «توصيلاتي» قبل أن ترسل هذا الطلب من جديد.',
      leave: 'مغادرة الصفحة',
      stay: 'البقاء هنا',
    },
    samePhone: {
      title: 'لديك توصيل جارٍ إلى الرقم نفسه',
      message: 'لا تتابع إلا إذا كان هذا طلباً آخر.',
      confirm: 'احجز مندوباً آخر',
    },
    orderChanged: {
      title: 'تغيّر هذا الطلب',
      message: 'لم يعد ينتظر مندوباً.',
    },
  },

  cancel: {
    action: 'إلغاء التوصيل',
    title: 'هل تريد إلغاء التوصيل؟',
    message: 'سنطلب من الشركة إلغاء حجز المندوب. يمكنك طلب مندوب آخر بعد ذلك.',
    confirm: 'نعم، ألغِ التوصيل',
    keep: 'إبقاء التوصيل',
  },

  failures: {
    courier_refused: 'لا تستطيع شركة التوصيل قبول هذا الطلب الآن. لم يُحجز مندوب.',
    courier_unreachable: 'لم تردّ شركة التوصيل. لم يُحجز مندوب.',
    cancel_refused: 'رفضت الشركة الإلغاء، والتوصيل مستمر.',
    cancel_unanswered: 'لم تردّ الشركة، وقد يأتي المندوب. أعد المحاولة.',
    too_late_to_cancel: 'فات وقت إلغاء هذا التوصيل.',
  },
};
