import {readFileSync} from 'node:fs';
import path from 'node:path';

import {strToU8, Zip, ZipDeflate, ZipPassThrough, zipSync} from 'fflate';
import {mapValues} from 'lodash-es';

import {MAX_ROW_COUNT, MAX_UNPACKED_BYTE_COUNT} from '../errors';
import {ignoreProgress} from '../progress';
import {readWorkbook} from './readWorkbook';

// Compressing the real limit of 100 MB takes seconds.
jest.mock('../errors', () => ({
  ...jest.requireActual('../errors'),
  MAX_UNPACKED_BYTE_COUNT: 3_000_000,
}));

// Style 1 is a built-in date, 2 a custom date, 3 a currency and 4 a time.
const STYLES = `<styleSheet>
  <numFmts>
    <numFmt numFmtId="164" formatCode="yyyy&quot;年&quot;m&quot;月&quot;d&quot;日&quot;"/>
    <numFmt numFmtId="165" formatCode="0.00&quot; USD&quot;;[Red]-0.00\\ \\d"/>
  </numFmts>
  <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
  <cellXfs>${[0, 14, 164, 165, 21].map(id => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>
</styleSheet>`;
const SHARED_STRINGS = `<sst>
  <si><t>Fish &amp; chips</t></si>
  <si><r><t xml:space="preserve">Pine </t></r><r><t>Market</t></r></si>
  <si><t>昼食</t><rPh><t>チュウショク</t></rPh></si>
  <si><t>Two_x000A_lines</t></si>
</sst>`;
const ROW = '<row><c><v>1</v></c></row>';

function createParts(rowsXml, propertiesXml = '') {
  return mapValues(
    {
      'xl/worksheets/bill.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
      'xl/workbook.xml': `<workbook>${propertiesXml}<sheets><sheet name="In &amp; out" r:id="a"/></sheets></workbook>`,
      'xl/_rels/workbook.xml.rels': `<Relationships>
        <Relationship Id="a" Type="x/worksheet" Target="/xl/worksheets/bill.xml"/>
        <Relationship Id="b" Type="x/styles" Target="styles.xml"/>
        <Relationship Id="c" Type="x/sharedStrings" Target="sharedStrings.xml"/>
      </Relationships>`,
      'xl/styles.xml': STYLES,
      'xl/sharedStrings.xml': SHARED_STRINGS,
    },
    xml => strToU8(xml),
  );
}

function createWorkbook(rowsXml, propertiesXml = '') {
  return zipSync(createParts(rowsXml, propertiesXml), {level: 1});
}

/** Writes the sizes after each file, in a data descriptor. */
function streamArchive(parts, createFile = name => new ZipDeflate(name)) {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries(parts)) {
    const file = createFile(name);
    archive.add(file);
    file.push(content, true);
  }
  archive.end();
  return Buffer.concat(chunks);
}

async function readRows(bytes) {
  return (await readWorkbook(bytes, ignoreProgress))[0].rows;
}

describe('a cell', () => {
  it.each([
    ['a shared string', '<c t="s"><v>0</v></c>', 'Fish & chips'],
    ['formatted text', '<c t="s"><v>1</v></c>', 'Pine Market'],
    ['a pronunciation hint', '<c t="s"><v>2</v></c>', '昼食'],
    ['an escaped character', '<c t="s"><v>3</v></c>', 'Two\nlines'],
    ['an inline string', '<c t="inlineStr"><is><t>Tea</t></is></c>', 'Tea'],
    [
      'an inline hint',
      '<c t="inlineStr"><is><t>茶</t><rPh><t>チャ</t></rPh></is></c>',
      '茶',
    ],
    ['a formula', '<c><f>1+1</f><v>2</v></c>', '2'],
    ['a boolean', '<c t="b"><v>1</v></c>', 'true'],
    ['three decimals', '<c><v>1.234</v></c>', '1.2340'],
    ['a built-in date', '<c s="1"><v>46095</v></c>', '2026-03-14'],
    [
      'a custom date',
      '<c s="2"><v>46095.999988425923</v></c>',
      '2026-03-14T23:59:59',
    ],
    ['a currency format', '<c s="3"><v>46095</v></c>', '46095'],
    ['a time', '<c s="4"><v>0.5</v></c>', '12:00:00'],
    ['a namespace prefix', '<x:c><x:v>7</x:v></x:c>', '7'],
  ])('is read with %s', async (_, cellXml, expectedText) => {
    const [{cells}] = await readRows(createWorkbook(`<row>${cellXml}</row>`));

    expect(cells).toEqual([expectedText]);
  });

  it('counts days from 1904 if the workbook does', async () => {
    const [{cells}] = await readRows(
      createWorkbook(
        '<row><c s="1"><v>44633</v></c></row>',
        '<workbookPr date1904="1"/>',
      ),
    );

    expect(cells).toEqual(['2026-03-14']);
  });
});

it('keeps the positions of sparse cells, and drops blank rows', async () => {
  const workbook = createWorkbook(`<row r="2"><c r="XFD2" s="1"/></row>
    <row r="3"><c r="A3"><v>1</v></c></row><row r="5"><c r="C5"><v>2</v></c></row>`);

  expect(await readWorkbook(workbook, ignoreProgress)).toEqual([
    {
      name: 'In & out',
      rows: [
        {lineNumber: 3, cells: ['1', '', '']},
        {lineNumber: 5, cells: ['', '', '2']},
      ],
    },
  ]);
});

it('reads a streamed archive whose characters span chunks', async () => {
  const notes = Array.from({length: 5000}, (_, index) => `商户${index}🍜`);
  const parts = createParts(
    notes.map(note => `<row><c t="str"><v>${note}</v></c></row>`).join(''),
  );

  const rows = await readRows(streamArchive(parts));

  expect(rows.map(({cells}) => cells[0])).toEqual(notes);
});

describe.each([
  // Level 0 copies the signature into the deflate stream.
  ['deflated', name => new ZipDeflate(name, {level: 0})],
  ['stored', name => new ZipPassThrough(name)],
])('a streamed, %s file', (_, createFile) => {
  it.each([
    ['a local header', 'PK\x03\x04'],
    ['a data descriptor', 'PK\x07\x08'],
    ['a directory header', 'PK\x01\x02'],
  ])('is read past the signature of %s', async (_name, signature) => {
    const parts = createParts(`${ROW}<!--${signature}-->${ROW}`);

    expect(await readRows(streamArchive(parts, createFile))).toHaveLength(2);
  });
});

it('reads a ZIP64 archive', async () => {
  const bytes = readFileSync(
    path.join(__dirname, '../../../../test/fixtures/zip64.xlsx'),
  );

  expect(await readRows(bytes)).toEqual([{lineNumber: 1, cells: ['64']}]);
});

it('stops in the middle of a sheet when the listener rejects', async () => {
  const cancellation = new Error('Cancelled');
  const onProgress = jest.fn(async fraction => {
    if (fraction > 0.5) {
      throw cancellation;
    }
  });

  await expect(
    readWorkbook(createWorkbook(ROW.repeat(20_000)), onProgress),
  ).rejects.toBe(cancellation);
  expect(onProgress.mock.lastCall[0]).toBeLessThan(0.6);
});

describe('refusals', () => {
  const createOversizedWorkbook = () =>
    createWorkbook('<row/>'.repeat(MAX_UNPACKED_BYTE_COUNT / 5));

  function createUnderstatedWorkbook() {
    const archive = Buffer.from(createOversizedWorkbook());
    // The sheet's unpacked size in the archive's directory.
    archive.writeUInt32LE(1000, archive.indexOf('PK\x01\x02') + 24);
    return archive;
  }

  function createOverlappingWorkbook() {
    const archive = Buffer.from(createWorkbook(ROW));
    const directoryOffset = archive.indexOf('PK\x01\x02');
    // The sheet's compressed size in the archive's directory.
    archive.writeUInt32LE(directoryOffset, directoryOffset + 20);
    return archive;
  }

  function createDamagedDirectory() {
    const archive = Buffer.from(createWorkbook(ROW));
    archive.writeUInt32LE(0, archive.lastIndexOf('PK\x01\x02'));
    return archive;
  }

  it('refuses a declared size past the limit before unpacking', async () => {
    const onProgress = jest.fn();

    await expect(
      readWorkbook(createOversizedWorkbook(), onProgress),
    ).rejects.toMatchObject({code: 'workbookTooLarge'});
    expect(onProgress).not.toHaveBeenCalled();
  });

  it.each([
    ['an understated size', 'workbookTooLarge', createUnderstatedWorkbook],
    [
      'too many rows',
      'tooManyRows',
      () => createWorkbook('<row></row>'.repeat(MAX_ROW_COUNT + 1000)),
    ],
    [
      'a distant column',
      'tooManyColumns',
      () => createWorkbook('<row><c r="XFD1"><v>1</v></c></row>'),
    ],
    [
      'a truncated archive',
      'damagedWorkbook',
      () => createWorkbook(ROW).subarray(0, 500),
    ],
    ['a damaged directory', 'damagedWorkbook', createDamagedDirectory],
    ['overlapping files', 'damagedWorkbook', createOverlappingWorkbook],
    ['malformed XML', 'damagedWorkbook', () => createWorkbook('<row><c>')],
    [
      'an endless cell',
      'damagedWorkbook',
      () => createWorkbook(`<row><c><v>${'1'.repeat(300_000)}</v></c></row>`),
    ],
  ])('refuses %s as %s', async (_, code, createBytes) => {
    await expect(readRows(createBytes())).rejects.toMatchObject({code});
  });
});
