import { setTimeout as sleep } from 'node:timers/promises';

import { limits } from '@warraq/domain/limits';

import type { SmsGateway } from './sms';

export interface KannelSettings {
  /** The sendsms address, such as http://kannel:13013/cgi-bin/sendsms?smsc=zain. */
  url: string;
  username: string;
  password: string;
  sender: string;
  /** Kannel took a message while it had no link to an operator. */
  onQueued: () => void;
}

const TIMEOUT_MS = 4_000;
const RETRY_DELAY_MS = 300;

export function createKannelSms(settings: KannelSettings): SmsGateway {
  const { url, username, password, sender, onQueued } = settings;

  function addressFor(to: string, text: string): URL {
    const address = new URL(url);
    const query = {
      username,
      password,
      from: sender,
      to,
      text,
      // Arabic needs both: UCS-2 on the air, and the charset that this request is written in.
      coding: '2',
      charset: 'UTF-8',
      // In minutes. Kannel would otherwise deliver a code long after it has expired.
      validity: String(limits.smsCodeMinutes),
    };
    for (const [name, value] of Object.entries(query)) address.searchParams.set(name, value);
    return address;
  }

  async function submit(address: URL): Promise<number | 'timed out' | 'unreachable'> {
    try {
      const response = await fetch(address, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      if ((await response.text()).startsWith('3: Queued')) onQueued();
      return response.status;
    } catch (error) {
      // The error is dropped because it can quote the address, which holds the code.
      return error instanceof Error && error.name === 'TimeoutError' ? 'timed out' : 'unreachable';
    }
  }

  return {
    async send(phone, text) {
      const address = addressFor(phone, text);
      let status = await submit(address);
      if (status === 503) {
        await sleep(RETRY_DELAY_MS);
        status = await submit(address);
      }
      if (status === 202) return 'sent';
      if (status === 'timed out') return 'unconfirmed';
      return status === 400 || status === 403 ? 'refused' : 'unavailable';
    },
  };
}
