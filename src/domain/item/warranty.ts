import { dayOf, noonOf, type Day } from '../days';

export const WARRANTY_LENGTHS = [1, 3, 5, 10];

/** The day before the anniversary. From 29 February that is always 28 February. */
export function warrantyEndAfter(purchaseDay: Day, years: number): Day {
  const end = noonOf(purchaseDay);
  end.setFullYear(end.getFullYear() + years, end.getMonth(), end.getDate() - 1);
  return dayOf(end);
}

export const isUnderWarranty = (warrantyEnd: Day, today: Day) => today <= warrantyEnd;
