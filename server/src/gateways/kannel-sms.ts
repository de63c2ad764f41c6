import { setTimeout as sleep } from 'node:timers/promises';

import type { SmsGateway } from './sms';

export interface KannelSettings {
  /** The sendsms address, such as http://kannel:13013/cgi-bin/sendsms. */
  url: string;
  username: string;
  password: string;
  sender: string;
}

const TIMEOUT_MS = 4_000;
const RETRY_DELAY_MS = 300;

export function createKannelSms({ url, username, password, sender }: KannelSettings): SmsGateway {
  async function submit(to: string, text: string): Promise<number | 'timed out' | 'unreachable'> {
    const address = new URL(url);
    // Arabic needs both: UCS-2 on the air, and the charset that this request is written in.
    const query = { username, password, from: sender, to, text, coding: '2', charset: 'UTF-8' };
    address.search = new URLSearchParams(query).toString();
    try {
      const response = await fetch(address, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      await response.body?.cancel();
      return response.status;
    } catch (error) {
      // The error is dropped because it can quote the address, which holds the code.
      return error instanceof Error && error.name === 'TimeoutError' ? 'timed out' : 'unreachable';
    }
  }

  return {
    async send(phone, text) {
      let status = await submit(phone, text);
      if (status === 503) {
        await sleep(RETRY_DELAY_MS);
        status = await submit(phone, text);
      }
      if (status === 202) return 'sent';
      if (status === 'timed out') return 'unconfirmed';
      return status === 400 || status === 403 ? 'refused' : 'unavailable';
    },
  };
}
