import catalogJson from './catalog.json';
import type { CatalogData } from './types';

// JSON imports widen unions to string. The catalog's test checks the values.
export const bundledCatalog = catalogJson as CatalogData;
