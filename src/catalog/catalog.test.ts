import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { bundledCatalog } from './bundledCatalog';
import { listWords } from './listWords';
import { namesOfMaker, searchWordsOfMaker } from './names';
import { KIND_GROUPS } from './types';

const { kinds, makers, sources, makerPartsPeriods } = bundledCatalog;
const commercialKinds = kinds.filter((kind) => kind.group === 'commercial');

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);
const notAmong = (known: readonly unknown[], values: unknown[]) =>
  values.filter((value) => !known.includes(value));

test('there are 75 kinds, 14 of them commercial', () => {
  expect(kinds).toHaveLength(75);
  expect(commercialKinds).toHaveLength(14);
});

test.each(Object.entries({ kinds, makers, sources }))('%s have unique ids', (_, records) => {
  expect(new Set(idsOf(records)).size).toBe(records.length);
});

test('every use figure cites a source about use', () => {
  const cited = kinds
    .filter((kind) => kind.avgUseYears !== null)
    .map((kind) => kind.avgUseSourceId);
  const aboutUse = sources.filter((source) => source.measure !== 'parts-period');

  expect(notAmong(idsOf(aboutUse), cited)).toEqual([]);
});

test('every parts figure cites a source about parts', () => {
  const cited = [
    ...kinds.filter((kind) => kind.defaultPartsYears !== null).map((kind) => kind.partsSourceId),
    ...makerPartsPeriods.map((period) => period.sourceId),
  ];
  const aboutParts = sources.filter((source) => source.measure === 'parts-period');

  expect(notAmong(idsOf(aboutParts), cited)).toEqual([]);
});

test('every source has a page to open', () => {
  expect(sources.filter((source) => !(source.url ?? source.reportedAt))).toEqual([]);
});

test('commercial kinds and the robot vacuum have no use figure', () => {
  const withFigure = idsOf(kinds.filter((kind) => kind.avgUseYears !== null));
  const partsOnly = [...idsOf(commercialKinds), 'robot-vacuum'];

  expect(notAmong(withFigure, partsOnly)).toEqual(partsOnly);
});

test.each([
  ['kind’s maker', idsOf(makers), kinds.flatMap((kind) => kind.makerIds)],
  ['kind’s group', KIND_GROUPS, kinds.map((kind) => kind.group)],
  ['kind’s icon', Object.keys(glyphs), kinds.map((kind) => kind.icon)],
  [
    'kind’s disposal',
    [null, 'appliance-recycling', 'pc-recycling'],
    kinds.map((kind) => kind.disposal),
  ],
  ['period’s maker', idsOf(makers), makerPartsPeriods.map((period) => period.makerId)],
  ['period’s kind', idsOf(kinds), makerPartsPeriods.map((period) => period.kindId)],
  [
    'product line’s kind',
    [null, ...idsOf(kinds)],
    makers.flatMap((maker) => maker.productLines.map((line) => line.kindId)),
  ],
  [
    'list word’s kind',
    idsOf(kinds),
    [
      ...Object.keys({ ...listWords.shortNames, ...listWords.sorts }),
      ...listWords.narrowings.flatMap(({ from, to }) => [from, to]),
    ],
  ],
  [
    'list word’s maker',
    idsOf(makers),
    [...Object.keys(listWords.makerNicknames), ...Object.entries(listWords.sisterMakers).flat()],
  ],
  ['source’s type', ['government', 'industry', 'maker'], sources.map((source) => source.type)],
  [
    'source’s measure',
    ['average-use', 'replacement-guide', 'parts-period'],
    sources.map((source) => source.measure),
  ],
])('every %s is a known one', (_, known, values) => {
  expect(notAmong(known, values)).toEqual([]);
});

test('every maker whose name is not all kana has a reading', () => {
  const unread = makers.filter(
    (maker) => /[^ァ-ー]/.test(maker.nameJa) && maker.readings.length === 0,
  );

  expect(idsOf(unread)).toEqual([]);
});

test('no search word of a kind is a brand', () => {
  const brands = makers
    .flatMap((maker) => [...namesOfMaker(maker), ...maker.productLines.map((line) => line.name)])
    .map((brand) => brand.toLowerCase());
  const searchWords = kinds.flatMap((kind) => kind.searchWords);

  expect(searchWords.filter((word) => brands.includes(word.toLowerCase()))).toEqual([]);
});

test.each(['給湯器', '給湯機'])('%s is a word for both water heaters', (word) => {
  const found = kinds.filter((kind) => kind.searchWords.includes(word));

  expect(idsOf(found)).toEqual(['gas-water-heater', 'heat-pump-water-heater']);
});

test.each(['ひたち', '日立製作所', '白くまくん'])('%s is a search word of Hitachi', (word) => {
  const found = makers.filter((maker) => searchWordsOfMaker(maker).includes(word));

  expect(idsOf(found)).toEqual(['hitachi']);
});
