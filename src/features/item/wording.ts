import type { Catalog } from '../../catalog/createCatalog';
import type { Source } from '../../catalog/types';
import type { ItemDetails } from '../../domain/item/item';
import type { Bar } from '../../domain/timing/bar';
import { BAR_NAMES, type BarName, type Timed } from '../../domain/timing/timing';
import type { Dictionary } from '../../text/en';

/** Puts items, bars and sources into the words of one language. */
export function createWording(text: Dictionary, catalog: Catalog) {
  const kind = (item: ItemDetails) => text.catalog.kind(catalog.kind(item.kindId));
  const title = (item: ItemDetails) => item.name ?? kind(item);

  function maker(item: ItemDetails): string | null {
    const listed = catalog.maker(item.makerId);
    return listed ? text.catalog.maker(listed) : item.makerFree;
  }

  function purchaseYear({ purchaseYear, purchaseApprox }: ItemDetails): string | null {
    if (purchaseYear === null) return null;
    return purchaseApprox ? text.bar.about(purchaseYear) : text.common.year(purchaseYear);
  }

  /** The kind, unless it is the title, then the maker and whichever of `more` are known. */
  function facts(item: ItemDetails, ...more: (string | null)[]): string[] {
    return [item.name === null ? null : kind(item), maker(item), ...more].filter(
      (fact) => fact !== null,
    );
  }

  function firstYear(item: ItemDetails): string | null {
    return purchaseYear(item) ?? (item.mfgYear === null ? null : text.common.year(item.mfgYear));
  }

  function start(bar: Bar, item: ItemDetails): string {
    const year = bar.basis === 'purchase' ? purchaseYear(item) : null;
    return text.bar.since[bar.basis](year ?? text.common.year(bar.baseYear));
  }

  // Production can have gone on after this unit was made, so parts may last longer but not less.
  function end(bar: Bar, name: BarName): string {
    const isEarliest = name === 'parts' && bar.basis === 'manufacture';
    return isEarliest ? text.bar.earliest(bar.endYear) : text.bar.around(bar.endYear);
  }

  /** When the item's planning bar ends. */
  function due({ use, parts }: Timed): string {
    if (use) return end(use, 'use');
    return parts ? end(parts, 'parts') : text.status.noData;
  }

  function remaining(bar: Bar): string {
    if (bar.remaining === 0) return text.bar.thisYear;
    return bar.remaining > 0 ? text.bar.left(bar.remaining) : text.bar.over(-bar.remaining);
  }

  /** Both bars for a screen reader, each with its own status. */
  function spokenBars(
    timed: Timed<ItemDetails>,
    when: (bar: Bar, name: BarName) => string = remaining,
  ): string[] {
    return BAR_NAMES.flatMap((name) => {
      const bar = timed[name];
      return [
        text.bar.title[name],
        ...(bar ? [text.status[bar.status], when(bar, name)] : [text.bar.noFigure]),
      ];
    });
  }

  function sourceLabel(source: Source | null): string {
    if (source === null) return text.source.own;
    switch (source.measure) {
      case 'average-use':
        return source.type === 'government'
          ? text.source.governmentAverage
          : text.source.otherAverage;
      case 'replacement-guide':
        return text.source.guide[source.type];
      case 'parts-period':
        return source.type === 'maker' ? text.source.makerParts : text.source.industryParts;
    }
  }

  function edition(source: Source): string {
    const [year, month] = source.edition?.split('-').map(Number) ?? [];
    return year === undefined ? text.source.undated : text.source.edition(year, month);
  }

  function citation(source: Source): string[] {
    const reported = source.reportedAt === null ? [] : [text.source.reported];
    return [text.catalog.publisher(source), edition(source), ...reported];
  }

  return {
    kind,
    title,
    maker,
    facts,
    firstYear,
    start,
    end,
    due,
    remaining,
    spokenBars,
    sourceLabel,
    citation,
  };
}

/** Short facts on one line. */
export const dotted = (facts: string[]) => facts.join(' · ');
