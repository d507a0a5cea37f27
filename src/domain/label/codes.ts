import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { hasDigit } from './patterns';

// With the signs that recognition puts for letters, so that a misread code is seen whole.
const PARTS = /[\w$§€£¢¥]+(?:[-/.][\w$§€£¢¥]+)*/; // NR-F507T, LL550/HG
const COLOUR = /\([A-Z]{1,3}\)(?:-[A-Z\d]+)?/; // (B), (W)-1
const CODE = new RegExp(`${PARTS.source}(?:${COLOUR.source})?`, 'g');

const NOT_A_MODEL = anyOfIgnoringCase(
  /^(?:AC|DC)?(?:[\d./-]+(?:V|VA|VAC|VDC|m?Ah?|k?Wh?|[kMG]?Hz))+$/, // ratings: AC100V, 50/60Hz
  /^[\d./-]+(?:k?g|m?L|[mc]?m|[kM]?Pa|kcal|MJ|dB|rpm|[GT]B)(?:\/\w+)?$/, // measures: 0.3L/h
  /^(?:R|HFC|HCFC|CFC)-?(?:12|22|32|134a|290|4\d\d[A-C]|502|600a?|744|1234yf)$/, // refrigerants: R32
  /^\d+(?:lm|00K)$/, // a lamp's brightness and colour: 800lm, 2700K
  /^(?:[\dA-F]{2}-){5}[\dA-F]{2}$/, // network addresses: 02-00-5E-33-86-02
  /^IP[X\d]\d$/, // water protection: IPX4
  /^(?:(?:19|20)\d\d|\d\d|[SHR]\d\d?)[./-]\d\d?(?:[./-]\d+)?$/, // dates: 2019.04, H25.4
  /^0\d{1,3}-\d{2,4}-\d{3,4}$/, // telephone numbers: 0120-000-000
);

const SERIAL = anyOfIgnoringCase(
  /^\d+$/, // 4304
  /\d{6}/, // JT-407633
  /^\w{0,2}-?\d{5}$/, // D10492
  /^\d\d[A-Z]\d{5}$/, // 97D23211
);

const STRAY_CODE = anyOfIgnoringCase(
  /^\d+[A-Z]$/, // a lot: 826Z
  /^[AD]C[\dOSLIB.]+V/, // a misread voltage: DC1SV
  /^[AD]C-?(?:IN|OUT)/, // a power socket: DC-IN12V
  /50[/-]60/, // a misread frequency: 50/60H2
  /^(?:LR(?:03|14|20|4[14])|CR(?:1[26]|2[04])\d\d)(?:X\d)?$/, // a dry or coin cell: LR20, CR2032
  /\./, // a version or a measure: 2.4FH1
);

const MISREADINGS = [
  /[A-Z][a-z]/, // a small letter after a capital: LC-32Ss
  /[a-z][A-Z]|^[a-z]+[\d-]+[A-Z]/, // or before one: sP-D131, sv07MH
  /[A-Z].*\d[a-z](?![a-z])/, // or alone after a digit: BS-1e1H
  /[A-Z]-[a-z]/, // or opening a part: AW-s60
  /\dO|O\d\d?(?!\d)/, // O for zero: SK-LGO8
  /\dI\d/, // I for one: NR-5I0
  /^[A-Z]+0[A-Z]*-/, // zero for a letter: A0W-S60B
  /[$§€£¢¥]/, // a sign for a letter or a digit: AB-1$3
];

const HYPHENS_SET_APART = [
  /(?<=[A-Z\d])- (?=\w)/g, // RC- 10ZPK
  /(?<=[A-Z\d]) -(?=\w)/g, // RC -10ZPK
  /(?<=\b[A-Z]{1,4}) - (?=\w)/g, // RC - 10ZPK
  /(?<=(?<![\w./-])(?:\d[A-Z]|\d{3})) - (?=\w)/g, // 4T - C50, 135 - N450, but not AB-123 - 100V
];
// DBR-W 1009, but not a socket and its rating: USB-C 100W
const SPACE_BEFORE_THE_DIGITS = /(?<=\b[A-Z]{1,3}-[A-Z]{1,3}) (?=\d{3})(?!\d+ ?(?:[VW]|mA)\b)/g;

export function codesIn(text: string): string[] {
  return text.match(CODE) ?? [];
}

/** The line less the codes that the rule picks, given the text on either side of each. */
export function withoutCodes(
  line: string,
  isUnwanted: (before: string, code: string, after: string) => boolean,
): string {
  return line.replace(CODE, (code, start: number) =>
    isUnwanted(line.slice(0, start), code, line.slice(start + code.length)) ? '' : code,
  );
}

/** Enough to believe after a model keyword. */
export function couldBeModel(code: string): boolean {
  return code.length >= 3 && code.length <= 30 && hasDigit(code) && !NOT_A_MODEL.test(code);
}

export function leadingCode(text: string): string | null {
  const [code] = codesIn(text);
  return code !== undefined && text.startsWith(code) && couldBeModel(code) ? code : null;
}

export function looksLikeSerial(code: string): boolean {
  return SERIAL.test(code);
}

/** Enough to believe with no keyword at all. */
export function hasModelShape(code: string): boolean {
  const isInCapitals = /[A-Z]/.test(code) && !/[a-z]/.test(code);
  const isSomethingElse = looksLikeSerial(code) || STRAY_CODE.test(code);
  return couldBeModel(code) && code.length >= 4 && isInCapitals && !isSomethingElse;
}

/** A model number with one wrong character is worse than none. */
export function looksMisread(code: string, lines: readonly string[]): boolean {
  const endsInStrayBracket = lines.some((line) => line.includes(`${code})`) && !line.includes('('));
  return endsInStrayBracket || MISREADINGS.some((sign) => sign.test(code));
}

export function closeUpCodes(line: string): string {
  const hyphenated = HYPHENS_SET_APART.reduce((text, hyphen) => text.replace(hyphen, '-'), line);
  return hyphenated.replace(SPACE_BEFORE_THE_DIGITS, '');
}
