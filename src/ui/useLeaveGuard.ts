import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { RefObject } from 'react';
import { useServices } from '../services/ServicesContext';
import { useText } from '../text/TextProvider';

/** Gives a function that leaves at once if there is nothing to lose, and otherwise asks first. */
export function useAskToDiscard(hasChanges: boolean) {
  const { confirm } = useServices();
  const { form } = useText();
  const question = {
    title: form.discardTitle,
    message: form.discardMessage,
    confirmLabel: form.discard,
    cancelLabel: form.keepEditing,
    destructive: true,
  };

  return async function askToDiscard(leave: () => void): Promise<void> {
    if (!hasChanges || (await confirm(question))) leave();
  };
}

/** Asks before any way back from a screen loses changes, unless the screen has done its job. */
export function useLeaveGuard(hasChanges: boolean, finished?: RefObject<boolean>): void {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard(hasChanges);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (finished?.current) leave();
    else void askToDiscard(leave);
  });
}
