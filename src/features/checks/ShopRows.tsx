import { StyleSheet, View } from 'react-native';
import { checkOfKind } from '../../catalog/checks';
import type { Machine } from '../../domain/checks/checksDue';
import { lastCheckDay } from '../../domain/checks/signs';
import { blankRecord } from '../../domain/item/records';
import { useToday } from '../../services/Clock';
import { useInventory } from '../../storage/InventoryProvider';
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
import { useAttempt } from '../../ui/useAttempt';
import { openDetail } from '../navigation';
import { Signs } from './Signs';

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
  const { checks, common } = useText();
  const inventory = useInventory();
  const today = useToday();
  const attempt = useAttempt();
  const check = checkOfKind(kindId);

  async function recordAll() {
    await inventory.addRecord(
      ticked.map(({ item }) => item.id),
      blankRecord('check', today),
    );
    showToast(checks.recorded);
  }

  return (
    <CardSlice part="bottom">
      <Fold label={checks.whatToLookFor}>
        {check && <Signs check={check} />}
        <Hint>{checks.signOnAMachine}</Hint>
      </Fold>
      {ticked.length > 0 && (
        <Button
          label={checks.checkedThese(ticked.length)}
          onPress={() => attempt(common.saveFailed, recordAll)}
        />
      )}
    </CardSlice>
  );
}

const styles = StyleSheet.create({ machine: { paddingVertical: space.xs } });
