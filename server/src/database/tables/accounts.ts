import type { CodePurpose } from '@warraq/domain/accounts';
import type { Generated } from 'kysely';

import type { Time } from './columns';

export interface AccountTables {
  accounts: {
    shopId: string;
    phone: string;
    passcodeHash: string;
    /** When the owner got the last few SMS about unanswered orders, latest first. */
    reminderTimes: Generated<string[]>;
  };
  sessions: {
    tokenHash: string;
    shopId: string;
    lastUsedAt: Time;
    lastEditNumber: Generated<number>;
  };
  sms_codes: {
    id: string;
    phone: string;
    purpose: CodePurpose;
    codeHash: string;
    state: 'sending' | 'sent' | 'unconfirmed' | 'used';
    wrongTries: Generated<number>;
    lastWrongTryAt: Time | null;
    createdAt: Time;
  };
  passcode_tries: { phone: string; count: number; nextTryAt: Time };
  sms_counts: { hour: Time; count: number };
}
