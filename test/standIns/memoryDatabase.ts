import type { SqlJsStatic } from 'sql.js';
import type { Database, SqlValue } from '../../src/services/types';

/** Real SQLite in memory, as strict as op-sqlite is on a phone. */
export function createMemoryDatabase(
  { Database: SqlJsDatabase }: SqlJsStatic,
  file?: Uint8Array,
): Database & { toFile: () => Uint8Array } {
  const sqlite = new SqlJsDatabase(file);

  function run(sql: string, values: SqlValue[] = []): unknown[] {
    if (!values.every(isBindable)) throw new Error('Bind only strings, numbers and null');
    const statement = sqlite.prepare(sql, values);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    toFile: () => sqlite.export(),

    async execute(sql) {
      // On a phone, a write made this way would join whatever transaction is open.
      if (!/^(SELECT |PRAGMA [\w()]+$)/.test(sql))
        throw new Error('Write only through executeBatch');
      return { rows: run(sql) };
    },

    async executeBatch(commands) {
      if (commands.length === 0) throw new Error('No SQL commands provided');
      run('BEGIN');
      try {
        for (const [sql, values] of commands) run(sql, values);
        run('COMMIT');
      } catch (error) {
        run('ROLLBACK');
        throw error;
      }
    },
  };
}

const isBindable = (value: unknown) =>
  value === null || ['string', 'number'].includes(typeof value);
