import type { ReactNode } from 'react';

import { ImportAction } from '../../components/spreadsheet/ImportAction';
import { ImportContent } from '../../components/spreadsheet/ImportContent';
import { MatchColumnsScreen } from '../../components/spreadsheet/MatchColumnsScreen';
import { useMenuImport } from '../../components/spreadsheet/useMenuImport';
import { Screen } from '../../components/ui/Screen';
import { useLocale } from '../../i18n/useLocale';

export default function SpreadsheetScreen(): ReactNode {
  const { t } = useLocale();
  const menuImport = useMenuImport();
  const { step, failure, isMatching, setMatching, checkOnline } = menuImport;

  if (step.name === 'preview' && isMatching) {
    return (
      <MatchColumnsScreen
        step={step}
        onChoose={(choices) => checkOnline(step, choices)}
        onBack={() => setMatching(false)}
      />
    );
  }
  return (
    <Screen
      title={t('spreadsheet.title')}
      subtitle={t('spreadsheet.subtitle')}
      scroll={false}
      failure={failure}
      footer={<ImportAction menuImport={menuImport} />}
    >
      <ImportContent menuImport={menuImport} />
    </Screen>
  );
}
