import { fillOf, type Bar } from '../../domain/timing/bar';
import { useCurrentYear } from '../../services/Clock';
import { Meter } from '../../ui/Meter';
import { STATUS_LOOKS } from './looks';

export function BarMeter({ bar, height }: { bar: Bar; height: number }) {
  return (
    <Meter
      fill={fillOf(bar, useCurrentYear())}
      color={STATUS_LOOKS[bar.status].bar}
      height={height}
    />
  );
}
