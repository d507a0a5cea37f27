import { anItem, edited } from '../../../test/builders';
import type { Item } from '../item/item';
import { planImport } from './planImport';

const withoutPhotos = (...items: Item[]) => ({ items, skipped: [], photos: new Set<string>() });
const withPhotos = (...items: Item[]) => ({
  items,
  skipped: [],
  photos: new Set(items.flatMap((item) => item.photoUri ?? [])),
});

const own = anItem({ name: 'Own', photoUri: 'photos/own.jpg' });
const newer = edited(own, { name: 'Newer', photoUri: 'photos/theirs.jpg' });

describe('merge', () => {
  test('takes the newer item', () => {
    expect(planImport(withPhotos(own), withoutPhotos(newer), 'merge').updated).toMatchObject([
      { item: { name: 'Newer' } },
    ]);
  });

  test('leaves a newer item and its photo alone', () => {
    expect(planImport(withPhotos(newer), withPhotos(own), 'merge').updated).toEqual([]);
  });

  test('keeps this phone’s item on a tie', () => {
    expect(
      planImport(withPhotos(own), withoutPhotos({ ...own, name: 'Tied' }), 'merge').updated,
    ).toEqual([]);
  });

  test('restores a missing photo file even from an older item', () => {
    expect(planImport(withoutPhotos(newer), withPhotos(own), 'merge').updated).toEqual([
      { item: newer, incomingPhoto: 'photos/own.jpg' },
    ]);
  });
});

describe('replace', () => {
  test('takes the incoming item even when it is older', () => {
    expect(planImport(withPhotos(newer), withoutPhotos(own), 'replace').updated).toMatchObject([
      { item: { name: 'Own' } },
    ]);
  });

  test('takes a backup’s photo even when nothing else differs', () => {
    const theirs = { ...own, photoUri: 'photos/theirs.jpg' };

    expect(planImport(withPhotos(own), withPhotos(theirs), 'replace').updated).toMatchObject([
      { incomingPhoto: 'photos/theirs.jpg' },
    ]);
  });

  test('removes the items that the export lacks', () => {
    expect(planImport(withPhotos(own), withoutPhotos(anItem()), 'replace').removed).toEqual([own]);
  });

  test('keeps this phone’s copy of an item that was skipped', () => {
    const incoming = {
      ...withoutPhotos(anItem()),
      skipped: [{ ...own, problem: 'years' as const }],
    };

    expect(planImport(withPhotos(own), incoming, 'replace').removed).toEqual([]);
  });
});

describe.each(['merge', 'replace'] as const)('under %s', (mode) => {
  test('a text keeps a photo that this phone already has', () => {
    expect(planImport(withPhotos(own), withoutPhotos(newer), mode)).toMatchObject({
      updated: [{ item: { photoUri: 'photos/own.jpg' }, incomingPhoto: null }],
      photosMissing: 0,
    });
  });

  test('a backup brings the winning item’s photo', () => {
    expect(planImport(withPhotos(own), withPhotos(newer), mode).updated).toMatchObject([
      { incomingPhoto: 'photos/theirs.jpg' },
    ]);
  });

  test('an incoming photoUri is never stored', () => {
    const claimsOurPhoto = anItem({ photoUri: 'photos/own.jpg' });

    expect(planImport(withPhotos(own), withoutPhotos(claimsOurPhoto), mode)).toMatchObject({
      added: [{ item: { photoUri: null }, incomingPhoto: null }],
    });
  });

  test('a photo that stays behind is counted as missing', () => {
    expect(planImport(withPhotos(), withoutPhotos(newer), mode).photosMissing).toBe(1);
  });
});
