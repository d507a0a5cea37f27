import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { AppPath } from '../../services/types';
import type { FormInProgress } from '../../storage/cameraWork';
import { pickedPath } from '../../storage/photoFiles';
import { useText } from '../../text/TextProvider';
import { useAskToDiscard } from '../../ui/useLeaveGuard';
import { usePicture } from '../picture/usePicture';

export interface Reading {
  picture: AppPath;
  /** Null when recognition failed. */
  lines: string[] | null;
}

/** The label's photo and text live here alone, and are gone when the caller unmounts. */
export function useScan(form: FormInProgress | null, recovered: string | null) {
  const { labelReader, files, logError } = useServices();
  const text = useText();
  const [reading, setReading] = useState<Reading | null>(null);
  const [edited, setEdited] = useState(false);
  const askToDiscard = useAskToDiscard(edited);

  async function read(photoUri: string) {
    const picture = pickedPath(photoUri);
    const lines = await labelReader.read(files.uri(picture)).catch(logError);
    setReading({ picture, lines: lines ?? null });
  }
  const picker = usePicture({ purpose: 'label', form }, read, recovered);

  function startOver() {
    setReading(null);
    setEdited(false);
  }

  return {
    title: reading ? text.scan.reviewTitle : text.scan.title,
    picker,
    reading,
    edited,
    markEdited: () => setEdited(true),
    retake: () => askToDiscard(startOver),
  };
}
