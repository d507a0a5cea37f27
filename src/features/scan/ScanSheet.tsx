import { Sheet } from '../../ui/Sheet';
import type { ConfirmedLabel } from './Review';
import { ScanFlow } from './ScanFlow';
import { useScan } from './useScan';

interface Props {
  kindId: string;
  onConfirm: (label: ConfirmedLabel) => void;
  onClose: () => void;
}

/** A scan over a form that is already open. */
export function ScanSheet({ kindId, onConfirm, onClose }: Props) {
  const scan = useScan();
  return (
    <Sheet title={scan.title} onClose={() => scan.askToDiscard(onClose)}>
      <ScanFlow scan={scan} kindId={kindId} onConfirm={onConfirm} />
    </Sheet>
  );
}
