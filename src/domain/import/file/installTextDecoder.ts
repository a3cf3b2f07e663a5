import {TextDecoder} from '@exodus/bytes/encoding.js';

// jschardet uses a global TextDecoder, which Hermes lacks.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, {TextDecoder});
}
