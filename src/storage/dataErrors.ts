/** The data was written by a later version of the app, and this one must leave it alone. */
export class NewerDataError extends Error {}

export class DamagedDataError extends Error {}

export type Diagnosis = 'newer' | 'damaged' | 'unreadable';

// SQLite's own wording. op-sqlite passes it on inside its messages.
const SQLITE_DAMAGE = /malformed|not a database|unsupported file format|no such (table|column)/;

/** Why the data did not open. `unreadable` may pass, as a full disk does. */
export function diagnose(error: unknown): Diagnosis {
  if (error instanceof NewerDataError) return 'newer';
  const isDamage =
    error instanceof DamagedDataError ||
    error instanceof SyntaxError ||
    SQLITE_DAMAGE.test(String(error));
  return isDamage ? 'damaged' : 'unreadable';
}
