import { groupBy } from '../groupBy';
import type { ItemDetails } from './item';

/** A place's name, or one of the two constants below. */
export type PlaceChoice = string | null;
export const ALL_PLACES = null;
export const NO_PLACE = '';

type Placed = Pick<ItemDetails, 'place'>;

/** The same for names that differ only in width, case or spacing. */
export function placeKey(place: PlaceChoice): PlaceChoice {
  return place && place.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

export const placeKeyOf = ({ place }: Placed) => placeKey(place ?? NO_PLACE);

/** Gives a test of whether an item is at the chosen place. */
export function isAt(choice: PlaceChoice): (item: Placed) => boolean {
  const key = placeKey(choice);
  return (item) => choice === ALL_PLACES || placeKeyOf(item) === key;
}

/** The places in use, the most used first, each as it was first spelled. */
export function placesOf(items: readonly Placed[]): string[] {
  const names = items.map(({ place }) => place).filter((place) => place !== null);
  return [...groupBy(names, placeKey).values()]
    .sort((a, b) => b.length - a.length)
    .map(([firstSpelling]) => firstSpelling);
}
