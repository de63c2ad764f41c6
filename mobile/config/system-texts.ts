import type { Language } from '@warraq/domain/language';

interface SystemTexts {
  name: string;
  camera: string;
  photos: string;
  location: string;
  motion: string;
}

/** What the phone itself shows, in its own language: the app's name and the permission prompts. */
export const systemTexts: Record<Language, SystemTexts> = {
  ar: {
    name: 'ورّاق',
    camera: 'يستخدم ورّاق الكاميرا لتصوير منتجاتك وشعار مكتبتك.',
    photos: 'يستخدم ورّاق الصور التي تختارها لمنتجاتك وشعار مكتبتك.',
    location: 'يستخدم ورّاق موقعك لوضع الدبوس على الخريطة.',
    motion: 'لا يقرأ ورّاق بيانات حركتك. يأتي هذا الإذن مع خدمة الموقع التي تضع الدبوس على الخريطة.',
  },
  en: {
    name: 'Warraq',
    camera: 'Warraq uses the camera to photograph your products and your shop’s logo.',
    photos: 'Warraq uses the photos that you choose for your products and your shop’s logo.',
    location: 'Warraq uses your location to place the pin on the map.',
    motion:
      'Warraq does not read your motion data. This permission comes with the location service that places the pin on the map.',
  },
};

export function toLocale(texts: SystemTexts): Record<'android' | 'ios', Record<string, string>> {
  return {
    android: { app_name: texts.name },
    ios: {
      CFBundleDisplayName: texts.name,
      NSCameraUsageDescription: texts.camera,
      NSPhotoLibraryUsageDescription: texts.photos,
      NSLocationWhenInUseUsageDescription: texts.location,
      NSMotionUsageDescription: texts.motion,
    },
  };
}
