import type { CatalogData, Figure, Kind, Maker, Note, Source } from './types';

/** What is published about one kind. */
export interface KindFigures {
  use: Figure | null;
  useFromManufacture: boolean;
  defaultParts: Figure | null;
  /** The maker's own period for an item of that year. */
  makerParts: (makerId: string | null, year: number) => Figure | null;
}

export interface Catalog {
  version: string;
  sources: readonly Source[];
  kinds: readonly Kind[];
  kindIds: ReadonlySet<string>;
  makers: readonly Maker[];
  kind: (id: string) => Kind;
  /** Null also for a maker that only a newer catalog knows. */
  maker: (id: string | null) => Maker | null;
  figures: (kindId: string) => KindFigures;
}

export function createCatalog(data: CatalogData): Catalog {
  const kinds = new Map(data.kinds.map((kind) => [kind.id, kind]));
  const makers = new Map(data.makers.map((maker) => [maker.id, maker]));
  const sources = new Map(data.sources.map((source) => [source.id, source]));

  function cite(years: number | null, sourceId: string | null, note: Note | null): Figure | null {
    if (years === null || sourceId === null) return null;
    return { years, source: required(sources, sourceId), note };
  }

  function figuresOf(kind: Kind): KindFigures {
    const periodsLatestFirst = data.makerPartsPeriods
      .filter((period) => period.kindId === kind.id)
      .map(({ makerId, madeFrom, partsYears, sourceId, note }) => ({
        makerId,
        madeFrom: madeFrom ?? 0,
        figure: cite(partsYears, sourceId, note),
      }))
      .sort((a, b) => b.madeFrom - a.madeFrom);
    return {
      use: cite(kind.avgUseYears, kind.avgUseSourceId, kind.avgUseNote),
      useFromManufacture: kind.avgUseFromManufacture,
      defaultParts: cite(kind.defaultPartsYears, kind.partsSourceId, null),
      makerParts: (makerId, year) =>
        periodsLatestFirst.find((period) => period.makerId === makerId && period.madeFrom <= year)
          ?.figure ?? null,
    };
  }

  const figures = new Map(data.kinds.map((kind) => [kind.id, figuresOf(kind)]));

  return {
    version: data.version,
    sources: data.sources,
    kinds: data.kinds,
    kindIds: new Set(kinds.keys()),
    makers: data.makers,
    kind: (id) => required(kinds, id),
    maker: (id) => (id === null ? null : (makers.get(id) ?? null)),
    figures: (kindId) => required(figures, kindId),
  };
}

function required<Value>(table: ReadonlyMap<string, Value>, id: string): Value {
  const value = table.get(id);
  if (value === undefined) throw new Error(`The catalog has no "${id}"`);
  return value;
}
