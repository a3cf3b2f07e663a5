import {mapValues, sumBy} from 'lodash-es';

import {scaleProgress, type ProgressListener} from '../progress';
import type {TableRow} from '../types';
import {isDateFormat} from './formatCell';
import {parseXml, type XmlAttributes, type XmlParser} from './parseXml';
import {readSharedStrings, readWorksheet} from './readWorksheet';
import {
  unpackWorkbook,
  WORKBOOK_PATH,
  type WorkbookParts,
} from './unpackWorkbook';

export interface Worksheet {
  name: string;
  rows: TableRow[];
}

const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const UNPACKING_SHARE = 0.2;

/** The attributes of each element called `childName` inside one called `parentName`. */
async function listElements(
  parsePart: XmlParser,
  parentName: string,
  childName: string,
): Promise<XmlAttributes[]> {
  const elements: XmlAttributes[] = [];
  let isInParent = false;
  await parsePart({
    onOpen(name, getAttributes, decodeEntities) {
      isInParent ||= name === parentName;
      if (isInParent && name === childName) {
        elements.push(
          mapValues(getAttributes(), (value = '') => decodeEntities(value)),
        );
      }
    },
    onClose(name) {
      isInParent &&= name !== parentName;
    },
  });
  return elements;
}

async function readDateStyles(parseStyles: XmlParser): Promise<boolean[]> {
  const formats = await listElements(parseStyles, 'numFmts', 'numFmt');
  const codesById = new Map(
    formats.map(({numFmtId, formatCode}) => [numFmtId, formatCode]),
  );
  const styles = await listElements(parseStyles, 'cellXfs', 'xf');
  return styles.map(({numFmtId}) =>
    isDateFormat(Number(numFmtId), codesById.get(numFmtId)),
  );
}

async function readWorksheets(
  parts: WorkbookParts,
  onProgress: ProgressListener,
): Promise<Worksheet[]> {
  const totalLength = sumBy([...parts.values()].flat(), 'length');
  let parsedLength = 0;
  const createParser =
    (path: string): XmlParser =>
    handlers =>
      parseXml(parts.get(path) ?? [], handlers, sliceLength => {
        parsedLength += sliceLength;
        // Small parts are parsed twice, so `parsedLength` can pass the total.
        return onProgress(Math.min(parsedLength / totalLength, 1));
      });

  const relationships = await listElements(
    createParser(RELATIONSHIPS_PATH),
    'Relationships',
    'Relationship',
  );
  // A target is relative to xl/, or starts at the archive's root.
  const getPath = ({Target = ''}: XmlAttributes = {}): string =>
    Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`;
  const findPath = (type: string): string =>
    getPath(relationships.find(({Type}) => Type?.endsWith(`/${type}`)));
  const pathsById = new Map(
    relationships.map(relationship => [relationship.Id, getPath(relationship)]),
  );

  const parseWorkbook = createParser(WORKBOOK_PATH);
  const [properties] = await listElements(
    parseWorkbook,
    'workbook',
    'workbookPr',
  );
  const context = {
    sharedStrings: await readSharedStrings(
      createParser(findPath('sharedStrings')),
    ),
    isDateStyle: await readDateStyles(createParser(findPath('styles'))),
    isDate1904: ['1', 'true'].includes(properties?.date1904 ?? ''),
  };
  const worksheets: Worksheet[] = [];
  for (const sheet of await listElements(parseWorkbook, 'sheets', 'sheet')) {
    const path = pathsById.get(sheet['r:id']) ?? '';
    const rows = await readWorksheet(createParser(path), context);
    // Frees the text, and keeps sheets that share one part from multiplying its rows.
    parts.delete(path);
    worksheets.push({name: sheet.name ?? '', rows});
  }
  return worksheets;
}

/** Rejects with an ImportError, or with the error of a listener that cancels. */
export async function readWorkbook(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<Worksheet[]> {
  const parts = await unpackWorkbook(
    bytes,
    scaleProgress(onProgress, 0, UNPACKING_SHARE),
  );
  return readWorksheets(parts, scaleProgress(onProgress, UNPACKING_SHARE, 1));
}
