import { StyleSheet } from 'react-native';
import type { Check } from '../../catalog/checks';
import { ageSinceMade } from '../../domain/checks/ageing';
import { lastCheckDay } from '../../domain/checks/signs';
import type { Item } from '../../domain/item/item';
import { blankRecord } from '../../domain/item/records';
import { useCurrentYear, useToday } from '../../services/Clock';
import { useInventory } from '../../storage/InventoryProvider';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { space } from '../../ui/theme';
import { useAttempt } from '../../ui/useAttempt';
import { ItemSummary } from '../item/ItemCard';
import { StatusText } from '../item/StatusText';
import { openBroken } from '../navigation';
import { CheckButtons } from './CheckButtons';
import { Signs } from './Signs';

export function AgeingCard({ item, check }: { item: Item; check: Check }) {
  const { checks, bar, dates } = useText();
  const age = bar.age(ageSinceMade(item, useCurrentYear()));
  const lastDay = lastCheckDay(item);
  const standing = dotted([age, lastDay ? checks.lastOn(dates.day(lastDay)) : checks.never]);
  return (
    <Card style={styles.card}>
      <ItemSummary item={item} spoken={[standing]}>
        <StatusText status="past" label={standing} />
      </ItemSummary>
      <Signs check={check} />
      {check.signs.length > 0 && <CheckButtons item={item} />}
    </Card>
  );
}

/** Stays until the item is repaired, replaced or checked again. */
export function FlaggedCard({ item }: { item: Item }) {
  const { checks, broken, common } = useText();
  const inventory = useInventory();
  const today = useToday();
  const attempt = useAttempt();
  const checkAgain = () =>
    attempt(common.saveFailed, () => inventory.addRecord([item.id], blankRecord('check', today)));
  return (
    <Card style={styles.card}>
      <ItemSummary item={item} spoken={[checks.stopUsing]}>
        <StatusText status="past" label={checks.stopUsing} />
      </ItemSummary>
      <ButtonRow>
        <Button label={checks.goneToday} look="secondary" onPress={checkAgain} />
        <Button label={broken.itBroke} onPress={() => openBroken(item.id)} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 0, marginBottom: space.m } });
