import { useState } from 'react';
import type { Item, ItemRecord, RecordDetails, RecordType } from '../../domain/item/item';
import { blankRecord, newestFirst } from '../../domain/item/records';
import { useToday } from '../../services/Clock';
import { dotted } from '../../text/facts';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { AddingHeading } from '../../ui/AddingHeading';
import { TextButton } from '../../ui/Button';
import { RowsCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { RecordSheet } from './RecordSheet';

const SHOWN_AT_FIRST = 5;

/** An item's records, newest first, or only those of one type. */
export function RecordsCard({ item, only }: { item: Item; only?: RecordType }) {
  const text = useText();
  const today = useToday();
  const [editing, setEditing] = useState<RecordDetails | ItemRecord | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const records = newestFirst(item.records).filter(({ type }) => !only || type === only);
  const shown = showsAll ? records : records.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <RowsCard>
        <AddingHeading
          title={only ? text.records.titleOf(text.records.types[only]) : text.fields.records}
          addLabel={text.records.add}
          onAdd={() => setEditing(blankRecord(only ?? 'note', today))}
        />
        {shown.map((record) => (
          <RecordRow key={record.id} record={record} onPress={() => setEditing(record)} />
        ))}
        {shown.length < records.length && (
          <TextButton label={text.common.showMore} onPress={() => setShowsAll(true)} />
        )}
      </RowsCard>
      {editing && (
        <RecordSheet itemId={item.id} record={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}

function RecordRow({ record, onPress }: { record: ItemRecord; onPress: () => void }) {
  const { dates } = useText();
  const wording = useWording();
  const cost = record.costYen !== null && yen(record.costYen);
  return (
    <Row
      label={wording.record(record)}
      detail={dotted([dates.day(record.day), cost])}
      onPress={onPress}
    />
  );
}
