import type { Item, ItemDetails } from './item';

export type CustomYearsField = 'customUseYears' | 'customPartsYears';

/** The places in use, the most used first. */
export function placesOf(items: readonly Item[]): string[] {
  const counts = new Map<string, number>();
  for (const { place } of items) {
    if (place !== null) counts.set(place, (counts.get(place) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a).map(([place]) => place);
}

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
