import { catalog } from '../../../test/builders';
import { findKinds } from './findKinds';

test.each([
  [
    'the more specific kind comes first',
    '業務用冷蔵庫',
    ['commercial-refrigerator', 'refrigerator'],
  ],
  ['a label’s bracketed variant need not be named', '全自動電気洗濯機', ['washer', 'drum-washer']],
  ['a Latin word inside a code names no kind', 'PC-IH200', []],
])('%s', (_, line, kindIds) => {
  expect(findKinds([line], catalog.kinds).map(({ id }) => id)).toEqual(kindIds);
});
