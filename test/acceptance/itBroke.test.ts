import { screen } from '@testing-library/react-native';
import type { Item } from '../../src/domain/item/item';
import { anItem, aPhoto, aRecord, TODAY } from '../builders';
import { openApp, openItem, spoken, tap, type } from './app';

async function itBroke(details: Partial<Item>) {
  const phone = await openApp([anItem({ name: 'Ours', ...details })]);
  await openItem('Ours');
  await tap('It broke');
  return phone;
}

async function quote(details: Partial<Item>) {
  const phone = await itBroke(details);
  await type('Repair quote (yen)', '28,000');
  return phone;
}

test.each([
  [{ warrantyEnd: TODAY }, 'Under warranty'],
  [{ warrantyEnd: '2027-06-14' }, 'The warranty has ended'],
  [{ purchaseYear: 2025 }, 'Parts should still be kept'],
  [{ purchaseYear: 2015 }, 'Parts may have run out'],
  [{ model: 'NR-F507T' }, 'NR-F507T'],
  [{ records: [aRecord({ text: 'drain pump' })] }, 'Repair: drain pump'],
  [{ otherPhotos: [aPhoto('receipt')] }, 'Receipt'],
])('for %j the screen says "%s"', async (details, words) => {
  await itBroke(details);

  expect(screen.getByText(words)).toBeVisible();
});

test('the shop is called by its digits alone', async () => {
  const { outside } = await itBroke({ shopPhone: '山田電器2号店 03-1234-5678' });
  await tap(/^Call the shop/);

  expect(outside.dialled).toEqual(['0312345678']);
});

test.each([
  [/^Search recalls for NR-F507T/, 'パナソニック 冷蔵庫 NR-F507T リコール'],
  [/repair desk/, 'パナソニック 冷蔵庫 修理 相談窓口 公式'],
])('%s searches for "%s"', async (name, query) => {
  const { outside } = await itBroke({ makerId: 'panasonic', model: 'NR-F507T' });
  await tap(name, 'link');

  expect(outside.openedUrls.map((url) => new URL(url).searchParams.get('q'))).toEqual([query]);
});

describe('a quote of ¥28,000', () => {
  test('pays for itself in 19 months against a ¥230,000 refrigerator', async () => {
    await quote({ budgetYen: 230_000 });

    expect(screen.getByText('19 more months')).toBeVisible();
  });

  test('is a share of the amount where there is no use bar', async () => {
    await quote({ kindId: 'dishwasher', budgetYen: 112_000 });

    expect(screen.getByText('25%')).toBeVisible();
  });

  test.each([null, 0])('asks for an amount where the budget is %s', async (budgetYen) => {
    await quote({ budgetYen });

    expect(screen.getByText(/^Enter what a new one costs/)).toBeVisible();
  });

  test('names an old price paid as that', async () => {
    await quote({ pricePaidYen: 100_000 });

    expect(screen.getByText(/the ¥100,000 that you once paid/)).toBeVisible();
  });

  test('follows an amount that is corrected there', async () => {
    await quote({ pricePaidYen: 100_000 });
    await type(/^What a new one costs/, '23万');

    expect(screen.getByText('19 more months')).toBeVisible();
  });

  test('becomes a record on Detail through "Repaired it"', async () => {
    await quote({});
    await tap('Repaired it');
    await tap('Save');

    expect(spoken('button', /^(Repair,|Edit$)/)).toContain('Repair, 15 June 2027 · ¥28,000');
  });
});

test('"Replaced it" ends at the offer of a successor', async () => {
  await itBroke({});
  await tap('Replaced it');
  await tap('2027');
  await tap('Move to history');

  expect(screen.getByRole('button', { name: 'Add its successor' })).toBeVisible();
});
