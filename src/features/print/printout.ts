import type { Catalog } from '../../catalog/createCatalog';
import { dayOf } from '../../domain/days';
import type { UserData } from '../../domain/item/changes';
import type { Item } from '../../domain/item/item';
import { ALL_PLACES, isAt, type PlaceChoice } from '../../domain/item/places';
import { savingFor } from '../../domain/plan/savings';
import { inOrderOfReplacement } from '../../domain/plan/timeline';
import { soonestFirst } from '../../domain/timing/order';
import { timeItemsInUse, type Timed } from '../../domain/timing/timing';
import type { Dictionary } from '../../text/en';
import { dotted } from '../../text/facts';
import { createWording, type Wording } from '../../text/wording';
import { recordsPart, signsPart } from './checkParts';
import { type Markup, markup, type Content } from './html';
import { budgetPart, itemsPart } from './planParts';
import { STYLE_SHEET } from './styleSheet';

export const PRINT_PARTS = ['items', 'budget', 'signs', 'records'] as const;
export type PrintPart = (typeof PRINT_PARTS)[number];

export interface PrintOptions {
  place: PlaceChoice;
  parts: readonly PrintPart[];
  withPrices: boolean;
}

/** What every part of the printout is made from. */
export interface Paper {
  /** At the chosen place, replaced ones included. */
  items: readonly Item[];
  /** Those in use, in order of replacement. */
  timed: readonly Timed[];
  savedYen: number;
  withPrices: boolean;
  now: Date;
  catalog: Catalog;
  text: Dictionary;
  wording: Wording;
}

const PART_MAKERS: Record<PrintPart, (paper: Paper) => Markup> = {
  items: itemsPart,
  budget: budgetPart,
  signs: signsPart,
  records: recordsPart,
};

export function printoutHtml(
  data: UserData,
  { place, parts, withPrices }: PrintOptions,
  catalog: Catalog,
  text: Dictionary,
  now: Date,
): string {
  const wording = createWording(text, catalog);
  const items = data.items.filter(isAt(place));
  const timed = inOrderOfReplacement(
    soonestFirst(timeItemsInUse(items, catalog, now.getFullYear())),
  );
  const savedYen = savingFor(data.savings, place)?.yen ?? 0;
  const paper = { items, timed, savedYen, withPrices, now, catalog, text, wording };
  const title = dotted([text.print.heading, place !== ALL_PLACES && wording.place(place)]);
  const showsFigures = parts.includes('items') || parts.includes('budget');

  return markup`<!doctype html>
    <html lang="${text.language}">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>
        <header><h1>${title}</h1><time>${text.dates.day(dayOf(now))}</time></header>
        ${PRINT_PARTS.filter((part) => parts.includes(part)).map((part) => PART_MAKERS[part](paper))}
        <footer>
          <p>${text.settings.disclaimer}</p>
          ${showsFigures && citations(paper)}
        </footer>
      </body>
    </html>`.text;
}

function citations({ timed, catalog, text, wording }: Paper): Content {
  const used = new Set(
    timed.flatMap(({ use, parts }) => [use?.figure.source, parts?.figure.source]),
  );
  const cited = catalog.sources
    .filter((source) => used.has(source))
    .map((source) =>
      text.common.qualified(source.title, text.common.sentence(wording.citation(source))),
    );
  return (
    cited.length > 0 &&
    markup`<p>${text.common.labelled(text.settings.sources, cited.join(' / '))}</p>`
  );
}
