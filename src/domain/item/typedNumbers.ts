// Each parser gives null for an empty field, and NaN, which the schema refuses, for anything unclear.

const YEARS = /^(\d+(?:[.,]\d{1,2})?)(?:年間?|years?)?$/i;
const YEN_SIGNS = /^[¥\\]|(?:円|yen|-)$/gi;
const TAX_INCLUDED = /\(税込み?\)|税込み?/;
const ROUGHLY = /^(?:約|およそ|about)|(?:[くぐ]らい|位|程度|ほど|前後)$/gi;
// 230,000 and 1,230,000, but not 0,500 or 2300,000.
const GROUPED_DIGITS = /(?<![\d,])[1-9]\d{0,2}(?:,\d{3})+(?![\d,])/g;
const DECIMAL_MAN = /^(\d+\.\d{1,4})万$/;
// What follows 万 has at least three digits: 23万5 could mean 235,000 or 230,005.
const MAN_SEN_AND_REST = /^(?=\d)(?:(\d+)万)?(?:(\d+)千)?(\d{3,4})?$/;
// 5千5000 and 2万15千 give one place twice.
const OVERLAPPING_PLACES = /千\d{4}|万\d{2,}千/;

const compact = (typed: string) => typed.normalize('NFKC').replace(/(?<!\d)\s|\s(?!\d)/g, '');

/** Reads 7, ７．５ and 7年. */
export function parseYears(typed: string): number | null {
  const text = compact(typed);
  if (text === '') return null;
  return Number(YEARS.exec(text)?.[1]?.replace(',', '.'));
}

/** Reads 230000, 230,000, ¥230,000, ２３万, 23.5万円, 約23万5千円 and 230,000円(税込). */
export function parseYen(typed: string): number | null {
  const text = compact(typed);
  if (text === '') return null;

  const amount = text
    .replace(TAX_INCLUDED, '')
    .replace(ROUGHLY, '')
    .replace(YEN_SIGNS, '')
    .replace(GROUPED_DIGITS, (digits) => digits.replaceAll(',', ''));
  if (/^\d+$/.test(amount)) return Number(amount);

  const decimalMan = DECIMAL_MAN.exec(amount);
  if (decimalMan) return Math.round(Number(decimalMan[1]) * 10_000);

  const parts = MAN_SEN_AND_REST.exec(amount);
  if (!parts || OVERLAPPING_PLACES.test(amount)) return NaN;
  const [, man = 0, sen = 0, rest = 0] = parts;
  return Number(man) * 10_000 + Number(sen) * 1000 + Number(rest);
}
