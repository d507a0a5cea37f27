import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { yearsBetween } from '../domain/years';
import { useText } from '../text/TextProvider';
import { useFieldBox } from './Field';
import { textStyles, useColors } from './theme';

export interface YearWheelProps {
  label: string;
  year: number | null;
  earliest: number;
  latest: number;
  onChange: (year: number | null) => void;
}

const NO_YEAR = 'none';

/** A wheel on iOS, a list on Android. It starts empty: a year nobody chose would be invented. */
export function YearWheel({ label, year, earliest, latest, onChange }: YearWheelProps) {
  const text = useText();
  const colors = useColors();
  const box = useFieldBox();
  // A year from a phone whose clock ran ahead must still show as what it is.
  const years = yearsBetween(earliest, Math.max(latest, year ?? latest)).reverse();

  return (
    <View style={[box, styles.frame]}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={String(year ?? NO_YEAR)}
        onValueChange={(value) => onChange(value === NO_YEAR ? null : Number(value))}
        dropdownIconColor={colors.muted}
        style={[styles.picker, { color: colors.text, backgroundColor: colors.surface }]}
        itemStyle={[styles.wheel, { color: colors.text }]}
      >
        <Picker.Item label={text.common.noYear} value={NO_YEAR} />
        {years.map((option) => (
          <Picker.Item key={option} label={text.common.year(option)} value={String(option)} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 6, paddingVertical: 0, overflow: 'hidden' },
  picker: { minHeight: 46, borderWidth: 0, fontSize: textStyles.body.fontSize },
  wheel: { height: 132, fontSize: 19 },
});
