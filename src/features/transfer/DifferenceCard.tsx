import { StyleSheet, View } from 'react-native';
import type { DetailField, Item } from '../../domain/item/item';
import { hasAny, type ItemDifference, type Tally } from '../../domain/transfer/itemDifference';
import type { Side } from '../../domain/transfer/mergeItems';
import { dotted } from '../../text/facts';
import { grouped } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Hint, Text } from '../../ui/Text';
import { layout, radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const SIDES: Side[] = ['own', 'theirs'];

interface Props {
  difference: ItemDifference;
  onPickOtherSide: () => void;
}

/** Both sides' values of each field that differs, the winning side marked. */
export function DifferenceCard({ difference, onPickOtherSide }: Props) {
  const text = useText();
  const wording = useWording();
  const colors = useColors();
  const valueOf = useFieldValue();
  const { own, winner, fields, records, photos } = difference;
  const told = (label: string, tally: Tally) =>
    hasAny(tally) && (
      <Hint>
        {text.common.labelled(
          label,
          text.importing.effect(tally.added, tally.changed, tally.removed),
        )}
      </Hint>
    );

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{dotted([wording.fullTitle(own), own.place])}</Text>
      {fields.length > 0 &&
        SIDES.map((side) => {
          const wins = side === winner;
          const values = fields.map((field) =>
            text.common.labelled(text.fields[field], valueOf(difference[side], field)),
          );
          return (
            <Touchable
              key={side}
              role="radio"
              aria-checked={wins}
              label={text.common.sentence([text.importing.sides[side], ...values])}
              onPress={wins ? undefined : onPickOtherSide}
              style={[
                layout.row,
                styles.side,
                { borderColor: wins ? colors.accent : colors.track },
              ]}
            >
              <Icon
                name={wins ? 'radiobox-marked' : 'radiobox-blank'}
                color={wins ? 'accent' : 'muted'}
              />
              <View style={layout.fill}>
                <Text variant="detailStrong">
                  {wins
                    ? text.common.qualified(text.importing.sides[side], text.importing.wins)
                    : text.importing.sides[side]}
                </Text>
                <Text variant="detail">{values.join('\n')}</Text>
              </View>
            </Touchable>
          );
        })}
      {told(text.fields.records, records)}
      {told(text.fields.otherPhotos, photos)}
    </Card>
  );
}

function useFieldValue() {
  const { importing, spreadsheet, dates } = useText();
  const wording = useWording();

  return function valueOf(item: Item, field: DetailField): string {
    const value = item[field];
    if (value === null || value === false) return importing.empty;
    switch (field) {
      case 'kindId':
        return wording.kind(item);
      case 'makerId':
        return wording.maker(item) ?? String(value);
      case 'budgetYen':
      case 'pricePaidYen':
        return grouped(Number(value));
      case 'warrantyEnd':
        return dates.day(String(value));
      case 'purchaseApprox':
      case 'checksOff':
      case 'predecessorId':
        return spreadsheet.yes;
      default:
        return String(value);
    }
  };
}

const styles = StyleSheet.create({
  card: { gap: space.s, marginBottom: space.s },
  side: { padding: space.s, borderWidth: 1, borderRadius: radius.control },
});
