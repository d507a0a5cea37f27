import { dayOf, monthsAfter, type Day } from '../days';
import { editTime, latestOfEach } from '../editTimes';
import { placeKey, type PlaceChoice } from '../item/places';

/** What the user has put by for one place, or for all. Neither is counted in the other. */
export interface Saving {
  place: PlaceChoice;
  yen: number;
  /** When it was typed. */
  updatedAt: string;
}

export function savingFor(savings: readonly Saving[], place: PlaceChoice): Saving | null {
  return savings.find((saving) => placeKey(saving.place) === placeKey(place)) ?? null;
}

/** The one typed last, for each place. */
export const onePerPlace = (savings: readonly Saving[]) =>
  latestOfEach(savings, ({ place }) => placeKey(place));

export function withSaving(
  savings: readonly Saving[],
  place: PlaceChoice,
  yen: number,
  now: Date,
): Saving[] {
  const earlier = savingFor(savings, place);
  const updatedAt = earlier ? editTime(now, earlier) : editTime(now);
  return [...savings.filter((saving) => saving !== earlier), { place, yen, updatedAt }];
}

const MONTHS_UNTIL_STALE = 3;

export function isStale({ updatedAt }: Saving, today: Day): boolean {
  return monthsAfter(dayOf(new Date(updatedAt)), MONTHS_UNTIL_STALE) <= today;
}
