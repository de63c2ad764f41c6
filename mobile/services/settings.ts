/** Fixed when the app is built. */
export interface Settings {
  serverUrl: string;
  supportPhone: string;
  customerAppUrl: string;
  version: string;
}
