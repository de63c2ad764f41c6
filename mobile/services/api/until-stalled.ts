/** Tells the watch that bytes have moved, and how much longer than usual the next may take. */
type ReportProgress = (extraMs?: number) => void;

/** Runs a transfer for as long as it keeps moving. `cancel` ends it sooner. */
export async function untilStalled<Result>(
  { stallMs, cancel }: { stallMs: number; cancel?: AbortSignal },
  transfer: (signal: AbortSignal, reportProgress: ReportProgress) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const end = (): void => controller.abort();
  let timer = setTimeout(end, stallMs);

  function reportProgress(extraMs = 0): void {
    clearTimeout(timer);
    timer = setTimeout(end, stallMs + extraMs);
  }

  if (cancel?.aborted) end();
  cancel?.addEventListener('abort', end);
  try {
    return await transfer(controller.signal, reportProgress);
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', end);
  }
}
