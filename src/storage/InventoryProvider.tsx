import { createContext, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { soonestFirst } from '../domain/timing/order';
import { timeItemsInUse, type Timed } from '../domain/timing/timing';
import { useCurrentYear } from '../services/Clock';
import { useProvided } from '../services/useProvided';
import type { Inventory } from './createInventory';

const InventoryContext = createContext<Inventory | null>(null);
const ItemsInUseContext = createContext<readonly Timed[] | null>(null);

export function InventoryProvider({
  inventory,
  children,
}: {
  inventory: Inventory;
  children: ReactNode;
}) {
  const currentYear = useCurrentYear();
  const items = useStore(inventory.state, (state) => state.items);
  const itemsInUse = useMemo(
    () => soonestFirst(timeItemsInUse(items, inventory.catalog, currentYear)),
    [items, inventory, currentYear],
  );

  return (
    <InventoryContext value={inventory}>
      <ItemsInUseContext value={itemsInUse}>{children}</ItemsInUseContext>
    </InventoryContext>
  );
}

export const useInventory = () => useProvided(InventoryContext);
export const useCatalog = () => useInventory().catalog;
export const useSettings = () => useStore(useInventory().state, (state) => state.settings);
export const useSavings = () => useStore(useInventory().state, (state) => state.savings);

/** Every item in order of entry, replaced ones included. */
export const useItems = () => useStore(useInventory().state, (state) => state.items);

export const useItem = (id: string | null | undefined) => useItems().find((item) => item.id === id);

/** The items not yet replaced, with their bars, soonest first. */
export const useItemsInUse = () => useProvided(ItemsInUseContext);
