import { anItem, aPhoto, aPhotoUri, aRecord, aSaving, edited, NOW } from '../../../test/builders';
import { applyChanges } from '../item/changes';
import type { Item } from '../item/item';
import { photoUrisOf } from '../item/photos';
import type { Saving } from '../plan/savings';
import { changesNothing, IMPORT_MODES, planImport } from './planImport';

const backup = (items: Item[], savings: Saving[] = []) => ({
  items,
  savings,
  skipped: [],
  photos: photoUrisOf(items),
});
const text = (items: Item[], savings: Saving[] = []) => ({
  ...backup(items, savings),
  photos: null,
});
const phone = backup;

const after = (...given: Parameters<typeof planImport>) =>
  applyChanges(given[0], planImport(...given).changes);

const ownPhoto = aPhotoUri();
const theirPhoto = aPhotoUri();
const own = anItem({ name: 'Own', photoUri: ownPhoto });
const newer = edited(own, { name: 'Newer', photoUri: theirPhoto });
const pickingTheOtherSide = { ids: new Set([own.id]), at: NOW };

describe('merge', () => {
  test.each([
    ['the export’s newer item', own, newer, 'Newer'],
    ['this phone’s newer item', newer, own, 'Newer'],
    ['this phone’s item on a tie', own, { ...own, name: 'Tied' }, 'Own'],
  ])('takes %s', (_, here, there, name) => {
    expect(after(phone([here]), text([there]), 'merge').items).toMatchObject([{ name }]);
  });

  test('names each field that differs, and the side that wins', () => {
    const plan = planImport(
      phone([{ ...own, note: 'Mine' }]),
      text([edited(own, { budgetYen: 1 })]),
      'merge',
    );

    expect(plan.differences).toMatchObject([{ fields: ['note', 'budgetYen'], winner: 'theirs' }]);
  });

  test('keeps the side that the user picked, also through the next merge', () => {
    const picked = after(phone([own]), text([newer]), 'merge', pickingTheOtherSide);

    expect(after(phone([...picked.items]), text([newer]), 'merge').items).toMatchObject([
      { name: 'Own' },
    ]);
  });

  test('keeps a displaced main photo among the others', () => {
    expect(after(phone([own]), backup([newer]), 'merge').items).toMatchObject([
      { photoUri: theirPhoto, otherPhotos: [{ uri: ownPhoto }] },
    ]);
  });

  test('brings the losing side’s photo too', () => {
    expect(after(phone([newer]), backup([own]), 'merge').items).toMatchObject([
      { photoUri: theirPhoto, otherPhotos: [{ uri: ownPhoto }] },
    ]);
  });

  test('brings a retaken photo from a backup, though its text was merged first', () => {
    const afterText = after(phone([own]), text([newer]), 'merge');

    expect(after(phone([...afterText.items]), backup([newer]), 'merge').items).toMatchObject([
      { photoUri: theirPhoto },
    ]);
  });

  test('of a text in which only the photo changed is no change', () => {
    expect(
      changesNothing(
        planImport(phone([own]), text([edited(own, { photoUri: theirPhoto })]), 'merge'),
      ),
    ).toBe(true);
  });

  test('restores a photo file that has gone missing', () => {
    expect(
      planImport({ ...phone([own]), photos: new Set() }, backup([own]), 'merge').newPhotos,
    ).toEqual([ownPhoto]);
  });

  test('unites records, whichever item wins', () => {
    const [mine, theirs] = [aRecord(), aRecord()];

    expect(
      after(phone([{ ...newer, records: [mine] }]), text([{ ...own, records: [theirs] }]), 'merge')
        .items,
    ).toMatchObject([{ records: [mine, theirs] }]);
  });

  test('takes a record’s later edit, even from the losing item', () => {
    const record = aRecord();
    const corrected = edited(record, { costYen: 5000 });

    expect(
      after(
        phone([{ ...newer, records: [record] }]),
        text([{ ...own, records: [corrected] }]),
        'merge',
      ).items,
    ).toMatchObject([{ records: [corrected] }]);
  });

  test('takes the later savings for each place', () => {
    const [all, shop] = [aSaving(), aSaving({ place: 'Shop' })];
    const [laterAll, laterShop] = [
      edited(all, { yen: 1 }),
      edited(shop, { place: 'shop', yen: 2 }),
    ];

    expect(
      after(phone([], [laterAll, shop]), text([own], [all, laterShop]), 'merge').savings,
    ).toEqual([laterAll, laterShop]);
  });
});

describe('replace', () => {
  test('makes the phone exactly a whole backup, however old', () => {
    const here = phone(
      [{ ...newer, records: [aRecord()], otherPhotos: [aPhoto()] }, anItem()],
      [aSaving()],
    );

    expect(after(here, backup([own]), 'replace')).toEqual({ items: [own], savings: [] });
  });

  test('with a backup of this very phone changes nothing', () => {
    const here = phone([{ ...own, records: [aRecord()] }], [aSaving()]);

    expect(changesNothing(planImport(here, here, 'replace'))).toBe(true);
  });

  test('keeps this phone’s photo if the backup’s did not arrive', () => {
    expect(
      after(phone([own]), { ...backup([newer]), photos: new Set() }, 'replace').items,
    ).toMatchObject([{ name: 'Newer', photoUri: ownPhoto }]);
  });

  test('keeps the item for which the user picked this phone', () => {
    expect(
      after(phone([own]), backup([newer]), 'replace', pickingTheOtherSide).items,
    ).toMatchObject([{ name: 'Own', photoUri: ownPhoto }]);
  });

  test('keeps this phone’s copy of an item that was skipped', () => {
    const incoming = { ...text([anItem()]), skipped: [{ ...own, problem: 'years' as const }] };

    expect(planImport(phone([own]), incoming, 'replace').removed).toEqual([]);
  });
});

describe.each(IMPORT_MODES)('under %s, a text', (mode) => {
  test('leaves an item the photos that it has here', () => {
    expect(after(phone([own]), text([newer]), mode).items).toMatchObject([
      { photoUri: ownPhoto, otherPhotos: [] },
    ]);
  });

  test('never has its photoUri stored', () => {
    expect(
      planImport(phone([own]), text([anItem({ photoUri: ownPhoto })]), mode).added,
    ).toMatchObject([{ photoUri: null }]);
  });

  test('counts an item that will have no photo here', () => {
    expect(
      planImport(phone([own]), text([newer, anItem({ otherPhotos: [aPhoto()] })]), mode)
        .photosMissing,
    ).toBe(1);
  });

  test('without savings leaves this phone’s', () => {
    expect(after(phone([], [aSaving()]), text([own]), mode).savings).toEqual([aSaving()]);
  });
});
