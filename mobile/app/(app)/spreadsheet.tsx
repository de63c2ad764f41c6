import type { ReactNode } from 'react';

import { ImportAction } from '../../components/spreadsheet/ImportAction';
import { ImportContent } from '../../components/spreadsheet/ImportContent';
import { useMenuImport } from '../../components/spreadsheet/useMenuImport';
import { Screen } from '../../components/ui/Screen';
import { useLocale } from '../../i18n/useLocale';

export default function SpreadsheetScreen(): ReactNode {
  const { t, explain } = useLocale();
  const menuImport = useMenuImport();
  const { pickFailed, applyError } = menuImport;

  return (
    <Screen
      title={t('spreadsheet.title')}
      subtitle={t('spreadsheet.subtitle')}
      scroll={false}
      failure={pickFailed ? t('spreadsheet.cannotPick') : applyError && explain(applyError)}
      footer={<ImportAction menuImport={menuImport} />}
    >
      <ImportContent menuImport={menuImport} />
    </Screen>
  );
}
