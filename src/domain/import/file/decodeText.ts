import './installTextDecoder';

import {
  getBOMEncoding,
  legacyHookDecode,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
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

// jschardet's default.
const EXAMINED_BYTE_COUNT = 200_000;

/** UTF-32, and UTF-16 without a byte order mark, can decode without an error, but then hold NULs. */
function isValidText(bytes: Uint8Array, encoding: Encoding): boolean {
  const decoder = new TextDecoder(encoding, {fatal: true});
  try {
    return !decoder
      .decode(bytes.subarray(0, EXAMINED_BYTE_COUNT), {
        stream: bytes.length > EXAMINED_BYTE_COUNT,
      })
      .includes('\0');
  } catch {
    return false;
  }
}

export function detectEncoding(bytes: Uint8Array): Encoding {
  // jschardet would agree, but its first call unpacks a model, which blocks Hermes for over a second.
  const unicodeEncoding = getBOMEncoding(bytes) ?? 'utf-8';
  if (isValidText(bytes, unicodeEncoding)) {
    return unicodeEncoding;
  }
  const result = chardet.detect(bytes, {
    maxBytes: EXAMINED_BYTE_COUNT,
    compatNames: false,
    includeEncodings: Object.values(DETECTOR_NAMES_BY_ENCODING).flat(),
  });
  const encoding = ENCODINGS_BY_DETECTOR_NAME.get(result.encoding);
  if (!encoding) {
    throw new ImportError('notText');
  }
  return encoding;
}

/** A byte order mark overrides `encoding`, and is removed. */
export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
  return legacyHookDecode(bytes, encoding);
}
