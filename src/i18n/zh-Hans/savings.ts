import type {Translations} from '../en';

export const savings: Translations['savings'] = {};
