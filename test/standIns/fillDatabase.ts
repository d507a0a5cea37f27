import type { UserData } from '../../src/domain/item/changes';
import type { Database } from '../../src/services/types';
import { itemCommands } from '../../src/storage/itemTable';
import { migrate } from '../../src/storage/migrations';
import { savingsCommands } from '../../src/storage/savingsTable';

/** Makes a new database hold what an earlier run of the app would have left in it. */
export async function fillDatabase(
  database: Database,
  { items, savings }: UserData,
): Promise<void> {
  await migrate(database);
  await database.executeBatch([...itemCommands({ saved: items }), ...savingsCommands({ savings })]);
}
