import type {Translations} from '../en';
import {assets} from './assets';
import {bookkeeping} from './bookkeeping';
import {builtIns} from './builtIns';
import {common} from './common';
import {currencies} from './currencies';
import {dates} from './dates';
import {debts} from './debts';
import {icons} from './icons';
import {importing} from './importing';
import {lock} from './lock';
import {manage} from './manage';
import {onboarding} from './onboarding';
import {premium} from './premium';
import {recovery} from './recovery';
import {savings} from './savings';
import {settings} from './settings';
import {statistics} from './statistics';
import {sync} from './sync';

export const simplifiedChinese: Translations = {
  assets,
  bookkeeping,
  builtIns,
  common,
  currencies,
  dates,
  debts,
  icons,
  importing,
  lock,
  manage,
  onboarding,
  premium,
  recovery,
  savings,
  settings,
  statistics,
  sync,
};
