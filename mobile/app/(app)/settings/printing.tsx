import { useState } from 'react';
import type { ReactNode } from 'react';

import { printingSchema, typedPrinting } from '../../../components/settings/printing-form';
import type { Printing } from '../../../components/settings/printing-form';
import { PrintingFields } from '../../../components/settings/PrintingFields';
import { useSettingsExit } from '../../../components/settings/useSettingsExit';
import { Button } from '../../../components/ui/Button';
import { DiscardDialog } from '../../../components/ui/DiscardDialog';
import { Screen } from '../../../components/ui/Screen';
import { useCheckedForm } from '../../../hooks/ui/useCheckedForm';
import { useEdits } from '../../../hooks/useEdits';
import { useShop } from '../../../hooks/useShop';
import { useLocale } from '../../../i18n/useLocale';
import { changedFields } from '../../../services/edits/changed-fields';

export default function PrintingScreen(): ReactNode {
  const { t } = useLocale();
  const { queueShopChanges } = useEdits();
  const [opened] = useState(useShop());
  const form = useCheckedForm(printingSchema, typedPrinting(opened));
  const exit = useSettingsExit(form.isDirty);

  function save(printing: Printing): void {
    queueShopChanges(changedFields(opened, printing));
    exit.leaveSaved();
  }

  return (
    <Screen
      title={t('printing.title')}
      subtitle={t('settings.printing.subtitle')}
      footer={<Button label={t('common.save')} onPress={() => form.submit(save)} />}
    >
      <PrintingFields control={form.control} />
      <DiscardDialog {...exit.dialog} />
    </Screen>
  );
}
