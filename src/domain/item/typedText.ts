const FULL_WIDTH_DIGITS_AND_LETTERS = /[０-９Ａ-Ｚａ-ｚ]+/g;
// Control characters but the line break, half of a character cut by a paste, the no-break space.
const UNPRINTABLE = /(?!\n)[\p{Cc}\p{Cs}\u00A0]/gu;
// After kana, ー is a letter (ルーター). Anywhere else in a model number it was meant as a hyphen.
export const DASHES = /[-‐‑‒–—―−ー](?<![ぁ-ヺ]ー)/g;

export function cleanText(typed: string): string {
  return typed
    .replace(/\r\n?/g, '\n')
    .replace(UNPRINTABLE, ' ')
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
