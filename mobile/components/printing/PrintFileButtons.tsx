import type { PrintJob } from '@warraq/domain/printing';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Locale } from '../../i18n/locales';
import { useLocale } from '../../i18n/useLocale';
import { isRequestError } from '../../services/api/request-error';
import { Button } from '../ui/Button';
import { FailureBanner } from '../ui/FailureBanner';
import { IconButton } from '../ui/IconButton';
import { IconLine } from '../ui/IconLine';
import { TransferProgress } from '../ui/TransferProgress';
import { usePrintFile } from './usePrintFile';

function explainFileFailure(error: Error, { t, explain }: Locale): string {
  if (!isRequestError(error)) return t('printing.cannotOpen');
  return error.status === 404 ? t('printing.fileGone') : explain(error);
}

/** The buttons that get a print job's file to a printer. */
export function PrintFileButtons({ job }: { job: PrintJob }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { open, cancel, isDownloaded, progress, error } = usePrintFile(job);
  const name = job.fileName;

  return (
    <View className="gap-2 pb-3">
      <FailureBanner message={error && explainFileFailure(error, locale)} />
      {progress === null ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            variant="tinted"
            icon={isDownloaded ? 'share-social-outline' : 'download-outline'}
            label={t(isDownloaded ? 'printing.share' : 'printing.download')}
            spokenLabel={t(isDownloaded ? 'printing.shareFile' : 'printing.downloadFile', { name })}
            onPress={() => open('share')}
            className="grow"
          />
          <Button
            small
            variant="secondary"
            icon="print-outline"
            label={t('printing.print')}
            spokenLabel={t('printing.printFile', { name })}
            onPress={() => open('print')}
            className="grow"
          />
        </View>
      ) : (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <TransferProgress label={t('printing.downloading')} fraction={progress} />
          </View>
          <IconButton icon="close" label={t('printing.cancelDownload')} onPress={cancel} />
        </View>
      )}
      {isDownloaded && <IconLine icon="checkmark-circle" text={t('printing.downloaded')} />}
    </View>
  );
}
