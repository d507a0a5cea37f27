import { Stack } from 'expo-router';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import type { ConfirmedLabel } from './Review';
import { ScanFlow } from './ScanFlow';
import { useScan } from './useScan';

interface Props {
  recovered: string | null;
  onConfirm: (label: ConfirmedLabel) => void;
}

/** A scan as the first step of adding an item. */
export function ScanStep({ recovered, onConfirm }: Props) {
  const scan = useScan(null, recovered);
  useLeaveGuard(scan.edited);
  return (
    <>
      <Stack.Screen options={{ title: scan.title }} />
      <ScanFlow scan={scan} kindId={null} onConfirm={onConfirm} />
    </>
  );
}
