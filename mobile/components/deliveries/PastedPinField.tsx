import { readPastedPin } from '@warraq/domain/pasted-pin';
import type { Pin } from '@warraq/domain/pin';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';

const LONGEST_LINK = 2_000;

/** Places the pin from coordinates or a map link, such as a location shared on WhatsApp. */
export function PastedPinField({ onPin }: { onPin: (pin: Pin | null) => void }): ReactNode {
  const { t } = useLocale();
  const [text, setText] = useState('');
  const reading = readPastedPin(text);
  const isRead = typeof reading !== 'string';

  function change(changed: string): void {
    setText(changed);
    const next = readPastedPin(changed);
    if (typeof next !== 'string') onPin(next);
    // A pin must not outlive the link that it came from: that was some other place.
    else if (isRead) onPin(null);
  }

  return (
    <TextField
      ltr
      optional
      label={t('deliveries.send.paste')}
      hint={t('deliveries.send.pasteHint')}
      error={
        isRead || text.trim() === '' ? undefined : t(`deliveries.send.pasteProblems.${reading}`)
      }
      placeholder="33.3152, 44.3661"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      maxLength={LONGEST_LINK}
      value={text}
      onChangeText={change}
      suffix={
        <Icon name={isRead ? 'location' : 'link-outline'} color={isRead ? 'action' : 'quiet'} />
      }
    />
  );
}
