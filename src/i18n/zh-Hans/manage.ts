import type {Translations} from '../en';

export const manage: Translations['manage'] = {};
