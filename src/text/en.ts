import { datesIn } from './dates';
import { en as adding } from './sections/adding';
import { en as checks } from './sections/checks';
import { en as common } from './sections/common';
import { en as figures } from './sections/figures';
import { en as form } from './sections/form';
import { en as importing } from './sections/importing';
import { en as item } from './sections/item';
import { en as plan } from './sections/plan';
import { en as print } from './sections/print';
import { en as settings } from './sections/settings';
import { en as transfer } from './sections/transfer';
import { en as upkeep } from './sections/upkeep';

export const en = {
  language: 'en',
  dates: datesIn('en-GB'),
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

export type Dictionary = typeof en;
