import { File, Paths } from 'expo-file-system';
import type { FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { writeFile } from './disk';
import { codedError, freshEachTest, installExpoModule } from './install';

// After ExpoPrintWithPrinter.swift, ExpoPrintToFile.swift and PrintModule.kt. A PDF holds its HTML.

const US_LETTER = { width: 612, height: 792 };

export const printing = freshEachTest(() => ({
  userCancels: false,
  canRender: true,
  rendered: [] as FilePrintOptions[],
}));

function render(options: FilePrintOptions) {
  if (!printing.canRender)
    throw codedError('ERR_PDF_NOT_RENDERED', 'Error occurred while printing to PDF');
  printing.rendered.push({ ...US_LETTER, ...options });
}

installExpoModule('ExpoPrint', {
  async print(options: FilePrintOptions) {
    render(options);
    // Android resolves as soon as its dialog opens.
    if (printing.userCancels && Platform.OS === 'ios')
      throw codedError('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
  },

  async printToFileAsync(options: FilePrintOptions) {
    render(options);
    const { uri } = writeFile(new File(Paths.cache, 'Print/rendered.pdf'), options.html ?? '');
    return { uri, numberOfPages: 1 };
  },
});
