import type {Translations} from '../en';

export const debts: Translations['debts'] = {};
