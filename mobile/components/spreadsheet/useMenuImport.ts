import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { ImportReport } from '@warraq/domain/spreadsheet';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import { useState } from 'react';

import { useServices } from '../../contexts/services';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useLocale } from '../../i18n/useLocale';
import { isUnsettled } from '../../services/api/request-error';
import { importSpreadsheet, settleImport } from '../../services/api/spreadsheet';
import type { SpreadsheetFile } from '../../services/api/spreadsheet';
import { refreshChanged } from '../../services/cache/query-client';
import { needsMatching } from './column-matches';

/** A file, and what the seller has said about it. */
interface Draft {
  file: SpreadsheetFile;
  choices: ImportChoices;
}

export interface ReportStep extends Draft {
  name: 'preview' | 'saving' | 'unconfirmed' | 'done';
  report: ImportReport;
}

type ImportStep =
  | { name: 'start' }
  | (Draft & { name: 'checking' })
  | (Draft & { name: 'failed'; error: Error })
  | ReportStep;

export interface MenuImport {
  step: ImportStep;
  /** How much of the file has been sent, from 0 to 1. */
  progress: number;
  /** Why choosing or applying a file failed. */
  failure: string | null;
  /** Whether the columns are shown in place of the preview. */
  isMatching: boolean;
  isConfirming: boolean;
  setMatching: (isMatching: boolean) => void;
  choose: () => void;
  checkOnline: (draft: Draft, newChoices?: ImportChoices) => void;
  applyOnline: (draft: Draft) => void;
  confirmOnline: () => void;
  startOver: () => void;
}

/** A file is sent for each preview, and once more to apply it. */
export function useMenuImport(): MenuImport {
  const { device, http, queryClient } = useServices();
  const { t, explain, language } = useLocale();
  const oneAtATime = useOneAtATime();
  const [progress, setProgress] = useState(0);
  const [isMatching, setMatching] = useState(false);

  function send({ file, choices }: Draft, importId?: string): Promise<ImportReport> {
    setProgress(0);
    const options = { dryRun: !importId, importId, language, onProgress: setProgress };
    return importSpreadsheet(http, file, { ...options, ...choices });
  }

  /** Awaited, so that the menu holds the new products by the time the screen says so. */
  function refreshMenu(): Promise<void> {
    return refreshChanged(queryClient, [{ kind: 'sections' }, { kind: 'products' }]);
  }

  const check = useMutation({
    mutationFn: (draft: Draft) => send(draft),
    onSuccess: (report, { choices }) => setMatching(needsMatching(report, choices)),
  });
  const apply = useMutation({
    mutationFn: ({ importId, ...draft }: Draft & { importId: string }) => send(draft, importId),
    onSuccess: refreshMenu,
  });
  // A query that failed is made again with the next sync, so this asks until the server answers.
  const unansweredId = apply.isError && isUnsettled(apply.error) ? apply.variables.importId : null;
  const wasSaved = useQuery({
    queryKey: ['import', unansweredId],
    queryFn: unansweredId
      ? async () => {
          const saved = await settleImport(http, unansweredId);
          if (saved) await refreshMenu();
          return saved;
        }
      : skipToken,
    gcTime: 0,
  });

  function checkOnline({ file, choices }: Draft, newChoices?: ImportChoices): void {
    apply.reset();
    check.mutate({ file, choices: { ...choices, ...newChoices } });
  }

  const pick = useMutation({
    mutationFn: () => device.files.pickSpreadsheet(),
    onSuccess: (file) => {
      if (file !== 'cancelled') checkOnline({ file, choices: {} });
    },
  });

  function currentStep(): ImportStep {
    if (check.isIdle) return { name: 'start' };
    const draft = check.variables;
    if (check.isPending) return { ...draft, name: 'checking' };
    if (check.isError) return { ...draft, name: 'failed', error: check.error };
    const report = apply.data ?? check.data;
    if (apply.isPending) return { ...draft, name: 'saving', report };
    if (unansweredId && !wasSaved.isSuccess) return { ...draft, name: 'unconfirmed', report };
    // The menu may have changed since the preview, and given the file problems.
    const isSaved = apply.data ? report.problemCount === 0 : wasSaved.data;
    return { ...draft, name: isSaved ? 'done' : 'preview', report };
  }

  function currentFailure(): string | null {
    if (pick.isError) return t('spreadsheet.cannotPick');
    if (unansweredId) return wasSaved.data === false ? t('spreadsheet.notSaved') : null;
    return apply.error && explain(apply.error);
  }

  return {
    step: currentStep(),
    progress,
    failure: currentFailure(),
    isMatching,
    isConfirming: wasSaved.isFetching,
    setMatching,
    choose: () => oneAtATime(pick.mutateAsync),
    checkOnline,
    applyOnline: (draft) =>
      oneAtATime(() => apply.mutateAsync({ ...draft, importId: device.newId() })),
    confirmOnline: () => void wasSaved.refetch(),
    startOver: () => {
      check.reset();
      apply.reset();
    },
  };
}
