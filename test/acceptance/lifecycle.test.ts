import { screen } from '@testing-library/react-native';
import { anItem, THIS_YEAR } from '../builders';
import { card, goBack, openApp, openItem, openTab, shownTitles, tap } from './app';

const original = anItem({
  name: 'Kitchen',
  makerId: 'panasonic',
  model: 'NR-F507T',
  purchaseYear: 2015,
  customPartsYears: 7.5,
  place: 'Home',
  note: 'Serial 4471',
  budgetYen: 230_000,
  photoUri: 'photos/kitchen.jpg',
});

async function replaceIt() {
  const phone = await openApp([original]);
  await openItem('Kitchen');
  await tap('Replaced it');
  await tap(String(THIS_YEAR));
  await tap('Move to history');
  return phone;
}

test('a duplicate takes everything but the photo and the note', async () => {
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

  test('keeps its photo', async () => {
    const phone = await replaceIt();

    expect(await phone.itemsWithPhotoContents()).toMatchObject([
      { replacedYear: THIS_YEAR, photoUri: 'photos/kitchen.jpg' },
    ]);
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
