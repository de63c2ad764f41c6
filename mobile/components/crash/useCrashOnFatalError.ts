import { useEffect, useState } from 'react';

/**
 * An error thrown outside rendering, as in a press handler, would close the app without a word.
 * This throws it again while rendering, where the error boundary catches it.
 */
export function useCrashOnFatalError(): void {
  const [fatal, setFatal] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    const systemHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      if (isFatal) setFatal({ error });
      else systemHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(systemHandler);
  }, []);

  if (fatal) throw fatal.error;
}
