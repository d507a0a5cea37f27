import { convert } from 'encoding-japanese';
import { unzipSync, zipSync } from 'fflate';
import { unparse } from 'papaparse';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { isTooLong, MAX_LIST_BYTES } from './limits';

type ListFile = { ok: true; text: string } | { ok: false; reason: 'too-long' | 'not-a-list' };

const TOO_LONG: ListFile = { ok: false, reason: 'too-long' };
const NOT_A_LIST: ListFile = { ok: false, reason: 'not-a-list' };

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// A sheet's XML is several times the size of the text in it.
const MAX_UNPACKED_BYTES = 2 * MAX_LIST_BYTES;
// A PDF may be all printable. Pictures and old .xls files hold control characters.
const NOT_TEXT = /^%PDF-|[\0-\x08]/;

/** The text of a CSV, text or .xlsx file, for `parseList`. Rejects if the file is damaged. */
export async function readListFile(bytes: Uint8Array): Promise<ListFile> {
  if (bytes.length > MAX_LIST_BYTES) return TOO_LONG;
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readWorkbook(bytes);

  const text = convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  return NOT_TEXT.test(text) ? NOT_A_LIST : listOf(text);
}

const listOf = (text: string): ListFile => (isTooLong(text) ? TOO_LONG : { ok: true, text });

async function readWorkbook(bytes: Uint8Array): Promise<ListFile> {
  let unpackedBytes = 0;
  let isWorkbook = false;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      isWorkbook ||= name === 'xl/workbook.xml';
      unpackedBytes += originalSize;
      return unpackedBytes <= MAX_UNPACKED_BYTES;
    },
  });
  if (!isWorkbook) return NOT_A_LIST;
  if (unpackedBytes > MAX_UNPACKED_BYTES) return TOO_LONG;

  // The reader inflates a large sheet in a Worker, which Hermes lacks, so it gets them inflated.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  const filled = sheets.filter(({ data }) => data.length > 0);
  const texts = filled.map((sheet) => (filled.length > 1 ? titled(sheet) : cellsAsText(sheet)));
  return listOf(texts.join('\n\n'));
}

/** A sheet's name may be a place, or say that the sheet holds plans. */
const titled = (sheet: Sheet) => `# ${sheet.sheet}\n\n${cellsAsText(sheet)}`;

function cellsAsText({ data }: Sheet): string {
  // The reader gives a date cell as that day's midnight in UTC.
  const rows = data.map((cells) =>
    cells.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : cell)),
  );
  return unparse(rows, { delimiter: '\t', newline: '\n' });
}
