import { StyleSheet, View } from 'react-native';
import { checkOfKind } from '../../catalog/checks';
import type { Machine } from '../../domain/checks/checksDue';
import { lastCheckDay } from '../../domain/checks/signs';
import { useToday } from '../../services/Clock';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Button } from '../../ui/Button';
import { CardSlice } from '../../ui/Card';
import { Checkbox } from '../../ui/Checkbox';
import { Fold } from '../../ui/Fold';
import { IconButton } from '../../ui/Link';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { showToast } from '../../ui/toasts';
import { openDetail } from '../navigation';
import { Signs } from './Signs';
import { useRecordCheck } from './useRecordCheck';

interface Props {
  machine: Machine;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
}

export function MachineRow({ machine: { item, nextDay, isDue }, ticked, onChange }: Props) {
  const { common } = useText();
  const wording = useWording();
  const today = useToday();
  const isDoneToday = lastCheckDay(item) === today;
  const title = wording.fullTitle(item);
  const standing = wording.nextCheck(nextDay, today);
  const words = (
    <>
      <Text>{title}</Text>
      <Hint color={isDue ? 'past' : 'muted'}>{standing}</Hint>
    </>
  );

  return (
    <CardSlice part="middle" style={[layout.tightRow, styles.machine]}>
      <View style={layout.fill}>
        {isDoneToday ? (
          words
        ) : (
          <Checkbox label={common.sentence([title, standing])} ticked={ticked} onChange={onChange}>
            {words}
          </Checkbox>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        color="muted"
        label={common.open(title)}
        onPress={() => openDetail(item.id)}
      />
    </CardSlice>
  );
}

export function ShopFoot({ kindId, ticked }: { kindId: string; ticked: Machine[] }) {
  const { checks } = useText();
  const recordCheck = useRecordCheck();
  const check = checkOfKind(kindId);
  const ids = ticked.map(({ item }) => item.id);

  return (
    <CardSlice part="bottom">
      <Fold label={checks.whatToLookFor}>
        {check && <Signs check={check} />}
        <Hint>{checks.signOnAMachine}</Hint>
      </Fold>
      {ticked.length > 0 && (
        <Button
          label={checks.checkedThese(ticked.length)}
          onPress={() => recordCheck(ids, 'check', () => showToast(checks.recorded))}
        />
      )}
    </CardSlice>
  );
}

const styles = StyleSheet.create({ machine: { paddingVertical: space.xs } });
