import { rowsOf } from './textRows';

const WIDTH = 200;
const HEIGHT = 30;

/** A line as ML Kit reports it, on a photo that slopes down to the right by `slope`. */
function aLine(text: string, left: number, levelTop: number, slope = 0) {
  const top = levelTop + slope * left;
  const drop = slope * WIDTH;
  const cornerPoints = [
    { x: left, y: top },
    { x: left + WIDTH, y: top + drop },
    { x: left + WIDTH, y: top + drop + HEIGHT },
    { x: left, y: top + HEIGHT },
  ] as const;
  return { text, cornerPoints, frame: { left, top, width: WIDTH, height: HEIGHT + drop } };
}

const aTable = (slope: number) => [
  aLine('100V', 600, 148, slope),
  aLine('NR-F507T', 600, 97, slope),
  aLine('品番', 0, 100, slope),
  aLine('電源', 0, 150, slope),
];

test('words far apart on one row are joined, and rows run from the top', () => {
  expect(rowsOf(aTable(0))).toEqual(['品番 NR-F507T', '電源 100V']);
});

test('a tilted photo does not pair a value with the next row’s keyword', () => {
  expect(rowsOf(aTable(0.08))).toEqual(['品番 NR-F507T', '電源 100V']);
});

test('a line without a frame is kept as a row of its own', () => {
  expect(rowsOf([{ text: '2019年製' }, aLine('品番', 0, 100)])).toEqual(['品番', '2019年製']);
});
