import { useState } from 'react';
import { View } from 'react-native';
import { isRefrigerantMachine } from '../../domain/checks/refrigerant';
import { ageIn } from '../../domain/item/item';
import { isReplaced, successorOf, type ReplacedItem } from '../../domain/plan/history';
import { useInventory, useItems } from '../../storage/InventoryProvider';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Footer } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Heading, Text } from '../../ui/Text';
import { useTask } from '../../ui/useTask';
import { openAdd, openDetail } from '../navigation';

export function ReplacedCard({ item }: { item: ReplacedItem }) {
  const { history, common, form } = useText();
  const wording = useWording();
  const inventory = useInventory();
  const task = useTask();
  const successor = successorOf(item.id, useItems());
  const [asking, setAsking] = useState(false);

  const bringBack = (successorFate: 'keep' | 'delete') =>
    task.run(common.saveFailed, () => inventory.bringBack(item.id, successorFate));

  return (
    <Card>
      <View>
        <Heading>{history.replacedIn(item.replacedYear)}</Heading>
        <Text variant="figure" color="accent">
          {history.lasted(ageIn(item.replacedYear, item))}
        </Text>
      </View>
      {successor ? (
        <Row
          icon="arrow-right-bottom"
          label={history.successor}
          detail={dotted([wording.title(successor), wording.firstYear(successor)])}
          onPress={() => openDetail(successor.id)}
        />
      ) : (
        <Button
          label={history.addSuccessor}
          icon="plus"
          onPress={() => openAdd({ successorOf: item.id })}
        />
      )}
      {/* A line of replacements is taken back from its newest end. */}
      {!(successor && isReplaced(successor)) && (
        <Button
          label={history.bringBack}
          look="secondary"
          onPress={() => (successor ? setAsking(true) : bringBack('keep'))}
        />
      )}
      {!asking && <Notice message={task.failure} />}

      {asking && successor && (
        <Sheet title={history.bringBack} onClose={() => setAsking(false)}>
          <Page>
            <Heading>{history.successorQuestion(wording.title(successor))}</Heading>
            <Text>{history.successorHint}</Text>
            {isRefrigerantMachine(successor) && <Text>{form.keepRefrigerantRecords}</Text>}
          </Page>
          <Footer>
            <Notice message={task.failure} />
            <Button label={history.keepBoth} onPress={() => bringBack('keep')} />
            <Button
              label={history.deleteSuccessor}
              look="danger"
              onPress={() => bringBack('delete')}
            />
          </Footer>
        </Sheet>
      )}
    </Card>
  );
}
