import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { Day } from '../domain/days';
import { EARLIEST_YEAR } from '../domain/item/limits';
import { useToday } from '../services/Clock';
import { useServices } from '../services/ServicesContext';
import { useText } from '../text/TextProvider';
import { SelectField } from './SelectField';
import { space } from './theme';

interface Props {
  label: string;
  day: Day | null;
  /** Today, unless the day may lie ahead. */
  latest?: Day;
  onChange: (day: Day) => void;
}

/** The phone's date picker has no empty state, so it opens from a field that has one. */
export function DayField({ label, day, latest, onChange }: Props) {
  const { DayPicker } = useServices();
  const { dates } = useText();
  const today = useToday();
  const [picking, setPicking] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        icon="calendar-outline"
        value={day && dates.day(day)}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      />
      {picking && (
        // iOS's calendar needs the card's whole width.
        <View style={{ marginHorizontal: -space.l }}>
          <DayPicker
            day={day ?? today}
            earliest={`${EARLIEST_YEAR}-01-01`}
            latest={latest ?? today}
            onPick={(picked) => {
              setPicking(false);
              onChange(picked);
            }}
            onCancel={() => setPicking(false)}
          />
        </View>
      )}
    </>
  );
}
