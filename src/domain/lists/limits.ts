export const MAX_LIST_LINES = 2000;
export const MAX_LIST_BYTES = 5 * 1024 * 1024;

// From a line's first sign to its end. A spreadsheet's empty row (,,,) has none.
const FILLED_LINE = /[^\s,;][^\r\n]*/g;
const MAX_BYTES_A_CHARACTER = 3;

/** Blank lines do not count. */
export function isTooLong(text: string): boolean {
  return text.length > MAX_LIST_BYTES || hasTooManyLines(text) || hasTooManyBytes(text);
}

function hasTooManyLines(text: string): boolean {
  const lines = text.matchAll(FILLED_LINE);
  for (let count = 0; count <= MAX_LIST_LINES; count += 1) {
    if (lines.next().done) return false;
  }
  return true;
}

function hasTooManyBytes(text: string): boolean {
  if (text.length * MAX_BYTES_A_CHARACTER <= MAX_LIST_BYTES) return false;
  return new TextEncoder().encode(text).length > MAX_LIST_BYTES;
}
