import { formatAmount } from '@warraq/domain/amount';
import type { PrintJob } from '@warraq/domain/printing';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describePrintOptions } from '../../i18n/describe-print-options';
import type { Locale } from '../../i18n/locales';
import { useLocale } from '../../i18n/useLocale';
import { isRequestError } from '../../services/api/request-error';
import { Button } from '../ui/Button';
import { FailureBanner } from '../ui/FailureBanner';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TransferProgress } from '../ui/TransferProgress';
import { usePrintFile } from './usePrintFile';

function explainFileFailure(error: Error, { t, explain }: Locale): string {
  if (!isRequestError(error)) return t('printing.cannotOpen');
  return error.status === 404 ? t('printing.fileGone') : explain(error);
}

/** An order's print job, with the buttons that get its file to a printer. */
export function PrintJobRow({ job }: { job: PrintJob }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { openOnline, progress, error } = usePrintFile(job);

  return (
    <View className="gap-2.5">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon="print-outline" tone="blue" size={36} />
        <View className="flex-1">
          <Text variant="strong">{job.fileName}</Text>
          <Text variant="detail" color="quiet">
            {describePrintOptions(job, t)}
          </Text>
        </View>
        <Text variant="strong">{formatAmount(job.price)}</Text>
      </View>

      <FailureBanner message={error && explainFileFailure(error, locale)} />
      {progress === null ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            variant="tinted"
            icon="download-outline"
            label={t('printing.download')}
            spokenLabel={t('printing.downloadFile', { name: job.fileName })}
            onPress={() => openOnline('share')}
            className="grow"
          />
          {job.mimeType === 'application/pdf' && (
            <Button
              small
              variant="secondary"
              icon="print-outline"
              label={t('printing.print')}
              spokenLabel={t('printing.printFile', { name: job.fileName })}
              onPress={() => openOnline('print')}
              className="grow"
            />
          )}
        </View>
      ) : (
        <TransferProgress label={t('printing.downloading')} fraction={progress} />
      )}
    </View>
  );
}
