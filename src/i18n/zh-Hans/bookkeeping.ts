import type {Translations} from '../en';

export const bookkeeping: Translations['bookkeeping'] = {};
