import { useMutation } from '@tanstack/react-query';
import type { PrintJob } from '@warraq/domain/printing';
import { useRef, useState } from 'react';

import { useServices } from '../../contexts/services';
import type { LocalFile } from '../../device/device';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';

type Destination = 'share' | 'print';

interface PrintFile {
  /** Downloads the file, unless it is here already, and opens the share sheet or the print dialog. */
  openOnline: (destination: Destination) => void;
  /** From 0 to 1 while downloading, otherwise null. */
  progress: number | null;
  error: Error | null;
}

export function usePrintFile({ fileUrl, fileName, mimeType }: PrintJob): PrintFile {
  const { device, download } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const oneAtATime = useOneAtATime();
  const downloaded = useRef<LocalFile | null>(null);

  function fetchFile(): Promise<LocalFile> {
    setProgress(0);
    const request = { path: fileUrl, fileName, mimeType, onProgress: setProgress };
    return download(request).finally(() => setProgress(null));
  }

  const { mutateAsync, error, isPending } = useMutation({
    mutationFn: async (destination: Destination) => {
      const file = downloaded.current ?? (await fetchFile());
      await (destination === 'print'
        ? device.files.print({ uri: file.uri })
        : device.files.share(file));
      return file;
    },
    onSettled: (file) => {
      // After a failure it is fetched again, since the system may have cleared its cache.
      downloaded.current = file ?? null;
    },
  });

  return {
    openOnline: (destination) => oneAtATime(() => mutateAsync(destination)),
    progress: isPending ? progress : null,
    error,
  };
}
