import { useState } from 'react';
import type { Age } from '../../domain/item/ages';
import type { PickedKind } from '../pickers/KindPicker';

/** A kind on offer, with the age of each one that the user has of it. */
export interface TallyRow {
  picked: PickedKind;
  ages: Age[];
}

const keyOf = ({ kindId, name, makerId }: PickedKind) => JSON.stringify([kindId, name, makerId]);

/** What the user has tapped so far. */
export function useTally() {
  const [rows, setRows] = useState<ReadonlyMap<string, TallyRow>>(new Map());
  // Much is bought on moving in, so an exact year is offered again.
  const [lastExactYear, setLastExactYear] = useState<number | null>(null);

  const rowFor = (picked: PickedKind) => rows.get(keyOf(picked)) ?? { picked, ages: [] };

  function setAge({ picked, ages }: TallyRow, index: number, age: Age) {
    const changed = [...ages.slice(0, index), age, ...ages.slice(index + 1)];
    const row = { picked, ages: changed.filter(({ purchaseYear }) => purchaseYear !== null) };
    setRows((current) => new Map(current).set(keyOf(picked), row));
    if (age.purchaseYear !== null && !age.purchaseApprox) setLastExactYear(age.purchaseYear);
  }

  const owned = [...rows.values()].flatMap(({ picked, ages }) =>
    ages.map((age) => ({ ...picked, ...age })),
  );
  return { rowFor, setAge, lastExactYear, owned };
}

export type KindTally = ReturnType<typeof useTally>;
