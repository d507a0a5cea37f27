const grouping = new Intl.NumberFormat('en-US');

/** 230,000: the same in both languages. */
export const grouped = (value: number) => grouping.format(value);

export const yen = (amount: number) => `¥${grouped(amount)}`;

/** The amount in a larger unit, to one decimal place. */
export const inUnitsOf = (unit: number, amount: number) => Math.round((amount / unit) * 10) / 10;
