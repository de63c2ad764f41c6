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
  collectedBy: { seller: 'استلمته بنفسك', drivers: 'استلمه المندوبون' },

  settlement: {
    title: 'حسابك مع شركة التوصيل',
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
    companyOwes: 'لك عند الشركة',
    shopOwes: 'عليك للشركة',
    even: 'لا لك ولا عليك',
  },

  rows: { title: 'تفاصيل المبالغ', bySeller: 'أوصلته بنفسك' },

  empty: {
    title: 'لم يُسلَّم شيء في هذا اليوم',
    message: 'يُحسب الطلب هنا في اليوم الذي يصل فيه إلى الزبون.',
  },
};
