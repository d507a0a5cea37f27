import { checks, type Check } from '../../catalog/checks';
import type { Catalog } from '../../catalog/createCatalog';
import { yearOfDay, type Day } from '../days';
import { groupBy } from '../groupBy';
import type { Item } from '../item/item';
import { isDueAgain, isOldEnoughToCheck } from './ageing';
import { needsRefrigerantChecks, nextRefrigerantCheck } from './refrigerant';
import { lastCheckDay, openSign } from './signs';

export interface Machine {
  item: Item;
  /** Null if it has never been checked. */
  nextDay: Day | null;
  isDue: boolean;
}

export interface ChecksDue {
  /** Items of any age on which a sign was found. They are in neither list below. */
  flagged: Item[];
  /** One that was checked today stays, so that no other slides under the finger. */
  ageing: { item: Item; check: Check; isDue: boolean }[];
  /** Every machine that needs refrigerant checks, due or not. */
  machines: Machine[];
  count: number;
}

export function checksDue(itemsInUse: readonly Item[], catalog: Catalog, today: Day): ChecksDue {
  const flagged = new Set(itemsInUse.filter(openSign));
  const others = itemsInUse.filter((item) => !flagged.has(item) && !item.checksOff);
  const byKind = groupBy(others, ({ kindId }) => kindId);

  const ageing = checks
    .filter(({ type }) => type === 'ageing')
    .flatMap((check) =>
      check.kindIds
        .flatMap((kindId) => byKind.get(kindId) ?? [])
        .filter((item) => isOldEnoughToCheck(item, catalog, yearOfDay(today)))
        .map((item) => ({ item, check, isDue: isDueAgain(item, check, today) }))
        .filter(({ item, isDue }) => isDue || lastCheckDay(item) === today),
    );
  const machines = others.filter(needsRefrigerantChecks).map((item) => {
    const nextDay = nextRefrigerantCheck(item);
    return { item, nextDay, isDue: nextDay === null || nextDay <= today };
  });

  const count = flagged.size + [...ageing, ...machines].filter(({ isDue }) => isDue).length;
  return { flagged: [...flagged], ageing, machines, count };
}
