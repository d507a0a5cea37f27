import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { tidyUp } from '../../services/tidyUp';
import type { AppPath, PictureSource } from '../../services/types';
import { useText } from '../../text/TextProvider';
import { useTask } from '../../ui/useTask';

/** Takes or chooses pictures that exist only as long as the calling component does. */
export function usePicture(maxSide: number, onPicked: (picture: AppPath) => void | Promise<void>) {
  const { pictures, files, newId } = useServices();
  const text = useText();
  const task = useTask();
  const [folder] = useState<AppPath>(() => `scratch/${newId()}`);
  const [cameraDenied, setCameraDenied] = useState(false);
  const lastPick = useRef(Promise.resolve());

  useEffect(() => {
    return () => {
      // A pick that is still under way would write its picture after the folder had gone.
      void Promise.allSettled([lastPick.current]).then(() => tidyUp(files.remove(folder)));
    };
  }, [files, folder]);

  async function pickFrom(source: PictureSource) {
    const picture: AppPath = `${folder}/${newId()}.jpg`;
    const outcome = await pictures.pick(source, picture, maxSide);
    setCameraDenied(outcome === 'denied');
    if (outcome === 'picked') await onPicked(picture);
  }

  const pick = (source: PictureSource) =>
    task.run(text.picture.failed, () => {
      lastPick.current = pickFrom(source);
      return lastPick.current;
    });

  return { pick, cameraDenied, busy: task.busy, failure: task.failure };
}

export type PicturePicker = ReturnType<typeof usePicture>;
