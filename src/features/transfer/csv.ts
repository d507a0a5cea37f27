import { unparse } from 'papaparse';
import type { Catalog } from '../../catalog/createCatalog';
import { anyOfIgnoringCase } from '../../domain/anyOfIgnoringCase';
import type { Item } from '../../domain/item/item';
import { isReplaced } from '../../domain/plan/history';
import { BAR_NAMES, timeItem, type BarName, type Timed } from '../../domain/timing/timing';
import type { Dictionary } from '../../text/en';
import { createWording, dotted } from '../item/wording';

type Column = [heading: string, cellOf: (timed: Timed) => string | number | null | undefined];

// Without it, Japanese Excel reads the file as Shift JIS.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would not leave as it is.
const NEEDS_APOSTROPHE = anyOfIgnoringCase(
  /^[=+\-@＝＋－＠\t\r]/, // a formula
  /^[(¥$.]?\d[\d.,:/% 年月日E+)-]*$/, // a number or a date: 0012, 3-1, 1E5
  /^(?:\d+-)?(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[ -]?\d*$/, // MAR-10
  /^(?:TRUE|FALSE)$/,
);

export function itemsToCsv(
  items: readonly Item[],
  catalog: Catalog,
  currentYear: number,
  text: Dictionary,
): string {
  const columns = columnsFor(catalog, text);
  const fields = columns.map(([heading]) => heading);
  const cellReaders = columns.map(([, cellOf]) => cellOf);
  const data = items.map((item) => {
    const timed = timeItem(item, catalog, currentYear);
    return cellReaders.map((cellOf) => cellOf(timed));
  });
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: NEEDS_APOSTROPHE });
}

function columnsFor(catalog: Catalog, text: Dictionary): Column[] {
  const { fields, csv } = text;
  const wording = createWording(text, catalog);
  const citations = new Map(
    catalog.sources.map((source) => [
      source,
      dotted([wording.sourceLabel(source), ...wording.citation(source)]),
    ]),
  );

  function barColumns(name: BarName): Column[] {
    const title = text.bar.title[name];
    function sourceOf(timed: Timed) {
      const figure = timed[name]?.figure;
      return figure && (figure.source ? citations.get(figure.source) : wording.sourceLabel(null));
    }
    return [
      [csv.years(title), (timed) => timed[name]?.figure.years],
      [csv.endYear(title), (timed) => timed[name]?.endYear],
      [csv.source(title), sourceOf],
    ];
  }

  return [
    [fields.kindId, ({ item }) => wording.kind(item)],
    [fields.name, ({ item }) => item.name],
    [fields.place, ({ item }) => item.place],
    [fields.makerId, ({ item }) => wording.maker(item)],
    [fields.model, ({ item }) => item.model],
    [fields.mfgYear, ({ item }) => item.mfgYear],
    [fields.purchaseYear, ({ item }) => item.purchaseYear],
    [fields.purchaseApprox, ({ item }) => (item.purchaseApprox ? csv.yes : null)],
    ...BAR_NAMES.flatMap(barColumns),
    [
      csv.status,
      ({ item, status }) => (isReplaced(item) ? text.history.replaced : text.status[status]),
    ],
    [fields.budgetYen, ({ item }) => item.budgetYen],
    [fields.replacedYear, ({ item }) => item.replacedYear],
    [fields.note, ({ item }) => item.note],
  ];
}
