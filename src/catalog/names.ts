import type { Kind, Maker } from './types';

export const namesOfKind = (kind: Kind) => [kind.labelJa, kind.labelEn, ...kind.searchWords];

export const namesOfMaker = (maker: Maker) => [maker.nameJa, maker.nameEn, ...maker.aliases];
