import { StyleSheet, View } from 'react-native';
import { BAR_NAMES, type Timed } from '../../domain/timing/timing';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Icon } from '../../ui/Icon';
import { Hint, Text } from '../../ui/Text';
import { layout, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { iconOf } from '../item/looks';
import { openDetail } from '../item/navigation';
import { useWording } from '../item/useWording';
import { DueYear } from './DueYear';
import { TimelineBar } from './TimelineBar';

export function TimelineRow({ timed }: { timed: Timed }) {
  const text = useText();
  const wording = useWording();
  const catalog = useCatalog();
  const colors = useColors();
  const { item } = timed;
  const title = wording.title(item);
  const spoken = [title, item.place ?? [], wording.spokenBars(timed, wording.end)].flat();

  return (
    <View style={[styles.strip, { backgroundColor: colors.surface }]}>
      <Touchable
        label={text.common.sentence(spoken)}
        onPress={() => openDetail(item)}
        style={styles.row}
      >
        <View style={layout.spread}>
          <View style={[layout.tightRow, layout.shrink]}>
            <Icon name={iconOf(catalog.kind(item.kindId))} size={20} color="text" />
            <Text style={layout.shrink}>
              {title} <Hint>{item.place}</Hint>
            </Text>
          </View>
          <View style={styles.due}>
            <DueYear timed={timed} />
          </View>
        </View>
        <View style={styles.bars}>
          {BAR_NAMES.map(
            (name) => timed[name] && <TimelineBar key={name} name={name} bar={timed[name]} />,
          )}
          <View style={[styles.thisYear, { backgroundColor: colors.text }]} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.l },
  row: { paddingTop: space.xs },
  due: { marginLeft: 'auto', flexShrink: 1 },
  bars: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.m },
  thisYear: { position: 'absolute', top: 0, bottom: 0, left: '50%', width: 1 },
});
