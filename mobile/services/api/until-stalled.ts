import { CanceledError } from 'axios';
import type { GenericAbortSignal } from 'axios';

const STALL_MS = 30_000;

/** Says that bytes have moved, and how much longer than usual the next ones may take. */
type ReportProgress = (extraMs?: number) => void;

/** Runs a transfer for as long as it keeps moving. `cancel` ends it with a CanceledError. */
export async function untilStalled<Result>(
  cancel: GenericAbortSignal | undefined,
  transfer: (signal: AbortSignal, reportProgress: ReportProgress) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, STALL_MS);
  let hasEnded = false;

  function reportProgress(extraMs = 0): void {
    clearTimeout(timer);
    if (!hasEnded) timer = setTimeout(abort, STALL_MS + extraMs);
  }

  if (cancel?.aborted) abort();
  cancel?.addEventListener?.('abort', abort);
  try {
    return await transfer(controller.signal, reportProgress);
  } catch (cause) {
    throw cancel?.aborted ? new CanceledError() : new Error('The transfer broke off', { cause });
  } finally {
    hasEnded = true;
    clearTimeout(timer);
    cancel?.removeEventListener?.('abort', abort);
  }
}
