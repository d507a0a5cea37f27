import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../domain/item/item';
import { useText } from '../../text/TextProvider';
import { Card, Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ItemPicture } from './ItemPicture';
import { openDetail, openEdit, type FocusField } from './navigation';
import { useWording } from './useWording';
import { dotted } from './wording';

/** A shortcut to a field that the item lacks. */
export interface Invitation {
  label: string;
  field: FocusField;
  /** Shown at the other end of its line. */
  aside?: string;
}

interface Props {
  item: Item;
  /** What `children` show, for a screen reader. */
  spoken: string[];
  invitation?: Invitation | null;
  children: ReactNode;
}

/** A card that opens its item and is spoken as one sentence. */
export function ItemCard({ item, spoken, invitation, children }: Props) {
  const { common } = useText();
  const wording = useWording();
  const title = wording.title(item);
  const facts = wording.facts(item, wording.firstYear(item), item.place);

  return (
    <Card style={styles.card}>
      <Touchable
        label={common.sentence([title, ...facts, ...spoken])}
        onPress={() => openDetail(item)}
        style={styles.body}
      >
        <View style={layout.row}>
          <ItemPicture item={item} size={48} />
          <View style={layout.fill}>
            <Text variant="heading">{title}</Text>
            <Hint>{dotted(facts)}</Hint>
          </View>
          <Icon name="chevron-right" size={20} color="muted" />
        </View>
        {children}
      </Touchable>
      {invitation && (
        <View style={styles.invitation}>
          <Divider />
          <Touchable
            label={common.sentence([invitation.label, title])}
            onPress={() => openEdit(item, invitation.field)}
            style={[layout.spread, styles.centred]}
          >
            <View style={[layout.tightRow, layout.shrink]}>
              <Icon name="pencil-outline" size={18} />
              <Text variant="detailStrong" color="accent" style={layout.shrink}>
                {invitation.label}
              </Text>
            </View>
            <Hint>{invitation.aside}</Hint>
          </Touchable>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: space.s },
  body: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
  invitation: { paddingHorizontal: space.l },
  centred: { alignContent: 'center' },
});
