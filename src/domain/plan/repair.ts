/** What a repair quote amounts to. It is arithmetic, and no verdict. */
export type QuoteWorth = { months: number; years: number; yearlyYen: number } | { percent: number };

/** Null where there is no amount to hold the quote against. */
export function weighQuote(
  quoteYen: number,
  amountYen: number,
  useYears: number | null,
): QuoteWorth | null {
  if (amountYen === 0) return null;
  if (useYears === null) return { percent: Math.round((quoteYen * 100) / amountYen) };

  // In tenths of a year, so that an exact result is not rounded up by a floating-point tail.
  const tenths = Math.round(useYears * 10);
  return {
    months: Math.ceil((quoteYen * tenths * 12) / (amountYen * 10)),
    years: useYears,
    yearlyYen: Number((amountYen / useYears).toPrecision(3)),
  };
}
