import { useState } from 'react';
import type { ReactNode } from 'react';

import { ConfirmByPasscode } from '../../../components/deletion/ConfirmByPasscode';
import { ConfirmByWord } from '../../../components/deletion/ConfirmByWord';

export default function DeleteAccountScreen(): ReactNode {
  const [wordTyped, setWordTyped] = useState(false);
  return wordTyped ? (
    <ConfirmByPasscode />
  ) : (
    <ConfirmByWord onConfirmed={() => setWordTyped(true)} />
  );
}
