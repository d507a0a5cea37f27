import { router } from 'expo-router';
import { updatedCount, type ImportPlan } from '../../domain/transfer/planImport';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Heading, Hint } from '../../ui/Text';

export function ImportResultCard({ plan, onUndo }: { plan: ImportPlan; onUndo: () => void }) {
  const { importing } = useText();
  return (
    <Card>
      <Heading color="ok">
        {importing.result(plan.added.length, updatedCount(plan), plan.removed.length)}
      </Heading>
      <Hint>{importing.undoHint}</Hint>
      <ButtonRow>
        <Button label={importing.undo} icon="undo" look="secondary" onPress={onUndo} />
        <Button label={importing.showList} onPress={() => router.dismissTo('/')} />
      </ButtonRow>
    </Card>
  );
}
