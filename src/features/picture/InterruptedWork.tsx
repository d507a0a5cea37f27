import { useLocalSearchParams } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { InterruptedWork } from '../../storage/cameraWork';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { showToast } from '../../ui/toasts';
import { useAttempt } from '../../ui/useAttempt';
import { openAdd, openDetail, openEdit, type ResumeParams } from '../navigation';

export const InterruptedWorkContext = createContext<InterruptedWork | null>(null);

export type InterruptedForm = Exclude<InterruptedWork, { purpose: 'paper' }>;

/** What this screen was opened to take up again, if anything. */
export function useInterruptedForm(): InterruptedForm | null {
  const { resume } = useLocalSearchParams<ResumeParams>();
  const work = use(InterruptedWorkContext);
  return resume && work?.purpose !== 'paper' ? work : null;
}

/** Leads back to where the user was when Android ended the app behind the camera. */
export function ResumeInterruptedWork() {
  const text = useText();
  const inventory = useInventory();
  const attempt = useAttempt();
  const interrupted = use(InterruptedWorkContext);

  const resume = useEffectEvent(async (work: InterruptedWork) => {
    if (work.photoUri === null) showToast(text.picture.lost, 'error');

    if (work.purpose === 'paper') {
      const { itemId, type, photoUri: uri } = work;
      openDetail(itemId);
      if (uri !== null)
        await attempt(text.picture.failed, () => inventory.addPhoto(itemId, { uri, type }));
    } else if (work.form === null) {
      openAdd({ resume: 'camera', from: 'label' });
    } else if (work.form.itemId === null) {
      openAdd({ resume: 'camera' });
    } else {
      openEdit(work.form.itemId, { resume: 'camera' });
    }
  });

  useEffect(() => {
    if (interrupted) void resume(interrupted);
  }, [interrupted]);

  return null;
}
