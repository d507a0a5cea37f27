import { TextInput } from 'react-native';
import type { DayPickerProps } from '../../src/services/types';

/** A test types the day. As on a phone, one outside the range cannot be picked. */
export function TypedDayPicker({ earliest, latest, onPick }: DayPickerProps) {
  return (
    <TextInput
      aria-label="Date picker"
      onChangeText={(day) => day >= earliest && day <= latest && onPick(day)}
    />
  );
}
