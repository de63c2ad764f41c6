import { textEncodings } from '@warraq/domain/spreadsheet-choices';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';

interface EncodingNoticeProps {
  encoding: ImportChoices['encoding'];
  onChoose: (choices: ImportChoices) => void;
}

/** Offers the other encoding to a seller who has chosen one. */
export function EncodingNotice({ encoding, onChoose }: EncodingNoticeProps): ReactNode {
  const { t } = useLocale();
  const other = encoding && textEncodings.find((offered) => offered !== encoding);
  if (!other) return null;
  return (
    <Banner
      tone="blue"
      icon="language-outline"
      title={t('spreadsheet.encoding.check')}
      action={{
        label: t('spreadsheet.encoding.tryOther', { encoding: t(`spreadsheet.encoding.${other}`) }),
        onPress: () => onChoose({ encoding: other, columns: undefined }),
      }}
    />
  );
}
