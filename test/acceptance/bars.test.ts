import { screen } from '@testing-library/react-native';
import { bundledCatalog } from '../../src/catalog/bundledCatalog';
import type { CatalogData } from '../../src/catalog/types';
import { anItem, THIS_YEAR } from '../builders';
import { aPhone } from '../phone';
import {
  beginAdding,
  beginEditing,
  card,
  chooseMaker,
  goBack,
  openApp,
  openItem,
  restart,
  returnToForeground,
  start,
  tap,
  type,
  wait,
} from './app';

const withoutPartsFigures: CatalogData = {
  ...bundledCatalog,
  kinds: bundledCatalog.kinds.map((kind) => ({
    ...kind,
    defaultPartsYears: null,
    partsSourceId: null,
  })),
};

const withAFictionalIceMaker: CatalogData = {
  ...bundledCatalog,
  makers: [
    {
      id: 'fictional',
      nameJa: '架空製氷',
      nameEn: 'Fictional Ice Works',
      aliases: [],
      readings: [],
      productLines: [],
    },
  ],
  makerPartsPeriods: [
    {
      makerId: 'fictional',
      kindId: 'ice-machine',
      partsYears: 9,
      madeFrom: null,
      sourceId: 'fictional',
      note: null,
    },
  ],
  sources: [
    ...bundledCatalog.sources,
    {
      id: 'fictional',
      type: 'maker',
      measure: 'parts-period',
      publisherJa: '架空製氷',
      publisherEn: 'Fictional Ice Works',
      title: 'Made up for a test',
      edition: null,
      url: 'https://example.com/',
      reportedAt: null,
    },
  ],
};

describe('a Panasonic refrigerator bought 12 years ago', () => {
  beforeEach(async () => {
    await openApp();
    await beginAdding('Refrigerator', THIS_YEAR - 12);
    await chooseMaker('Panasonic');
    await tap('Save');
  });

  test('has 1 year left, from the Cabinet Office', async () => {
    await tap('Government consumer survey, average use');
    expect(screen.getByText('1 year left')).toBeVisible();
    expect(
      screen.getByRole('link', {
        name: /Cabinet Office, March 2023/,
      }),
    ).toBeVisible();
  });

  test('is 3 years over, from Panasonic', async () => {
    await tap('Maker parts period');
    expect(screen.getByText('3 years over')).toBeVisible();
    expect(screen.getByRole('link', { name: /Panasonic, January 2027$/ })).toBeVisible();
  });

  test('has a card on which each bar carries its own status', async () => {
    await goBack();
    expect(card('Refrigerator')).toHaveAccessibleName(
      'Refrigerator, Panasonic, 2015, Typical replacement, Consider soon, 1 year left, Repair parts, Past, 3 years over',
    );
  });

  test('is listed under the worse of its two statuses', async () => {
    await goBack();
    expect(screen.getByRole('heading', { name: 'Past, 1 item' })).toBeVisible();
  });
});

test('with a use figure only, a 12-year-old refrigerator is Consider soon', async () => {
  await openApp([], { bundledCatalog: withoutPartsFigures });
  await beginAdding('Refrigerator', THIS_YEAR - 12);
  await tap('Save');
  await goBack();

  expect(screen.getByRole('heading', { name: 'Consider soon, 1 item' })).toBeVisible();
  expect(card('Refrigerator')).toHaveTextContent(/1 year left/);
});

test('a commercial kind shows only its maker’s parts bar', async () => {
  await openApp([], { bundledCatalog: withAFictionalIceMaker });
  await beginAdding('Commercial ice machine', THIS_YEAR - 4);
  await chooseMaker('Fictional Ice Works');
  await tap('Save');
  await goBack();

  expect(card('Commercial ice machine')).toHaveAccessibleName(
    /Typical replacement, No published figure, Repair parts, OK, 5 years left$/,
  );
});

test('a commercial air conditioner gets Mitsubishi Electric’s real parts period', async () => {
  await openApp();
  await beginAdding('Commercial air conditioner', 2020);
  await chooseMaker('Mitsubishi Electric');
  await tap('Save');

  expect(screen.getByText('7 of 9 years')).toBeVisible();
  expect(screen.getByText('No published figure – enter the years from your manual')).toBeVisible();
});

test('a kind with no source gets no bars', async () => {
  await openApp();
  await beginAdding('Sofa', 2020);
  await tap('Save');

  expect(
    screen.getAllByText('No published figure – enter the years from your manual'),
  ).toHaveLength(2);
});

test('custom parts years give a bar labelled "Your manual"', async () => {
  await openApp([anItem({ kindId: 'sofa', purchaseYear: 2024 })]);
  await beginEditing('Sofa');
  await tap('Years from your manual');
  await type('Custom parts years', '7');
  await tap('Save');

  expect(screen.getByText('3 of 7 years')).toBeVisible();
  expect(screen.getByText('Your manual')).toBeVisible();
});

test('choosing a maker moves the end year to base plus its period', async () => {
  await openApp([anItem({ kindId: 'pressure-cooker', purchaseYear: 2024 })]);
  await beginEditing('Electric pressure cooker');
  await chooseMaker('Toshiba');
  await tap('Save');

  expect(screen.getByText('around 2030')).toBeVisible();
});

test('a parts end counted from manufacture is given as the earliest', async () => {
  await openApp([anItem({ mfgYear: 2019 })]);
  await openItem('Refrigerator');

  expect(screen.getByText('around 2028 at the earliest')).toBeVisible();
});

test('a parts end counted from purchase says so, and offers to add the manufacture year', async () => {
  await openApp([anItem({ mfgYear: null })]);
  await openItem('Refrigerator');

  expect(screen.getByText(/^Counted from the purchase year/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add the year of manufacture' })).toBeVisible();
});

test('a bar that has run out does not read as 42 of 8', async () => {
  await openApp([anItem({ kindId: 'fan', purchaseYear: THIS_YEAR - 42 })]);
  await openItem('Electric fan');

  expect(screen.getByText('42 years so far; the figure is 8')).toBeVisible();
});

test('Detail shows both years, also where there is no bar', async () => {
  await openApp([anItem({ kindId: 'sofa', mfgYear: 2018, purchaseYear: 2020 })]);
  await openItem('Sofa');

  expect(screen.getByText('Made 2018 · Bought 2020')).toBeVisible();
});

test('New Year’s midnight moves the bars on while the app is open', async () => {
  const phone = await aPhone([anItem({ purchaseYear: THIS_YEAR - 10 })]);
  phone.outside.now = new Date(THIS_YEAR, 11, 31, 23, 59, 50);
  await start(phone);
  phone.outside.now = new Date(THIS_YEAR + 1, 0, 1);
  await wait(10_000);

  expect(card('Refrigerator')).toHaveTextContent(/2 years left/);
});

test('a past parts period is explained as a possibility', async () => {
  await openApp([anItem({ purchaseYear: 2010 })]);
  await openItem('Refrigerator');

  expect(
    screen.getByText(/may no longer be repairable, even if it still works; ask the maker/),
  ).toBeVisible();
});

test.each([
  ['reopening the app', restart],
  ['returning to the foreground', returnToForeground],
])('a year later, %s leaves one year fewer', async (_, reopen) => {
  const phone = await openApp([anItem({ purchaseYear: THIS_YEAR - 10 })]);
  phone.outside.now = new Date(THIS_YEAR + 1, 0, 1);
  await reopen(phone);

  expect(card('Refrigerator')).toHaveTextContent(/2 years left/);
});
