import { generateItems } from '../bench/generateItems';
import { sampleHousehold } from '../dev/sampleHousehold';
import { ALL_PLACES } from '../src/domain/item/places';
import { PRINT_PARTS, printoutHtml } from '../src/features/print/printout';
import { ja } from '../src/text/ja';
import { catalog } from '../test/builders';
import { launchChromium } from './chromium';

const TARGET = 'dist/printout.pdf';

/** Prints the sample household, or as many generated items as the command line asks for. */
async function main(count: number) {
  const now = new Date();
  const data =
    count > 0 ? { items: generateItems(count, 1), savings: [] } : sampleHousehold('ja', now);
  const html = printoutHtml(
    data,
    { place: ALL_PLACES, parts: PRINT_PARTS, withPrices: true },
    catalog,
    ja,
    now,
  );

  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    await page.pdf({ path: TARGET, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${TARGET}`);
}

void main(Number(process.argv[2] ?? 0));
