import checksJson from './checks.json';
import type { Note } from './types';

export interface CheckSource {
  id: string;
  publisherJa: string;
  publisherEn: string;
  url: string;
}

/** What to look for on some kinds of item, and who says so. */
export interface Check {
  id: string;
  type: 'ageing' | 'refrigerant';
  kindIds: string[];
  source: CheckSource;
  /** None where age alone is the reason to replace. */
  signs: Note[];
}

export const checkSources: CheckSource[] = checksJson.sources;

/** In the order in which to show them. The test beside this file checks each type and source. */
export const checks = checksJson.checks.map(({ sourceId, ...check }) => ({
  ...check,
  source: checkSources.find(({ id }) => id === sourceId),
})) as Check[];

const checksByKind = new Map(
  checks.flatMap((check) => check.kindIds.map((kindId) => [kindId, check])),
);

export const checkOfKind = (kindId: string) => checksByKind.get(kindId) ?? null;
