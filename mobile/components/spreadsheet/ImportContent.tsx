import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { SkeletonCards } from '../ui/SkeletonCards';
import { explainRefusedFile } from './explain-refused-file';
import { FileCard } from './FileCard';
import { HowItWorks } from './HowItWorks';
import { ImportPreview } from './ImportPreview';
import { ImportProblems } from './ImportProblems';
import type { MenuImport } from './useMenuImport';

export function ImportContent({ menuImport }: { menuImport: MenuImport }): ReactNode {
  const { t, explain } = useLocale();
  const { step, startOver } = menuImport;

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

    case 'failed': {
      const refusal = explainRefusedFile(step.error, t);
      return (
        <ScrollBody>
          <FileCard name={step.file.name} onClose={startOver} />
          <EmptyState
            icon={refusal ? 'alert-circle-outline' : 'cloud-offline-outline'}
            tone={refusal ? 'red' : 'amber'}
            title={t(refusal ? 'spreadsheet.refused' : 'spreadsheet.notChecked')}
            message={refusal ?? explain(step.error)}
          />
        </ScrollBody>
      );
    }

    case 'preview':
    case 'saving': {
      const Report = step.report.problemCount > 0 ? ImportProblems : ImportPreview;
      const onClose = step.name === 'preview' ? startOver : undefined;
      return <Report fileName={step.file.name} report={step.report} onClose={onClose} />;
    }

    case 'done':
      return (
        <ScrollBody>
          <EmptyState
            icon="checkmark-done"
            title={t('spreadsheet.done.title')}
            message={t('spreadsheet.done.message')}
          />
          <FileCard saved name={step.file.name} counts={step.report} onClose={startOver} />
        </ScrollBody>
      );
  }
}
