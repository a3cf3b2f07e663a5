import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {inspectFile} from './inspectFile';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/import');
const sampleNames = readdirSync(SAMPLE_DIRECTORY).filter(name =>
  /\.(csv|xlsx)$/.test(name),
);

function readSample(name) {
  return readFileSync(path.join(SAMPLE_DIRECTORY, name));
}

it.each(sampleNames)('reads %s without manual mapping', async name => {
  const expected = JSON.parse(
    readSample(name.replace(/\w+$/, 'expected.json')).toString(),
  );

  const result = await inspectFile(readSample(name), expected.mappingOverrides);

  expect(result.entries).toMatchObject(expected.entries);
  expect(result.skippedRows).toHaveLength(expected.skippedRowCount);
  expect(result.ambiguousFields).toEqual(expected.ambiguousFields);
});

it.each([
  ['alipay_app.csv', '半山纸文具 · 绘图本'],
  ['credit_agricole.csv', 'Cotisation Offre de compte'],
  ['excel_sep_line.csv', 'Brot, Käse, Obst'],
  ['excel_utf16_tab.csv', '饺子 recipe app'],
  ['mint.csv', 'Voltamber · 27" monitor'],
  ['mufg.csv', '０００００２　コトノハ表具店①'],
  ['nordea_unicode_minus.csv', 'Lön'],
  ['sparkasse.csv', 'Schuhhaus Großfuß · Erstattung 29,99 €'],
  ['wells_fargo.csv', 'CHECK # 2107'],
  ['ynab.csv', 'Tansy & Thimble'],
])('%s has the note %s', async (name, note) => {
  const {entries} = await inspectFile(readSample(name));

  expect(entries).toContainEqual(
    expect.objectContaining({note: expect.stringContaining(note)}),
  );
});

it('gives each skipped row its line number and reason', async () => {
  const {skippedRows} = await inspectFile(readSample('invalid_rows.csv'));

  expect(
    skippedRows.map(({lineNumber, reason}) => [lineNumber, reason]),
  ).toEqual([
    [3, 'invalidDate'],
    [4, 'missingDate'],
    [7, 'missingAmount'],
    [8, 'invalidAmount'],
    [9, 'zeroAmount'],
    [11, 'amountTooLarge'],
    [14, 'missingAmount'],
  ]);
});

it('finds the bill on a later sheet of a workbook', async () => {
  const {statement, entries} = await inspectFile(
    readSample('../twoSheets.xlsx'),
  );

  expect([statement.sheetIndex, entries.length]).toEqual([1, 7]);
});
