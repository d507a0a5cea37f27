import { checkOfKind } from '../../catalog/checks';
import { monthsAfter, type Day } from '../days';
import type { Item } from '../item/item';
import { lastCheckDay } from './signs';

const MONTHS_BETWEEN_CHECKS = 3;

export const isRefrigerantMachine = ({ kindId }: Item) =>
  checkOfKind(kindId)?.type === 'refrigerant';

export const needsRefrigerantChecks = (item: Item) => !item.checksOff && isRefrigerantMachine(item);

/** Null for a machine that needs none, or that has never had one and so is due now. */
export function nextRefrigerantCheck(item: Item): Day | null {
  const lastDay = needsRefrigerantChecks(item) ? lastCheckDay(item) : null;
  return lastDay && monthsAfter(lastDay, MONTHS_BETWEEN_CHECKS);
}
