import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { dayOf, noonOf, type Day } from '../domain/days';
import { useServices } from '../services/ServicesContext';
import type { DayPickerProps } from '../services/types';
import { useText } from '../text/TextProvider';
import { Button, ButtonRow } from '../ui/Button';
import { layout, useColors } from '../ui/theme';

// Both pickers work in the phone's time zone, and follow its light or dark look by themselves.
export function DayPicker(props: DayPickerProps) {
  const Picker = Platform.OS === 'android' ? AndroidDialog : IosCalendar;
  return <Picker {...props} day={nearestAllowedDay(props)} />;
}

function nearestAllowedDay({ day, earliest, latest }: DayPickerProps): Day {
  if (day < earliest) return earliest;
  return day > latest ? latest : day;
}

// The library's component would reset the open dialog to `day` whenever a callback changed.
function AndroidDialog({ day, earliest, latest, onPick, onCancel }: DayPickerProps) {
  const { logError } = useServices();
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    // Closing the dialog from here also fires onDismiss, which is then no choice of the user's.
    let isOpen = true;
    DateTimePickerAndroid.open({
      value: noonOf(day),
      minimumDate: noonOf(earliest),
      maximumDate: noonOf(latest),
      onValueChange: (_, date) => pick(dayOf(date)),
      onDismiss() {
        if (isOpen) cancel();
      },
      onError(error) {
        logError(error);
        cancel();
      },
    });
    return () => {
      isOpen = false;
      DateTimePickerAndroid.dismiss('date').catch(logError);
    };
  }, [day, earliest, latest, logError]);

  return null;
}

// Tapping the day that is already chosen fires no change, so only Done can end the choice.
function IosCalendar({ day, earliest, latest, onPick, onCancel }: DayPickerProps) {
  const { common } = useText();
  const colors = useColors();
  const [chosen, setChosen] = useState(day);

  return (
    <View style={layout.stack}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={noonOf(chosen)}
        minimumDate={noonOf(earliest)}
        maximumDate={noonOf(latest)}
        onValueChange={(_, date) => setChosen(dayOf(date))}
        accentColor={colors.accent}
        style={styles.calendar}
      />
      <ButtonRow>
        <Button label={common.cancel} look="secondary" onPress={onCancel} />
        <Button label={common.done} onPress={() => onPick(chosen)} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
