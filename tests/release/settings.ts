/** Everything that a native release needs. */
export const settings = {
  SERVER_URL: 'https://api.warraq.example',
  SUPPORT_PHONE: '+9647701234567',
  CUSTOMER_APP_URL: 'https://warraq.example/get',
  GOOGLE_MAPS_ANDROID_KEY: 'a-maps-key',
};
