import { weighQuote } from './repair';

test.each([
  [28_000, 230_000, 13, 19],
  [1, 230_000, 13, 1],
  [50_000, 101_000, 10.1, 60],
  [100_000, 108_000, 10.8, 120],
])(
  '¥%i against ¥%i over %d years pays for itself in %i months',
  (quoteYen, amountYen, years, months) => {
    expect(weighQuote(quoteYen, amountYen, years)).toMatchObject({ months });
  },
);
