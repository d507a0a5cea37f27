import { Stack } from 'expo-router';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import type { ConfirmedLabel } from './Review';
import { ScanFlow } from './ScanFlow';
import { useScan } from './useScan';

/** A scan as the first step of adding an item. */
export function ScanStep({ onConfirm }: { onConfirm: (label: ConfirmedLabel) => void }) {
  const scan = useScan();
  useLeaveGuard(scan.edited);
  return (
    <>
      <Stack.Screen options={{ title: scan.title }} />
      <ScanFlow scan={scan} kindId={null} onConfirm={onConfirm} />
    </>
  );
}
