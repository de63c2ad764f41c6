import { expect, onTestFinished, test } from 'vitest';

import { ok } from '../support/caller';
import { startPlatform } from '../support/platform';
import { isKannelInstalled, startRealKannel } from '../support/real-kannel';
import { newPhone } from '../support/world';

test.runIf(isKannelInstalled)(
  'an Arabic code reaches the operator through a real Kannel',
  async () => {
    const kannel = await startRealKannel();
    const platform = await startPlatform();
    onTestFinished(platform.close);
    const { anyone } = await platform.startServer(kannel.settings);
    const phone = newPhone();

    await ok(anyone.post('/auth/sms-code', { phone, purpose: 'sign_up', language: 'ar' }));

    await expect
      .poll(kannel.messagesAtOperator)
      .toEqual([
        { from: 'Warraq', to: phone, text: expect.stringMatching(/^رمز التحقق في ورّاق: \d{6}\n/) },
      ]);
  },
);
