import type { ImportReport } from '@warraq/domain/spreadsheet';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { TransferProgress } from '../ui/TransferProgress';
import { explainRefusedFile } from './explain-refused-file';
import { useMenuEditsWaiting } from './useMenuEditsWaiting';
import type { MenuImport } from './useMenuImport';

function canBeApplied({ problemCount, added, updated }: ImportReport): boolean {
  return problemCount === 0 && added + updated > 0;
}

function needsOnlyRounding({ problemCount, offStepPrices }: ImportReport): boolean {
  return problemCount > 0 && problemCount === offStepPrices;
}

/** The one thing to do next, or the progress of what is being done. */
export function ImportAction({ menuImport }: { menuImport: MenuImport }): ReactNode {
  const { t } = useLocale();
  const editsWaiting = useMenuEditsWaiting();
  const { step, progress, choose, checkOnline, applyOnline, confirmOnline, isConfirming } =
    menuImport;

  if (step.name === 'checking' || step.name === 'saving') {
    const label = t(progress < 1 ? 'spreadsheet.sending' : `spreadsheet.${step.name}`);
    return (
      <View className="min-h-[54px] justify-center">
        <TransferProgress label={label} fraction={progress} />
      </View>
    );
  }
  if (step.name === 'failed' && !explainRefusedFile(step.error, t)) {
    return <Button icon="refresh" label={t('common.retry')} onPress={() => checkOnline(step)} />;
  }
  if (step.name === 'preview' && canBeApplied(step.report)) {
    return <Button label={t('spreadsheet.apply')} onPress={() => applyOnline(step)} />;
  }
  if (step.name === 'preview' && !step.choices.prices && needsOnlyRounding(step.report)) {
    const round = (): void => checkOnline(step, { prices: 'rounded' });
    return <Button label={t('spreadsheet.offStep.action')} onPress={round} />;
  }
  if (step.name === 'unconfirmed') {
    const label = t('spreadsheet.unconfirmed.action');
    return <Button icon="refresh" label={label} busy={isConfirming} onPress={confirmOnline} />;
  }
  if (step.name === 'done') {
    return (
      <Button label={t('spreadsheet.done.action')} onPress={() => router.dismissTo('/menu')} />
    );
  }
  return (
    <Button
      icon="folder-open-outline"
      label={t(step.name === 'start' ? 'spreadsheet.choose' : 'spreadsheet.chooseAnother')}
      disabled={editsWaiting}
      onPress={choose}
    />
  );
}
