import { screen } from '@testing-library/react-native';
import {
  anExport,
  anItem,
  aPhoto,
  aPhotoUri,
  aRecord,
  edited,
  exportOf,
  manyItems,
} from '../builders';
import { aPhone } from '../phone';
import { aBackup } from '../transfers';
import {
  chooseReplace,
  failNextWrite,
  openTransfer,
  pasteIntoTransfer,
  restart,
  shownTitles,
  spoken,
  tap,
  type,
} from './app';

describe('three exported items, pasted on an empty phone', () => {
  const items = ['One', 'Two', 'Three'].map((name) => anItem({ name, photoUri: aPhotoUri() }));

  async function previewOnANewPhone() {
    const oldPhone = await openTransfer(items);
    await tap('Export 3 items');

    const newPhone = await restart(await aPhone());
    await tap('Moving from another phone?');
    await type('Or paste the text here', oldPhone.outside.clipboard);
    await tap('Check this text');
    return newPhone;
  }

  test('are previewed with their photos missing', async () => {
    await previewOnANewPhone();

    expect(screen.getByText('3 items, 3 photos missing')).toBeVisible();
  });

  test('are listed after Replace', async () => {
    await previewOnANewPhone();
    await chooseReplace();
    await tap('Show my items');

    expect(shownTitles()).toEqual(['One', 'Two', 'Three']);
  });

  test('are stored whole, but for their photos', async () => {
    const phone = await previewOnANewPhone();
    await chooseReplace();

    expect(await phone.storedItems()).toEqual(items.map((item) => ({ ...item, photoUri: null })));
  });

  test('are still in the box after Cancel', async () => {
    await previewOnANewPhone();
    await tap('Cancel');

    expect(screen.getByLabelText('Or paste the text here')).toHaveDisplayValue(exportOf(items));
  });
});

test('"hello" is rejected, and the data is unchanged', async () => {
  const items = [anItem()];
  const phone = await pasteIntoTransfer('hello', items);

  expect(screen.getByRole('alert')).toHaveTextContent(/^This text isn't an export from the app/);
  expect(await phone.storedItems()).toEqual(items);
});

test.each([
  [/It is cut off/, exportOf(manyItems(2)).slice(0, 200)],
  [/It was altered/, exportOf(manyItems(2)).replace('2020', '2021')],
])('a rejection’s second line says %s', async (cause, text) => {
  await pasteIntoTransfer(text);

  expect(screen.getByRole('alert')).toHaveTextContent(cause);
});

test('an empty clipboard is not a rejection', async () => {
  await pasteIntoTransfer('');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The clipboard is empty/);
});

test('an import’s error does not stay under "Backup saved"', async () => {
  await pasteIntoTransfer('hello', [anItem()]);
  await tap('Save backup');

  expect(screen.queryByText(/isn't an export/)).toBeNull();
});

describe('the preview', () => {
  const shared = anItem({ name: 'Shared' });
  const ownItems = [{ ...shared, note: 'My note' }, anItem({ name: 'Only here' })];
  const preview = () =>
    pasteIntoTransfer(
      exportOf([edited(shared, { budgetYen: 5000 }), anItem({ name: 'New' })]),
      ownItems,
    );

  test.each([
    ['Merge', 'Add 1, update 1, remove 0'],
    ['Replace', 'Add 1, update 1, remove 1'],
  ])('counts what %s would do', async (mode, effect) => {
    await preview();
    await tap(mode, 'radio');

    expect(screen.getByText(effect)).toBeVisible();
  });

  test.each(['New', 'Only here'])('names "%s", which Replace would add or remove', async (name) => {
    await preview();
    await tap('Replace', 'radio');

    expect(screen.getByText(name)).toBeVisible();
  });

  test('gives both values of each field that differs', async () => {
    await preview();

    expect(spoken('radio', /Note/)).toEqual([
      'This phone, Note: My note, Replacement budget (yen): none',
      'The export, Note: none, Replacement budget (yen): 5,000',
    ]);
  });

  test('marks the side that wins', async () => {
    await preview();

    expect(screen.getByRole('radio', { name: /^The export/ })).toBeChecked();
  });

  test('lets the user pick the other side', async () => {
    const phone = await preview();
    await tap(/^This phone/, 'radio');
    await tap('Merge', 'radio');
    await tap('Merge');

    expect(await phone.storedItems()).toMatchObject([{ note: 'My note' }, {}, {}]);
  });

  test.each(['Removed: 1 April 2026 · Repair: drain pump', 'Removed: Warranty card'])(
    'says "%s" before Replace does so',
    async (line) => {
      const phone = await openTransfer([
        {
          ...shared,
          records: [aRecord({ text: 'drain pump' })],
          otherPhotos: [aPhoto('warranty')],
        },
      ]);
      phone.outside.fileToPick = await aBackup([shared]);
      await tap('Open a backup file');
      await tap('Replace', 'radio');

      expect(screen.getByText(line)).toBeVisible();
    },
  );

  test('names what is skipped, and why', async () => {
    await pasteIntoTransfer(anExport([anItem(), anItem({ name: 'Bedroom', purchaseYear: null })]));

    expect(screen.getByText('Bedroom: it has no year')).toBeVisible();
  });
});

test('with no usable item, neither Merge nor Replace is offered', async () => {
  await pasteIntoTransfer(anExport([anItem({ kindId: 'hoverboard' })]), [anItem()]);

  expect(screen.getByText('1 item skipped')).toBeVisible();
  expect(screen.queryByText(/^(Merge|Replace)$/)).toBeNull();
});

test('Replace asks first, naming how many items go', async () => {
  const items = manyItems(2);
  const phone = await pasteIntoTransfer(anExport([anItem()]), items);
  phone.outside.confirms = false;
  await chooseReplace();

  expect(phone.outside.questions[0]?.message).toMatch(/^2 items will be removed/);
  expect(await phone.storedItems()).toEqual(items);
});

test('a failed import says that nothing was changed', async () => {
  const phone = await pasteIntoTransfer(anExport([anItem()]));
  failNextWrite(phone);
  await tap('Merge');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't import, so nothing was changed/);
});

test.each([
  [20, /chat apps may cut it off. The backup file is safer/],
  [600, /^Couldn't copy.*use the backup file/],
])('exporting %i long notes points to the backup file', async (count, message) => {
  await openTransfer(manyItems(count).map((item) => ({ ...item, note: 'x'.repeat(900) })));
  await tap(/^Export/);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});
