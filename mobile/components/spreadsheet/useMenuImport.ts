import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ImportReport } from '@warraq/domain/spreadsheet';
import { useState } from 'react';

import { useServices } from '../../contexts/services';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useLanguage } from '../../hooks/usePreferences';
import { importSpreadsheet } from '../../services/api/spreadsheet';
import type { SpreadsheetFile } from '../../services/api/spreadsheet';
import { refreshChanged } from '../../services/cache/query-client';

type ImportStep =
  | { name: 'start' }
  | { name: 'checking'; file: SpreadsheetFile }
  | { name: 'failed'; file: SpreadsheetFile; error: Error }
  | { name: 'preview' | 'saving' | 'done'; file: SpreadsheetFile; report: ImportReport };

export interface MenuImport {
  step: ImportStep;
  /** How much of the file has been sent, from 0 to 1. */
  progress: number;
  pickFailed: boolean;
  applyError: Error | null;
  choose: () => void;
  checkOnline: (file: SpreadsheetFile) => void;
  applyOnline: (file: SpreadsheetFile) => void;
  startOver: () => void;
}

type Sending = UseMutationResult<ImportReport, Error, SpreadsheetFile>;

function stepOf(check: Sending, apply: Sending): ImportStep {
  if (check.isIdle) return { name: 'start' };
  const file = check.variables;
  if (check.isPending) return { name: 'checking', file };
  if (check.isError) return { name: 'failed', file, error: check.error };
  if (!apply.data)
    return { name: apply.isPending ? 'saving' : 'preview', file, report: check.data };
  // The menu may have changed since the preview, and given the file problems.
  return { name: apply.data.problemCount > 0 ? 'preview' : 'done', file, report: apply.data };
}

/** A file is sent twice: once for the preview, and again to apply it. */
export function useMenuImport(): MenuImport {
  const { device, http, queryClient } = useServices();
  const language = useLanguage();
  const oneAtATime = useOneAtATime();
  const [progress, setProgress] = useState(0);

  function send(file: SpreadsheetFile, { dryRun }: { dryRun: boolean }): Promise<ImportReport> {
    setProgress(0);
    return importSpreadsheet(http, file, { dryRun, language, onProgress: setProgress });
  }

  const check = useMutation({
    mutationFn: (file: SpreadsheetFile) => send(file, { dryRun: true }),
  });
  const apply = useMutation({
    mutationFn: (file: SpreadsheetFile) => send(file, { dryRun: false }),
    // Awaited, so that the menu holds the new products by the time the screen says so.
    onSuccess: () => refreshChanged(queryClient, [{ kind: 'sections' }, { kind: 'products' }]),
  });
  const pick = useMutation({
    mutationFn: () => device.files.pickSpreadsheet(),
    onSuccess: (file) => {
      if (file === 'cancelled') return;
      apply.reset();
      check.mutate(file);
    },
  });

  return {
    step: stepOf(check, apply),
    progress,
    pickFailed: pick.isError,
    applyError: apply.error,
    choose: () => oneAtATime(pick.mutateAsync),
    checkOnline: check.mutate,
    applyOnline: apply.mutate,
    startOver: () => {
      check.reset();
      apply.reset();
    },
  };
}
