import type {Translations} from '../en';

export const lock: Translations['lock'] = {};
