import type { Kind, Maker } from './types';

export const namesOfKind = (kind: Kind) => [kind.labelJa, kind.labelEn, ...kind.searchWords];

/** The Japanese label as a plate or a web page would write it: 洗濯機, not 洗濯機（縦型）. */
export const plainLabelJa = (kind: Kind) => kind.labelJa.replace(/（.*）/, '');

export const namesOfMaker = (maker: Maker) => [maker.nameJa, maker.nameEn, ...maker.aliases];

export const searchWordsOfMaker = (maker: Maker) => [
  ...namesOfMaker(maker),
  ...maker.readings,
  ...maker.productLines.map((line) => line.name),
];
