import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../services/types';

export const clipboard: Clipboard = {
  read: () => getStringAsync(),

  async write(text) {
    // On a phone this gives true or rejects.
    await setStringAsync(text);
  },
};
