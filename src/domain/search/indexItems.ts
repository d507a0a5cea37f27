import type { Catalog } from '../../catalog/createCatalog';
import { namesOfKind, namesOfMaker } from '../../catalog/names';
import type { Timed } from '../timing/timing';
import { foldForSearch, indexByNames, type Searchable } from './matching';

/** Prepares a search over name, kind, maker, model, place and note. */
export function indexItems(items: readonly Timed[], catalog: Catalog): Searchable<Timed>[] {
  const kindTexts = textsById(indexByNames(catalog.kinds, namesOfKind));
  const makerTexts = textsById(indexByNames(catalog.makers, namesOfMaker));
  return items.map((timed) => {
    const { kindId, makerId, name, makerFree, model, place, note } = timed.item;
    const ownText = foldForSearch([name, makerFree, model, place, note].join(' '));
    const texts = [ownText, kindTexts.get(kindId), makerTexts.get(makerId)];
    return { value: timed, foldedText: texts.join(' ') };
  });
}

function textsById(entries: Searchable<{ id: string }>[]): Map<string | null, string> {
  return new Map(entries.map(({ value, foldedText }) => [value.id, foldedText]));
}
