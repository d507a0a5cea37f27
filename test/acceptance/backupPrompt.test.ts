import { daysAfter, noonOf } from '../../src/domain/days';
import { anItem, manyItems, TODAY } from '../builders';
import type { Phone } from '../phone';
import { beginEditing, openApp, restart, spoken, tap, type } from './app';

const prompts = () => spoken('button', /Save a backup$/);

async function changeSomethingAmong(count: number) {
  const phone = await openApp([anItem({ name: 'Kitchen' }), ...manyItems(count - 1)]);
  await beginEditing('Kitchen');
  await type('Note', 'Changed');
  await tap('Save');
  return phone;
}

async function reopenOnDay(phone: Phone, days: number) {
  phone.outside.now = noonOf(daysAfter(TODAY, days));
  return restart(phone);
}

test.each([
  [5, 30, 1],
  [5, 29, 0],
  [4, 30, 0],
])('with %i items, a change that has waited %i days gives %i row', async (count, days, rows) => {
  await reopenOnDay(await changeSomethingAmong(count), days);

  expect(prompts()).toHaveLength(rows);
});

test.each(['Save backup', 'Share backup'])(
  'the row leads to "%s", which quiets it for good',
  async (button) => {
    const phone = await reopenOnDay(await changeSomethingAmong(5), 30);
    await tap(/Save a backup$/);
    await tap(button);
    await reopenOnDay(phone, 100);

    expect(prompts()).toEqual([]);
  },
);

test.each([
  [59, 0],
  [60, 1],
])('put off on day 30, by day %i there is %i row', async (days, rows) => {
  const phone = await reopenOnDay(await changeSomethingAmong(5), 30);
  await tap('Remind me later');
  await reopenOnDay(phone, days);

  expect(prompts()).toHaveLength(rows);
});
