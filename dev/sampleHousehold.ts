import { dayOf, monthsAfter } from '../src/domain/days';
import type { UserData } from '../src/domain/item/changes';
import type { Item } from '../src/domain/item/item';
import { ALL_PLACES } from '../src/domain/item/places';
import type { Language } from '../src/services/types';
import { anItem, aPhoto, aRecord } from '../test/builders';

const WORDS = {
  ja: {
    home: '自宅',
    shop: '駅前店',
    parents: '実家',
    living: 'リビング',
    bedroom: '寝室',
    note: '保証書は食器棚の引き出し',
    repair: '排水ポンプを交換',
  },
  en: {
    home: 'Home',
    shop: 'Station shop',
    parents: 'Parents',
    living: 'Living',
    bedroom: 'Bedroom',
    note: 'The warranty is in the kitchen drawer.',
    repair: 'drain pump',
  },
};

/** What each of the sample's photos shows. */
export const SAMPLE_PAPER = ['見本 / Sample', 'ドラム式洗濯乾燥機', '¥250,000', '延長保証 5年'];

/** A made-up family with a small shop. Its amounts and custom years stand for what a user types. */
export function sampleHousehold(language: Language, now: Date): UserData {
  const { home, shop, parents, living, bedroom, note, repair } = WORDS[language];
  const ago = (years: number) => now.getFullYear() - years;
  const monthsAgo = (months: number) => monthsAfter(dayOf(now), -months);
  const checked = (...months: number[]) =>
    months.map((count) => aRecord({ type: 'check', day: monthsAgo(count) }));
  const owned = (
    place: string,
    kindId: string,
    makerId: string | null,
    age: number,
    more?: Partial<Item>,
  ) => anItem({ place, kindId, makerId, purchaseYear: ago(age), ...more });

  const oldWasher = owned(home, 'washer', 'sanyo', 17, { replacedYear: ago(4) });
  const items = [
    owned(home, 'gas-water-heater', 'rinnai', 11, { budgetYen: 240_000 }),
    owned(home, 'refrigerator', 'panasonic', 12, {
      budgetYen: 230_000,
      model: 'NR-F510V',
      mfgYear: ago(12),
      warrantyEnd: `${ago(7)}-04-05`,
      shopPhone: '03-0000-0000',
      note,
    }),
    owned(home, 'smartphone', 'apple', 4, { budgetYen: 130_000 }),
    owned(home, 'air-conditioner', 'daikin', 9, { budgetYen: 180_000, name: living }),
    owned(home, 'air-conditioner', 'hitachi', 6, { budgetYen: 90_000, name: bedroom }),
    owned(home, 'rice-cooker', 'zojirushi', 3, { budgetYen: 40_000, plannedYear: ago(-3) }),
    owned(home, 'iron', null, 12, { budgetYen: 8000, purchaseApprox: true }),
    oldWasher,
    owned(home, 'drum-washer', 'toshiba', 4, {
      mfgYear: ago(4),
      pricePaidYen: 250_000,
      warrantyEnd: `${ago(-1)}-03-14`,
      predecessorId: oldWasher.id,
      records: [aRecord({ type: 'repair', day: monthsAgo(5), costYen: 0, text: repair })],
      otherPhotos: [aPhoto('receipt'), aPhoto('warranty')],
    }),
    owned(parents, 'air-conditioner', 'sharp', 2, { mfgYear: ago(3), purchaseApprox: true }),
    owned(parents, 'ventilation-fan', null, 42, { purchaseApprox: true }),
    owned(parents, 'smoke-alarm', null, 15, { budgetYen: 4000 }),
    owned(parents, 'sofa', 'karimoku', 14, { customUseYears: 20 }),
    owned(shop, 'commercial-air-conditioner', 'mitsubishi-electric', 5),
    owned(shop, 'commercial-refrigerator', 'hoshizaki', 7, {
      budgetYen: 450_000,
      records: checked(7, 4),
    }),
    owned(shop, 'ice-machine', 'hoshizaki', 8, { model: 'IM-25M', records: checked(7, 4) }),
  ];
  return { items, savings: [{ place: ALL_PLACES, yen: 200_000, updatedAt: now.toISOString() }] };
}
