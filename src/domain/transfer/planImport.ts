import { ITEM_FIELDS, type Item } from '../item/item';
import { isNewer } from './isNewer';
import type { ExportContents } from './parseExport';

export type ImportMode = 'merge' | 'replace';

/** Items, and the `photoUri`s whose files really are there with them. */
interface ItemsWithPhotos {
  items: readonly Item[];
  photos: ReadonlySet<string>;
}

type Incoming = ExportContents & ItemsWithPhotos;

interface PlannedWrite {
  /** Its `photoUri` is this phone's own, or null. */
  item: Item;
  /** The backup's photo that the item is to get instead. */
  incomingPhoto: string | null;
}

export interface ImportPlan {
  added: PlannedWrite[];
  updated: PlannedWrite[];
  removed: Item[];
  /** Incoming items that had a photo and will have none here. */
  photosMissing: number;
}

export function planImport(
  phone: ItemsWithPhotos,
  incoming: Incoming,
  mode: ImportMode,
): ImportPlan {
  const ownById = new Map(phone.items.map((item) => [item.id, item]));
  const removed = mode === 'replace' ? absentFrom(incoming, phone.items) : [];
  const plan: ImportPlan = { added: [], updated: [], removed, photosMissing: 0 };

  function wins(theirs: Item, own: Item): boolean {
    if (mode === 'merge') return isNewer(theirs, own);
    return existingPhoto(theirs, incoming) !== null || differs(theirs, own);
  }

  for (const theirs of incoming.items) {
    const own = ownById.get(theirs.id);
    const ownPhoto = own ? existingPhoto(own, phone) : null;
    const incomingPhoto = existingPhoto(theirs, incoming);

    if (!own) {
      plan.added.push({ item: { ...theirs, photoUri: null }, incomingPhoto });
    } else if (wins(theirs, own)) {
      plan.updated.push({ item: { ...theirs, photoUri: own.photoUri }, incomingPhoto });
    } else if (!ownPhoto && incomingPhoto) {
      plan.updated.push({ item: own, incomingPhoto });
    }

    if (theirs.photoUri && !ownPhoto && !incomingPhoto) plan.photosMissing += 1;
  }
  return plan;
}

function differs(theirs: Item, own: Item): boolean {
  // Each phone names its photo files itself, so a different name is no difference.
  return ITEM_FIELDS.some((field) => field !== 'photoUri' && theirs[field] !== own[field]);
}

function existingPhoto({ photoUri }: Item, { photos }: ItemsWithPhotos): string | null {
  return photoUri !== null && photos.has(photoUri) ? photoUri : null;
}

// A skipped item counts as present, so Replace keeps this phone's good copy of it.
function absentFrom(incoming: Incoming, items: readonly Item[]): Item[] {
  const incomingIds = new Set([...incoming.items, ...incoming.skipped].map(({ id }) => id));
  return items.filter(({ id }) => !incomingIds.has(id));
}
