import {chardet} from 'jschardet';

import {detectEncoding} from './decodeText';

jest.mock('jschardet', () => ({
  chardet: {detect: jest.fn(jest.requireActual('jschardet').chardet.detect)},
}));

const BILL = 'Date,Note,Amount\n2026-03-14,Tea,-4.50\n2026-03-15,Café';
const encodeUtf16 = text => Buffer.from(text, 'utf16le');

beforeEach(() => chardet.detect.mockClear());

it.each([
  ['ASCII', 'utf-8', Buffer.from('Date,Amount')],
  ['UTF-8', 'utf-8', Buffer.from(BILL)],
  ['UTF-8 with a byte order mark', 'utf-8', Buffer.from(`\ufeff${BILL}`)],
  ['UTF-8 cut inside a character', 'utf-8', Buffer.from('茶'.repeat(70_000))],
  ['UTF-16LE', 'utf-16le', encodeUtf16(`\ufeff${BILL}`)],
  ['UTF-16BE', 'utf-16be', encodeUtf16(`\ufeff${BILL}`).swap16()],
])("recognises %s without the detector's model", (_, encoding, bytes) => {
  expect(detectEncoding(bytes)).toBe(encoding);
  expect(chardet.detect).not.toHaveBeenCalled();
});

it.each([
  ['UTF-16 without a byte order mark', encodeUtf16(BILL.replace('é', 'e'))],
  [
    'Latin-1 that ends like an unfinished UTF-8 character',
    Buffer.from(BILL, 'latin1'),
  ],
])('leaves %s to the detector', (_, bytes) => {
  detectEncoding(bytes);

  expect(chardet.detect).toHaveBeenCalled();
});
