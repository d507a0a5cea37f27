import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { AppPath } from '../../services/types';
import { useText } from '../../text/TextProvider';
import { useAskToDiscard } from '../../ui/useLeaveGuard';
import { usePicture } from '../picture/usePicture';

// Twice a product photo's, because a label's print is small.
const MAX_LABEL_SIDE = 2560;

export interface Reading {
  picture: AppPath;
  /** Null when recognition failed. */
  lines: string[] | null;
}

/** The label's photo and text live here alone, and are gone when the caller unmounts. */
export function useScan() {
  const { labelReader, files } = useServices();
  const text = useText();
  const [reading, setReading] = useState<Reading | null>(null);
  const [edited, setEdited] = useState(false);
  const askToDiscard = useAskToDiscard(edited);

  const picker = usePicture(MAX_LABEL_SIDE, async (picture) => {
    const lines = await labelReader.read(files.uri(picture)).catch(() => null);
    setReading({ picture, lines });
  });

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
    askToDiscard,
  };
}
