import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  exactAge,
  isSameAge,
  NO_AGE,
  ROUGH_AGES,
  roughAge,
  type Age,
} from '../../domain/item/ages';
import { EARLIEST_YEAR } from '../../domain/item/limits';
import { yearsBetween } from '../../domain/years';
import { useCurrentYear } from '../../services/Clock';
import { useText } from '../../text/TextProvider';
import { Chip } from '../../ui/Chip';
import { Page } from '../../ui/Page';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { layout, MIN_TOUCH_SIZE, radius, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  age: Age;
  onChange: (age: Age) => void;
  /** What is that old. With it, "Other" also offers every exact year. */
  subject?: string;
}

/** One tap says how old something roughly is, and a second takes that back. */
export function AgeChoice({ age, onChange, subject }: Props) {
  const { several, common } = useText();
  const currentYear = useCurrentYear();
  const [picking, setPicking] = useState(false);
  const exactYear = age.purchaseApprox ? null : age.purchaseYear;

  return (
    <View style={styles.cells}>
      {ROUGH_AGES.map((years) => {
        const rough = roughAge(years, currentYear);
        const selected = isSameAge(age, rough);
        return (
          <Cell
            key={years}
            label={several.shortAge(years)}
            spoken={common.sentence([subject, several.spokenAge(years)])}
            selected={selected}
            onPress={() => onChange(selected ? NO_AGE : rough)}
          />
        );
      })}
      {subject && (
        <Cell
          label={exactYear === null ? several.otherAge : String(exactYear)}
          spoken={common.sentence([
            subject,
            exactYear === null ? common.otherYear : common.year(exactYear),
          ])}
          selected={exactYear !== null}
          onPress={() => (exactYear === null ? setPicking(true) : onChange(NO_AGE))}
        />
      )}
      {picking && (
        <YearSheet onPick={(year) => onChange(exactAge(year))} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}

interface CellProps {
  label: string;
  spoken: string;
  selected: boolean;
  onPress: () => void;
}

function Cell({ label, spoken, selected, onPress }: CellProps) {
  const colors = useColors();
  return (
    <Touchable label={spoken} aria-selected={selected} onPress={onPress} style={styles.cell}>
      <View
        style={[
          layout.centred,
          styles.face,
          { backgroundColor: selected ? colors.accent : colors.background },
        ]}
      >
        <Text variant={selected ? 'detailStrong' : 'detail'} color={selected ? 'onAccent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

function YearSheet({ onPick, onClose }: { onPick: (year: number) => void; onClose: () => void }) {
  const { fields, common } = useText();
  const years = yearsBetween(EARLIEST_YEAR, useCurrentYear()).reverse();
  return (
    <Sheet title={fields.purchaseYear} onClose={onClose}>
      <Page>
        <View style={layout.wrap}>
          {years.map((year) => (
            <Chip
              key={year}
              label={common.year(year)}
              onPress={() => {
                onPick(year);
                onClose();
              }}
            />
          ))}
        </View>
      </Page>
    </Sheet>
  );
}

// The gaps belong to the cells, so that seven 44 pt targets fit across a 360 pt phone.
const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: { flexGrow: 1, padding: 2 },
  face: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 1, borderRadius: radius.control },
});
