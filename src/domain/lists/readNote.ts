import type { ListRow } from './listRow';
import { isDetailOf, isProse, isSentenceAboutAnItem, isUnitOf, namesNothing } from './noteLines';
import { readLine, type Context, type LineReading } from './readLine';
import {
  hasAYear,
  inSection,
  isSectionHeading,
  NO_SECTION,
  sectionUnder,
  topicOf,
  type Section,
} from './sections';
import { severalOnALine } from './severalOnALine';
import type { ListRecord } from './splitRecords';

interface Line extends LineReading {
  original: string;
  followsBlank: boolean;
}

/** A heading, or an item with the lines that go on about it. */
interface Entry {
  first: Line;
  below: { line: Line; role: Role }[];
  section: Section;
  isHeading: boolean;
}

/** A `detail` is read with its item, a `remark` only kept, and a `unit` is one of several. */
type Role = 'item' | 'heading' | 'detail' | 'remark' | 'unit';

const LONGEST_DETAIL_SENTENCE = 30;
// A price that was cut at its comma for want of quotation marks: 198,000.
const CUT_PRICE = /(?<=(?:^|[^\w./-])\d{1,3})\t(?=\d{3}(?![\dA-Za-z]))/g;

/** Reads lines that stand under no column headings. */
export function readNote(records: readonly ListRecord[], context: Context): ListRow[] {
  const entries: Entry[] = [];
  let section = NO_SECTION;
  let followsBlank = false;

  for (const record of records) {
    const text = joinCells(record);
    if (text.trim() === '') {
      followsBlank = true;
      continue;
    }
    const reading = readLine(text, { ...context, topic: section.topic });
    const line = { ...reading, original: record.text, followsBlank };
    const last = entries.at(-1);
    const open = last && !last.isHeading && last.first.row.leftOut !== 'total' ? last : undefined;
    const role = roleOf(line, open, section);

    if (role === 'heading') section = sectionAfter(line, section);
    if (role === 'heading' || role === 'item') {
      entries.push({ first: line, below: [], section, isHeading: role === 'heading' });
    } else {
      open?.below.push({ line, role });
    }
    followsBlank = false;
  }
  return entries.flatMap((entry) => rowsOf(entry, { ...context, topic: entry.section.topic }));
}

export function joinCells({ text, cells }: ListRecord): string {
  const joined = cells.join('\t');
  return cells.length > 1 && !/[\t|]/.test(text) ? joined.replace(CUT_PRICE, ',') : joined;
}

function roleOf(line: Line, open: Entry | undefined, section: Section): Role {
  if (isProse(line)) return roleOfProse(line, open);
  if (isYearHeading(line, open, section)) return 'heading';
  if (open && isUnitOf(open.first, line)) return 'unit';
  if (open && isDetailOf(open.first, line)) return line.name.kindId === null ? 'detail' : 'unit';
  return isSectionHeading(line) ? 'heading' : 'item';
}

function roleOfProse(line: Line, open: Entry | undefined): Role {
  const isAboutOpen = [null, open?.first.name.kindId].includes(line.name.kindId);
  if (open && isAboutOpen && !hasAYear(open.first.row)) {
    return line.plain.length <= LONGEST_DETAIL_SENTENCE ? 'detail' : 'remark';
  }
  if (isSentenceAboutAnItem(line)) return 'item';
  return open ? 'remark' : 'heading';
}

/** A year by itself heads the items below, unless the item above is waiting for one. */
function isYearHeading(line: Line, open: Entry | undefined, section: Section): boolean {
  const isOnlyADate = line.facts.all.length === 1 && line.facts.all[0]?.type === 'date';
  if (!isOnlyADate || !namesNothing(line) || line.name.brand || line.row.place) return false;
  if (!open || section.years !== null) return true;
  return line.followsBlank && hasAYear(open.first.row);
}

function sectionAfter(heading: Line, above: Section): Section {
  if (!isProse(heading)) return sectionUnder(heading, above);
  return { ...NO_SECTION, topic: topicOf(heading.plain) ?? above.topic };
}

function rowsOf({ first, below, section, isHeading }: Entry, context: Context): ListRow[] {
  if (isHeading) return [{ ...first.row, text: first.original, leftOut: 'heading', kindId: null }];

  return unitsOf(below).flatMap((lines) => {
    const details = lines.filter(({ role }) => role !== 'remark').map(({ line }) => line.row.text);
    const remarks = lines.filter(({ role }) => role === 'remark').map(({ line }) => line.original);
    const text = [first.original, ...lines.map(({ line }) => line.original)].join('\n');
    const reading =
      details.length === 0 ? first : readLine([first.row.text, ...details].join('\n'), context);

    return (severalOnALine(reading, context) ?? [reading.row]).map((row) => {
      const note = [row.note ?? '', ...remarks].join('\n');
      return inSection({ ...row, text, note }, section);
    });
  });
}

/** The lines below a name, parted where a second or later unit starts. */
function unitsOf(below: Entry['below']): Entry['below'][] {
  const laterStarts = below.flatMap(({ role }, index) => (role === 'unit' ? [index] : [])).slice(1);
  return [0, ...laterStarts].map((start, index) => below.slice(start, laterStarts[index]));
}
