import { screen } from '@testing-library/react-native';
import { anItem } from '../builders';
import { fakeLabelReader } from '../standIns/fakeLabelReader';
import { beginEditing, goBack, openApp, settle, spoken, tap, type } from './app';

const FRIDGE_PLATE = ['ノンフロン冷凍冷蔵庫', '品番 NR-F507T', '2013年製', 'パナソニック株式会社'];

async function scan(lines: string[]) {
  const phone = await openApp([], { labelReader: fakeLabelReader(lines) });
  await photographLabel();
  return phone;
}

async function photographLabel() {
  await tap(/^Scan/);
  await tap('Take a photo');
}

async function confirmAsRefrigerator() {
  await tap('Refrigerator');
  await tap('Confirm');
}

test('Review shows the model and year of a label, and nothing is saved yet', async () => {
  const phone = await scan(['MODEL AB-123', '製造年 2019']);

  expect(screen.getByLabelText('Model number')).toHaveDisplayValue('AB-123');
  expect(screen.getByRole('button', { name: '2019' })).toBeSelected();
  expect(await phone.storedItems()).toEqual([]);
});

test('before the first photo, a line says where labels are', async () => {
  await openApp();
  await tap('Scan');

  expect(screen.getByText(/^Labels are usually on the side/)).toBeVisible();
});

test('Confirm prefills Add with the values as corrected', async () => {
  const phone = await scan(FRIDGE_PLATE);
  await type('Model number', 'NR-F507X');
  await confirmAsRefrigerator();
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([
    {
      kindId: 'refrigerator',
      makerId: 'panasonic',
      model: 'NR-F507X',
      mfgYear: 2013,
      photoUri: null,
    },
  ]);
});

test('Confirm alone writes nothing', async () => {
  const phone = await scan(FRIDGE_PLATE);
  await confirmAsRefrigerator();

  expect(await phone.storedItems()).toEqual([]);
});

test('Confirm needs a kind', async () => {
  await scan(FRIDGE_PLATE);
  await tap('Confirm');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a kind to go on.');
});

test('each value that the label lacks is marked "not found"', async () => {
  await scan(['MODEL AB-123']);

  expect(screen.getAllByText('not found')).toHaveLength(2);
});

test('a field that is filled in is no longer marked', async () => {
  await scan(['2013年製', 'パナソニック株式会社']);
  await type('Model number', 'AB-123');

  expect(screen.queryByText('not found')).toBeNull();
});

test.each([
  ['扇風機', 'Electric fan', 7],
  ['ルームエアコン', 'Air conditioner', null],
])(
  'a label’s design life is taken only where the kind has no figure: %s',
  async (name, kind, customUseYears) => {
    const phone = await scan([
      name,
      '品番 AB-123',
      '【製造年】2019年',
      '【設計上の標準使用期間】7年',
    ]);
    await tap(kind);
    await tap('Confirm');
    await tap('Save');

    expect(await phone.storedItems()).toMatchObject([{ customUseYears }]);
  },
);

test('a scan can go straight on to the next label', async () => {
  const phone = await scan(FRIDGE_PLATE);
  await confirmAsRefrigerator();
  await tap('Save and scan next');
  await tap('Take a photo');
  await confirmAsRefrigerator();
  await tap('Save');

  expect(await phone.storedItems()).toHaveLength(2);
});

test('of several years, none is chosen for the user', async () => {
  await scan(['製造 2019年', '製造 2020年']);

  expect(spoken('button', /^20\d\d$/)).toEqual(['2019', '2020']);
  expect(screen.queryByRole('button', { selected: true })).toBeNull();
});

test('if recognition throws, Review opens empty and says that reading failed', async () => {
  await openApp([], { labelReader: { read: () => Promise.reject(new Error('Not linked')) } });
  await photographLabel();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Reading failed/);
  expect(screen.getByLabelText('Model number')).toHaveDisplayValue('');
});

test('a photo without a label says that nothing was found', async () => {
  await scan([]);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing was found/);
});

test('with the camera denied, a photo from the library is still read', async () => {
  const phone = await openApp([], { labelReader: fakeLabelReader(FRIDGE_PLATE) });
  phone.outside.cameraAllowed = false;
  await photographLabel();
  await tap('Choose a photo');

  expect(screen.getByLabelText('Model number')).toHaveDisplayValue('NR-F507T');
});

test.each([
  ['Confirm', confirmAsRefrigerator],
  ['going back', goBack],
])('the label’s photo is gone after %s', async (_, endFlow) => {
  const phone = await scan(FRIDGE_PLATE);
  expect(phone.scratchFiles()).toHaveLength(1);

  await endFlow();
  expect(phone.scratchFiles()).toEqual([]);
});

test('the label’s photo is gone after leaving while it was being read', async () => {
  let finishReading = (_lines: string[]) => {};
  const phone = await openApp([], {
    labelReader: { read: () => new Promise((resolve) => (finishReading = resolve)) },
  });
  await photographLabel();
  await goBack();
  finishReading(FRIDGE_PLATE);
  await settle();

  expect(phone.scratchFiles()).toEqual([]);
});

test('scanning from the form adds to a registered item, and keeps what the label lacks', async () => {
  const item = anItem({ makerId: 'sharp', purchaseYear: 2020 });
  const phone = await openApp([item], {
    labelReader: fakeLabelReader(['MODEL AB-123', '製造年 2019']),
  });
  await beginEditing('Refrigerator');
  await photographLabel();
  await tap('Confirm');
  await tap('Save');

  expect(await phone.storedItems()).toMatchObject([
    { id: item.id, makerId: 'sharp', purchaseYear: 2020, model: 'AB-123', mfgYear: 2019 },
  ]);
});
