import type { Catalog } from '../../catalog/createCatalog';
import { namesOfMaker } from '../../catalog/names';
import type { Item } from '../item/item';
import type { Timed } from '../timing/timing';
import { fold, type Searchable } from './matching';

/** Prepares a search over name, kind, maker, model, place and note. */
export function indexItems(items: readonly Timed[], catalog: Catalog): Searchable<Timed>[] {
  const namesByProduct = new Map<string, ReturnType<typeof catalogNames>>();
  return items.map((timed) => {
    const { kindId, makerId, name, makerFree, model, place, note } = timed.item;
    const product = `${kindId} ${makerId}`;
    const names = namesByProduct.get(product) ?? catalogNames(timed.item, catalog);
    namesByProduct.set(product, names);

    const ownText = fold([name, makerFree, model, place, note].join(' '));
    return { value: timed, foldedText: `${ownText} ${names.text}`, foldedWords: names.words };
  });
}

// The user cannot see a kind's other words, so they count only whole: テレビ is no テレビドアホン.
function catalogNames({ kindId, makerId }: Item, catalog: Catalog) {
  const kind = catalog.kind(kindId);
  const maker = catalog.maker(makerId);
  const makerNames = maker ? [...namesOfMaker(maker), ...maker.readings] : [];
  const productLines = maker?.productLines.filter((line) => line.kindId === kindId) ?? [];
  return {
    text: fold([kind.labelJa, kind.labelEn, ...makerNames].join(' ')),
    words: [...kind.searchWords, ...productLines.map(({ name }) => name)].map(fold),
  };
}
