// The year before each era's first.
const ERA_OFFSETS: Record<string, number> = {
  昭和: 1925,
  S: 1925,
  平成: 1988,
  H: 1988,
  令和: 2018,
  R: 2018,
};

/** 平成 and 25 give 2013, and R and 元 give 2019. NaN for an era that is not one of the three. */
export function yearOfEra(era: string, yearInEra: string): number {
  return (ERA_OFFSETS[era] ?? NaN) + (yearInEra === '元' ? 1 : Number(yearInEra));
}
