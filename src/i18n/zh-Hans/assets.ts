import type {Translations} from '../en';

export const assets: Translations['assets'] = {};
