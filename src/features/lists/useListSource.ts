import { useState } from 'react';
import { isTooLong, MAX_LIST_BYTES } from '../../domain/lists/limits';
import { readListFile } from '../../domain/lists/listFile';
import { useServices } from '../../services/ServicesContext';
import { tidyUp } from '../../services/tidyUp';
import type { AppPath } from '../../services/types';
import { useText } from '../../text/TextProvider';
import { useTask } from '../../ui/useTask';

/** Gets a list's text from the clipboard, the text box or a file, within the limits. */
export function useListSource() {
  const services = useServices();
  const { clipboard, documents, files, newId } = services;
  const { lists } = useText();
  const task = useTask();
  const [listText, setListText] = useState<string | null>(null);

  function accept(text: string, emptyMessage: string) {
    if (isTooLong(text)) task.fail(lists.refusals['too-long']);
    else if (text.trim() === '') task.fail(emptyMessage);
    else setListText(text);
  }

  async function readFile() {
    const file: AppPath = `scratch/${newId()}`;
    try {
      const outcome = await documents.pick(file, MAX_LIST_BYTES);
      if (outcome === 'too-large') task.fail(lists.refusals['too-long']);
      if (outcome !== 'picked') return;

      const read = await readListFile(await files.readBytes(file, MAX_LIST_BYTES));
      if (read.ok) accept(read.text, lists.emptyFile);
      else task.fail(lists.refusals[read.reason]);
    } finally {
      await tidyUp(services, file);
    }
  }

  return {
    listText,
    task,
    paste: () =>
      task.run(lists.readFailed, async () => accept(await clipboard.read(), lists.emptyClipboard)),
    check: (typed: string) =>
      task.run(lists.readFailed, async () => accept(typed, lists.emptyFile)),
    openFile: () => task.run(lists.readFailed, readFile),
    close: () => setListText(null),
  };
}
