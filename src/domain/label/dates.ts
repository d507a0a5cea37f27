// The year before each era's first.
const ERA_OFFSETS: Record<string, number> = {
  昭和: 1925,
  S: 1925,
  平成: 1988,
  H: 1988,
  令和: 2018,
  R: 2018,
};

const ERA_YEAR = /^(昭和|平成|令和|[SHR])[ .]?(\d\d?|元)(?![\dA-Za-z])/;
const FULL_YEAR = /^((?:19|20)\d\d)(?:(?:0[1-9]|1[0-2])(?:[0-3]\d)?)?(?![\dA-Za-z台個本])/;
const MONTH_THEN_YEAR = /^(?:\d\d?[ ./-])?(?:\d\d?|[A-Za-z]{3,9})[ .,/-]+((?:19|20)\d\d)(?!\d)/;
const SHORT_YEAR = /^(?:'(\d\d)(?!\d)|(\d\d)(?= ?年|[./-](?:0?[1-9]|1[0-2])(?!\d)))/;

// 04/12 and 12/05/19 can be read in more than one order.
const AMBIGUOUS = /^(?:0\d|1[0-2])[/-]\d|^\d\d[/-]\d\d?[/-]\d\d(?!\d)/;

export const EARLIEST_LABEL_YEAR = 1980;

/** The year of the date that the text starts with: 2019年, 201904, 04/2019, '19, 19.04, 平成25年, R2. */
export function leadingYear(text: string): number | null {
  const [, era, eraYear] = ERA_YEAR.exec(text) ?? [];
  if (era) return (ERA_OFFSETS[era] ?? 0) + (eraYear === '元' ? 1 : Number(eraYear));

  const full = FULL_YEAR.exec(text) ?? MONTH_THEN_YEAR.exec(text);
  if (full) return Number(full[1]);

  const short = SHORT_YEAR.exec(text);
  if (!short || AMBIGUOUS.test(text)) return null;
  const lastCentury = 1900 + Number(short[1] ?? short[2]);
  return lastCentury >= EARLIEST_LABEL_YEAR ? lastCentury : lastCentury + 100;
}
