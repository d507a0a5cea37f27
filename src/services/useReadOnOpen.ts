import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Reads a value of the phone's now, and again whenever the app returns to the foreground. */
export function useReadOnOpen<Value>(read: () => Value): Value {
  const [value, setValue] = useState(read);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setValue(read());
    });
    return () => subscription.remove();
  }, [read]);

  return value;
}
