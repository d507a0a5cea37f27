import type { Check } from '../../catalog/checks';
import type { ChecksDue, Machine } from '../../domain/checks/checksDue';
import { groupBy } from '../../domain/groupBy';
import type { Item } from '../../domain/item/item';
import { NO_PLACE, placeKeyOf } from '../../domain/item/places';

export type CheckRow =
  | { type: 'section'; section: 'flagged' | 'ageing' | 'refrigerant' }
  | { type: 'flagged'; item: Item }
  | { type: 'ageing'; item: Item; check: Check; isDue: boolean }
  | { type: 'shopHead'; place: string }
  | ({ type: 'machine' } & Machine)
  | { type: 'shopFoot'; place: string; machines: [Machine, ...Machine[]] };

/** Each section under its heading. A shop's machines are rows of their own, so any number scrolls. */
export function checkRows({ flagged, ageing, machines }: ChecksDue): CheckRow[] {
  const shops = [...groupBy(machines, ({ item }) => placeKeyOf(item)).values()];
  return [
    ...section(
      'flagged',
      flagged.map((item) => ({ type: 'flagged', item })),
    ),
    ...section(
      'ageing',
      ageing.map((due) => ({ type: 'ageing', ...due })),
    ),
    ...section('refrigerant', shops.flatMap(shopRows)),
  ];
}

function section(name: 'flagged' | 'ageing' | 'refrigerant', rows: CheckRow[]): CheckRow[] {
  return rows.length === 0 ? [] : [{ type: 'section', section: name }, ...rows];
}

function shopRows(machines: [Machine, ...Machine[]]): CheckRow[] {
  const place = machines[0].item.place ?? NO_PLACE;
  return [
    { type: 'shopHead', place },
    ...machines.map((machine): CheckRow => ({ type: 'machine', ...machine })),
    { type: 'shopFoot', place, machines },
  ];
}

export function keyOfCheckRow(row: CheckRow): string {
  if (row.type === 'section') return row.section;
  return `${row.type} ${'item' in row ? row.item.id : row.place}`;
}
