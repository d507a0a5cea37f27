import { datesIn } from './dates';
import type { Dictionary } from './en';
import { ja as adding } from './sections/adding';
import { ja as checks } from './sections/checks';
import { ja as common } from './sections/common';
import { ja as figures } from './sections/figures';
import { ja as form } from './sections/form';
import { ja as importing } from './sections/importing';
import { ja as item } from './sections/item';
import { ja as plan } from './sections/plan';
import { ja as print } from './sections/print';
import { ja as settings } from './sections/settings';
import { ja as transfer } from './sections/transfer';
import { ja as upkeep } from './sections/upkeep';

export const ja: Dictionary = {
  language: 'ja',
  dates: datesIn('ja-JP'),
  ...adding,
  ...checks,
  ...common,
  ...figures,
  ...form,
  ...importing,
  ...item,
  ...plan,
  ...print,
  ...settings,
  ...transfer,
  ...upkeep,
};
