const TRANSLATION = /^ ?\([^\d()]{1,12}\)/; // 型番(Model), 製造年(西暦)
const MISREAD_ARROW = /^ ?[つっうー一]/; // 製造年 つ 2019
const IS = /^は/; // 製造年は2019年です
const PUNCTUATION = /^[ :;.,。、・/()<>〈〉《》=#→⇒~-]+/; // 型番:〈AB-123〉, or a table's rule read as ~

/** What follows each occurrence of the keyword on the line, less what only separates the two. */
export function textsAfter(keyword: RegExp, line: string): string[] {
  const [, ...texts] = line.split(keyword);
  return texts.map((text) =>
    text
      .replace(TRANSLATION, '')
      .replace(MISREAD_ARROW, '')
      .replace(IS, '')
      .replace(PUNCTUATION, ''),
  );
}

/** The line up to the keyword, or all of it. */
export function textBefore(keyword: RegExp, line: string): string {
  return line.split(keyword)[0] ?? '';
}

export const hasDigit = (text: string) => /\d/.test(text);

/** The one value that all candidates agree on, or null. */
export function onlyOne<Value>(candidates: readonly Value[]): Value | null {
  return new Set(candidates).size === 1 ? (candidates[0] ?? null) : null;
}
