import { anItem } from '../builders';
import { beginEditing, openApp, openTab, restart, shownTitles, tap, type } from './app';

const thousandItems = () =>
  Array.from({ length: 1000 }, (_, index) => anItem({ name: `Item ${index}` }));

async function openTimeline() {
  await openTab('Plan');
  await tap('Timeline', 'radio');
}

test.each([
  ['the list', () => openTab('List')],
  ['the timeline', openTimeline],
])('with 1,000 items, %s mounts at most 30 rows', async (_, open) => {
  await openApp(thousandItems());
  await open();

  expect(shownTitles()).toContain('Item 0');
  expect(shownTitles().length).toBeLessThanOrEqual(30);
});

async function saveOneItem() {
  const { database } = await openApp(thousandItems());
  await beginEditing('Item 0');
  await type('Name', 'Kitchen');
  const read = jest.spyOn(database, 'execute');
  const write = jest.spyOn(database, 'executeBatch');
  await tap('Save');
  return { read, write };
}

test('saving one item writes one row', async () => {
  const { write } = await saveOneItem();

  expect(write.mock.calls.flat(2).filter(([sql]) => sql.includes('INTO items'))).toHaveLength(1);
});

test('saving one item reads none back', async () => {
  const { read } = await saveOneItem();

  expect(read).not.toHaveBeenCalled();
});

test('a second start does not load the reference tables again', async () => {
  const phone = await openApp([anItem()]);
  const write = jest.spyOn(phone.database, 'executeBatch');
  await restart(phone);

  expect(shownTitles()).toEqual(['Refrigerator']);
  expect(write).not.toHaveBeenCalled();
});
