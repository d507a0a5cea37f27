import type { Changes } from '../domain/item/changes';
import type { Saving } from '../domain/plan/savings';
import type { Database, SqlCommand } from '../services/types';

export async function readSavings(database: Database): Promise<Saving[]> {
  const { rows } = await database.execute('SELECT * FROM savings ORDER BY rowid');
  return rows as Saving[];
}

export function savingsCommands({ savings }: Changes): SqlCommand[] {
  if (savings === undefined) return [];
  return [
    ['DELETE FROM savings'],
    ...savings.map(({ place, yen, updatedAt }): SqlCommand => [
      'INSERT INTO savings (place, yen, updatedAt) VALUES (?, ?, ?)',
      [place, yen, updatedAt],
    ]),
  ];
}
