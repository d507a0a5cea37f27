import { codedError, freshEachTest, installExpoModule } from './install';

// After ClipboardModule.swift and ClipboardModule.kt.

export const pasteboard = freshEachTest(() => ({
  text: '',
  /** iOS asks the user before each paste. */
  pasteAllowed: true,
  /** Android's limit is about 1 MB. */
  maxLength: Infinity,
}));

installExpoModule('ExpoClipboard', {
  getStringAsync: async () => (pasteboard.pasteAllowed ? pasteboard.text : ''),

  async setStringAsync(text: string) {
    if (text.length > pasteboard.maxLength)
      throw codedError('ERR_UNEXPECTED', 'android.os.TransactionTooLargeException');
    pasteboard.text = text;
    return true;
  },
});
