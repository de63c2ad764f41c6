import { useState } from 'react';
import type { ReactNode } from 'react';

import { useProducts } from '../../hooks/useMenu';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FailureBanner } from '../ui/FailureBanner';
import { ScrollBody } from '../ui/ScrollBody';
import { TransferProgress } from '../ui/TransferProgress';
import { ColumnGuide } from './ColumnGuide';
import { NumberedStep } from './NumberedStep';
import { SampleSheet } from './SampleSheet';
import { useMenuEditsWaiting } from './useMenuEditsWaiting';
import { useMenuExport } from './useMenuExport';

export function HowItWorks(): ReactNode {
  const { t, explain } = useLocale();
  const { shareOnline, progress, error } = useMenuExport();
  const editsWaiting = useMenuEditsWaiting();
  const source = useProducts().data?.length === 0 ? 'template' : 'export';
  const [isGuideOpen, setGuideOpen] = useState(false);

  return (
    <ScrollBody>
      {editsWaiting && (
        <Banner
          tone="amber"
          icon="time-outline"
          title={t('spreadsheet.editsWaiting.title')}
          message={t('spreadsheet.editsWaiting.message')}
        />
      )}
      <SampleSheet />
      <Card>
        <NumberedStep number={1} step={source}>
          <FailureBanner message={error && explain(error)} />
          {progress === null ? (
            <Button
              small
              variant="tinted"
              icon="share-outline"
              label={t(`spreadsheet.${source}.action`)}
              disabled={editsWaiting}
              onPress={() => shareOnline(t(`spreadsheet.${source}.fileName`))}
            />
          ) : (
            <TransferProgress label={t('spreadsheet.exporting')} fraction={progress} />
          )}
        </NumberedStep>
        <NumberedStep number={2} step="edit">
          <Button
            small
            variant="secondary"
            icon="help-circle-outline"
            label={t('spreadsheet.edit.action')}
            onPress={() => setGuideOpen(true)}
          />
        </NumberedStep>
        <NumberedStep number={3} step="import" last />
      </Card>
      <ColumnGuide visible={isGuideOpen} onClose={() => setGuideOpen(false)} />
    </ScrollBody>
  );
}
