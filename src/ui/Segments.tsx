import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  values: readonly Value[];
  labels: Record<Value, string>;
  selected: Value;
  onSelect: (value: Value) => void;
}

export function Segments<Value extends string>({
  values,
  labels,
  selected,
  onSelect,
}: Props<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" style={[styles.group, { backgroundColor: colors.track }]}>
      {values.map((value) => (
        <Touchable
          key={value}
          label={labels[value]}
          role="radio"
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={[
            styles.segment,
            { borderColor: colors.track },
            value === selected && { backgroundColor: colors.surface },
          ]}
        >
          <Text variant={value === selected ? 'detailStrong' : 'detail'}>{labels[value]}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderWidth: 3,
    borderRadius: radius.control,
  },
});
