import type { CatalogData } from '../catalog/types';
import type { Database, SqlCommand } from '../services/types';
import { settingsCommands } from './settingsTable';

// A row holds its record as JSON, so a catalog that gains a field needs no migration.
const TABLES = ['sources', 'kinds', 'makers', 'makerPartsPeriods'] as const;

/** Replaces the tables' contents and records their version, in one transaction. */
export async function loadReferenceTables(database: Database, catalog: CatalogData): Promise<void> {
  const commands = TABLES.flatMap((table): SqlCommand[] => [
    [`DELETE FROM ${table}`],
    ...catalog[table].map((record, position): SqlCommand => [
      `INSERT INTO ${table} (position, json) VALUES (?, ?)`,
      [position, JSON.stringify(record)],
    ]),
  ]);
  await database.executeBatch([
    ...commands,
    ...settingsCommands({ catalogVersion: catalog.version }),
  ]);
}
