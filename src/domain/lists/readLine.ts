import type { Catalog } from '../../catalog/createCatalog';
import { blankRow, type LeftOut, type ListRow } from './listRow';
import { nameParts } from './nameParts';
import { readFacts, type Facts, type Topic } from './readFacts';
import { MAX_READ_LENGTH, readName, type NameReading } from './recogniseName';
import { blankOut, blankOutMatches, normalise } from './spans';

export interface Context {
  catalog: Catalog;
  currentYear: number;
  topic: Topic;
}

export interface LineReading {
  row: ListRow;
  /** The line as it was read: normalised, and without its bullet. Spans point into it. */
  plain: string;
  facts: Facts;
  name: NameReading;
}

// ・, ■, -, ##, ①, an emoji, a check box, "1." and "(1)"; but not the 1 of 1.5万.
const BULLETS =
  /^(?:[\s・•*+#>※①-⑳←-⇿─-➿⭐〇\uFE0F-]|[\uD83C-\uD83E].|\[[ x]\]|\(?\d{1,3}(?:\)|[.、](?=\D|$|\d{4}年)|\t| (?![\d年万円y]|inch)))+/;
const MARKDOWN_LINK = /\[([^[\]]*)\]\((http[^()]*)\)/g;
const ADDRESS = /https?:\/\/\S+/g;
// 合計, 計 3万円, 全部で20万円 and Subtotal; but not 計量器.
const TOTAL =
  /[合小総累]計|総額|^[\s【(]*計(?![一-鿿])|全部で|^[し締]めて|合わせて(?=.{0,2}\d)|トータル|\b(?:sub|grand )?total\b|^sum\b/i;
// ~~テレビ~~, struck out in Markdown, and テレビ(売却済み); but not 前のは処分済み.
const NO_LONGER_OWNED = /^~~.+~~|[\s:(→](?:譲渡|売却|処分|廃棄)済/;
// Labels whose value went into a field: メーカー: followed by a blanked-out maker.
const SPENT_LABEL =
  /(?:メーカー名?|型番|型式|品番|(?:設置)?場所|品名|\b(?:brand|maker|model|location)) ?:? ?(?=\t)/gi;
// What is left around a part that was taken out: a colon, half a bracket, a の.
const LOOSE_ENDS = /^[\s,、。:;/|→⇒・=~〜*.)\]】」>–—-]+|[\s,、:;/|→⇒・=~〜*.([【「<–—-]+$/g;
const LONE_BRACKET = /^([^(]*)\)$|^\(([^)]*)$/;
const LONE_PARTICLE = /^(?:[のはにでをがと]|です。?|in|on|for|the|in the)$/;

/** Reads one item from text without headings, by the shapes and the words in it. */
export function readLine(text: string, { catalog, currentYear, topic }: Context): LineReading {
  const plain = plainText(text.slice(0, MAX_READ_LENGTH));
  const readable = blankOutMatches(plain, ADDRESS);
  const facts = readFacts(readable, topic, currentYear);
  const wording = blankOut(readable, facts.all);
  const name = readName(wording, catalog);
  const { spans, ...parts } = nameParts(wording, name);
  const leftOut = whyLeftOut(plain, name);

  const row = Object.assign(blankRow(text), facts.values, parts, {
    leftOut,
    kindId: leftOut ? null : name.kindId,
    makerId: name.makerId,
    note:
      remarksIn(blankOut(plain, [...facts.used, ...spans])) + text.slice(MAX_READ_LENGTH) || null,
  });
  return { row, plain, facts, name };
}

function plainText(text: string): string {
  return normalise(text)
    .replace(MARKDOWN_LINK, '$1 $2 ')
    .split('\n')
    .map((line) => line.replace(BULLETS, '').trimEnd())
    .join('\n');
}

function whyLeftOut(text: string, { head }: NameReading): LeftOut | null {
  // 合計(エアコン含む) is a total, and エアコン 合計12万円 an item.
  const total = TOTAL.exec(text);
  if (total && (!head?.term.kindId || total.index <= head.end)) return 'total';
  return head?.term.role === 'not-item' || NO_LONGER_OWNED.test(text) ? 'not-an-item' : null;
}

/** What is left between the blanked-out spans, without the punctuation that joined them. */
export function remarksIn(rest: string): string {
  return rest
    .replace(SPENT_LABEL, '')
    .split(/[\t\n]+/)
    .map((piece) => piece.replace(LOOSE_ENDS, '').replace(LONE_BRACKET, '$1$2'))
    .filter((piece) => piece !== '' && !LONE_PARTICLE.test(piece))
    .join(' ');
}
