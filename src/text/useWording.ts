import { useCatalog } from '../storage/InventoryProvider';
import { useText } from './TextProvider';
import { createWording } from './wording';

export const useWording = () => createWording(useText(), useCatalog());
