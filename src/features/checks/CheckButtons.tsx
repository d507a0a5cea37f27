import type { Item } from '../../domain/item/item';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { showToast } from '../../ui/toasts';
import { openBroken } from '../navigation';
import { useRecordCheck } from './useRecordCheck';

/** Records today's check of one item. Finding no sign is never called safe. */
export function CheckButtons({ item: { id } }: { item: Item }) {
  const { checks } = useText();
  const recordCheck = useRecordCheck();
  return (
    <ButtonRow>
      <Button
        label={checks.foundASign}
        look="secondary"
        onPress={() => recordCheck([id], 'sign', () => openBroken(id))}
      />
      <Button
        label={checks.noneToday}
        look="secondary"
        onPress={() => recordCheck([id], 'check', () => showToast(checks.recorded))}
      />
    </ButtonRow>
  );
}
