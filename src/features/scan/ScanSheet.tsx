import type { FormInProgress } from '../../storage/cameraWork';
import { Sheet } from '../../ui/Sheet';
import type { ConfirmedLabel } from './Review';
import { ScanFlow } from './ScanFlow';
import { useScan } from './useScan';

interface Props {
  form: FormInProgress;
  recovered: string | null;
  onConfirm: (label: ConfirmedLabel) => void;
  onClose: () => void;
}

/** A scan over a form that is already open. */
export function ScanSheet({ form, recovered, onConfirm, onClose }: Props) {
  const scan = useScan(form, recovered);
  return (
    <Sheet title={scan.title} hasChanges={scan.edited} onClose={onClose}>
      <ScanFlow scan={scan} kindId={form.draft.kindId} onConfirm={onConfirm} />
    </Sheet>
  );
}
