import { open } from '@op-engineering/op-sqlite';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { bundledCatalog } from '../catalog/bundledCatalog';
import type { Database, Language, Services } from '../services/types';
import { archives } from './archives';
import { confirm } from './confirm';
import { documents } from './documents';
import { files } from './files';
import { labelReader } from './labelReader';
import { notifications } from './notifications';
import { pictures } from './pictures';
import { webPages } from './webPages';

// Kept, so that Retry on the start screen does not open a second connection.
let connection: Database | undefined;

function language(): Language {
  const preferred = getLocales().map((locale) => locale.languageCode);
  return preferred.find((code) => code === 'ja' || code === 'en') ?? 'en';
}

export const deviceServices: Services = {
  bundledCatalog,
  openDatabase: async () => (connection ??= open({ name: 'planner.sqlite' })),
  now: () => new Date(),
  newId: randomUUID,
  language,
  confirm,
  openPhoneSettings: () => Linking.openSettings(),
  logError: (error) => console.error(error),
  files,
  pictures,
  labelReader,
  archives,
  documents,
  clipboard: {
    read: () => Clipboard.getStringAsync(),
    async write(text) {
      await Clipboard.setStringAsync(text);
    },
  },
  webPages,
  notifications,
};
