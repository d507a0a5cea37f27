import { StyleSheet, View } from 'react-native';
import { exactAge, NO_AGE, type Age } from '../../domain/item/ages';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Icon } from '../../ui/Icon';
import { Link } from '../../ui/Link';
import { Hint, Text } from '../../ui/Text';
import { layout, MIN_TOUCH_SIZE, space } from '../../ui/theme';
import { iconOf } from '../item/looks';
import { AgeChoice } from '../pickers/AgeChoice';
import type { PickedKind } from '../pickers/KindPicker';
import type { KindTally } from './useTally';

/** One kind's row of ages, and another row for each further one that the user has. */
export function KindAges({ picked, tally }: { picked: PickedKind; tally: KindTally }) {
  const text = useText();
  const wording = useWording();
  const kind = useCatalog().kind(picked.kindId);
  const title = picked.name ?? text.catalog.kind(kind);
  const row = tally.rowFor(picked);
  const last = row.ages.at(-1);
  const { lastExactYear } = tally;
  const add = (age: Age) => tally.setAge(row, row.ages.length, age);
  const offer = (label: string, age: Age) => (
    <Link
      icon="plus"
      label={label}
      spoken={text.common.sentence([title, label])}
      onPress={() => add(age)}
    />
  );

  return (
    <View style={styles.kind}>
      <View style={[layout.tightRow, styles.heading]}>
        <View style={[layout.tightRow, layout.fill]}>
          <Icon name={iconOf(kind)} />
          <Text variant="bodyStrong" style={layout.shrink}>
            {title}
          </Text>
          {/* It takes only the room that is left, so that a tap never moves the row. */}
          <Hint color="accent" numberOfLines={1} style={layout.fill}>
            {last && wording.purchaseYear(last)}
          </Hint>
        </View>
        {last && offer(text.several.oneMore, last)}
        {!last &&
          lastExactYear !== null &&
          offer(text.common.year(lastExactYear), exactAge(lastExactYear))}
      </View>
      {(last ? row.ages : [NO_AGE]).map((age, index) => (
        <AgeChoice
          key={index}
          subject={index === 0 ? title : `${title} ${index + 1}`}
          age={age}
          onChange={(chosen) => tally.setAge(row, index, chosen)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  kind: { paddingBottom: space.s },
  heading: { minHeight: MIN_TOUCH_SIZE },
});
