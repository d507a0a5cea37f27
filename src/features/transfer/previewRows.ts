import type { Item } from '../../domain/item/item';
import type { ItemDifference } from '../../domain/transfer/itemDifference';
import type { ImportPlan, SavingChange } from '../../domain/transfer/planImport';

type PreviewSection = 'removed' | 'differing' | 'savings' | 'added';

export type PreviewRow = { key: string } & (
  | { type: 'section'; section: PreviewSection; count: number }
  | { type: 'item'; item: Item }
  | { type: 'difference'; difference: ItemDifference }
  | { type: 'saving'; change: SavingChange }
);

/** Everything that an import would touch, what could be lost first. */
export function previewRows({
  removed,
  differences,
  savingChanges,
  added,
}: ImportPlan): PreviewRow[] {
  const itemRow = (item: Item): PreviewRow => ({ type: 'item', key: item.id, item });
  return [
    ...section('removed', removed.map(itemRow)),
    ...section(
      'differing',
      differences.map((difference) => ({ type: 'difference', key: difference.own.id, difference })),
    ),
    ...section(
      'savings',
      savingChanges.map((change) => ({
        type: 'saving',
        key: JSON.stringify(change.place),
        change,
      })),
    ),
    ...section('added', added.map(itemRow)),
  ];
}

function section(name: PreviewSection, rows: PreviewRow[]): PreviewRow[] {
  return rows.length === 0
    ? []
    : [{ type: 'section', key: name, section: name, count: rows.length }, ...rows];
}
