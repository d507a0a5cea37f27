import type { Catalog } from '../../catalog/createCatalog';
import { namesOfKind, namesOfMaker } from '../../catalog/names';
import type { Timed } from '../timing/timing';
import { foldForSearch, indexByNames, type Searchable } from './matching';

/** Prepares a search over name, kind, maker, model, place and note. */
export function indexItems(items: readonly Timed[], catalog: Catalog): Searchable<Timed>[] {
  const kindTexts = textsById(indexByNames(catalog.kinds, namesOfKind));
  const makerTexts = textsById(indexByNames(catalog.makers, namesOfMaker));
  // Folding one long text is faster than folding thousands. The item schema removes every tab.
  const ownTexts = foldForSearch(items.map(ownText).join('\t')).split('\t');

  return items.map((timed, index) => {
    const { kindId, makerId } = timed.item;
    const texts = [ownTexts[index], kindTexts.get(kindId), makerTexts.get(makerId)];
    return { value: timed, foldedText: texts.join(' ') };
  });
}

function ownText({ item }: Timed): string {
  return [item.name, item.makerFree, item.model, item.place, item.note].join(' ');
}

function textsById(entries: Searchable<{ id: string }>[]): Map<string | null, string> {
  return new Map(entries.map(({ value, foldedText }) => [value.id, foldedText]));
}
