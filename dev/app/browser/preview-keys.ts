/** What the browser's stand-ins keep in localStorage. Browser tests set the first three. */
export const previewKeys = {
  /** Another server than the dev command's. */
  serverUrl: 'preview.serverUrl',
  /** `askable` or `denied`; otherwise notifications count as allowed. */
  notifications: 'preview.notifications',
  /** `denied` refuses both. */
  cameraAndLocation: 'preview.cameraAndLocation',
  token: 'preview.token',
  photoPrefix: 'preview.photo.',
};
