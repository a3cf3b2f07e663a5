import './installTextDecoder';

import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {chardet} from 'jschardet';

import {
  DETECTOR_NAMES_BY_ENCODING,
  ENCODINGS,
  type Encoding,
} from '../encodings';
import {ImportError} from '../errors';

const ENCODINGS_BY_DETECTOR_NAME = new Map<string | null, Encoding>(
  ENCODINGS.flatMap(encoding =>
    DETECTOR_NAMES_BY_ENCODING[encoding].map(name => [name, encoding] as const),
  ),
);

export function detectEncoding(bytes: Uint8Array): Encoding {
  const result = chardet.detect(bytes, {
    compatNames: false,
    includeEncodings: Object.values(DETECTOR_NAMES_BY_ENCODING).flat(),
  });
  const encoding = ENCODINGS_BY_DETECTOR_NAME.get(result.encoding);
  if (!encoding) {
    throw new ImportError('notText');
  }
  return encoding;
}

/** The first detection unpacks the detector's model, which takes over a second on Hermes. */
export function preloadEncodingDetector(): void {
  detectEncoding(Uint8Array.of(0x63, 0x61, 0x66, 0xe9));
}

/** A byte order mark overrides `encoding`, and is removed. */
export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
  return legacyHookDecode(bytes, encoding);
}
