import { catalog } from '../../../test/builders';
import { scoreCases } from '../../../test/listScore';
import { recogniseName } from './recogniseName';

const kindOf = (name: string) => recogniseName(name, catalog).kindId;
const makerOf = (name: string) => recogniseName(name, catalog).makerId;

test.each(['names', 'harder-names'])('every name in %s.jsonl is read', (file) => {
  const cases = scoreCases(`test/fixtures/lists/${file}.jsonl`);

  expect(cases.filter(({ verdict }) => verdict !== 'read')).toEqual([]);
});

test.each(['labelJa', 'labelEn'] as const)('every kind is recognised by its %s', (label) => {
  const missed = catalog.kinds.filter((kind) => kindOf(kind[label]) !== kind.id);

  expect(missed.map((kind) => kind[label])).toEqual([]);
});

test('every product line gives its kind and its maker', () => {
  const missed = catalog.makers.flatMap((maker) =>
    maker.productLines.filter(
      ({ name, kindId }) => kindOf(name) !== kindId || makerOf(name) !== maker.id,
    ),
  );

  expect(missed).toEqual([]);
});

test.each(['日立の冷蔵庫', 'ひたち 冷蔵庫', 'ﾋﾀﾁ冷蔵庫', '冷蔵庫（日立製作所）', 'HITACHI fridge'])(
  '%s is Hitachi’s',
  (name) => {
    expect(makerOf(name)).toBe('hitachi');
  },
);

test('a maker’s name counts for more than a product line', () => {
  expect(makerOf('レグザ 東芝')).toBe('toshiba');
});

test('a maker’s name inside another word is no maker', () => {
  expect(makerOf('パソコン ヘンデル')).toBeNull();
});

test.each([
  ['シェーバー ブラウン', 'braun'],
  ['ソファ ブラウン', null],
])('an everyday word is a maker only of its own kinds: %s', (name, makerId) => {
  expect(makerOf(name)).toBe(makerId);
});

test.each([
  ['ヤマハのスクーター', 'yamaha-motor'],
  ['ヤマハのサウンドバー', 'yamaha'],
])('the kind decides between sister companies: %s', (name, makerId) => {
  expect(makerOf(name)).toBe(makerId);
});

test('a word may be spread out to fill its column', () => {
  expect(kindOf('除　湿　機')).toBe('dehumidifier');
});

test.each(['炊飯器のふた', 'パソコンのGPU'])('%s is a part, not the thing', (name) => {
  expect(kindOf(name)).toBeNull();
});

test('Latin words after a Japanese name only describe it', () => {
  expect(kindOf('ノートPC Ryzen')).toBe('computer');
});

test('a thing for another one is not that one, even past a bracket', () => {
  expect(kindOf('パソコン(仕事)用プリンター')).toBe('printer');
});
