import { screen } from '@testing-library/react-native';
import { anItem, aPhoto, aPhotoUri, aRecord, THIS_YEAR } from '../builders';
import { fakeLabelReader } from '../standIns/fakeLabelReader';
import {
  beginEditing,
  card,
  chooseYear,
  goBack,
  openApp,
  openItem,
  openTab,
  shownTitles,
  spoken,
  tap,
  type,
} from './app';

const original = anItem({
  name: 'Kitchen',
  makerId: 'panasonic',
  model: 'NR-F507T',
  purchaseYear: 2015,
  customPartsYears: 7.5,
  place: 'Home',
  note: 'Serial 4471',
  budgetYen: 230_000,
  plannedYear: 2030,
  photoUri: aPhotoUri(),
  otherPhotos: [aPhoto()],
  records: [aRecord()],
});

async function replaceIt() {
  const phone = await openApp([original]);
  await openItem('Kitchen');
  await tap('Replaced it');
  await tap(String(THIS_YEAR));
  await tap('Move to history');
  return phone;
}

test('a duplicate takes the product, and nothing of the one unit', async () => {
  const phone = await openApp([original]);
  await openItem('Kitchen');
  await tap('Duplicate');
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([
    original,
    {
      name: 'Kitchen',
      model: 'NR-F507T',
      purchaseYear: 2015,
      customPartsYears: 7.5,
      budgetYen: 230_000,
      note: null,
      photoUri: null,
      plannedYear: null,
      otherPhotos: [],
      records: [],
    },
  ]);
});

test('"Replaced it" needs a year', async () => {
  await openApp([original]);
  await openItem('Kitchen');
  await tap('Replaced it');
  await tap('Move to history');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Choose the year/);
});

test('the call for a year goes once one is chosen', async () => {
  await openApp([original]);
  await openItem('Kitchen');
  await tap('Replaced it');
  await tap('Move to history');
  await tap(String(THIS_YEAR));

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('once it has a successor', () => {
  async function addSuccessor() {
    const phone = await replaceIt();
    await tap('Add its successor');
    await type('Name', 'New one');
    await tap('Save');
    await goBack();
    return phone;
  }

  test('the old item links to it instead of offering another', async () => {
    await addSuccessor();

    expect(spoken('button', /successor/)).toEqual(['Its successor, New one · 2027']);
  });

  test.each([
    [
      'Keep both',
      [
        { name: 'Kitchen', replacedYear: null },
        { name: 'New one', predecessorId: null },
      ],
    ],
    ['Delete the successor', [{ name: 'Kitchen', replacedYear: null }]],
  ])('bringing the old one back asks, and "%s" does that', async (answer, items) => {
    const phone = await addSuccessor();
    await tap('Bring it back');
    await tap(answer);

    expect(await phone.storedItems()).toMatchObject(items);
  });
});

describe('a replaced item', () => {
  test.each([
    ['List', 'No items yet'],
    ['Plan', 'Nothing to plan yet'],
  ])('is gone from %s', async (tab, emptyTitle) => {
    await replaceIt();
    await goBack();
    await openTab(tab);

    expect(screen.getByText(emptyTitle)).toBeVisible();
  });

  test('shows in the history how long it lasted', async () => {
    await replaceIt();
    await goBack();
    await tap('Replaced items, 1 item');

    expect(card('Kitchen')).toHaveAccessibleName(/Replaced in 2027, Lasted 12 years$/);
  });

  test('still shows its records and papers', async () => {
    await replaceIt();

    expect(spoken('button', /^(Repair,|Photo$|Receipt)/)).toEqual([
      'Repair, 1 April 2026',
      'Photo',
      'Receipt',
    ]);
  });

  test('can have its year corrected', async () => {
    await replaceIt();
    await tap('Edit');
    await chooseYear('Year replaced', 2025);
    await tap('Save');

    expect(screen.getByText('Replaced in 2025')).toBeVisible();
  });

  test('is not given a later label’s year without a question', async () => {
    const items = [anItem({ purchaseYear: 2000, replacedYear: 2010 })];
    const phone = await openApp(items, {
      labelReader: fakeLabelReader(['MODEL AB-123', '製造年 2020']),
    });
    phone.outside.confirms = false;
    await tap(/^Replaced items/);
    await beginEditing('Refrigerator');
    await tap('Scan the label');
    await tap('Take a photo');
    await tap('Confirm');
    await tap('Save');

    expect(await phone.storedItems()).toEqual(items);
  });

  test('offers a successor that takes its role, and nothing of the old product', async () => {
    const phone = await replaceIt();
    await tap('Add its successor');
    await tap('Save');

    const [, successor] = await phone.storedItems();
    expect(successor).toMatchObject({
      name: 'Kitchen',
      place: 'Home',
      budgetYen: 230_000,
      purchaseYear: THIS_YEAR,
    });
    expect(successor).toMatchObject({
      makerId: null,
      model: null,
      customPartsYears: null,
      note: null,
      photoUri: null,
      replacedYear: null,
    });
  });

  test('can be brought back', async () => {
    await replaceIt();
    await tap('Bring it back');
    await goBack();

    expect(shownTitles()).toEqual(['Kitchen']);
  });
});
