import { View } from 'react-native';
import type { Item } from '../../domain/item/item';
import { elapsedYears, type Bar } from '../../domain/timing/bar';
import type { BarName } from '../../domain/timing/timing';
import { useCurrentYear } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { Heading, Hint, Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { BarMeter } from '../item/BarMeter';
import { STATUS_LOOKS } from '../item/looks';
import { openEdit } from '../item/navigation';
import { SourceLink } from '../item/SourceLink';
import { useWording } from '../item/useWording';

interface Props {
  item: Item;
  name: BarName;
  bar: Bar;
}

export function BarCard({ item, name, bar }: Props) {
  const text = useText();
  const wording = useWording();
  const currentYear = useCurrentYear();
  const look = STATUS_LOOKS[bar.status];
  const { years, source, note } = bar.figure;

  return (
    <Card>
      <View style={layout.tightStack}>
        <View style={layout.spread}>
          <Heading>{text.bar.title[name]}</Heading>
          <Badge label={text.status[bar.status]} {...look} />
        </View>
        <View style={layout.spread}>
          <Text variant="figure" color={look.ink}>
            {wording.remaining(bar)}
          </Text>
          <Hint>{wording.end(bar, name)}</Hint>
        </View>
        <BarMeter bar={bar} height={12} />
        <View style={layout.spread}>
          <Hint>{wording.start(bar, item)}</Hint>
          <Hint>{text.bar.elapsed(elapsedYears(bar, currentYear), years)}</Hint>
        </View>
      </View>

      {name === 'parts' && bar.status === 'past' && (
        <Text variant="detail">{text.detail.partsPast}</Text>
      )}
      {name === 'parts' && bar.basis === 'purchase' && (
        <>
          <Hint>{text.detail.countedFromPurchase}</Hint>
          <Button label={text.detail.addMfgYear} look="secondary" onPress={() => openEdit(item)} />
        </>
      )}

      <Divider />
      {source ? <SourceLink source={source} /> : <Hint>{wording.sourceLabel(null)}</Hint>}
      {note && <Text variant="detail">{text.catalog.note(note)}</Text>}
    </Card>
  );
}
