import { act, screen } from '@testing-library/react-native';
import { openDetail } from '../../src/features/navigation';
import { anItem } from '../builders';
import {
  beginAdding,
  beginEditing,
  chooseMaker,
  chooseYear,
  failNextWrite,
  goBack,
  openApp,
  restart,
  shownTitles,
  tap,
  type,
} from './app';

test('adding takes four steps: Add, a kind, a year, Save', async () => {
  const phone = await openApp();
  await tap('Add');
  await tap('Refrigerator');
  await chooseYear('Purchase year', 2020);
  await tap('Save');

  await restart(phone);
  expect(shownTitles()).toEqual(['Refrigerator']);
});

test('an item from a phone whose clock ran ahead can still be edited', async () => {
  const phone = await openApp([anItem({ purchaseYear: 2030 })]);
  await beginEditing('Refrigerator');
  await type('Name', 'Kitchen');
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ name: 'Kitchen', purchaseYear: 2030 }]);
});

test('the bars follow the form before it is saved', async () => {
  await openApp();
  await beginAdding('Electric pressure cooker', 2024);
  await chooseMaker('Toshiba');

  expect(screen.getByText('3 years left')).toBeVisible();
});

test('the form offers years already typed for the same kind and maker', async () => {
  await openApp([anItem({ kindId: 'ice-machine', makerId: 'hoshizaki', customPartsYears: 7.5 })]);
  await beginAdding('Commercial ice machine', 2024);
  await chooseMaker('Hoshizaki');
  await tap('Years from your manual');
  await tap('Use 7.5 years, as before');

  expect(screen.getByLabelText('Custom parts years')).toHaveDisplayValue('7.5');
});

test('the form offers places already used', async () => {
  await openApp([anItem({ place: 'Station shop' })]);
  await beginAdding('TV', 2024);
  await tap('Station shop');

  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Station shop');
});

test('saving needs a year', async () => {
  const phone = await openApp();
  await beginAdding('TV');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose a purchase year or a year of manufacture.',
  );
  expect(await phone.storedItems()).toEqual([]);
});

test.each([
  ['Name', 'x'.repeat(41), /40 characters or fewer/],
  ['Custom parts years', '7.3', /1 to 50 years, in steps of 0.5/],
  ['Replacement budget (yen)', '23万5', /whole yen/],
])('a bad value in "%s" gets its own message', async (label, typed, message) => {
  await openApp();
  await beginAdding('TV', 2020);
  await tap('Years from your manual');
  await type(label, typed);
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

describe('a manufacture year after the purchase year', () => {
  beforeEach(async () => {
    await openApp();
    await beginAdding('TV', 2019);
    await chooseYear('Year of manufacture', 2020);
  });

  test('gets a warning', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/later than the purchase year/);
  });

  test('can still be saved', async () => {
    await tap('Save');
    expect(screen.getByText('Made 2020 · Bought 2019')).toBeVisible();
  });
});

test('a rough age is saved as "about" that year', async () => {
  const phone = await openApp();
  await beginAdding('TV');
  await tap('about 10 years old');
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ purchaseYear: 2017, purchaseApprox: true }]);
});

test('after a change of kind, the old custom years can be cleared', async () => {
  const phone = await openApp([anItem({ customUseYears: 20 })]);
  await beginEditing('Refrigerator');
  await tap('Kind, Refrigerator');
  await tap('Freezer');
  await tap('Clear the custom years');
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ kindId: 'freezer', customUseYears: null }]);
});

test('a form’s Save leaves alone what changed while it was open', async () => {
  const item = anItem();
  const phone = await openApp([item]);
  await beginEditing('Refrigerator');
  await type('Name', 'Kitchen');
  act(() => openDetail(item.id));
  await tap('Plan a year');
  await tap('2030');
  await goBack();
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ name: 'Kitchen', plannedYear: 2030 }]);
});

test('saving without a change is no edit', async () => {
  const items = [anItem()];
  const phone = await openApp(items);
  await beginEditing('Refrigerator');
  await tap('Save');

  expect(await phone.storedItems()).toEqual(items);
});

describe('a failed write', () => {
  beforeEach(async () => {
    const phone = await openApp();
    await beginAdding('TV', 2020);
    await type('Name', 'Bedroom');
    failNextWrite(phone);
    await tap('Save');
  });

  test('says so', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);
  });

  test('keeps what was typed for another try', async () => {
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'Bedroom' })).toBeVisible();
  });
});

test('one step back from a saved edit is the list, showing the change', async () => {
  await openApp([anItem()]);
  await beginEditing('Refrigerator');
  await type('Name', 'Kitchen');
  await tap('Save');
  await goBack();

  expect(shownTitles()).toEqual(['Kitchen']);
});

describe('leaving the form', () => {
  test('with unsaved changes asks first', async () => {
    const phone = await openApp([anItem()]);
    phone.outside.confirms = false;
    await beginEditing('Refrigerator');
    await type('Name', 'Kitchen');
    await goBack();

    expect(phone.outside.questions).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen');
  });

  test('and agreeing to discard leaves the item as it was', async () => {
    await openApp([anItem()]);
    await beginEditing('Refrigerator');
    await type('Name', 'Kitchen');
    await goBack();

    expect(screen.getByRole('heading', { name: 'Refrigerator' })).toBeVisible();
  });

  test('without changes asks nothing', async () => {
    const phone = await openApp([anItem()]);
    await beginEditing('Refrigerator');
    await goBack();

    expect(phone.outside.questions).toEqual([]);
  });

  test('by saving asks nothing', async () => {
    const phone = await openApp();
    await beginAdding('TV', 2020);
    await tap('Save');

    expect(phone.outside.questions).toEqual([]);
  });
});
