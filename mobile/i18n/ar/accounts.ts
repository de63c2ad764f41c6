import type { accounts as english } from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof english> = {
  welcome: {
    tagline: 'استقبل الطلبات واطبع ووصّل وأنت في مكتبتك.',
    books: 'كتب',
    stationery: 'قرطاسية',
    printing: 'طباعة',
    buying: 'تريد الشراء؟',
    customerApp: 'حمّل تطبيق الزبائن',
  },
  createAccount: 'إنشاء حساب',
  step: 'الخطوة %{step} من %{steps}',
  sendCode: 'إرسال رمز التحقق',

  passcode: 'الرمز السري',
  newPasscode: 'الرمز السري الجديد',
  passcodeAgain: 'تأكيد الرمز السري',
  passcodeHint: 'من %{min} إلى %{max} حرفاً أو رقماً',

  signIn: {
    action: 'تسجيل الدخول',
    title: 'أهلاً بعودتك',
    subtitle: 'سجّل الدخول إلى مكتبتك.',
    forgot: 'نسيت الرمز السري؟',
    noAccount: 'ليس لديك حساب؟',
  },
  account: {
    title: 'أنشئ حسابك',
    subtitle: 'ستدخل إلى حسابك بهذا الرقم والرمز السري.',
    haveAccount: 'لديك حساب؟',
  },
  shop: {
    title: 'مكتبتك',
    subtitle: 'يرى الزبائن هذه البيانات بعد اعتماد المكتبة.',
    name: 'اسم المكتبة',
    landmark: 'أقرب نقطة دالة',
    location: 'موقع المكتبة',
    pin: {
      searching: 'جارٍ تحديد موقعك…',
      device: 'هذا موقعك الآن. غيّره إن كانت المكتبة في مكان آخر.',
      rough: 'هذا موقع تقريبي فقط. انقل الدبوس إلى مكتبتك.',
      baghdad: 'الدبوس الآن في وسط بغداد. انقله إلى مكتبتك.',
      seller: 'من هنا يستلم المندوب الطلبات.',
    },
  },
  code: {
    title: 'أدخل رمز التحقق',
    subtitle: 'أرسلناه برسالة نصية إلى %{phone}',
    label: 'رمز التحقق',
    resendIn: 'يمكنك طلب رمز آخر بعد %{time}',
    resend: 'أرسل رمزاً آخر',
    resent: 'أرسلنا إليك رمزاً جديداً',
  },
  reset: {
    title: 'استعادة الحساب',
    subtitle: 'سنرسل رمز تحقق إلى الرقم الذي تدخل به.',
    passcodeTitle: 'اختر رمزاً سرياً جديداً',
    passcodeSubtitle: 'سيُسجَّل خروج مكتبتك من كل الهواتف الأخرى.',
    save: 'حفظ وتسجيل الدخول',
  },
};
