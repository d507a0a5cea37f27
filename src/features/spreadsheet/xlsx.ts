import writeXlsxFile from 'write-excel-file/universal-single-thread';
import type { Cell } from './table';

const COLUMN_WIDTH = 18;
// Excel's code for a cell that stays text, also when the user edits it.
const TEXT_FORMAT = '@';

export async function toXlsx(table: Cell[][]): Promise<Uint8Array> {
  const cells = table.map((row) =>
    row.map((value) =>
      typeof value === 'string' ? { value, type: String, format: TEXT_FORMAT } : value,
    ),
  );
  const columns = table[0]?.map(() => ({ width: COLUMN_WIDTH }));
  return new Uint8Array(
    await writeXlsxFile(cells, { columns, stickyRowsCount: 1 }).toArrayBuffer(),
  );
}
