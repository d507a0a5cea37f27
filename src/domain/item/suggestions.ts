import type { Item, ItemDetails } from './item';

export type CustomYearsField = 'customUseYears' | 'customPartsYears';

/** The years already typed for items of the same kind and maker. */
export function yearsTypedBefore(
  items: readonly Item[],
  { kindId, makerId, makerFree }: Pick<ItemDetails, 'kindId' | 'makerId' | 'makerFree'>,
  field: CustomYearsField,
): number[] {
  const years = items
    .filter(
      (item) => item.kindId === kindId && item.makerId === makerId && item.makerFree === makerFree,
    )
    .flatMap((item) => item[field] ?? []);
  return [...new Set(years)].sort((a, b) => a - b);
}
