import {LAYOUTS} from '../../../test/fixtures/import/layouts';
import {inspectFile} from './inspectFile';

it.each(LAYOUTS)(
  'reads $name',
  async ({
    text,
    note,
    hasCents = true,
    skipReasons = [],
    ambiguousFields = [],
  }) => {
    const result = await inspectFile(Buffer.from(text));

    expect(result.entries).toMatchObject([
      {
        date: '2026-03-14',
        type: 'expense',
        amount: hasCents ? '1234.50' : '1234.00',
        note,
      },
      {date: '2026-03-25', type: 'income', amount: '2000.00'},
    ]);
    expect(result.skippedRows.map(({reason}) => reason)).toEqual(skipReasons);
    expect(result.ambiguousFields).toEqual(ambiguousFields);
  },
);
