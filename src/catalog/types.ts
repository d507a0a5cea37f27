export const KIND_GROUPS = [
  'appliance',
  'digital',
  'home',
  'vehicle',
  'furniture',
  'commercial',
] as const;

type KindGroup = (typeof KIND_GROUPS)[number];
export type Disposal = 'appliance-recycling' | 'pc-recycling';

export interface Note {
  ja: string;
  en: string;
}

export interface Source {
  id: string;
  type: 'government' | 'industry' | 'maker';
  measure: 'average-use' | 'replacement-guide' | 'parts-period';
  publisherJa: string;
  publisherEn: string;
  title: string;
  /** "2023-03" or "2025"; null where the source is undated. */
  edition: string | null;
  url: string | null;
  /** The third-party page where the figure was read; null where the publisher's own text was. */
  reportedAt: string | null;
}

export interface Kind {
  id: string;
  group: KindGroup;
  labelJa: string;
  labelEn: string;
  icon: string;
  /** Words for the kind itself, never a brand: "iPhone" must not find every phone. */
  searchWords: string[];
  makerIds: string[];
  avgUseYears: number | null;
  avgUseSourceId: string | null;
  avgUseNote: Note | null;
  /** The source counts this figure from manufacture, not from purchase. */
  avgUseFromManufacture: boolean;
  defaultPartsYears: number | null;
  partsSourceId: string | null;
  disposal: Disposal | null;
}

export interface Maker {
  id: string;
  nameJa: string;
  nameEn: string;
  /** Other names of the company. Labels are searched for these too. */
  aliases: string[];
  /** In hiragana, for a name in kanji or Latin letters. */
  readings: string[];
  productLines: ProductLine[];
}

interface ProductLine {
  name: string;
  /** Null for a name that the maker puts on several kinds. */
  kindId: string | null;
}

interface MakerPartsPeriod {
  makerId: string;
  kindId: string;
  partsYears: number;
  /** It holds for items made in or after this year; null for any year. */
  madeFrom: number | null;
  sourceId: string;
  note: Note | null;
}

export interface CatalogData {
  version: string;
  sources: Source[];
  kinds: Kind[];
  makers: Maker[];
  makerPartsPeriods: MakerPartsPeriod[];
}

/** A number of years, and who says so. */
export interface Figure {
  years: number;
  /** Null for years that the user typed from their manual. */
  source: Source | null;
  note: Note | null;
}
