import { useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';

/** Runs one task at a time, ignoring taps meanwhile, and keeps the message of one that fails. */
export function useTask() {
  const { logError } = useServices();
  // A ref as well as state, because a second tap can arrive before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [percent, setPercent] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);

  async function run(failureMessage: string, task: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setPercent(0);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      logError(error);
      setFailure(failureMessage);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  const reportProgress = (fraction: number) => setPercent(Math.round(fraction * 100));

  return { run, busy, percent, reportProgress, failure, fail: setFailure };
}

export type Task = ReturnType<typeof useTask>;
