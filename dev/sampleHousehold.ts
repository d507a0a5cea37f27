import type { Item } from '../src/domain/item/item';
import type { Language } from '../src/services/types';
import { anItem } from '../test/builders';

const WORDS = {
  ja: {
    home: '自宅',
    shop: '駅前店',
    parents: '実家',
    living: 'リビング',
    bedroom: '寝室',
    note: '保証書は食器棚の引き出し',
  },
  en: {
    home: 'Home',
    shop: 'Station shop',
    parents: 'Parents',
    living: 'Living',
    bedroom: 'Bedroom',
    note: 'The warranty is in the kitchen drawer.',
  },
};

/** A made-up family with a small shop. Its budgets and custom years stand for what a user types. */
export function sampleHousehold(language: Language): Item[] {
  const { home, shop, parents, living, bedroom, note } = WORDS[language];
  const ago = (years: number) => new Date().getFullYear() - years;
  const owned = (
    place: string,
    kindId: string,
    makerId: string,
    age: number,
    more?: Partial<Item>,
  ) => anItem({ place, kindId, makerId, purchaseYear: ago(age), ...more });

  return [
    owned(home, 'gas-water-heater', 'rinnai', 11, { budgetYen: 240_000 }),
    owned(home, 'refrigerator', 'panasonic', 12, {
      budgetYen: 230_000,
      model: 'NR-F510V',
      mfgYear: ago(12),
      note,
    }),
    owned(home, 'smartphone', 'apple', 4, { budgetYen: 130_000 }),
    owned(home, 'air-conditioner', 'daikin', 9, { budgetYen: 180_000, name: living }),
    owned(home, 'air-conditioner', 'hitachi', 6, { budgetYen: 90_000, name: bedroom }),
    owned(home, 'drum-washer', 'toshiba', 4, { budgetYen: 250_000 }),
    owned(home, 'washer', 'sanyo', 17, { replacedYear: ago(4) }),
    owned(parents, 'air-conditioner', 'sharp', 2, { mfgYear: ago(3), purchaseApprox: true }),
    owned(parents, 'sofa', 'karimoku', 14, { customUseYears: 30 }),
    owned(shop, 'commercial-air-conditioner', 'mitsubishi-electric', 5),
    owned(shop, 'ice-machine', 'hoshizaki', 8, { model: 'IM-25M' }),
  ];
}
