import { useServices } from '../services/ServicesContext';
import { showToast } from './toasts';

/** For an action with no place of its own for an error: a failure is logged, and shown as a toast. */
export function useAttempt() {
  const { logError } = useServices();

  return async function attempt(
    failureMessage: string,
    action: () => Promise<void>,
  ): Promise<void> {
    try {
      await action();
    } catch (error) {
      logError(error);
      showToast(failureMessage, 'error');
    }
  };
}
