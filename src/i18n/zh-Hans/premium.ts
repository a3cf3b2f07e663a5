import type {Translations} from '../en';

export const premium: Translations['premium'] = {};
