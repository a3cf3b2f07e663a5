import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {deflateRawSync} from 'node:zlib';

import {Zip} from 'fflate';

import {MAX_FILE_BYTE_COUNT, MAX_UNPACKED_BYTE_COUNT} from './errors';

/* Each file is far past one limit, and is read by a process with a capped heap and run time. */

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const MAX_HEAP_MB = 160;
// Ends a runaway process. A refusal takes about a second.
const TIMEOUT_MS = 30_000;
const DEFLATE_METHOD = 8;

let inputDirectory;
beforeAll(() => {
  inputDirectory = mkdtempSync(path.join(tmpdir(), 'tallyjar-limits-'));
});
afterAll(() => rmSync(inputDirectory, {recursive: true}));

const fillFile = text => Buffer.alloc(MAX_FILE_BYTE_COUNT, text);

/** A workbook whose only sheet repeats `xml`. */
function createWorkbook(xml, byteCount, declaredByteCount = byteCount) {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  function addFile(filename, content, size = content.length) {
    const file = {filename, size, crc: 0, compression: DEFLATE_METHOD};
    archive.add(file);
    file.ondata(null, deflateRawSync(content, {level: 1}), true);
  }
  addFile(
    'xl/workbook.xml',
    '<workbook><sheets><sheet r:id="a"/></sheets></workbook>',
  );
  addFile(
    'xl/_rels/workbook.xml.rels',
    '<Relationships><Relationship Id="a" Target="a.xml"/></Relationships>',
  );
  addFile('xl/a.xml', Buffer.alloc(byteCount, xml), declaredByteCount);
  archive.end();
  return Buffer.concat(chunks);
}

function inspectInCappedProcess(bytes) {
  const filePath = path.join(inputDirectory, 'input');
  writeFileSync(filePath, bytes);
  return spawnSync(
    process.execPath,
    [
      `--max-old-space-size=${MAX_HEAP_MB}`,
      '--import=tsx',
      'scripts/inspectImport.ts',
      filePath,
    ],
    {cwd: PROJECT_DIRECTORY, encoding: 'utf8', timeout: TIMEOUT_MS},
  );
}

it.each([
  [
    'a file of 50 MB',
    'larger than 25 MB',
    () => Buffer.alloc(2 * MAX_FILE_BYTE_COUNT, 'a,1\n'),
  ],
  ['six million rows', 'more than 200,000 rows', () => fillFile('a,1\n')],
  [
    'rows of 1,000 columns',
    'more than 200 columns',
    () => fillFile(`2026-03-14${','.repeat(999)}1\n`),
  ],
  ['a row of 25 MB', 'Line 1 is far too long', () => fillFile('a,')],
  [
    'a workbook that unpacks to 300 MB',
    'unpacks to more than 100 MB',
    () => createWorkbook('<row/>', 3 * MAX_UNPACKED_BYTE_COUNT),
  ],
  [
    'a workbook that unpacks to 300 MB and declares 1 kB',
    'unpacks to more than 100 MB',
    () => createWorkbook('<row/>', 3 * MAX_UNPACKED_BYTE_COUNT, 1000),
  ],
  [
    'a workbook of two million rows',
    'more than 200,000 rows',
    () =>
      createWorkbook('<row><c><v>1</v></c></row>', MAX_UNPACKED_BYTE_COUNT / 2),
  ],
  [
    'a workbook of three million columns',
    'more than 200 columns',
    () => createWorkbook('<c><v>1</v></c>', MAX_UNPACKED_BYTE_COUNT / 2),
  ],
])('refuses %s', (_, expectedMessage, createBytes) => {
  expect(inspectInCappedProcess(createBytes())).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
