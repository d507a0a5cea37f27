import { screen } from '@testing-library/react-native';
import { ROOMS, USUAL_KINDS } from '../../src/catalog/usualKinds';
import { catalog } from '../builders';
import { goBack, openApp, tap, tapLabelled, type } from './app';

async function openAddSeveral() {
  const phone = await openApp();
  await tap('Add several');
  return phone;
}

test('30 items take at most 45 taps', async () => {
  const kinds = ROOMS.home
    .flatMap((room) => USUAL_KINDS[room])
    .map((id) => catalog.kind(id).labelEn);
  const taps = [
    'Add several',
    `${kinds[0]}, Another year`,
    '2018',
    ...kinds.slice(1, 10).map((kind) => `${kind}, 2018`),
    ...kinds.slice(10, 28).map((kind) => `${kind}, about 5 years old`),
    'Air conditioner, One more',
    'TV, One more',
    'TV 2, about 10 years old',
    'Add 30 items',
  ];
  const phone = await openApp();
  for (const label of taps) await tapLabelled(label);

  expect(await phone.storedItems()).toHaveLength(30);
  expect(taps.length).toBeLessThanOrEqual(45);
});

test('a rough age adds one as "about" that year, at the one place', async () => {
  const phone = await openAddSeveral();
  await tapLabelled('Refrigerator, about 10 years old');
  await type(/^Place for all/, ' Parents ');
  await tapLabelled('Add 1 item');

  expect(await phone.storedItems()).toMatchObject([
    { kindId: 'refrigerator', purchaseYear: 2017, purchaseApprox: true, place: 'Parents' },
  ]);
});

test('a second tap takes it back', async () => {
  await openAddSeveral();
  await tapLabelled('Refrigerator, about 10 years old');
  await tapLabelled('Refrigerator, about 10 years old');

  expect(screen.getByLabelText('Add 0 items')).toBeDisabled();
});

test('commercial kinds and searched ones join the same Save', async () => {
  const phone = await openAddSeveral();
  await tapLabelled('TV, about 3 years old');
  await tapLabelled('Commercial kitchen');
  await tapLabelled('Commercial fryer, about 5 years old');
  await tapLabelled('Find another kind');
  await tap('Freezer');
  await tapLabelled('Freezer, about 1 year old');
  await tapLabelled('Add 3 items');

  expect((await phone.storedItems()).map(({ kindId }) => kindId)).toEqual([
    'tv',
    'fryer',
    'freezer',
  ]);
});

test('leaving with taps unsaved asks first', async () => {
  const { outside } = await openAddSeveral();
  await tapLabelled('TV, about 3 years old');
  await goBack();

  expect(outside.questions).toMatchObject([{ title: 'Discard your changes?' }]);
});
