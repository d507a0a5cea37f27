import type { UndoCopy } from '../../storage/undoCopies';
import { known } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { Card } from '../../ui/Card';
import { Link } from '../../ui/Link';
import { Row } from '../../ui/Row';
import { Heading, Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useConfirmDelete } from '../../ui/useConfirmDelete';
import type { Task } from '../../ui/useTask';
import { useKeptCopies } from './useKeptCopies';

interface Props {
  task: Task;
  onGoBack: (copy: UndoCopy) => void;
  onDeleted: () => void;
}

export function KeptCopiesCard({ task, onGoBack, onDeleted }: Props) {
  const { importing, dates, form, common } = useText();
  const confirmDelete = useConfirmDelete();
  const { copies, hasSetAside, deleteAll } = useKeptCopies();
  if (copies.length === 0 && !hasSetAside) return null;

  async function askAndDelete() {
    const warnings = known([hasSetAside && importing.setAsideHint, common.cannotBeUndone]);
    if (!(await confirmDelete(importing.deleteCopiesTitle, warnings.join('\n\n')))) return;
    await deleteAll();
    onDeleted();
  }

  return (
    <Card style={layout.tightStack}>
      <Heading>{importing.copiesTitle}</Heading>
      <Hint>{importing.copiesHint}</Hint>
      {copies.map((copy) => (
        <Row
          key={copy.path}
          icon="history"
          label={importing.goBackTo(dates.moment(copy.madeAt))}
          onPress={() => onGoBack(copy)}
        />
      ))}
      {hasSetAside && <Hint>{importing.setAsideHint}</Hint>}
      <Link
        icon="trash-can-outline"
        label={importing.deleteCopies}
        onPress={() => task.run(form.deleteFailed, askAndDelete)}
      />
    </Card>
  );
}
