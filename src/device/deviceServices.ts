import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { bundledCatalog } from '../catalog/bundledCatalog';
import type { LabelReader, Language, Printer, Services } from '../services/types';
import { archives } from './archives';
import { clipboard } from './clipboard';
import { confirm } from './confirm';
import { openDatabase, setDatabaseAside } from './database';
import { DayPicker } from './DayPicker';
import { documents } from './documents';
import { files } from './files';
import { notifications } from './notifications';
import { pictures } from './pictures';
import { webPages } from './webPages';

// These two load on first use, so that starting the app runs none of their code.
const labelReader: LabelReader = {
  read: async (imageUri) => (await import('./labelReader')).labelReader.read(imageUri),
};

const printer: Printer = {
  print: async (html) => (await import('./printer')).printer.print(html),
  writePdf: async (html, target) => (await import('./printer')).printer.writePdf(html, target),
};

function language(): Language {
  const preferred = getLocales().map((locale) => locale.languageCode);
  return preferred.find((code) => code === 'ja' || code === 'en') ?? 'en';
}

export const deviceServices: Services = {
  bundledCatalog,
  openDatabase,
  setDatabaseAside,
  now: () => new Date(),
  newId: randomUUID,
  language,
  confirm,
  openPhoneSettings: () => Linking.openSettings(),
  async dial(number) {
    await Linking.openURL(`tel:${number}`);
  },
  logError: (error) => console.error(error),
  files,
  pictures,
  labelReader,
  archives,
  documents,
  printer,
  DayPicker,
  clipboard,
  webPages,
  notifications,
};
