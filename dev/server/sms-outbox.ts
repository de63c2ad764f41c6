import type { SmsGateway, SmsOutcome } from '@warraq/server/gateways/sms';

export interface SentSms {
  phone: string;
  text: string;
  code?: string;
}

/** An SMS gateway that keeps what it is given. */
export class SmsOutbox implements SmsGateway {
  /** Newest first. */
  readonly sent: SentSms[] = [];
  /** What the gateway answers. */
  outcome: SmsOutcome = 'sent';

  send(phone: string, text: string): Promise<SmsOutcome> {
    const arrives = this.outcome === 'sent' || this.outcome === 'unconfirmed';
    if (arrives) this.sent.unshift({ phone, text, code: /\d{6}/.exec(text)?.[0] });
    return Promise.resolve(this.outcome);
  }

  sentTo(phone: string): SentSms[] {
    return this.sent.filter((message) => message.phone === phone);
  }
}
