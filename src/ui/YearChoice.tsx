import { useState } from 'react';
import { View } from 'react-native';
import { useText } from '../text/TextProvider';
import { Chip } from './Chip';
import { layout } from './theme';
import { YearWheel, type YearWheelProps } from './YearWheel';

/** A few likely years to tap, and the wheel for any other. */
export function YearChoice({ likely, ...wheel }: YearWheelProps & { likely: number[] }) {
  const text = useText();
  const [wheelShown, setWheelShown] = useState(false);

  if (likely.length === 0) return <YearWheel {...wheel} />;
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        {likely.map((year) => (
          <Chip
            key={year}
            label={text.common.year(year)}
            selected={year === wheel.year}
            onPress={() => wheel.onChange(year)}
          />
        ))}
        {!wheelShown && <Chip label={text.common.otherYear} onPress={() => setWheelShown(true)} />}
      </View>
      {wheelShown && <YearWheel {...wheel} />}
    </View>
  );
}
