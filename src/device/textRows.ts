import type { TextLine } from '@react-native-ml-kit/text-recognition';

type Line = Pick<TextLine, 'text' | 'frame' | 'cornerPoints'>;

interface PlacedText {
  text: string;
  left: number;
  middle: number;
  height: number;
}

/** ML Kit gives a keyword and its distant value as separate blocks. This puts rows together again. */
export function rowsOf(lines: readonly Line[]): string[] {
  const slope = tiltOf(lines);
  const topToBottom = lines
    .flatMap((line) => place(line, slope) ?? [])
    .sort((a, b) => a.middle - b.middle);

  const rows: [PlacedText, ...PlacedText[]][] = [];
  for (const placed of topToBottom) {
    const row = rows.at(-1);
    if (row && isLevelWith(row[0], placed)) row.push(placed);
    else rows.push([placed]);
  }

  const unplaced = lines.filter((line) => !line.frame).map((line) => line.text);
  return [...rows.map(leftToRight), ...unplaced];
}

/** Where the line would be had the photo been taken level. */
function place({ text, frame }: Line, slope: number): PlacedText | null {
  if (!frame) return null;
  const { left, top, width, height } = frame;
  return {
    text,
    left,
    middle: top + height / 2 - slope * (left + width / 2),
    height: height - Math.abs(slope) * width,
  };
}

/** The median slope of the lines' top edges. */
function tiltOf(lines: readonly Line[]): number {
  const slopes = lines
    .flatMap(({ cornerPoints }) => {
      if (!cornerPoints) return [];
      const [topLeft, topRight] = cornerPoints;
      return topRight.x > topLeft.x ? (topRight.y - topLeft.y) / (topRight.x - topLeft.x) : [];
    })
    .sort((a, b) => a - b);
  return slopes[Math.floor(slopes.length / 2)] ?? 0;
}

const isLevelWith = (a: PlacedText, b: PlacedText) =>
  Math.abs(a.middle - b.middle) < Math.min(a.height, b.height) / 2;

const leftToRight = (row: PlacedText[]) =>
  [...row]
    .sort((a, b) => a.left - b.left)
    .map(({ text }) => text)
    .join(' ');
