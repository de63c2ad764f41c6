import type { cash as english } from '../en/cash';
import type { Translation } from '../translation';

export const cash: Translation<typeof english> = {
  title: 'حساب الصندوق',
  subtitle: 'ما تم تسليمه، يوماً بيوم',

  week: {
    range: '%{first} – %{last}',
    sales: 'المبيعات %{amount}',
    noSales: 'لا مبيعات في هذه الأيام السبعة',
    chart: 'المبيعات حسب اليوم',
    earlier: 'الأسبوع السابق',
    later: 'الأسبوع التالي',
  },

  delivered: {
    zero: 'لم يُسلَّم أي طلب',
    one: 'سُلّم طلب واحد',
    two: 'سُلّم طلبان',
    few: 'سُلّمت %{formattedCount} طلبات',
    many: 'سُلّم %{formattedCount} طلباً',
    other: 'سُلّم %{formattedCount} طلب',
  },
  sales: 'مبيعات التطبيق، من دون أجور التوصيل',
  collected: { title: 'كل النقد المستلم', hint: 'مع أجور التوصيل والطلبات الخارجية' },
  collectedBy: { seller: 'استلمته بنفسك', drivers: 'استلمه المندوبون' },

  settlement: {
    title: 'مع شركة التوصيل',
    outsideOrders: {
      zero: 'لا يشمل طلبات خارجية',
      one: 'يشمل طلباً خارجياً واحداً',
      two: 'يشمل طلبين خارجيين',
      few: 'يشمل %{formattedCount} طلبات خارجية',
      many: 'يشمل %{formattedCount} طلباً خارجياً',
      other: 'يشمل %{formattedCount} طلب خارجي',
    },
    collected: 'ما استلمه المندوبون',
    fees: 'تُطرح أجور المندوبين',
    owedBy: {
      company: 'لك من هذا اليوم',
      shop: 'عليك من هذا اليوم',
      nobody: 'لا شيء من هذا اليوم',
    },
  },

  rows: { title: 'تفاصيل المبالغ', bySeller: 'أوصلته بنفسك', fee: 'الأجرة %{fee}' },

  balance: {
    title: 'حسابك مع شركة التوصيل',
    owedBy: {
      company: 'لك عند شركة التوصيل',
      shop: 'عليك لشركة التوصيل',
      nobody: 'لا لك ولا عليك عند شركة التوصيل',
    },
    lastPayment: 'آخر دفعة: %{day}',
    noPayment: 'لم تُسجَّل أي دفعة بعد',
    deliveries: {
      zero: 'لا توصيلات',
      one: 'توصيلة واحدة',
      two: 'توصيلتان',
      few: '%{formattedCount} توصيلات',
      many: '%{formattedCount} توصيلة',
      other: '%{formattedCount} توصيلة',
    },
    cashLessFees: '%{cash} ناقص أجور %{fees}',
    received: 'استلمت من الشركة',
    paid: 'دفعت للشركة',
    empty: {
      title: 'لا يوجد حساب بعد',
      message: 'تُجمع هنا المبالغ التي يستلمها المندوبون، بعد طرح أجورهم.',
    },
  },
  payment: {
    title: 'سجّل دفعة',
    subtitle: 'هذا تسجيل للنقد فقط، ولا يُدفع شيء داخل التطبيق.',
    received: 'استلمت',
    paid: 'دفعت',
    amount: 'المبلغ',
    note: 'ملاحظة',
    noteExample: 'رقم الوصل',
    submit: 'تسجيل',
    recordedEarlier: 'سجّلت محاولتك السابقة %{amount}. اضغط عليها لحذفها إن كانت خاطئة.',
  },
  removal: {
    title: 'هل تريد حذف هذه الدفعة؟',
    message: 'لن تُحسب في رصيدك بعد الآن.',
    confirm: 'احذفها',
    keep: 'إبقاء الدفعة',
  },
  statement: {
    title: 'كشف حساب مع شركة التوصيل',
    share: 'مشاركة كشف حساب',
    submit: 'مشاركة ملف PDF',
    periods: {
      sincePayment: 'منذ آخر دفعة',
      week: 'آخر سبعة أيام',
      month: 'هذا الشهر',
      lastMonth: 'الشهر الماضي',
    },
    opening: 'الرصيد السابق',
    closing: 'الرصيد النهائي',
    owedBy: { company: 'للمكتبة عند الشركة', shop: 'على المكتبة للشركة', nobody: 'الحساب مسدَّد' },
  },
  warning: {
    companyOwes: 'ما زال لك عند شركة التوصيل %{amount}',
    shopOwes: 'ما زال عليك لشركة التوصيل %{amount}',
    message: 'صفِّ الحساب أو شارك كشفاً به أولاً، فلن تراه بعد حذف حسابك.',
  },

  empty: {
    title: 'لم يُسلَّم شيء في هذا اليوم',
    message: 'يُحسب الطلب هنا في اليوم الذي يصل فيه إلى الزبون.',
  },
};
