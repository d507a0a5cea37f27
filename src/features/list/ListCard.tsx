import { openSign } from '../../domain/checks/signs';
import { ageIn } from '../../domain/item/item';
import type { Timed } from '../../domain/timing/timing';
import { useCurrentYear } from '../../services/Clock';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Text } from '../../ui/Text';
import { ItemCard } from '../item/ItemCard';
import { MiniBars } from '../item/MiniBars';
import { StatusText } from '../item/StatusText';

export function ListCard({ timed }: { timed: Timed }) {
  const text = useText();
  const wording = useWording();
  const { item, status, next } = timed;
  const age = text.bar.age(ageIn(useCurrentYear(), item));
  const hasBars = status !== 'noData';
  const planned = next?.reason === 'planned' && wording.next(timed);
  const flag = openSign(item) && text.checks.flagged;

  return (
    <ItemCard
      item={item}
      spoken={[...(hasBars ? wording.spokenBars(timed) : [text.status.noData, age]), planned, flag]}
      aside={hasBars ? undefined : age}
    >
      {hasBars && <MiniBars timed={timed} />}
      {planned && (
        <Text variant="detailStrong" color="accent">
          {planned}
        </Text>
      )}
      {flag && <StatusText status="past" label={flag} />}
    </ItemCard>
  );
}
