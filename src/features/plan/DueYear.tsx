import type { Bar } from '../../domain/timing/bar';
import type { Dictionary } from '../../text/en';
import { useText } from '../../text/TextProvider';
import { StatusText } from '../item/StatusText';

export function dueYearText(planning: Bar | null, text: Dictionary): string {
  return planning ? text.bar.around(planning.endYear) : text.status.noData;
}

export function DueYear({ planning }: { planning: Bar | null }) {
  return (
    <StatusText status={planning?.status ?? 'noData'} label={dueYearText(planning, useText())} />
  );
}
