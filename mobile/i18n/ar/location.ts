import type { location as english } from '../en/location';
import type { Translation } from '../translation';

export const location: Translation<typeof english> = {
  map: 'خريطة الموقع',
  place: 'حدّد الموقع على الخريطة',
  change: 'تغيير الموقع',
  instruction: 'حرّك الخريطة حتى يقف الدبوس عند الباب.',
  confirm: 'تأكيد الموقع',
  locate: 'الانتقال إلى موقعي',
  rough: 'هذا موقع تقريبي فقط. حرّك الخريطة حتى الباب.',
  denied: 'لا يملك ورّاق إذن الموقع. حرّك الخريطة بيدك.',
  unavailable: 'تعذّر تحديد موقعك. حرّك الخريطة بيدك.',
};
