import { useMutation } from '@tanstack/react-query';
import type { PrintJob } from '@warraq/domain/printing';
import { isCancel } from 'axios';
import { useRef, useState } from 'react';

import { useServices } from '../../contexts/services';
import type { LocalFile } from '../../device/device';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';

type Destination = 'share' | 'print';

interface PrintFile {
  /** Downloads the file, unless it is here already, and opens the share sheet or the print dialog. */
  open: (destination: Destination) => void;
  cancel: () => void;
  isDownloaded: boolean;
  /** From 0 to 1 while downloading, otherwise null. */
  progress: number | null;
  error: Error | null;
}

export function usePrintFile({ fileUrl, fileName, mimeType }: PrintJob): PrintFile {
  const { device, download, findDownload } = useServices();
  const remote = { path: fileUrl, fileName, mimeType };
  const [isDownloaded, setDownloaded] = useState(() => findDownload(remote) !== null);
  const [progress, setProgress] = useState<number | null>(null);
  const oneAtATime = useOneAtATime();
  const canceller = useRef<AbortController>(null);

  function fetchFile(): Promise<LocalFile> {
    canceller.current = new AbortController();
    setDownloaded(false);
    setProgress(0);
    const request = { ...remote, signal: canceller.current.signal, onProgress: setProgress };
    return download(request).finally(() => setProgress(null));
  }

  const { mutateAsync, error, isPending } = useMutation({
    mutationFn: async (destination: Destination) => {
      const file = findDownload(remote) ?? (await fetchFile());
      setDownloaded(true);
      await (destination === 'print'
        ? device.files.print({ uri: file.uri })
        : device.files.share(file));
    },
  });

  return {
    open: (destination) => oneAtATime(() => mutateAsync(destination)),
    cancel: () => canceller.current?.abort(),
    isDownloaded,
    progress: isPending ? progress : null,
    error: isCancel(error) ? null : error,
  };
}
