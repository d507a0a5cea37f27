import type { Database, SqlCommand } from '../services/types';

export interface Settings {
  /** The version of the catalog that the reference tables hold. */
  catalogVersion: string | null;
  lastBackupAt: string | null;
  lastSharedAt: string | null;
  /** The first change since the last backup, or the time at which the user put that backup off. */
  backupWaitingSince: string | null;
  reminderOn: boolean;
}

export const INITIAL_SETTINGS: Settings = {
  catalogVersion: null,
  lastBackupAt: null,
  lastSharedAt: null,
  backupWaitingSince: null,
  reminderOn: false,
};

export async function readSettings(database: Database): Promise<Settings> {
  // A damaged one is passed over, so that the others still hold.
  const { rows } = await database.execute('SELECT key, json FROM settings WHERE json_valid(json)');
  const stored = (rows as { key: string; json: string }[]).map(
    ({ key, json }): [string, unknown] => [key, JSON.parse(json)],
  );
  return { ...INITIAL_SETTINGS, ...Object.fromEntries(stored) };
}

export function settingsCommands(changed: Partial<Settings>): SqlCommand[] {
  return Object.entries(changed).map(([key, value]) => [
    'INSERT OR REPLACE INTO settings (key, json) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  ]);
}
