import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../services/types';
import { writableFileAt } from './files';
import { hasCode } from './hasCode';

// In points. The margins, 14 mm, are for iOS; Android takes its own from the HTML's @page rule.
const A4 = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  // Or Android would enlarge the page's type with the phone's text size.
  textZoom: 100,
};

export const printer: Printer = {
  async print(html) {
    try {
      await printAsync({ html, ...A4 });
    } catch (error) {
      // That is how iOS reports a cancel.
      if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  async writePdf(html, target) {
    const { uri } = await printToFileAsync({ html, ...A4 });
    await new File(uri).move(writableFileAt(target), { overwrite: true });
  },
};
