import { StyleSheet, View } from 'react-native';
import type { ItemDifference } from '../../domain/transfer/itemDifference';
import type { Side } from '../../domain/transfer/mergeItems';
import type { ImportMode } from '../../domain/transfer/planImport';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDifferenceWording } from './useDifferenceWording';

const SIDES: Side[] = ['own', 'theirs'];

interface Props {
  difference: ItemDifference;
  mode: ImportMode;
  onPickOtherSide: () => void;
}

/** Both sides' values of each field that differs, the winning side marked. */
export function DifferenceCard({ difference, mode, onPickOtherSide }: Props) {
  const text = useText();
  const wording = useWording();
  const colors = useColors();
  const { valueOf, effects } = useDifferenceWording();
  const { own, winner, fields } = difference;

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{dotted([wording.fullTitle(own), own.place])}</Text>
      {/* Merge unites records and photos whichever side wins. */}
      {(fields.length > 0 || mode === 'replace') &&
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
                {values.map((value) => (
                  <Text key={value} variant="detail">
                    {value}
                  </Text>
                ))}
              </View>
            </Touchable>
          );
        })}
      {effects(difference).map((line, index) => (
        <Text key={index} variant="detail">
          {line}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, marginBottom: space.s },
  side: { padding: space.s, borderWidth: 1, borderRadius: radius.control },
});
