import { daysAfter } from '../days';
import {
  EARLIEST_YEAR,
  MAX_BUDGET_YEN,
  MAX_CUSTOM_YEARS,
  MIN_CUSTOM_YEARS,
  MAX_YEARS_AHEAD,
} from '../item/limits';
import { parseYears, parseYen } from '../item/typedNumbers';
import type { Column } from './columns';
import { findFigures } from './findFigures';
import type { ListRow } from './listRow';
import { readFacts } from './readFacts';
import { remarksIn } from './readLine';
import { MAX_READ_LENGTH } from './recogniseName';
import { blankOut, normalise } from './spans';

interface CellValue {
  values: Partial<ListRow>;
  /** False where the cell says more than the values do, and so also goes to the note. */
  isWhole: boolean;
}

const UNREAD: CellValue = { values: {}, isWhole: false };
const YES = /^(?:yes|true|はい)$/i;
// A date cell that has lost its format shows the days since this one: 41800.
const SPREADSHEET_EPOCH = '1899-12-30';
const DAY_NUMBER = /^[2-5]\d{4}$/;
const UNIT_IN_HEADING = /[万千](?=円|[)）])/;
const PLAIN_NUMBER = /^[\d.]+$/;

const whole = (values: Partial<ListRow>): CellValue => ({ values, isWhole: true });

/** What a cell of years, yen or yes says, given its column. */
export function cellValue(typed: string, column: Column, currentYear: number): CellValue {
  const cell = normalise(typed.slice(0, MAX_READ_LENGTH));
  const { field } = column;
  switch (field) {
    case 'purchaseYear':
    case 'mfgYear':
      return pastYears(asDate(cell), field, currentYear);
    case 'plannedYear':
    case 'replacedYear': {
      const lastYear = currentYear + (field === 'plannedYear' ? MAX_YEARS_AHEAD : 0);
      const date = onlyDate(cell, lastYear, currentYear);
      return date ? { values: { [field]: date.value }, isWhole: date.isWhole } : UNREAD;
    }
    case 'warrantyEnd': {
      const date = onlyDate(cell, currentYear + MAX_YEARS_AHEAD, currentYear);
      return date?.day ? { values: { warrantyEnd: date.day }, isWhole: date.isWhole } : UNREAD;
    }
    case 'pricePaidYen':
    case 'budgetYen':
      return price(cell, column, currentYear);
    case 'purchaseApprox':
    case 'checksOff':
      return YES.test(cell) ? whole({ [field]: true }) : UNREAD;
    default:
      return UNREAD;
  }
}

/** The year that an age counts back to: 12, 12.5, 12年 or 12年目. */
export function yearOfAge(typed: string, currentYear: number): number | null {
  const cell = normalise(typed.slice(0, MAX_READ_LENGTH));
  const year = currentYear - Math.floor(parseYears(cell) ?? NaN);
  return year >= EARLIEST_YEAR
    ? year
    : readFacts(cell, 'purchase', currentYear).values.purchaseYear;
}

export function customYears(cell: string): number | null {
  const years = parseYears(cell) ?? NaN;
  const isInRange = years >= MIN_CUSTOM_YEARS && years <= MAX_CUSTOM_YEARS;
  return isInRange && Number.isInteger(years * 2) ? years : null;
}

const asDate = (cell: string) =>
  DAY_NUMBER.test(cell) ? daysAfter(SPREADSHEET_EPOCH, Number(cell)) : cell;

function pastYears(cell: string, field: 'purchaseYear' | 'mfgYear', currentYear: number) {
  const topic = field === 'mfgYear' ? 'manufacture' : 'purchase';
  const { values, used } = readFacts(cell, topic, currentYear);
  // Under a date's heading, 26年 is a year of some era or century, not an age.
  const [fact] = used.filter(({ type, purpose }) => type === 'date' || purpose !== 'unsaid');
  const { purchaseYear, purchaseApprox, mfgYear } = values;
  if (!fact || (purchaseYear ?? mfgYear) === null) return UNREAD;
  return {
    values:
      purchaseYear === null
        ? { mfgYear }
        : { purchaseYear, ...(purchaseApprox && { purchaseApprox }) },
    isWhole: remarksIn(blankOut(cell, [fact])) === '',
  };
}

function onlyDate(cell: string, lastYear: number, currentYear: number) {
  const text = asDate(cell);
  const [date, another] = findFigures(text, currentYear).filter(({ type }) => type === 'date');
  if (!date || another || !(date.value >= EARLIEST_YEAR && date.value <= lastYear)) return null;
  return { value: date.value, day: date.day, isWhole: date.end - date.start === text.length };
}

function price(cell: string, { heading, field }: Column, currentYear: number): CellValue {
  const amount = cell.replace(/\.00?$/, '');
  const unit = PLAIN_NUMBER.test(amount) ? (UNIT_IN_HEADING.exec(heading)?.[0] ?? '') : '';
  const yen = parseYen(amount + unit) ?? NaN;
  if (yen <= MAX_BUDGET_YEN) return whole({ [field]: yen });

  const { pricePaidYen } = readFacts(cell, 'purchase', currentYear).values;
  return { values: { [field]: pricePaidYen }, isWhole: false };
}
