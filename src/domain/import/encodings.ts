/** The supported encodings: each WHATWG label with the detector's names for it. */
export const DETECTOR_NAMES_BY_ENCODING = {
  'utf-8': ['utf-8', 'utf-8-sig', 'ascii'],
  'utf-16le': ['utf-16-le', 'utf-16'],
  'utf-16be': ['utf-16-be'],
  gb18030: ['gb18030'],
  big5: ['big5hkscs'],
  shift_jis: ['cp932'],
  'euc-jp': ['euc_jis_2004'],
  'euc-kr': ['cp949'],
  'windows-1250': ['cp1250'],
  'windows-1251': ['cp1251'],
  'windows-1252': ['cp1252'],
  'windows-1253': ['cp1253'],
  'windows-1254': ['cp1254'],
  'windows-1255': ['cp1255'],
  'windows-1256': ['cp1256'],
  'windows-1257': ['cp1257'],
  'windows-1258': ['cp1258'],
  'windows-874': ['cp874'],
  'iso-8859-2': ['iso8859-2'],
  // Offered but not detected: the detector prefers it for any Western file with CR line ends.
  macintosh: [],
} as const;

export type Encoding = keyof typeof DETECTOR_NAMES_BY_ENCODING;
export const ENCODINGS = Object.keys(DETECTOR_NAMES_BY_ENCODING) as Encoding[];
