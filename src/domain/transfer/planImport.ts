import { editTime, isNewer } from '../editTimes';
import type { Changes, UserData } from '../item/changes';
import type { Item } from '../item/item';
import { hasPhoto, keepPhotos, photosOf, photoUrisOf } from '../item/photos';
import type { PlaceChoice } from '../item/places';
import { onePerPlace, savingFor, type Saving } from '../plan/savings';
import {
  changesThisPhone,
  differenceOf,
  isWorthTelling,
  type ItemDifference,
} from './itemDifference';
import { mergeItems, unitePhotos, type Side } from './mergeItems';
import type { ExportContents } from './parseExport';

export const IMPORT_MODES = ['merge', 'replace'] as const;
export type ImportMode = (typeof IMPORT_MODES)[number];

export interface OwnData extends UserData {
  /** The photos whose files really are on this phone. */
  photos: ReadonlySet<string>;
}

export interface Incoming extends ExportContents {
  /** The photos whose files came in a backup. Null for a text, which carries none. */
  photos: ReadonlySet<string> | null;
}

/** The items for which the user picked the side that would otherwise lose, and when. */
export interface Picks {
  ids: ReadonlySet<string>;
  at: Date;
}

export interface SavingChange {
  place: PlaceChoice;
  beforeYen: number | null;
  afterYen: number | null;
}

export interface ImportPlan {
  changes: Required<Changes>;
  /** The backup's photo files that this phone lacks and will need. */
  newPhotos: string[];
  added: Item[];
  differences: ItemDifference[];
  removed: Item[];
  savingChanges: SavingChange[];
  /** Incoming items that had a photo and will have none here. */
  photosMissing: number;
}

export function planImport(
  phone: OwnData,
  incoming: Incoming,
  mode: ImportMode,
  picks?: Picks,
): ImportPlan {
  const inBackup = (uri: string) => incoming.photos?.has(uri) ?? false;
  const ownById = new Map(phone.items.map((item) => [item.id, item]));
  const added: Item[] = [];
  const updated: Item[] = [];
  const differences: ItemDifference[] = [];
  const results: Item[] = [];
  let photosMissing = 0;

  for (const exported of incoming.items) {
    const stored = ownById.get(exported.id);
    let result: Item;
    if (stored) {
      const own = keepPhotos(stored, (uri) => phone.photos.has(uri) || inBackup(uri));
      const outcome = reconcile(own, exported, incoming, mode, picks);
      result = outcome.result;
      const { difference } = outcome;
      if (difference) differences.push(difference);
      const changes = difference !== null && changesThisPhone(difference);
      if (changes || result.updatedAt !== own.updatedAt) updated.push(result);
    } else {
      result = keepPhotos(exported, inBackup);
      added.push(result);
    }
    results.push(result);
    if (photosOf(exported).length > 0 && photosOf(result).length === 0) photosMissing += 1;
  }

  const removed = mode === 'replace' ? absentFrom(incoming, phone.items) : [];
  const savings = importedSavings(phone.savings, incoming, mode);
  return {
    changes: { saved: [...added, ...updated], removedIds: removed.map(({ id }) => id), savings },
    newPhotos: [...photoUrisOf(results)].filter((uri) => !phone.photos.has(uri)),
    added,
    differences,
    removed,
    savingChanges: savingChanges(phone.savings, savings),
    photosMissing,
  };
}

/** What becomes of an item that is both on this phone and in the export. */
function reconcile(
  own: Item,
  exported: Item,
  { photos }: Incoming,
  mode: ImportMode,
  picks?: Picks,
) {
  const theirs = keepPhotos(
    exported,
    (uri) => photos !== null && (photos.has(uri) || hasPhoto(own, uri)),
  );
  const pick = picks?.ids.has(own.id) ? picks : null;
  const theirsWouldWin = mode === 'replace' || isNewer(theirs, own);
  const winner: Side = (pick ? !theirsWouldWin : theirsWouldWin) ? 'theirs' : 'own';

  function combined(): Item {
    if (mode === 'merge') return mergeItems(own, theirs, winner);
    if (winner === 'own') return own;
    // This phone's photos go only if all of theirs have arrived.
    const isWhole = photos !== null && photosOf(theirs).length === photosOf(exported).length;
    return isWhole ? theirs : { ...theirs, ...unitePhotos(own, theirs, 'theirs') };
  }

  // A pick counts as an edit, or the next merge would undo it.
  const result = pick ? { ...combined(), updatedAt: editTime(pick.at, own, theirs) } : combined();
  const difference = differenceOf(own, exported, winner, result);
  // A picked item stays in the preview, so that the pick can be taken back.
  return { result, difference: pick || isWorthTelling(difference) ? difference : null };
}

function absentFrom({ items, skipped }: Incoming, ownItems: readonly Item[]): Item[] {
  // A skipped item counts as present. One without an id could be any item, so all stay.
  if (skipped.some(({ id }) => id === null)) return [];
  const incomingIds = new Set([...items, ...skipped].map(({ id }) => id));
  return ownItems.filter(({ id }) => !incomingIds.has(id));
}

function importedSavings(own: readonly Saving[], { savings, photos }: Incoming, mode: ImportMode) {
  if (mode === 'merge') return onePerPlace([...own, ...savings]);
  const isBackup = photos !== null;
  return isBackup
    ? savings
    : [...own.filter(({ place }) => !savingFor(savings, place)), ...savings];
}

function savingChanges(before: readonly Saving[], after: readonly Saving[]): SavingChange[] {
  return onePerPlace([...before, ...after])
    .map(({ place }) => ({
      place,
      beforeYen: savingFor(before, place)?.yen ?? null,
      afterYen: savingFor(after, place)?.yen ?? null,
    }))
    .filter(({ beforeYen, afterYen }) => beforeYen !== afterYen);
}

export const updatedCount = ({ differences }: ImportPlan) =>
  differences.filter(changesThisPhone).length;

/** An item that would gain nothing but another edit time does not count. */
export function changesNothing(plan: ImportPlan): boolean {
  const { changes, added, differences, removed, newPhotos, savingChanges } = plan;
  const savedIds = new Set(changes.saved.map(({ id }) => id));
  const rewritten = differences.filter(({ own }) => savedIds.has(own.id));
  return [added, rewritten, removed, newPhotos, savingChanges].every(({ length }) => length === 0);
}
