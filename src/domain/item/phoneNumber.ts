// 03-1234-5678, (03) 1234 5678, +81 3-1234-5678
const PHONE_NUMBER = /\+?\d[\d\s().-]{6,}\d/g;

/** What to dial for a text such as "山田電器 03-1234-5678". Null unless it holds exactly one number. */
export function dialledNumber(text: string): string | null {
  const [number, another] = text.match(PHONE_NUMBER) ?? [];
  return number && !another ? number.replace(/[^\d+]/g, '') : null;
}
