import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { takeInterruptedWork, type InterruptedWork } from '../../storage/cameraWork';
import type { Inventory } from '../../storage/createInventory';
import { diagnose, type Diagnosis } from '../../storage/dataErrors';
import { InventoryProvider } from '../../storage/InventoryProvider';
import { openInventory } from '../../storage/openInventory';
import { useText } from '../../text/TextProvider';
import { layout, useColors } from '../../ui/theme';
import { InterruptedWorkContext } from '../picture/InterruptedWork';
import { DamageScreen } from './DamageScreen';
import { Trouble } from './Trouble';

/** Shows its children once the user's data is open. */
export function Startup({ children }: { children: ReactNode }) {
  const services = useServices();
  const { trouble } = useText();
  const colors = useColors();
  const [state, setState] = useState<Inventory | Diagnosis | 'opening'>('opening');
  const [interrupted, setInterrupted] = useState<InterruptedWork | null>(null);

  useEffect(() => {
    async function open() {
      setInterrupted(await takeInterruptedWork(services));
      try {
        setState(await openInventory(services));
      } catch (error) {
        services.logError(error);
        setState(diagnose(error));
      }
    }
    if (state === 'opening') void open();
  }, [services, state]);

  const retry = () => setState('opening');

  switch (state) {
    case 'opening':
      return (
        <ActivityIndicator
          color={colors.accent}
          style={[layout.fill, { backgroundColor: colors.background }]}
        />
      );
    case 'newer':
      return <Trouble title={trouble.newerTitle} hint={trouble.newerHint} onRetry={retry} />;
    case 'unreadable':
      return (
        <Trouble title={trouble.unreadableTitle} hint={trouble.unreadableHint} onRetry={retry} />
      );
    case 'damaged':
      return <DamageScreen onRetry={retry} />;
    default:
      return (
        <InventoryProvider inventory={state}>
          <InterruptedWorkContext value={interrupted}>{children}</InterruptedWorkContext>
        </InventoryProvider>
      );
  }
}
