const FULL_WIDTH_DIGITS_AND_LETTERS = /[０-９Ａ-Ｚａ-ｚ]+/g;
const OTHER_LINE_BREAKS = /\r\n?/g;

const CONTROL_CHARACTER = /(?!\n)\p{Cc}/gu; // a tab, but not the line break
const HALF_A_CHARACTER = /\p{Cs}/gu; // what a paste leaves when it cuts 𠮷 in two
const NO_BREAK_SPACE = /\u00A0/g;

const DASH = /[-‐‑‒–—―−]/; // NR–F507T
const LONG_VOWEL_AS_DASH = /(?<![ぁ-ヺ])ー/; // NRーF507T, but not ルーター
export const DASHES = new RegExp(`${DASH.source}|${LONG_VOWEL_AS_DASH.source}`, 'g');

export function cleanText(typed: string): string {
  return typed
    .replace(OTHER_LINE_BREAKS, '\n')
    .replace(CONTROL_CHARACTER, ' ')
    .replace(HALF_A_CHARACTER, ' ')
    .replace(NO_BREAK_SPACE, ' ')
    .replace(FULL_WIDTH_DIGITS_AND_LETTERS, (run) => run.normalize('NFKC'))
    .trim();
}

export function cleanLine(typed: string): string {
  return cleanText(typed).replace(/\n+/g, ' ');
}

export function cleanModel(typed: string): string {
  return foldDashes(cleanLine(typed.normalize('NFKC')));
}

export function foldDashes(text: string): string {
  return text.replace(DASHES, '-');
}

export function cutTo(text: string, codePoints: number): string {
  if (text.length <= codePoints) return text;
  const longEnough = text.slice(0, 2 * codePoints);
  return Array.from(longEnough).slice(0, codePoints).join('').trimEnd();
}
