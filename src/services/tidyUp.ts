/**
 * Waits for the removal of files that nothing uses any more. Its failure must not fail work that
 * has already succeeded, and the next start removes whatever is left.
 */
export async function tidyUp(removal: Promise<void>): Promise<void> {
  await removal.catch(() => undefined);
}
