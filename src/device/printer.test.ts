import { Directory, Paths } from 'expo-file-system';
import { printing } from '../../test/nativeModules/print';
import { files } from './files';
import { printer } from './printer';

const HTML = '<p>Fridge</p>';
const PDF = 'scratch/shared/list.pdf';

describe.each([
  ['a printout', () => printer.print(HTML)],
  ['a PDF', () => printer.writePdf(HTML, PDF)],
])('%s', (_, make) => {
  test('is on A4, with margins', async () => {
    await make();

    expect(printing.rendered).toMatchObject([
      { html: HTML, width: 595, height: 842, margins: { top: 40, left: 40 } },
    ]);
  });

  test('rejects if it cannot be rendered', async () => {
    printing.canRender = false;

    await expect(make()).rejects.toMatchObject({ code: 'ERR_PDF_NOT_RENDERED' });
  });
});

test('cancelling the print dialog is no error', async () => {
  printing.userCancels = true;

  await expect(printer.print(HTML)).resolves.toBeUndefined();
});

test('a PDF takes the place of an earlier one at its target', async () => {
  await printer.writePdf('<p>Earlier</p>', PDF);
  await printer.writePdf(HTML, PDF);

  expect(await files.readText(PDF)).toBe(HTML);
});

test('no copy of a PDF stays in the library’s folder', async () => {
  await printer.writePdf(HTML, PDF);

  expect(new Directory(Paths.cache, 'Print').list()).toEqual([]);
});
