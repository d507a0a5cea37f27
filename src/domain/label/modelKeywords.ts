import { anyOfIgnoringCase } from '../anyOfIgnoringCase';
import { textsAfter } from './patterns';

// A product is sold under the first sort of code. The second can be a type approval's instead.
export const SALES_KEYWORD = anyOfIgnoringCase(
  /(?<!部)品番号?|[型形][番名]|機種名?/,
  /モデル(?:名|番号)?/,
);
export const TYPE_KEYWORD = anyOfIgnoringCase(
  /[型形]式(?:の呼び|番号|名)?/,
  /\bmodel(?: ?(?:number|name|no\b))?|\bM\/N/,
);
export const MODEL_KEYWORD = anyOfIgnoringCase(SALES_KEYWORD, TYPE_KEYWORD);

export const endsWithModelKeyword = (line: string) => textsAfter(MODEL_KEYWORD, line).at(-1) === '';
