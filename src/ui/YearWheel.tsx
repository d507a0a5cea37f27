import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { yearsBetween } from '../domain/years';
import { useText } from '../text/TextProvider';
import { useFieldBox } from './Field';
import { useColors } from './theme';

export interface YearWheelProps {
  label: string;
  year: number | null;
  earliest: number;
  latest: number;
  /** Leaves out "Not set", for a year that the item already has and must keep. */
  required?: boolean;
  onChange: (year: number | null) => void;
}

/** A wheel on iOS, a list on Android. It starts empty: a year nobody chose would be invented. */
export function YearWheel({ label, year, earliest, latest, required, onChange }: YearWheelProps) {
  const text = useText();
  const colors = useColors();
  const box = useFieldBox();
  // The iOS wheel does not follow the phone's text size by itself.
  const scale = Math.min(2, useWindowDimensions().fontScale);

  // A year from a phone whose clock ran ahead must still show as what it is.
  const years = yearsBetween(earliest, Math.max(latest, year ?? latest)).reverse();
  const options: (number | null)[] = required ? years : [null, ...years];
  const nameOf = (option: number | null) =>
    option === null ? text.common.noYear : text.common.year(option);

  function chooseAt(index: number) {
    const option = options[index];
    if (option !== undefined) onChange(option);
  }

  // The iOS wheel drops its label, so VoiceOver is given the frame to adjust instead.
  const voiceOver: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: nameOf(year) },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      chooseAt(options.indexOf(year) + (nativeEvent.actionName === 'decrement' ? 1 : -1)),
  };

  return (
    <View style={[box, styles.frame]} {...(Platform.OS === 'ios' && voiceOver)}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={String(year)}
        onValueChange={(value) => chooseAt(options.map(String).indexOf(value))}
        dropdownIconColor={colors.muted}
        style={[styles.picker, { color: colors.text, backgroundColor: colors.surface }]}
        itemStyle={{ height: 132 * scale, fontSize: 19 * scale, color: colors.text }}
      >
        {options.map((option) => (
          <Picker.Item key={option} label={nameOf(option)} value={String(option)} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 6, paddingVertical: 0, overflow: 'hidden' },
  picker: { minHeight: 46 },
});
