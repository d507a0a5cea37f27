import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { Inventory } from '../../storage/createInventory';
import { InventoryProvider } from '../../storage/InventoryProvider';
import { NewerDataError } from '../../storage/migrations';
import { openInventory } from '../../storage/openInventory';
import { useText } from '../../text/TextProvider';
import { layout, useColors } from '../../ui/theme';
import { Trouble } from './Trouble';

/** Shows its children once the user's data is open. */
export function Startup({ children }: { children: ReactNode }) {
  const services = useServices();
  const { trouble } = useText();
  const colors = useColors();
  const [state, setState] = useState<Inventory | 'opening' | 'newer' | 'unreadable'>('opening');

  useEffect(() => {
    if (state !== 'opening') return;
    openInventory(services).then(setState, (error) => {
      services.logError(error);
      setState(error instanceof NewerDataError ? 'newer' : 'unreadable');
    });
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
    default:
      return <InventoryProvider inventory={state}>{children}</InventoryProvider>;
  }
}
