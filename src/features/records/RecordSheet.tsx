import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { RECORD_TYPES, type ItemRecord, type RecordDetails } from '../../domain/item/item';
import { MAX_RECORD_LENGTH } from '../../domain/item/limits';
import { checkRecordDraft, recordDraftOf, type RecordDraft } from '../../domain/item/recordDraft';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DayField } from '../../ui/DayField';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Footer } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useConfirmDelete } from '../../ui/useConfirmDelete';
import { useTask } from '../../ui/useTask';
import { YenField } from '../../ui/YenField';

interface Props {
  itemId: string;
  /** With an id it is corrected, and without one it is added. */
  record: RecordDetails | ItemRecord;
  onClose: () => void;
  onSaved?: () => void;
}

export function RecordSheet({ itemId, record, onClose, onSaved }: Props) {
  const { records, common, form } = useText();
  const inventory = useInventory();
  const confirmDelete = useConfirmDelete();
  const task = useTask();
  const [draft, setDraft] = useState(() => recordDraftOf(record));
  const [errorsShown, setErrorsShown] = useState(false);
  const { details, problems } = checkRecordDraft(draft);

  const change = (changed: Partial<RecordDraft>) =>
    setDraft((current) => ({ ...current, ...changed }));
  const isFaulty = (field: keyof RecordDetails) => errorsShown && problems.includes(field);

  async function save() {
    setErrorsShown(true);
    if (problems.length > 0) return;

    if ('id' in record) await inventory.updateRecord(itemId, record.id, details);
    else await inventory.addRecord([itemId], details);
    onClose();
    onSaved?.();
  }

  async function remove(recordId: string) {
    if (!(await confirmDelete(records.deleteTitle))) return;
    await inventory.removeRecord(itemId, recordId);
    onClose();
  }

  return (
    <Sheet
      title={'id' in record ? records.edit : records.add}
      onClose={onClose}
      hasChanges={!shallow(draft, recordDraftOf(record))}
    >
      <Page>
        <Card>
          <Segments
            values={RECORD_TYPES}
            labels={records.types}
            selected={draft.type}
            onSelect={(chosen) => change({ type: chosen })}
          />
          <DayField label={records.day} day={draft.day} onChange={(day) => change({ day })} />
          <TextField
            label={records.text}
            placeholder={form.optional}
            text={draft.text}
            error={isFaulty('text') ? form.tooLong(MAX_RECORD_LENGTH) : null}
            onChangeText={(text) => change({ text })}
          />
          <YenField
            label={records.cost}
            text={draft.costYen}
            error={isFaulty('costYen') ? form.badYen : null}
            onChangeText={(costYen) => change({ costYen })}
          />
        </Card>
        {'id' in record && (
          <Button
            label={records.delete}
            icon="trash-can-outline"
            look="danger"
            onPress={() => task.run(form.deleteFailed, () => remove(record.id))}
          />
        )}
      </Page>
      <Footer>
        <Notice message={task.failure} />
        <Button label={common.save} onPress={() => task.run(form.saveFailed, save)} />
      </Footer>
    </Sheet>
  );
}
