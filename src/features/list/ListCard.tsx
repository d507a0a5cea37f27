import { ageIn } from '../../domain/item/item';
import type { Timed } from '../../domain/timing/timing';
import { useCurrentYear } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { ItemCard, type Invitation } from '../item/ItemCard';
import { MiniBars } from '../item/MiniBars';
import { useWording } from '../item/useWording';

export function ListCard({ timed }: { timed: Timed }) {
  const text = useText();
  const spokenBars = useWording().spokenBars(timed);
  const age = text.bar.age(ageIn(useCurrentYear(), timed.item));
  const invitation: Invitation | null = timed.parts
    ? null
    : { label: text.list.enterPartsYears, field: 'customPartsYears', aside: age };

  return (
    <ItemCard
      item={timed.item}
      spoken={invitation ? [...spokenBars, age] : spokenBars}
      invitation={invitation}
    >
      <MiniBars timed={timed} />
    </ItemCard>
  );
}
