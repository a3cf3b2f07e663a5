import {customAlphabet} from 'nanoid';

const createHex = customAlphabet('0123456789abcdef');

/** Version 4. Hermes has no `crypto.randomUUID`. */
export function createUuid(): string {
  return `${createHex(8)}-${createHex(4)}-4${createHex(3)}-8${createHex(3)}-${createHex(12)}`;
}
