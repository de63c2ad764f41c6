import { useMutation } from '@tanstack/react-query';
import { WORKBOOK_TYPE } from '@warraq/domain/spreadsheet';
import { useState } from 'react';

import { useServices } from '../../contexts/services';
import { useLanguage } from '../../hooks/usePreferences';
import { exportPath } from '../../services/api/spreadsheet';

interface MenuExport {
  /** Downloads the menu as a workbook and opens the share sheet. */
  shareOnline: (fileName: string) => void;
  /** From 0 to 1 while exporting, otherwise null. */
  progress: number | null;
  error: Error | null;
}

export function useMenuExport(): MenuExport {
  const { device, download } = useServices();
  const path = exportPath(useLanguage());
  const [progress, setProgress] = useState(0);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (fileName: string) => {
      setProgress(0);
      await device.files.share(
        await download({ path, fileName, mimeType: WORKBOOK_TYPE, onProgress: setProgress }),
      );
    },
  });

  return { shareOnline: mutate, progress: isPending ? progress : null, error };
}
