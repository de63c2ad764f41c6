/**
 * `refused` is final, and `unavailable` is worth trying again. `unconfirmed` means that the gateway
 * did not answer in time, so the SMS may yet arrive.
 */
export type SmsOutcome = 'sent' | 'refused' | 'unavailable' | 'unconfirmed';

export interface SmsGateway {
  send: (phone: string, text: string) => Promise<SmsOutcome>;
}
