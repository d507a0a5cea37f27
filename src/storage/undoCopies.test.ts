import { anItem, aPhotoUri, exportOf, TODAY } from '../../test/builders';
import type { Phone } from '../../test/phone';
import {
  aRunningPhone,
  goBackTo,
  importText,
  running,
  type RunningPhone,
} from '../../test/transfers';
import { daysAfter, noonOf } from '../domain/days';
import { listUndoCopies } from './undoCopies';

const importAnother = (phone: RunningPhone) => importText(phone, exportOf([anItem()]), 'merge');
const copiesOn = ({ services }: Phone) => listUndoCopies(services.files);

test('the last three copies are kept', async () => {
  const phone = await aRunningPhone();
  const made = [];
  for (let count = 0; count < 4; count += 1) made.unshift(await importAnother(phone));

  expect(await copiesOn(phone)).toEqual(made.slice(0, 3));
});

test('the oldest of three can be gone back to, though that makes a fourth', async () => {
  const items = [anItem({ photoUri: aPhotoUri() })];
  const phone = await aRunningPhone(items);
  const oldest = await importText(phone, exportOf([anItem()]), 'replace');
  await importAnother(phone);
  await importAnother(phone);
  await goBackTo(phone, oldest);

  expect(await phone.storedItems()).toEqual(items);
});

test.each([
  [30, 1],
  [31, 0],
])('a start %i days later leaves %i copy', async (days, count) => {
  const phone = await aRunningPhone();
  await importAnother(phone);
  phone.outside.now = noonOf(daysAfter(TODAY, days));
  await running(phone);

  expect(await copiesOn(phone)).toHaveLength(count);
});
