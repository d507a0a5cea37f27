import { groupBy } from '../groupBy';
import { asHeading, type ListRow } from './listRow';
import {
  contradicts,
  headsAGroup,
  isDetailOf,
  isLabelledRemark,
  isUnitOf,
  labelledField,
  namesNothing,
} from './noteLines';
import { isProse, isSentenceAboutAnItem } from './prose';
import { readLine, type Context, type LineReading } from './readLine';
import {
  hasAYear,
  inSection,
  isSectionHeading,
  NO_SECTION,
  sectionUnder,
  topicOf,
  topicOfLines,
  type Section,
} from './sections';
import { severalOnALine } from './severalOnALine';
import type { ListRecord } from './splitRecords';

interface Line extends LineReading {
  original: string;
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
// 以下のとおりです。
const POINTS_BELOW = /(?:以下|下記|次)の(?:[通と]お?り|よう)|こちら/;
// A price that was cut at its comma for want of quotation marks: 198,000.
const CUT_PRICE = /(?<=(?:^|[^\w./-])\d{1,3})\t(?=\d{3}(?![\dA-Za-z]))/g;

/** Reads lines that stand under no column headings. */
export function readNote(records: readonly ListRecord[], context: Context): ListRow[] {
  const entries: Entry[] = [];
  let section = NO_SECTION;

  for (const record of records) {
    const text = joinCells(record);
    if (text.trim() === '') continue;
    const reading = readLine(text, { ...context, topic: section.topic });
    const line = { ...reading, original: record.text };
    const last = entries.at(-1);
    const open = last && !last.isHeading && last.first.row.leftOut !== 'total' ? last : undefined;
    const role = roleOf(line, open, section);

    if (role === 'item' && open?.below.length === 0) open.isHeading = headsAGroup(open.first, line);
    if (role === 'heading') section = sectionAfter(line, section);
    if (role === 'heading' || role === 'item') {
      entries.push({ first: line, below: [], section, isHeading: role === 'heading' });
    } else {
      open?.below.push({ line, role });
    }
  }
  return [...groupBy(entries, (entry) => entry.section)].flatMap(([{ topic: said }, members]) => {
    const topic = said === 'purchase' ? topicOfLines(members.map(({ first }) => first)) : said;
    return members.flatMap((entry) => rowsOf(entry, { ...context, topic }));
  });
}

export function joinCells({ text, cells }: ListRecord): string {
  const joined = cells.join('\t');
  return cells.length > 1 && !/[\t|]/.test(text) ? joined.replace(CUT_PRICE, ',') : joined;
}

function roleOf(line: Line, open: Entry | undefined, section: Section): Role {
  if (line.row.leftOut === 'total') return 'item';
  if (isProse(line)) return roleOfProse(line, open);
  const field = open && labelledField(line);
  if (field) return field === 'other' || field === 'note' ? 'remark' : 'detail';
  if (isYearHeading(line, open, section)) return 'heading';
  if (open && isUnitOf(open.first, line)) return 'unit';
  if (open && isDetailOf(open.first, line)) return line.name.kindId === null ? 'detail' : 'unit';
  if (open && isLabelledRemark(open.first, line)) return 'remark';
  return isSectionHeading(line) ? 'heading' : 'item';
}

function roleOfProse(line: Line, open: Entry | undefined): Role {
  if (POINTS_BELOW.test(line.plain)) return 'heading';
  const isAboutOpen = [null, open?.first.name.kindId].includes(line.name.kindId);
  if (open && isAboutOpen && !hasAYear(open.first.row)) {
    return line.plain.length <= LONGEST_DETAIL_SENTENCE ? 'detail' : 'remark';
  }
  if (isSentenceAboutAnItem(line)) return 'item';
  return open ? 'remark' : 'heading';
}

/** A year by itself belongs to the item above, unless that has one or stands under such a year. */
function isYearHeading(line: Line, open: Entry | undefined, section: Section): boolean {
  const isOnlyADate = line.facts.all.length === 1 && line.facts.all[0]?.type === 'date';
  if (!isOnlyADate || !namesNothing(line) || line.name.brand || line.row.place) return false;
  if (!open || contradicts(open.first, line)) return true;
  if (section.isADay) return line.facts.all[0]?.day !== null;
  return section.years !== null && (line.row.mfgYear === null) === (section.years.mfgYear === null);
}

function sectionAfter(heading: Line, above: Section): Section {
  if (!isProse(heading)) return sectionUnder(heading, above);
  return { ...NO_SECTION, topic: topicOf(heading.plain) ?? above.topic };
}

function rowsOf({ first, below, section, isHeading }: Entry, context: Context): ListRow[] {
  if (isHeading) return [asHeading({ ...first.row, text: first.original })];

  return unitsOf(below).flatMap((lines) => {
    const details = lines.filter(({ role }) => role !== 'remark').map(({ line }) => line.row.text);
    const remarks = lines.filter(({ role }) => role === 'remark').map(({ line }) => line.original);
    const text = [first.original, ...lines.map(({ line }) => line.original)].join('\n');
    const isRead = details.length === 0 && context.topic === section.topic;
    const reading = isRead ? first : readLine([first.row.text, ...details].join('\n'), context);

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
