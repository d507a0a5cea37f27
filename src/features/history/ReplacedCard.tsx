import { View } from 'react-native';
import { ageIn } from '../../domain/item/item';
import type { ReplacedItem } from '../../domain/plan/history';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Heading, Text } from '../../ui/Text';
import { useTask } from '../../ui/useTask';
import { openAdd } from '../item/navigation';

export function ReplacedCard({ item }: { item: ReplacedItem }) {
  const { history, common } = useText();
  const inventory = useInventory();
  const task = useTask();

  const bringBack = () =>
    task.run(common.saveFailed, () => inventory.update(item, { replacedYear: null }, 'unchanged'));

  return (
    <Card>
      <View>
        <Heading>{history.replacedIn(item.replacedYear)}</Heading>
        <Text variant="figure" color="accent">
          {history.lasted(ageIn(item.replacedYear, item))}
        </Text>
      </View>
      <Button
        label={history.addSuccessor}
        icon="plus"
        onPress={() => openAdd({ successorOf: item.id })}
      />
      <Button label={history.bringBack} look="secondary" onPress={bringBack} />
      <Notice message={task.failure} />
    </Card>
  );
}
