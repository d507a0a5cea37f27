import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { checkSources } from '../../src/catalog/checks';
import { anItem, catalog } from '../builders';
import type { Phone } from '../phone';
import { openApp, openItem, openTab, settle, spoken, tap } from './app';

const searches = ({ outside }: Phone) =>
  outside.openedUrls.map((url) => new URL(url).searchParams.get('q'));

async function openRefrigerator(model: string | null = 'NR-F507T') {
  const phone = await openApp([anItem({ makerId: 'panasonic', model })]);
  await openItem('Refrigerator');
  return phone;
}

test('Search manual looks for the maker, the model exactly as typed, and 取扱説明書', async () => {
  const phone = await openRefrigerator('NR-F5&7#T');
  await tap('Search manual', 'link');

  expect(searches(phone)).toEqual(['パナソニック NR-F5&7#T 取扱説明書']);
});

test('Search manual is disabled without a model number', async () => {
  await openRefrigerator(null);

  expect(screen.getByRole('link', { name: /^Search manual/ })).toBeDisabled();
});

test('offline, a search says "No connection" before opening anything', async () => {
  const { outside } = await openRefrigerator();
  Object.assign(outside, { offline: true, confirms: false });
  await tap('Search manual', 'link');

  expect(outside.questions).toMatchObject([
    { title: 'No connection', confirmLabel: 'Open anyway' },
  ]);
  expect(outside.openedUrls).toEqual([]);
});

test('offline, "Open anyway" opens the search', async () => {
  const { outside } = await openRefrigerator();
  outside.offline = true;
  await tap('Search manual', 'link');

  expect(outside.openedUrls).toHaveLength(1);
});

test('a phone without a browser gets its own message', async () => {
  const { services } = await openRefrigerator();
  jest.spyOn(services.webPages, 'open').mockRejectedValue(new Error('No matching activity'));
  await tap('Search manual', 'link');

  expect(screen.getByText(/^Couldn't open a browser/)).toBeOnTheScreen();
});

test.each([
  [/^Check for recalls/, 'https://www.recall.caa.go.jp/'],
  [/^How to dispose/, 'https://www.meti.go.jp/policy/it_policy/kaden_recycle/'],
])('on Detail, %s opens %s', async (name, url) => {
  const { outside } = await openRefrigerator();
  await tap(name, 'link');

  expect(outside.openedUrls).toEqual([url]);
});

describe('a replacement guide that is known only through a third party', () => {
  async function openLightFixture() {
    const phone = await openApp([anItem({ kindId: 'light-fixture' })]);
    await openItem('Light fixture');
    await tap('Industry replacement guide');
    return phone;
  }

  test('is cited as just that', async () => {
    await openLightFixture();

    expect(spoken('link', /Association/)).toEqual([
      expect.stringContaining(
        'Japan Lighting Manufacturers Association, undated, as reported by a third party',
      ),
    ]);
  });

  test('shows its note', async () => {
    await openLightFixture();

    expect(screen.getByText('The published range is 8 to 10 years.')).toBeVisible();
  });

  test('opens the third party’s page', async () => {
    const { outside } = await openLightFixture();
    await tap(/Association/, 'link');

    expect(outside.openedUrls).toEqual(['https://www.tlt.co.jp/tlt/support/faq/home/span.htm']);
  });
});

describe('without a parts figure, Detail', () => {
  async function openCar() {
    const phone = await openApp([anItem({ kindId: 'car', name: 'Car', makerId: 'toyota' })]);
    await openItem('Car');
    return phone;
  }

  test('searches for the maker’s parts period', async () => {
    const phone = await openCar();
    await tap(/^Search the web for the parts period/, 'link');

    expect(searches(phone)).toEqual(['トヨタ 乗用車 補修用性能部品 保有期間']);
  });

  test('opens the form at the custom years in one tap', async () => {
    await openCar();
    await tap(/^No published figure – enter the years from your manual/);

    expect(screen.getByLabelText('Custom parts years')).toHaveProp('autoFocus', true);
  });
});

test('no link under Sources opens source code', async () => {
  const { outside } = await openApp();
  await openTab('Settings');
  await tap(/^Sources/);
  for (const link of screen.getAllByRole('link')) {
    fireEvent.press(link);
    await settle();
  }

  expect(outside.openedUrls.filter((url) => !url.includes('github'))).toHaveLength(
    catalog.sources.length + checkSources.length,
  );
});

describe('Settings', () => {
  beforeEach(async () => {
    await openApp();
    await openTab('Settings');
  });

  test('lists every source with its edition', async () => {
    await tap(/^Sources/);

    expect(spoken('link', /, (undated|[\w ]*\d{4})/)).toHaveLength(catalog.sources.length);
  });

  test('shows the disclaimer', () => {
    expect(screen.getByText(/do not guarantee or predict failure/)).toBeVisible();
  });

  test('says what leaves this kind of phone', () => {
    const statement = Platform.select({
      ios: /iCloud backup.*usage metrics/,
      default: /no permission to use the internet/,
    });

    expect(screen.getByText(statement)).toBeVisible();
  });
});
