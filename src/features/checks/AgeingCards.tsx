import { View, StyleSheet } from 'react-native';
import { ageSinceMade } from '../../domain/checks/ageing';
import type { ChecksDue } from '../../domain/checks/checksDue';
import { lastCheck, lastCheckDay } from '../../domain/checks/signs';
import type { Item } from '../../domain/item/item';
import { useCurrentYear } from '../../services/Clock';
import { useInventory } from '../../storage/InventoryProvider';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Link } from '../../ui/Link';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { useAttempt } from '../../ui/useAttempt';
import { ItemSummary } from '../item/ItemCard';
import { StatusText } from '../item/StatusText';
import { openBroken } from '../navigation';
import { CheckButtons } from './CheckButtons';
import { Signs } from './Signs';
import { useRecordCheck } from './useRecordCheck';

export function AgeingCard({ item, check, isDue }: ChecksDue['ageing'][number]) {
  const { checks, bar, dates } = useText();
  const age = bar.age(ageSinceMade(item, useCurrentYear()));
  const lastDay = lastCheckDay(item);
  const standing = dotted([age, lastDay ? checks.lastOn(dates.day(lastDay)) : checks.never]);
  return (
    <Card style={styles.card}>
      <ItemSummary item={item} spoken={[standing]}>
        {isDue ? <StatusText status="past" label={standing} /> : <Hint>{standing}</Hint>}
      </ItemSummary>
      <Signs check={check} />
      {isDue ? (
        check.signs.length > 0 && <CheckButtons item={item} />
      ) : (
        <CheckedToday item={item} />
      )}
    </Card>
  );
}

function CheckedToday({ item }: { item: Item }) {
  const { checks, common } = useText();
  const inventory = useInventory();
  const attempt = useAttempt();
  const record = lastCheck(item);
  return (
    <View style={layout.spread}>
      {record?.type === 'check' && (
        <Link
          icon="undo"
          label={checks.takeBack}
          onPress={() =>
            attempt(common.saveFailed, () => inventory.removeRecord(item.id, record.id))
          }
        />
      )}
      <Text variant="bodyStrong">{checks.doneToday}</Text>
    </View>
  );
}

/** Stays until the item is repaired, replaced or checked again. */
export function FlaggedCard({ item }: { item: Item }) {
  const { checks, broken } = useText();
  const recordCheck = useRecordCheck();
  return (
    <Card style={styles.card}>
      <ItemSummary item={item} spoken={[checks.stopUsing]}>
        <StatusText status="past" label={checks.stopUsing} />
      </ItemSummary>
      <ButtonRow>
        <Button
          label={checks.goneToday}
          look="secondary"
          onPress={() => recordCheck([item.id], 'check')}
        />
        <Button label={broken.itBroke} onPress={() => openBroken(item.id)} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 0, marginBottom: space.m } });
