import {TextDecoder} from '@exodus/bytes/encoding.js';

// jschardet and read-excel-file use a global TextDecoder, which Hermes lacks.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, {TextDecoder});
}
