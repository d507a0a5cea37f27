const grouping = new Intl.NumberFormat('en-US');

/** 230,000: the same in both languages. */
export const grouped = (value: number) => grouping.format(value);

export const yen = (amount: number) => `¥${grouped(amount)}`;

/** For English: 1 year, 2 years. */
export const counted = (count: number, noun: string) =>
  `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;

/** For Japanese: 2件. */
export const ken = (count: number) => `${grouped(count)}件`;
