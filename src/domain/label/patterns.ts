/** What follows each occurrence of the keyword on the line, less the punctuation between. */
export function textsAfter(keyword: RegExp, line: string): string[] {
  const [, ...texts] = line.split(keyword);
  return texts.map((text) => text.replace(/^[ :;.。・/)=-]+/, ''));
}

/** The one value that all candidates agree on, or null. */
export function onlyOne<Value>(candidates: readonly Value[]): Value | null {
  return new Set(candidates).size === 1 ? (candidates[0] ?? null) : null;
}
