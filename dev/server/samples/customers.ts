import type { Language } from '@warraq/domain/language';
import type { Order } from '@warraq/domain/order';

type Customer = Pick<Order, 'customerName' | 'customerPhone' | 'addressText' | 'lat' | 'lng'>;

// prettier-ignore
const people = [
  { ar: ['زينب علي', 'الكرادة، قرب ساحة كهرمانة'], en: ['Zainab Ali', 'Karrada, near Kahramana Square'], lat: 33.3104, lng: 44.4247 },
  { ar: ['مصطفى جاسم', 'المنصور، شارع 14 رمضان'], en: ['Mustafa Jasim', 'Mansour, 14 Ramadan Street'], lat: 33.3191, lng: 44.3361 },
  { ar: ['نور حسين', 'زيونة، خلف ملعب الشعب'], en: ['Noor Hussein', 'Zayouna, behind Shaab Stadium'], lat: 33.3246, lng: 44.4441 },
  { ar: ['عمر خالد', 'الأعظمية، قرب ساحة عنتر'], en: ['Omar Khalid', 'Adhamiya, near Antar Square'], lat: 33.3687, lng: 44.3705 },
  { ar: ['مريم يوسف', 'الجادرية، مقابل بوابة الجامعة'], en: ['Maryam Yousif', 'Jadriya, opposite the university gate'], lat: 33.2772, lng: 44.3869 },
  { ar: ['حسن عبد الأمير', 'الكاظمية، شارع المحيط'], en: ['Hasan Abdul-Amir', 'Kadhimiya, Muheet Street'], lat: 33.3859, lng: 44.3489 },
] as const;

/** Made-up people, taken in turn. */
export function sampleCustomer(turn: number, language: Language): Customer {
  const index = turn % people.length;
  const { lat, lng, ...wording } = people[index] ?? people[0];
  const [customerName, addressText] = wording[language];
  return { customerName, addressText, lat, lng, customerPhone: `+9647700000${142 + index}` };
}
