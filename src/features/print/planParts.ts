import { amountOf, isPricePaid } from '../../domain/plan/amount';
import { planBudget } from '../../domain/plan/budget';
import type { Bar } from '../../domain/timing/bar';
import type { BarName, Timed } from '../../domain/timing/timing';
import { dotted } from '../../text/facts';
import { yen } from '../../text/numbers';
import { type Markup, markup, table, type Content, type TableColumn } from './html';
import type { Paper } from './printout';

export function itemsPart({ timed, withPrices, text, wording }: Paper): Markup {
  const columns: TableColumn[] = [
    { heading: text.print.item },
    { heading: text.print.year, look: 'narrow' },
    { heading: text.bar.shortTitle.use, look: 'bar' },
    { heading: text.bar.shortTitle.parts, look: 'bar' },
    ...(withPrices ? [{ heading: text.print.amount, look: 'amount' } as const] : []),
  ];

  function barCell(bar: Bar | null, name: BarName): Content {
    if (bar === null) return '–';
    const status = bar.status !== 'ok' && markup`<b>${text.status[bar.status]}</b>`;
    const isOwn = bar.figure.source === null && markup`<small>${wording.sourceLabel(null)}</small>`;
    return lines([wording.end(bar, name), status, isOwn]);
  }

  const rows = timed.map(({ item, use, parts, next }): Content[] => {
    const amountYen = amountOf(item);
    return [
      lines([
        markup`<b>${wording.title(item)}</b>`,
        markup`<small>${dotted(wording.facts(item, item.model, item.place))}</small>`,
      ]),
      lines(wording.bothYears(item)),
      lines([
        barCell(use, 'use'),
        next?.reason === 'planned' && markup`<b>${text.plan.brief.planned(next.year)}</b>`,
      ]),
      barCell(parts, 'parts'),
      lines([
        amountYen === null ? '–' : yen(amountYen),
        isPricePaid(item) && markup`<small>${text.print.pricePaid}</small>`,
      ]),
    ];
  });
  const total = [
    markup`<b>${text.plan.total}</b>`,
    '',
    '',
    '',
    markup`<b>${wording.total(timed)}</b>`,
  ];

  return markup`<section>
    <h2>${text.print.parts.items}</h2>
    ${table(columns, withPrices ? [...rows, total] : rows)}
  </section>`;
}

export function budgetPart({ timed, savedYen, withPrices, now, text, wording }: Paper): Markup {
  const { plan, common } = text;
  const { years, undated, withoutAmount, monthlyYen, later } = planBudget(timed, savedYen, now);
  const columns: TableColumn[] = [
    { heading: text.print.year, look: 'narrow' },
    { heading: text.print.parts.items },
    ...(withPrices ? [{ heading: plan.total, look: 'amount' } as const] : []),
  ];
  const names = (entries: Timed[]) =>
    common.sentence(entries.map(({ item }) => wording.fullTitle(item))) || '–';
  const rows = years.map(({ year, items }): Content[] => [
    common.year(year),
    names(items),
    items.length > 0 && wording.total(items),
  ]);
  if (undated.length > 0) rows.push([plan.noDate, names(undated), wording.total(undated)]);

  const everything = [...years.flatMap(({ items }) => items), ...undated];
  const total = [markup`<b>${plan.total}</b>`, '', markup`<b>${wording.total(everything)}</b>`];
  const saving = markup`
    <p><b>${common.labelled(plan.monthly, yen(monthlyYen))}</b> ${later && dotted([plan.until(later.afterYear, now.getFullYear()), plan.thereafter(yen(later.monthlyYen))])}</p>
    <p>${dotted([common.labelled(plan.saved, yen(savedYen)), withoutAmount.length > 0 && plan.coversSome(withoutAmount.length)])}</p>`;

  return markup`<section class="together">
    <h2>${text.print.parts.budget}</h2>
    ${withPrices && saving}
    ${table(columns, withPrices ? [...rows, total] : rows)}
    ${withPrices && markup`<small>${plan.method}</small>`}
  </section>`;
}

const lines = (contents: Content[]) =>
  contents.filter(Boolean).map((line) => markup`<div>${line}</div>`);
