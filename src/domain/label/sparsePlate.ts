import { codesIn, hasModelShape } from './codes';
import { findMaker } from './findMaker';
import type { MakerName } from './makerNames';
import { hasDigit, onlyOne } from './patterns';
import { withoutStandards } from './standards';
import { isSentence } from './tables';

const MAX_LINES = 4;
const DATES = [
  /\d+年(?:\d+月)?/g, // 1994年, 平成6年4月
  /\b\d{4}[./-]\d\d?\b/g, // 1994.04
];
const ERROR_CODE = /^[A-Z]-\d\d$/; // E-21

/** Some plates have no keyword or rating: only a maker, one code, and perhaps a name and a date. */
export function isSparsePlate(lines: readonly string[], names: readonly MakerName[]): boolean {
  if (lines.length > MAX_LINES || lines.some(isSentence)) return false;

  const code = onlyOne(lines.map(withoutStandards).flatMap(codesIn).filter(hasModelShape));
  if (code === null || ERROR_CODE.test(code)) return false;

  const rest = lines.join(' ').replace(code, '');
  const hasOtherNumbers = hasDigit(DATES.reduce((text, date) => text.replace(date, ''), rest));
  return !hasOtherNumbers && findMaker({ lines, isPlate: true }, names) !== null;
}
