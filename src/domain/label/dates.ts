import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { yearOfEra } from '../eras';

export const EARLIEST_LABEL_YEAR = 1980;

const ERA_YEAR = /^(昭和|平成|令和|[SHR])[ .]?(\d\d?|元)(?![\dA-Za-z])/; // 平成25, 令和元, R2

const FULL_YEARS = [
  /^((?:19|20)\d\d)(?![\dA-Za-z台個本])/, // 2019, but not 1980W or 2000台
  /^((?:19|20)\d\d)(?:0[1-9]|1[0-2])(?:[0-3]\d)?(?![\dA-Za-z台個本])/, // 201904, 20190415
  /^(?:\d\d?[ ./-])?\d\d?[ .,/-]+((?:19|20)\d\d)(?!\d)/, // 04/2019, 15.04.2019
  /^(?:\d\d?[ ./-])?[A-Za-z]{3,9}[ .,/-]+((?:19|20)\d\d)(?![\dW])/, // April 2019, 15 Apr 2019
];

const SHORT_YEARS = [
  /^'(\d\d)(?!\d)/, // '19
  /^(\d\d) ?年(?!間|以上|を|が)/, // 19年, but not a span such as 10年以上
  /^(\d\d)[./-](?:0?[1-9]|1[0-2])(?!\d)/, // 19.04
];

const IN_NO_CLEAR_ORDER = anyOfIgnoringCase(
  /^(?:0\d|1[0-2])[/-]\d/, // 04/12
  /^\d\d[/-]\d\d?[/-]\d\d(?!\d)/, // 15/05/19
);

/** The year of the date that the text starts with. */
export function leadingYear(text: string): number | null {
  return eraYear(text) ?? firstNumber(FULL_YEARS, text) ?? shortYear(text);
}

function eraYear(text: string): number | null {
  const [, era, yearInEra] = ERA_YEAR.exec(text) ?? [];
  return era && yearInEra ? yearOfEra(era, yearInEra) : null;
}

function shortYear(text: string): number | null {
  const twoDigits = firstNumber(SHORT_YEARS, text);
  if (twoDigits === null || IN_NO_CLEAR_ORDER.test(text)) return null;
  const lastCentury = 1900 + twoDigits;
  return lastCentury >= EARLIEST_LABEL_YEAR ? lastCentury : lastCentury + 100;
}

function firstNumber(patterns: readonly RegExp[], text: string): number | null {
  const [digits] = patterns.flatMap((pattern) => pattern.exec(text)?.[1] ?? []);
  return digits === undefined ? null : Number(digits);
}
