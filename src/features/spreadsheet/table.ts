import type { Catalog } from '../../catalog/createCatalog';
import type { Source } from '../../catalog/types';
import type { DetailField, Item } from '../../domain/item/item';
import { isReplaced } from '../../domain/plan/history';
import { timeItem, type BarName, type Timed } from '../../domain/timing/timing';
import type { Dictionary } from '../../text/en';
import { dotted } from '../../text/facts';
import { createWording } from '../../text/wording';

export type Cell = string | number | null;

type Column = [heading: string, cellOf: (timed: Timed) => Cell];

/** A row of headings, then one row an item. The .xlsx and the CSV are both made from this. */
export function itemsTable(
  items: readonly Item[],
  catalog: Catalog,
  currentYear: number,
  text: Dictionary,
): Cell[][] {
  const columns = Object.values(columnsByField(catalog, text)).flat();
  const readers = columns.map(([, cellOf]) => cellOf);
  const rows = items.map((item) => {
    const timed = timeItem(item, catalog, currentYear);
    return readers.map((cellOf) => cellOf(timed));
  });
  return [columns.map(([heading]) => heading), ...rows];
}

// In the table's order. New columns go at the end, so that users' own formulas keep working.
function columnsByField(
  catalog: Catalog,
  text: Dictionary,
): Record<DetailField | 'status', Column[]> {
  const { fields, spreadsheet } = text;
  const wording = createWording(text, catalog);
  const citations = new Map<Source | null, string>([
    [null, wording.sourceLabel(null)],
    ...catalog.sources.map(
      (source) =>
        [source, dotted([wording.sourceLabel(source), ...wording.citation(source)])] as const,
    ),
  ]);

  const asCell = (value: Cell | boolean) => {
    if (typeof value !== 'boolean') return value;
    return value ? spreadsheet.yes : null;
  };
  const plain = (field: DetailField): Column[] => [
    [fields[field], ({ item }) => asCell(item[field])],
  ];

  function bar(name: BarName): Column[] {
    const title = text.bar.title[name];
    return [
      [spreadsheet.years(title), (timed) => timed[name]?.figure.years ?? null],
      [spreadsheet.endYear(title), (timed) => timed[name]?.endYear ?? null],
      [
        spreadsheet.source(title),
        (timed) => (timed[name] && citations.get(timed[name].figure.source)) ?? null,
      ],
    ];
  }

  return {
    kindId: [[fields.kindId, ({ item }) => wording.kind(item)]],
    name: plain('name'),
    place: plain('place'),
    makerId: [[fields.makerId, ({ item }) => wording.maker(item)]],
    makerFree: [],
    model: plain('model'),
    mfgYear: plain('mfgYear'),
    purchaseYear: plain('purchaseYear'),
    purchaseApprox: plain('purchaseApprox'),
    customUseYears: bar('use'),
    customPartsYears: bar('parts'),
    status: [
      [
        spreadsheet.status,
        ({ item, status }) => (isReplaced(item) ? text.history.replaced : text.status[status]),
      ],
    ],
    budgetYen: plain('budgetYen'),
    replacedYear: plain('replacedYear'),
    note: plain('note'),
    pricePaidYen: plain('pricePaidYen'),
    plannedYear: plain('plannedYear'),
    warrantyEnd: plain('warrantyEnd'),
    shopPhone: plain('shopPhone'),
    checksOff: plain('checksOff'),
    predecessorId: [],
    photoUri: [],
  };
}
