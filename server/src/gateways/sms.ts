/** `refused` is final; `unavailable` is worth trying again. */
export type SmsOutcome = 'sent' | 'refused' | 'unavailable' | 'over_ceiling';

export interface SmsGateway {
  send: (phone: string, text: string) => Promise<SmsOutcome>;
}
