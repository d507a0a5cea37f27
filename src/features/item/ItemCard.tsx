import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../domain/item/item';
import { dotted, type Fact } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { openDetail } from '../navigation';
import { ItemPicture } from './ItemPicture';

interface Props {
  item: Item;
  /** What `aside` and `children` show, for a screen reader. */
  spoken: Fact[];
  /** A short fact at the end of the title's line. */
  aside?: string;
  children?: ReactNode;
}

/** A card that opens its item and is spoken as one sentence. */
export function ItemCard(props: Props) {
  return (
    <Card style={styles.card}>
      <ItemSummary {...props} />
    </Card>
  );
}

/** The same without the card around it. */
export function ItemSummary({ item, spoken, aside, children }: Props) {
  const { common } = useText();
  const wording = useWording();
  const title = wording.title(item);
  const facts = wording.facts(item, wording.firstYear(item), item.place);

  return (
    <Touchable
      label={common.sentence([title, ...facts, ...spoken])}
      onPress={() => openDetail(item.id)}
      style={styles.body}
    >
      <View style={layout.row}>
        <ItemPicture item={item} size={40} />
        <View style={layout.fill}>
          <View style={layout.spread}>
            <Text variant="bodyStrong" style={layout.shrink}>
              {title}
            </Text>
            {aside && <Hint>{aside}</Hint>}
          </View>
          <Hint>{dotted(facts)}</Hint>
        </View>
        <Icon name="chevron-right" size={20} color="muted" />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, marginBottom: space.s },
  body: { gap: 2, paddingVertical: 10 },
});
