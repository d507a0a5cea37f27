import { useState } from 'react';
import type { Item } from '../../domain/item/item';
import { isUnderWarranty } from '../../domain/item/warranty';
import { useToday } from '../../services/Clock';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Row } from '../../ui/Row';
import { WarrantySheet } from './WarrantySheet';

/** Whether the warranty holds. A tap sets or corrects its end. */
export function WarrantyRow({ item: { id, warrantyEnd } }: { item: Item }) {
  const { warranty, dates } = useText();
  const inventory = useInventory();
  const today = useToday();
  const [editing, setEditing] = useState(false);
  const holds = warrantyEnd !== null && isUnderWarranty(warrantyEnd, today);
  const verdict = holds ? warranty.holds : warranty.ended;

  return (
    <>
      <Row
        tone={warrantyEnd === null ? 'plain' : 'answer'}
        icon={holds ? 'shield-check-outline' : 'shield-outline'}
        label={warrantyEnd === null ? warranty.enter : verdict}
        detail={warrantyEnd && warranty.until(dates.day(warrantyEnd))}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <WarrantySheet
          end={warrantyEnd}
          onDone={(end) => inventory.update(id, { warrantyEnd: end })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
