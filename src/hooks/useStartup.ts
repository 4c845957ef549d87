import { useEffect, useState } from 'react';

/** Runs `initialize` once and returns whether it has finished. Its failure goes to the error boundary. */
export function useStartup(initialize: () => Promise<unknown>): boolean {
  const [isReady, setIsReady] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown }>();
  useEffect(() => {
    initialize().then(
      () => setIsReady(true),
      (error: unknown) => setFailure({ error }),
    );
  }, [initialize]);
  if (failure) throw failure.error;
  return isReady;
}
