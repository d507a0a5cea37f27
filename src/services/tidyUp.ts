import type { AppPath, Services } from './types';

/**
 * Removes a file or folder that nothing uses any more. A failure is only logged: it must not fail
 * work that has already succeeded, and the next start removes whatever is left.
 */
export function tidyUp({ files, logError }: Services, path: AppPath): Promise<void> {
  return files.remove(path).catch(logError);
}
