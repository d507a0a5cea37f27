import { isNewer, latestOfEach } from '../editTimes';
import type { Item } from '../item/item';
import { hasPhoto, photosOf } from '../item/photos';

export type Side = 'own' | 'theirs';

/** The winner's details, with every record and photo of both. */
export function mergeItems(own: Item, theirs: Item, winner: Side): Item {
  // Their text may have been merged already, which brings an edit's time but not its new photo.
  const isTie = !isNewer(own, theirs) && !isNewer(theirs, own);
  const bringsNewPhoto = !hasPhoto(own, theirs.photoUri);
  const theirPhotoLeads = winner === 'theirs' || (isTie && bringsNewPhoto);

  return {
    ...(winner === 'own' ? own : theirs),
    ...unitePhotos(own, theirs, theirPhotoLeads ? 'theirs' : 'own'),
    records: latestOfEach([...own.records, ...theirs.records], ({ id }) => id),
  };
}

/** A main photo that is displaced stays among the others. */
export function unitePhotos(
  own: Item,
  theirs: Item,
  leader: Side,
): Pick<Item, 'photoUri' | 'otherPhotos'> {
  const photoUri =
    leader === 'own' ? (own.photoUri ?? theirs.photoUri) : (theirs.photoUri ?? own.photoUri);
  const photosByUri = new Map(
    [...photosOf(own), ...photosOf(theirs)].map((photo) => [photo.uri, photo]),
  );
  return { photoUri, otherPhotos: [...photosByUri.values()].filter(({ uri }) => uri !== photoUri) };
}
