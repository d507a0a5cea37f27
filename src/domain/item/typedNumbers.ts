// Each parser gives null for an empty field, and NaN, which the schema refuses, for anything unclear.

const YEARS = /^(\d+(?:[.,]\d{1,2})?)(?:年間?|years?)?$/i;
const YEN_SIGNS = /^[¥\\]|(?:円|yen|-)$/gi;
const THOUSANDS_COMMA = /(?<=\d),(?=\d{3}(?!\d))/g;
const DECIMAL_MAN = /^(\d+\.\d{1,4})万$/;
// What follows 万 has at least three digits: 23万5 could mean 235,000 or 230,005.
const MAN_SEN_AND_REST = /^(?=\d)(?:(\d+)万)?(?:(\d+)千)?(\d{3,4})?$/;

const compact = (typed: string) => typed.normalize('NFKC').replace(/(?<!\d)\s|\s(?!\d)/g, '');

/** Reads 7, ７．５ and 7年. */
export function parseYears(typed: string): number | null {
  const text = compact(typed);
  if (text === '') return null;
  return Number(YEARS.exec(text)?.[1]?.replace(',', '.'));
}

/** Reads 230000, 230,000, ¥230,000, ２３万, 23.5万円 and 23万5千円. */
export function parseYen(typed: string): number | null {
  const text = compact(typed);
  if (text === '') return null;

  const amount = text.replace(YEN_SIGNS, '').replace(THOUSANDS_COMMA, '');
  if (/^\d+$/.test(amount)) return Number(amount);

  const decimalMan = DECIMAL_MAN.exec(amount);
  if (decimalMan) return Math.round(Number(decimalMan[1]) * 10_000);

  const parts = MAN_SEN_AND_REST.exec(amount);
  if (!parts) return NaN;
  const [, man = 0, sen = 0, rest = 0] = parts;
  return Number(man) * 10_000 + Number(sen) * 1000 + Number(rest);
}
