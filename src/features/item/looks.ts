import type { Kind } from '../../catalog/types';
import type { ItemStatus } from '../../domain/timing/timing';
import type { IconName } from '../../ui/Icon';
import type { ColorRole } from '../../ui/theme';

interface StatusLook {
  icon: IconName;
  ink: ColorRole;
  bar: ColorRole;
}

export const STATUS_LOOKS: Record<ItemStatus, StatusLook> = {
  past: { icon: 'alert-circle', ink: 'past', bar: 'past' },
  soon: { icon: 'clock-outline', ink: 'soon', bar: 'soonBar' },
  ok: { icon: 'check-circle-outline', ink: 'ok', bar: 'ok' },
  noData: { icon: 'help-circle-outline', ink: 'muted', bar: 'track' },
};

// The catalog's test checks every kind's icon against the font.
export const iconOf = (kind: Kind) => kind.icon as IconName;
