import type { Catalog } from '../catalog/createCatalog';
import { plainLabelJa } from '../catalog/names';
import type { Disposal } from '../catalog/types';
import type { Item } from './item/item';

export const RECALL_URL = 'https://www.recall.caa.go.jp/';

export const DISPOSAL_URLS: Record<Disposal, string> = {
  'appliance-recycling': 'https://www.meti.go.jp/policy/it_policy/kaden_recycle/',
  'pc-recycling': 'https://www.pc3r.jp/',
};

// The searches are in Japanese whatever the app's language, as the pages they look for are.

export function manualSearchUrl(item: Item, catalog: Catalog): string {
  return webSearchUrl([japaneseMakerName(item, catalog), item.model, '取扱説明書']);
}

export function partsPeriodSearchUrl(item: Item, catalog: Catalog): string {
  return webSearchUrl([...makerAndKind(item, catalog), '補修用性能部品 保有期間']);
}

export function repairDeskSearchUrl(item: Item, catalog: Catalog): string {
  return webSearchUrl([...makerAndKind(item, catalog), '修理 相談窓口 公式']);
}

export function recallSearchUrl(item: Item, catalog: Catalog): string {
  return webSearchUrl([...makerAndKind(item, catalog), item.model, 'リコール']);
}

function makerAndKind(item: Item, catalog: Catalog): (string | null)[] {
  return [japaneseMakerName(item, catalog), plainLabelJa(catalog.kind(item.kindId))];
}

function japaneseMakerName(item: Item, catalog: Catalog): string | null {
  return catalog.maker(item.makerId)?.nameJa ?? item.makerFree;
}

function webSearchUrl(words: (string | null)[]): string {
  const query = words.filter((word) => word !== null).join(' ');
  return `https://www.google.com/search?q=${encodeURIComponent(query)}`;
}
