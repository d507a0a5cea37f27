import type { Database, SqlCommand } from '../services/types';

export interface Settings {
  /** The version of the catalog that the reference tables hold. */
  catalogVersion: string | null;
  lastBackupAt: string | null;
  reminderOn: boolean;
}

export const INITIAL_SETTINGS: Settings = {
  catalogVersion: null,
  lastBackupAt: null,
  reminderOn: false,
};

export async function readSettings(database: Database): Promise<Settings> {
  const { rows } = await database.execute(
    'SELECT json_group_object(key, json(json)) AS json FROM settings',
  );
  const [{ json }] = rows as [{ json: string }];
  return { ...INITIAL_SETTINGS, ...(JSON.parse(json) as Partial<Settings>) };
}

export function settingsCommands(changed: Partial<Settings>): SqlCommand[] {
  return Object.entries(changed).map(([key, value]) => [
    'INSERT OR REPLACE INTO settings (key, json) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  ]);
}
