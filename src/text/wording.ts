import type { Catalog } from '../catalog/createCatalog';
import type { Source } from '../catalog/types';
import type { Day } from '../domain/days';
import type { Age } from '../domain/item/ages';
import type { ItemDetails, Photo, RecordDetails } from '../domain/item/item';
import { ALL_PLACES, NO_PLACE, type PlaceChoice } from '../domain/item/places';
import { amountOf, isPricePaid, totalOf } from '../domain/plan/amount';
import type { Bar } from '../domain/timing/bar';
import { BAR_NAMES, type BarName, type Timed } from '../domain/timing/timing';
import type { Dictionary } from './en';
import { known, type Fact } from './facts';
import { yen } from './numbers';

export type Wording = ReturnType<typeof createWording>;

/** Puts items, bars and sources into the words of one language. */
export function createWording(text: Dictionary, catalog: Catalog) {
  return { ...itemWording(text, catalog), ...barWording(text), ...sourceWording(text) };
}

function itemWording(text: Dictionary, catalog: Catalog) {
  const kind = (item: ItemDetails) => text.catalog.kind(catalog.kind(item.kindId));
  const title = (item: ItemDetails) => item.name ?? kind(item);

  function maker(item: Pick<ItemDetails, 'makerId' | 'makerFree'>): string | null {
    const listed = catalog.maker(item.makerId);
    return listed ? text.catalog.maker(listed) : item.makerFree;
  }

  function purchaseYear({ purchaseYear, purchaseApprox }: Age): string | null {
    if (purchaseYear === null) return null;
    return purchaseApprox ? text.bar.about(purchaseYear) : text.common.year(purchaseYear);
  }

  const mfgYear = (item: Pick<ItemDetails, 'mfgYear'>) =>
    item.mfgYear === null ? null : text.common.year(item.mfgYear);

  function bothYears(item: Age & Pick<ItemDetails, 'mfgYear'>): string[] {
    const [made, bought] = [mfgYear(item), purchaseYear(item)];
    return known([
      made && text.bar.since.manufacture(made),
      bought && text.bar.since.purchase(bought),
    ]);
  }

  function amount(item: ItemDetails): string | null {
    const value = amountOf(item);
    if (value === null) return null;
    return isPricePaid(item) ? text.plan.asPricePaid(yen(value)) : yen(value);
  }

  /** A bare sum would make the items that lack amounts look free. */
  function total(entries: readonly Timed[]): string {
    const lacking = entries.filter(({ item }) => amountOf(item) === null).length;
    if (lacking === 0) return yen(totalOf(entries));
    return lacking === entries.length
      ? text.plan.noAmount
      : text.plan.atLeast(yen(totalOf(entries)));
  }

  function place(choice: PlaceChoice): string {
    if (choice === ALL_PLACES) return text.list.allPlaces;
    return choice === NO_PLACE ? text.list.noPlace : choice;
  }

  return {
    kind,
    title,
    /** For where no kind stands beside it: "Bedroom" alone could be anything. */
    fullTitle: (item: ItemDetails) =>
      item.name === null ? kind(item) : text.common.qualified(item.name, kind(item)),
    maker,
    /** The kind, unless it is the title, then the maker and whichever of `more` are known. */
    facts: (item: ItemDetails, ...more: Fact[]) =>
      known([item.name && kind(item), maker(item), ...more]),
    purchaseYear,
    firstYear: (item: ItemDetails) => purchaseYear(item) ?? mfgYear(item),
    bothYears,
    amount,
    total,
    photo: (photo: Photo) => text.papers.types[photo.type],
    place,
    record: ({ type, text: words }: RecordDetails) =>
      words === null
        ? text.records.types[type]
        : text.common.labelled(text.records.types[type], words),
  };
}

function barWording(text: Dictionary) {
  // Production can have gone on after this unit was made, so parts may last longer but not less.
  function end(bar: Bar, name: BarName): string {
    const isEarliest = name === 'parts' && bar.basis === 'manufacture';
    return isEarliest ? text.bar.earliest(bar.endYear) : text.bar.around(bar.endYear);
  }

  function remaining(bar: Bar): string {
    if (bar.remaining === 0) return text.bar.thisYear;
    return bar.remaining > 0 ? text.bar.left(bar.remaining) : text.bar.over(-bar.remaining);
  }

  function next({ next, item }: Timed<ItemDetails>): string {
    if (next === null) return text.plan.noDate;
    if (next.isOverdue) return text.plan.overdue(item.plannedYear);
    return text.plan.next[next.reason](next.year);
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

  function nextCheck(day: Day | null, today: Day): string {
    if (day === null) return text.checks.never;
    return text.checks[day <= today ? 'dueSince' : 'nextOn'](text.dates.day(day));
  }

  return { end, remaining, next, nextCheck, spokenBars };
}

function sourceWording(text: Dictionary) {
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

  function editionOf({ edition }: Source): string {
    if (edition === null) return text.source.undated;
    return edition.includes('-') ? text.dates.month(edition) : text.common.year(Number(edition));
  }

  const citation = (source: Source) =>
    known([
      text.catalog.publisher(source),
      editionOf(source),
      source.reportedAt && text.source.reported,
    ]);

  return { sourceLabel, citation };
}
