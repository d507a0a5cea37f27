import { pasteboard } from '../../test/nativeModules/clipboard';
import { clipboard } from './clipboard';

test('what is copied can be pasted', async () => {
  await clipboard.write('冷蔵庫');

  expect(await clipboard.read()).toBe('冷蔵庫');
});

test('a refused paste reads as empty', async () => {
  pasteboard.text = '冷蔵庫';
  pasteboard.pasteAllowed = false;

  expect(await clipboard.read()).toBe('');
});

test('a text that the phone cannot hold rejects', async () => {
  pasteboard.maxLength = 2;

  await expect(clipboard.write('冷蔵庫')).rejects.toThrow('TransactionTooLarge');
});
