import { LABELS, SUFFIXES, type Cue, type Purpose } from './cueWords';
import type { Figure } from './findFigures';

/** A figure, its span widened over the words that explain it. */
export interface Fact extends Figure {
  purpose: Purpose;
  isRough: boolean;
}

// How many characters from a figure its cue may stand.
const CUE_REACH = 24;
// 約8万円 and 2015年の夏ごろ
const ROUGH_BEFORE = /(?:約|およそ|たぶん|\b(?:about|around|circa)) ?$/i;
const ROUGH_AFTER = /^(?:の?[春夏秋冬末])? ?(?:頃|[ごこ]ろ|[くぐ]らい|位|程度|ほど|前後|弱|強|\?)/;
// 2015年の夏, 8万円(税込)
const FILLER_AFTER = /^(?:の?[春夏秋冬末]| ?\(税込み?\)| ?税込み?)/;
// Between a cue and its figure: 購入日:2015, "bought in 2015", 2015年に購入.
const LINK_BEFORE = /(?:[\s:=はがで(】\]]| (?:in|on|by) )*$/;
const LINK_AFTER = /^[ (に]*/;
const END_OF_NOUN = /[のァ-ヺー一-鿿]/;

export function explainFigures(text: string, figures: readonly Figure[]): Fact[] {
  const facts: Fact[] = [];
  figures.forEach((figure, index) => {
    const from = Math.max(facts.at(-1)?.end ?? 0, figure.start - CUE_REACH);
    facts.push(explain(figure, text, from, figures[index + 1]));
  });
  return facts;
}

function explain(figure: Figure, text: string, from: number, next?: Figure): Fact {
  const to = Math.min(next?.start ?? text.length, figure.end + CUE_REACH);
  const roughBefore = lengthOf(ROUGH_BEFORE, text.slice(from, figure.start));
  const roughAfter = lengthOf(ROUGH_AFTER, text.slice(figure.end, to));
  const start = figure.start - roughBefore;
  const end = figure.end + (roughAfter || lengthOf(FILLER_AFTER, text.slice(figure.end, to)));

  const label = labelEnding(text.slice(from, start), figure.type);
  let suffix = suffixStarting(text.slice(end, to), figure.type);
  // In "2014 購入 2015", the word belongs to the second date.
  const leadsNext = next?.type === figure.type && next.start - end - (suffix?.length ?? 0) <= 4;
  if (suffix?.isApart && (label || leadsNext)) suffix = null;

  // 保証は2025年まで is the warranty's end, but 購入 2016年製 is a year of manufacture.
  const deciding = label && label.purpose !== 'purchase' ? label : (suffix ?? label);
  // The 修理 of エアコン修理 18,000円 is also the last noun of the name.
  const labelStart = start - (label?.length ?? 0);
  const endsName = label?.purpose === 'other' && END_OF_NOUN.test(text.charAt(labelStart - 1));
  return {
    type: figure.type,
    value: figure.value,
    day: figure.day,
    start: endsName ? start : labelStart,
    end: end + (suffix?.length ?? 0),
    purpose: deciding?.purpose ?? 'unsaid',
    isRough: roughBefore + roughAfter > 0,
  };
}

function labelEnding(before: string, type: Figure['type']) {
  const link = lengthOf(LINK_BEFORE, before);
  return firstCue(LABELS[type], before.slice(0, before.length - link), link);
}

function suffixStarting(after: string, type: Figure['type']) {
  const link = lengthOf(LINK_AFTER, after);
  const cue = firstCue(SUFFIXES[type], after.slice(link), link);
  return cue && { ...cue, isApart: /^[ (]/.test(after) };
}

function firstCue(cues: Cue[], words: string, linkLength: number) {
  if (words === '') return null;
  for (const [purpose, pattern] of cues) {
    const length = lengthOf(pattern, words);
    if (length > 0) return { purpose, length: linkLength + length };
  }
  return null;
}

const lengthOf = (pattern: RegExp, text: string) => pattern.exec(text)?.[0].length ?? 0;
