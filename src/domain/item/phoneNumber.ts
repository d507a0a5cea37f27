const UNSPACED = /\+?\d[\d().-]+\d/g; // 03-1234-5678, 03(1234)5678
const SPACED = /\+?\d[\d ().-]+\d/g; // (03) 1234 5678, +81 3-1234-5678
const WHOLE_NUMBER = /^(?:0\d{9,10}|\+\d{10,12})$/;

/** What to dial for a text such as "山田電器 03-1234-5678". Null unless it holds exactly one number. */
export function dialledNumber(text: string): string | null {
  const numbersBy = (pattern: RegExp) =>
    (text.match(pattern) ?? [])
      .map((found) => found.replace(/[^\d+]/g, ''))
      .filter((digits) => WHOLE_NUMBER.test(digits));

  // Spaces count only if need be, or opening hours after the number would be dialled with it.
  const unspaced = numbersBy(UNSPACED);
  const [number = null, another] = unspaced.length > 0 ? unspaced : numbersBy(SPACED);
  return another ? null : number;
}
