import { StyleSheet, View } from 'react-native';
import type { Item } from '../../domain/item/item';
import { dialledNumber } from '../../domain/item/phoneNumber';
import type { Bar } from '../../domain/timing/bar';
import { useServices } from '../../services/ServicesContext';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { useAttempt } from '../../ui/useAttempt';
import { STATUS_LOOKS } from '../item/looks';
import { openEdit } from '../navigation';

/** Whether repair parts should remain. Only the maker can say for certain. */
export function PartsOutlook({ bar }: { bar: Bar | null }) {
  const { broken } = useText();
  const wording = useWording();
  const status = bar?.status ?? 'noData';
  const { icon, ink } = STATUS_LOOKS[status];
  return (
    <View accessible style={[layout.row, styles.fact]}>
      <Icon name={icon} color={ink} />
      <View style={layout.fill}>
        <Text variant="bodyStrong">{broken.parts[status]}</Text>
        <Hint>{bar ? broken.partsEnd(wording.end(bar, 'parts')) : broken.askTheMaker}</Hint>
      </View>
    </View>
  );
}

/** Large, to be read out over the phone. */
export function ModelNumber({ item }: { item: Item }) {
  const { fields, broken } = useText();
  const wording = useWording();
  if (item.model === null)
    return (
      <Row
        icon="pencil-outline"
        label={broken.enterModel}
        onPress={() => openEdit(item.id, { focus: 'model' })}
      />
    );
  return (
    <View style={styles.fact}>
      <Hint>{dotted([wording.maker(item), fields.model])}</Hint>
      <Text variant="figure" selectable>
        {item.model}
      </Text>
    </View>
  );
}

export function ShopRow({ item: { id, shopPhone } }: { item: Item }) {
  const { dial } = useServices();
  const { broken } = useText();
  const attempt = useAttempt();
  const number = shopPhone && dialledNumber(shopPhone);
  return number ? (
    <Row
      icon="phone-outline"
      label={broken.callShop}
      detail={shopPhone}
      onPress={() => attempt(broken.callFailed, () => dial(number))}
    />
  ) : (
    <Row
      icon="phone-plus-outline"
      label={broken.enterShopPhone}
      onPress={() => openEdit(id, { focus: 'shopPhone' })}
    />
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: space.s } });
