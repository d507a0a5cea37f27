import { EARLIEST_YEAR, MAX_BUDGET_YEN, MAX_YEARS_AHEAD } from '../item/limits';
import { explainFigures, type Fact } from './cues';
import type { Purpose } from './cueWords';
import { findFigures } from './findFigures';
import type { ListRow } from './listRow';

/** What a heading says of the figures below it. `averages` are about no one's own things. */
export type Topic = 'purchase' | 'purchase-then-plan' | 'manufacture' | 'plan' | 'averages';

export interface Facts {
  values: Pick<
    ListRow,
    | 'purchaseYear'
    | 'purchaseApprox'
    | 'mfgYear'
    | 'plannedYear'
    | 'warrantyEnd'
    | 'pricePaidYen'
    | 'budgetYen'
  >;
  all: Fact[];
  /** Those that gave a value. The others belong in the note. */
  used: Fact[];
}

const ARROW = /[→⇒➡]|[-=]>/;
// エアコン3台 and ×2, whose price may be for one or for all. 2台目 is the second one.
export const SEVERAL_UNITS = /(?<!\d)[2-9][台脚個](?!目)|(?<!\d ?)×\s?[2-9](?!\d)/;

/** The years and prices of one item. Where two figures could fill a field, neither does. */
export function readFacts(text: string, heading: Topic, currentYear: number): Facts {
  const topic = heading === 'purchase-then-plan' ? 'purchase' : heading;
  const all = explainFigures(text, findFigures(text, currentYear)).map((fact): Fact =>
    isPurchaseToCome(fact, currentYear) ? { ...fact, purpose: 'plan' } : fact,
  );
  const having = (type: Fact['type'], purpose: Purpose) =>
    all.filter((fact) => fact.type === type && fact.purpose === purpose);
  const upTo = (lastYear: number, fact?: Fact) =>
    fact && fact.value >= EARLIEST_YEAR && fact.value <= lastYear ? fact : undefined;

  const unsaid = having('date', 'unsaid');
  // Under 購入日 and 買い替え予定, the later of two dates is the plan, even if it is overdue.
  const isPair = heading === 'purchase-then-plan' && unsaid.length === 2;
  const lastPastYear = isPair ? Math.min(...unsaid.map(({ value }) => value)) : currentYear;
  const future = unsaid.filter(({ value }) => value > lastPastYear);
  const past = unsaid.filter((fact) => !future.includes(fact));
  // No average is a date.
  const purposeOfPast = topic === 'averages' ? 'purchase' : topic;
  const datesOf = (purpose: Purpose) =>
    firstFilled(having('date', purpose), purposeOfPast === purpose ? past : []);

  const made = upTo(currentYear, theOnly(datesOf('manufacture')));
  const lastYearAhead = currentYear + MAX_YEARS_AHEAD;
  const planned = upTo(lastYearAhead, theOnly(firstFilled(having('date', 'plan'), future)));
  const warranty = upTo(
    lastYearAhead,
    theOnly(having('date', 'warranty').filter(({ day }) => day)),
  );

  const purchases = [...having('date', 'purchase'), ...(purposeOfPast === 'purchase' ? past : [])];
  const bought = upTo(currentYear, lastOfHistory(purchases, text) ?? theOnly(datesOf('purchase')));
  const hasDates = all.some((fact) => fact.type === 'date');
  const bareAges = topic === 'purchase' && !hasDates ? having('duration', 'unsaid') : [];
  const ages = firstFilled(having('duration', 'purchase'), bareAges).filter(
    ({ value }) => !(currentYear - value < EARLIEST_YEAR),
  );
  const age = purchases.length === 0 ? theOnly(ages) : undefined;

  const { paid, budget } = choosePrices(text, all, topic, bought ?? age, planned);
  return {
    values: {
      purchaseYear: age ? currentYear - age.value : (bought?.value ?? null),
      purchaseApprox: age !== undefined || bought?.isRough === true,
      mfgYear: made?.value ?? null,
      plannedYear: planned?.value ?? null,
      warrantyEnd: warranty?.day ?? null,
      pricePaidYen: paid?.value ?? null,
      budgetYen: budget?.value ?? null,
    },
    all,
    used: [bought, age, made, planned, warranty, paid, budget].filter((fact) => fact !== undefined),
  };
}

/** 2031年 買い替え */
const isPurchaseToCome = ({ type, purpose, value }: Fact, currentYear: number) =>
  type === 'date' && purpose === 'purchase' && value > currentYear;

function choosePrices(text: string, all: Fact[], topic: Topic, bought?: Fact, planned?: Fact) {
  const prices = all.filter((fact) => fact.type === 'price');
  // Beside a list price or a fee, a bare price may be the rest or the sum.
  const isMixed = prices.some((price) => price.purpose === 'other');

  function impliedPurpose(price: Fact): Purpose {
    // 2021年修理 15,000円
    const dateBefore = all
      .filter(({ type, start }) => type === 'date' && start < price.start)
      .at(-1);
    if (isMixed || dateBefore?.purpose === 'other' || SEVERAL_UNITS.test(text)) return 'other';
    if (bought && planned && price.start > planned.start && planned.start > bought.start) {
      return prices.some(({ start }) => start < planned.start) ? 'plan' : 'other';
    }
    if (bought) return 'purchase';
    if (planned || topic === 'plan') return 'plan';
    return topic === 'averages' ? 'other' : 'purchase';
  }

  function priceFor(purpose: Purpose) {
    const said = prices.filter((price) => price.purpose === purpose);
    const implied = prices.filter(
      (price) => price.purpose === 'unsaid' && impliedPurpose(price) === purpose,
    );
    const price = theOnly(firstFilled(said, implied));
    return price && price.value > 0 && price.value <= MAX_BUDGET_YEN ? price : undefined;
  }

  return { paid: priceFor('purchase'), budget: priceFor('plan') };
}

/** Of 2009/04 → 2019/08, the later one is the one that is owned. */
function lastOfHistory(dates: Fact[], text: string): Fact | undefined {
  const [last, previous] = [...dates].sort((a, b) => b.start - a.start);
  if (!last || !previous || last.value < previous.value) return undefined;
  return ARROW.test(text.slice(previous.end, last.start)) ? last : undefined;
}

/** The first, if all agree. An unclear value, being NaN, does not even agree with itself. */
function theOnly(facts: Fact[]): Fact | undefined {
  return facts.every(({ value }) => value === facts[0]?.value) ? facts[0] : undefined;
}

const firstFilled = (preferred: Fact[], others: Fact[]) =>
  preferred.length > 0 ? preferred : others;
