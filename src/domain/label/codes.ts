import { anyOf } from './patterns';

const CODE = /[A-Za-z\d]+(?:[-/.][A-Za-z\d]+)*(?:\([A-Z]{1,3}\)(?:-[A-Z\d]+)?)?/g;

const NOT_A_MODEL = anyOf(
  /^(?:AC|DC)?(?:[\d./-]+(?:V|VA|VAC|VDC|m?Ah?|k?Wh?|[kMG]?Hz))+$/, // electrical ratings
  /^[\d./-]+(?:k?g|m?L|[mc]?m|[kM]?Pa|kcal|MJ|dB|rpm|[GT]B)(?:\/\w+)?$/, // other measures
  /^(?:R|HFC|HCFC|CFC)-?(?:12|22|32|134a|290|4\d\d[A-C]|502|600a?|744|1234yf)$/, // refrigerants
  /^IP[X\d]\d$/, // water protection
  /^(?:(?:19|20)\d\d|\d\d|[SHR]\d\d?)[./-]\d\d?(?:[./-]\d+)?$/, // dates
  /^0\d{1,3}-\d{2,4}-\d{3,4}$/, // telephone numbers
);

export function codesIn(text: string): string[] {
  return text.match(CODE) ?? [];
}

/** Enough to believe after a model keyword. */
export function couldBeModel(code: string): boolean {
  return code.length >= 3 && code.length <= 30 && /\d/.test(code) && !NOT_A_MODEL.test(code);
}

/** Enough to believe with no keyword beside it: capitals and digits, and unlike a serial number. */
export function hasModelShape(code: string): boolean {
  const isSerialShaped = /\d{6}|\d{5}$/.test(code);
  return (
    couldBeModel(code) &&
    code.length >= 4 &&
    /[A-Z]/.test(code) &&
    !/[a-z]/.test(code) &&
    !isSerialShaped
  );
}

/** Recognition often sets a hyphen apart, as in "RC- 10ZPK". */
export function closeUpHyphens(line: string): string {
  return line.replace(/(?<=[A-Z\d]) ?- ?(?=[A-Z\d])/g, '-');
}
