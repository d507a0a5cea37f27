const UNDATED_MONTHS = 120;
const FEWEST_MONTHS = 12;
const STEP_YEN = 100;

export interface Payments {
  /** The least that covers everything due by every deadline. */
  monthlyYen: number;
  /** The lower amount that is enough after the end of `afterYear`, where there is one. */
  later: { afterYear: number; monthlyYen: number } | null;
}

interface Milestone {
  /** Counted from the start of this month. */
  months: number;
  /** What the dated items have cost by then. */
  datedYen: number;
}

type Deadline = Milestone & { year: number };

export function monthlyPayments(
  years: readonly { year: number; totalYen: number }[],
  undatedYen: number,
  savedYen: number,
  now: Date,
): Payments {
  let datedYen = 0;
  const deadlines = years.map(({ year, totalYen }): Deadline => {
    datedYen += totalYen;
    const monthsToItsEnd = (year + 1 - now.getFullYear()) * 12 - now.getMonth();
    return { year, months: Math.max(FEWEST_MONTHS, monthsToItsEnd), datedYen };
  });

  const first = tightestAfter({ months: 0, datedYen: savedYen }, deadlines, undatedYen);
  if (first === null || first.monthlyYen <= 0) return { monthlyYen: 0, later: null };

  const second = tightestAfter(first.deadline, deadlines, undatedYen);
  const falls = second !== null && second.monthlyYen < first.monthlyYen;
  return {
    monthlyYen: first.monthlyYen,
    later: falls ? { afterYear: first.deadline.year, monthlyYen: second.monthlyYen } : null,
  };
}

/** The deadline that needs the highest payment from `start` on; the later one on a tie. */
function tightestAfter(start: Milestone, deadlines: Deadline[], undatedYen: number) {
  const needs = deadlines
    .filter(({ months }) => months > start.months)
    .map((deadline) => ({ deadline, rate: rateBetween(start, deadline, undatedYen) }));
  if (needs.length === 0) return null;

  const { deadline, rate } = needs.reduce((most, need) => (need.rate >= most.rate ? need : most));
  return { deadline, monthlyYen: Math.ceil(rate / STEP_YEN) * STEP_YEN };
}

function rateBetween(start: Milestone, end: Milestone, undatedYen: number): number {
  const undatedMonths =
    Math.min(end.months, UNDATED_MONTHS) - Math.min(start.months, UNDATED_MONTHS);
  // One division of whole numbers, so that a tie is exact and nothing rounds up by accident.
  const scaledYen = (end.datedYen - start.datedYen) * UNDATED_MONTHS + undatedYen * undatedMonths;
  return scaledYen / ((end.months - start.months) * UNDATED_MONTHS);
}
