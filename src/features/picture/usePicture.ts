import { useEffect, useEffectEvent, useState } from 'react';
import { photoUriFor } from '../../domain/item/photos';
import { useServices } from '../../services/ServicesContext';
import { tidyUp } from '../../services/tidyUp';
import type { PictureSource } from '../../services/types';
import { pickFor, type CameraWork } from '../../storage/cameraWork';
import { pickedPath } from '../../storage/photoFiles';
import { useText } from '../../text/TextProvider';
import { useTask } from '../../ui/useTask';

/**
 * Takes or chooses pictures. Each waits at its `pickedPath` for as long as the calling component
 * lasts. `recovered` is one that was taken while Android ended the app, and counts as just picked.
 */
export function usePicture(
  work: CameraWork,
  onPicked: (photoUri: string) => void | Promise<void>,
  recovered: string | null = null,
) {
  const services = useServices();
  const text = useText();
  const task = useTask();
  const [cameraDenied, setCameraDenied] = useState(false);
  const [picks] = useState(() => new Map<string, Promise<void>>());

  const track = (photoUri: string, steps: () => Promise<void>) =>
    picks.set(photoUri, task.run(text.picture.failed, steps));

  function pick(source: PictureSource) {
    const photoUri = photoUriFor(services.newId());
    track(photoUri, async () => {
      const outcome = await pickFor(services, work, source, photoUri);
      setCameraDenied(outcome === 'denied');
      if (outcome === 'picked') await onPicked(photoUri);
    });
  }

  const takeUp = useEffectEvent((photoUri: string) =>
    track(photoUri, async () => onPicked(photoUri)),
  );
  useEffect(() => {
    if (recovered !== null) takeUp(recovered);
  }, [recovered]);

  useEffect(() => {
    return () => {
      // A pick that is still under way would write its picture after the removal.
      for (const [photoUri, finished] of picks)
        void finished.then(() => tidyUp(services, pickedPath(photoUri)));
    };
  }, [services, picks]);

  return { pick, cameraDenied, busy: task.busy, failure: task.failure };
}

export type PicturePicker = ReturnType<typeof usePicture>;
