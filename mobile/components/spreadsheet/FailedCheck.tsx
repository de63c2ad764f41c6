import { textEncodings } from '@warraq/domain/spreadsheet-choices';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import type { ReactNode } from 'react';

import { ClearHeightContext } from '../../contexts/clear-height';
import { useLocale } from '../../i18n/useLocale';
import { hasCode } from '../../services/api/request-error';
import { EmptyState } from '../ui/EmptyState';
import { EncodingNotice } from './EncodingNotice';
import { explainRefusedFile } from './explain-refused-file';

interface FailedCheckProps {
  error: Error;
  encoding: ImportChoices['encoding'];
  onChoose: (choices: ImportChoices) => void;
}

export function FailedCheck({ error, encoding, onChoose }: FailedCheckProps): ReactNode {
  const { t, explain } = useLocale();

  if (hasCode(error, 'sheet_encoding')) {
    const [action, otherAction] = textEncodings.map((offered) => ({
      label: t(`spreadsheet.encoding.${offered}`),
      onPress: () => onChoose({ encoding: offered }),
    }));
    // At its smallest, so that a small phone shows both answers.
    return (
      <ClearHeightContext value={0}>
        <EmptyState
          icon="language-outline"
          tone="amber"
          title={t('spreadsheet.encoding.title')}
          message={t('spreadsheet.encoding.message')}
          action={action}
          otherAction={otherAction}
        />
      </ClearHeightContext>
    );
  }

  const refusal = explainRefusedFile(error, t);
  return (
    <>
      {refusal !== null && <EncodingNotice encoding={encoding} onChoose={onChoose} />}
      <EmptyState
        icon={refusal ? 'alert-circle-outline' : 'cloud-offline-outline'}
        tone={refusal ? 'red' : 'amber'}
        title={t(refusal ? 'spreadsheet.refused' : 'spreadsheet.notChecked')}
        message={refusal ?? explain(error)}
      />
    </>
  );
}
