import type { DetailField, Item, ItemRecord } from '../../domain/item/item';
import type { ItemDifference } from '../../domain/transfer/itemDifference';
import { useItems } from '../../storage/InventoryProvider';
import { dotted, known } from '../../text/facts';
import { grouped, yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';

export function useDifferenceWording() {
  const { importing, common, dates } = useText();
  const wording = useWording();
  const items = useItems();

  function valueOf(item: Item, field: DetailField): string {
    const value = item[field];
    if (value === null || value === false) return importing.empty;
    if (value === true) return importing.yes;
    switch (field) {
      case 'kindId':
        return wording.kind(item);
      case 'makerId':
        return wording.maker(item) ?? String(value);
      case 'budgetYen':
      case 'pricePaidYen':
        return grouped(Number(value));
      case 'warrantyEnd':
        return dates.day(String(value));
      case 'predecessorId': {
        const predecessor = items.find(({ id }) => id === value);
        return predecessor ? wording.title(predecessor) : importing.yes;
      }
      default:
        return String(value);
    }
  }

  const recordLine = (record: ItemRecord) =>
    dotted([
      dates.day(record.day),
      wording.record(record),
      record.costYen !== null && yen(record.costYen),
    ]);

  /** One line for each record and photo that the import adds, corrects or removes. */
  function effects({ records, photos }: ItemDifference): string[] {
    const told = (change: keyof typeof importing.changes, what: string) =>
      common.labelled(importing.changes[change], what);
    return [
      ...records.map((each) =>
        told(
          each.change,
          known([
            each.change === 'corrected' && recordLine(each.before),
            recordLine(each.record),
          ]).join(' → '),
        ),
      ),
      ...photos.map(({ change, photo }) => told(change, wording.photo(photo))),
    ];
  }

  return { valueOf, effects };
}
