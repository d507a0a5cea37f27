import { Alert } from 'react-native';
import type { Question } from '../services/types';

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // Android's back button dismisses the dialog without pressing either button.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
