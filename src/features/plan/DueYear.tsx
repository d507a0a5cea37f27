import type { Timed } from '../../domain/timing/timing';
import { StatusText } from '../item/StatusText';
import { useWording } from '../item/useWording';

export function DueYear({ timed }: { timed: Timed }) {
  const wording = useWording();
  return <StatusText status={timed.planning?.status ?? 'noData'} label={wording.due(timed)} />;
}
