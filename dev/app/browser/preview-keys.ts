/** What the browser's stand-ins keep in localStorage. Browser tests set the first four. */
export const previewKeys = {
  /** Another server than the dev command's. */
  serverUrl: 'preview.serverUrl',
  /** `askable` or `denied`; otherwise notifications count as allowed. */
  notifications: 'preview.notifications',
  /** `denied` refuses both. */
  cameraAndLocation: 'preview.cameraAndLocation',
  /** `limited` plays battery saving, and `none` an iPhone. */
  listening: 'preview.listening',
  token: 'preview.token',
  photoPrefix: 'preview.photo.',
};
