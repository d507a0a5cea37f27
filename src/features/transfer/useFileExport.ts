import { lightFormat } from 'date-fns/lightFormat';
import { useServices } from '../../services/ServicesContext';
import { tidyUp } from '../../services/tidyUp';
import type { AppPath, DocumentType } from '../../services/types';
import { nextFrame } from '../../ui/nextFrame';

export type WriteFile = (target: AppPath) => Promise<void>;

/** Makes a file, and saves it to a folder of the user's or shares it. */
export function useFileExport() {
  const services = useServices();
  const { documents, now, newId } = services;

  // With the seconds, a new file never meets an older one's name.
  const newFile = (type: DocumentType): AppPath =>
    `scratch/${newId()}/replacement-planner-${lightFormat(now(), 'yyyyMMdd-HHmmss')}.${type}`;

  /** False if the user chose no folder. */
  async function save(type: DocumentType, write: WriteFile): Promise<boolean> {
    const file = newFile(type);
    try {
      await nextFrame();
      await write(file);
      return await documents.saveToFolder(file);
    } finally {
      await tidyUp(services, file);
    }
  }

  // The receiving app may read the file later, so it stays until the next start.
  async function share(type: DocumentType, write: WriteFile): Promise<void> {
    const file = newFile(type);
    await nextFrame();
    await write(file);
    await documents.share(file, type);
  }

  return { save, share };
}
