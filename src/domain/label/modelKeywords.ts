import { anyOf, textsAfter } from './patterns';

// A product is sold under the first sort of code. The second can be a type approval's instead.
export const SALES_KEYWORD = anyOf(/(?<!部)品番号?|[型形][番名]|機種名?/, /モデル(?:名|番号)?/);
export const TYPE_KEYWORD = anyOf(
  /[型形]式(?:の呼び|番号|名)?/,
  /\bmodel(?: ?(?:number|name|no\b))?|\bM\/N/,
);
export const MODEL_KEYWORD = anyOf(SALES_KEYWORD, TYPE_KEYWORD);

export const endsWithModelKeyword = (line: string) => textsAfter(MODEL_KEYWORD, line).at(-1) === '';
