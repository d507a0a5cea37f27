import { screen } from '@testing-library/react-native';
import { anItem } from '../builders';
import { beginAdding, beginEditing, openApp, spoken, tap, type } from './app';

test.each(['れいぞうこ', 'fridge', 'ﾚｲｿﾞｳｺ'])(
  'the kind picker finds the refrigerator from %s',
  async (query) => {
    await openApp();
    await tap('Add');
    await type('Search kinds', query);

    expect(spoken('button', /^(Refrigerator|Freezer)$/)).toEqual(['Refrigerator']);
  },
);

describe('the maker picker', () => {
  beforeEach(async () => {
    await openApp();
    await beginAdding('Mobile phone');
    await tap(/^Maker,/);
  });

  test('lists the kind’s makers first', () => {
    expect(spoken('button', /^(Google|Panasonic)/)[0]).toBe('Google');
  });

  test('marks the makers with a figure of their own', () => {
    expect(spoken('button', /Keeps parts/)).toEqual(['Apple, Keeps parts for 5 years']);
  });
});

test('"Other / unknown" takes a maker’s name as text', async () => {
  const phone = await openApp();
  await beginAdding('Sofa', 2020);
  await tap(/^Maker,/);
  await tap('Other / unknown');
  await type('Maker’s name', 'Local workshop');
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([{ makerId: null, makerFree: 'Local workshop' }]);
});

test('changing the kind keeps the maker', async () => {
  await openApp([anItem({ makerId: 'panasonic' })]);
  await beginEditing('Refrigerator');
  await tap('Kind, Refrigerator');
  await tap('Freezer');

  expect(spoken('button', /^(Kind|Maker),/)).toEqual(['Kind, Freezer', 'Maker, Panasonic']);
});

async function searchKinds(query: string) {
  await openApp();
  await tap('Add');
  await type('Search kinds', query);
}

async function searchMakers(query: string) {
  await openApp();
  await beginAdding('Air conditioner');
  await tap(/^Maker,/);
  await type('Search makers', query);
}

test.each(['給湯器', '給湯機'])('%s finds both water heaters', async (query) => {
  await searchKinds(query);

  expect(spoken('button', /water heater/)).toEqual(['Gas water heater', 'Heat-pump water heater']);
});

test('a product line gives both the kind and the maker', async () => {
  await searchKinds('霧ヶ峰');
  await tap('Air conditioner');

  expect(spoken('button', /^Maker,/)).toEqual(['Maker, Mitsubishi Electric']);
});

test('a thing of no listed kind is added as Other, named as typed', async () => {
  await searchKinds('Pottery wheel');
  await tap(/^Add as Other, Other appliance/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pottery wheel');
});

test('the word "other" does not become a name', async () => {
  await searchKinds('other');
  await tap('Other furniture');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test.each([
  ['ひたち', /^Hitachi/],
  ['ミツビシ', /^Mitsubishi Electric/],
  ['日立製作所', /^Hitachi/],
  ['ダイキン工業', /^Daikin/],
  ['霧ヶ峰', /^Mitsubishi Electric/],
])('the maker picker finds %s', async (query, name) => {
  await searchMakers(query);

  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('an unlisted name typed in the search carries over', async () => {
  await searchMakers('町の電器店');
  await tap('Other / unknown');

  expect(screen.getByLabelText('Maker’s name')).toHaveDisplayValue('町の電器店');
});

test('a listed maker typed under "Other" is offered as itself', async () => {
  await searchMakers('');
  await tap('Other / unknown');
  await type('Maker’s name', 'ダイキン');
  await tap('Choose Daikin from the list');

  expect(spoken('button', /^Maker,/)).toEqual(['Maker, Daikin']);
});
