import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { SkeletonCards } from '../ui/SkeletonCards';
import { FailedCheck } from './FailedCheck';
import { FileCard } from './FileCard';
import { HowItWorks } from './HowItWorks';
import { ImportPreview } from './ImportPreview';
import type { MenuImport } from './useMenuImport';

export function ImportContent({ menuImport }: { menuImport: MenuImport }): ReactNode {
  const { t } = useLocale();
  const { step, startOver, checkOnline, setMatching } = menuImport;

  switch (step.name) {
    case 'start':
      return <HowItWorks />;

    case 'checking':
      return (
        <ScrollBody>
          <FileCard name={step.file.name} onClose={startOver} />
          <SkeletonCards count={2} />
        </ScrollBody>
      );

    case 'failed':
      return (
        <ScrollBody>
          <FileCard name={step.file.name} onClose={startOver} />
          <FailedCheck
            error={step.error}
            encoding={step.choices.encoding}
            onChoose={(choices) => checkOnline(step, choices)}
          />
        </ScrollBody>
      );

    case 'preview':
      return (
        <ImportPreview
          step={step}
          actions={{
            close: startOver,
            matchColumns: () => setMatching(true),
            choose: (choices) => checkOnline(step, choices),
          }}
        />
      );

    case 'saving':
      return <ImportPreview step={step} />;

    case 'unconfirmed':
      return (
        <ScrollBody>
          <FileCard status="unconfirmed" name={step.file.name} />
          <EmptyState
            icon="help-circle-outline"
            tone="amber"
            title={t('spreadsheet.unconfirmed.title')}
            message={t('spreadsheet.unconfirmed.message')}
          />
        </ScrollBody>
      );

    case 'done':
      return (
        <ScrollBody>
          <EmptyState
            icon="checkmark-done"
            title={t('spreadsheet.done.title')}
            message={t('spreadsheet.done.message')}
          />
          <FileCard status="done" name={step.file.name} counts={step.report} onClose={startOver} />
        </ScrollBody>
      );
  }
}
