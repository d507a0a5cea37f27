import { anyOfIgnoringCase } from '../anyOfIgnoringCase';

const CODE = /[\w$§€£¢]+(?:[-/.][\w$§€£¢]+)*(?:\([A-Z]{1,3}\)(?:-[A-Z\d]+)?)?/g;

const NOT_A_MODEL = anyOfIgnoringCase(
  /^(?:AC|DC)?(?:[\d./-]+(?:V|VA|VAC|VDC|m?Ah?|k?Wh?|[kMG]?Hz))+$/, // electrical ratings
  /^[\d./-]+(?:k?g|m?L|[mc]?m|[kM]?Pa|kcal|MJ|dB|rpm|[GT]B)(?:\/\w+)?$/, // other measures
  /^(?:R|HFC|HCFC|CFC)-?(?:12|22|32|134a|290|4\d\d[A-C]|502|600a?|744|1234yf)$/, // refrigerants
  /^\d+(?:lm|00K)$/, // a lamp's brightness and colour
  /^(?:[\dA-F]{2}-){5}[\dA-F]{2}$/, // network addresses
  /^IP[X\d]\d$/, // water protection
  /^(?:(?:19|20)\d\d|\d\d|[SHR]\d\d?)[./-]\d\d?(?:[./-]\d+)?$/, // dates
  /^0\d{1,3}-\d{2,4}-\d{3,4}$/, // telephone numbers
);

const MISREADINGS = [
  /[A-Z][a-z]|[A-Z].*\d[a-z](?![a-z])|[A-Z]-[a-z]/, // a small letter amid capitals: LC-32Ss, BS-1e1H
  /\dO|\dI\d|O\d\d?(?!\d)/, // O or I for a digit: SK-LGO8
  /^[A-Z]+0[A-Z]*-/, // zero for a letter: A0W-S60B
  /[$§€£¢]/, // a sign for a letter or a digit
];

export function codesIn(text: string): string[] {
  return text.match(CODE) ?? [];
}

/** Enough to believe after a model keyword. */
export function couldBeModel(code: string): boolean {
  return code.length >= 3 && code.length <= 30 && /\d/.test(code) && !NOT_A_MODEL.test(code);
}

export function leadingCode(text: string): string | null {
  const [code] = codesIn(text);
  return code !== undefined && text.startsWith(code) && couldBeModel(code) ? code : null;
}

export function looksLikeSerial(code: string): boolean {
  return /^\d+$|\d{6}|^\w{0,2}-?\d{5}$/.test(code);
}

/** Enough to believe with no keyword at all. */
export function hasModelShape(code: string): boolean {
  const isInCapitals = /[A-Z]/.test(code) && !/[a-z]/.test(code);
  return couldBeModel(code) && code.length >= 4 && isInCapitals && !looksLikeSerial(code);
}

/** A model number with one wrong character is worse than none. */
export function looksMisread(code: string, lines: readonly string[]): boolean {
  const endsInStrayBracket = lines.some((line) => line.includes(`${code})`) && !line.includes('('));
  return endsInStrayBracket || MISREADINGS.some((sign) => sign.test(code));
}

/** Recognition often sets a hyphen apart, as in "RC- 10ZPK" or "RC - 10ZPK". */
export function closeUpHyphens(line: string): string {
  return line.replace(/(?<=[A-Z\d])(?:- | -)(?=\w)|(?<=\b[A-Z]{1,4}) - (?=\w)/g, '-');
}
