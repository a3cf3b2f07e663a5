import {strToU8, zipSync} from 'fflate';

import {MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT} from './errors';
import {inspectFile} from './inspectFile';

const BILL =
  'Date,Note,Amount\n2026-03-14,Rent,-1234.50\n2026-03-25,Pay,2000.00\n';

const inspectText = text => inspectFile(Buffer.from(text));
const listAmounts = ({entries}) =>
  entries.map(({type, amount}) => (type === 'expense' ? '-' : '') + amount);

describe('a file saved another way', () => {
  it.each([
    [
      'semicolons and decimal commas',
      BILL.replaceAll(',', ';').replaceAll('.', ','),
    ],
    ['tabs', BILL.replaceAll(',', '\t')],
    ['mixed line ends', BILL.replace('\n', '\r').replace('\n', '\r\n')],
    ['capitals', BILL.replace(/^.*/, header => header.toUpperCase())],
    ['empty rows', BILL.replaceAll('\n', '\n,,\n\n')],
    ['300 empty columns', BILL.replaceAll('\n', `${','.repeat(300)}\n`)],
    ['a title', `March, April, and May\n\n${BILL}`],
    ['a total', `${BILL}Total,,765.50\n`],
    [
      'a repeated header',
      BILL.replace('\n2026-03-25', '\nDate,Note,Amount\n2026-03-25'),
    ],
    ['text formulas', BILL.replace(/2026-03-\d\d/g, '="$&"')],
    [
      'spaces before quoted cells',
      BILL.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', '),
    ],
    ['a qualified amount header', BILL.replace('Amount', 'Total incl. fees')],
    ['spaces after the separators', BILL.replaceAll(',', ', ')],
  ])('gives the same result with %s', async (_, text) => {
    const {entries, skippedRows} = await inspectText(text);

    expect({entries, skippedRows}).toEqual({
      entries: (await inspectText(BILL)).entries,
      skippedRows: [],
    });
  });

  it("takes the amount's Dr/Cr column when the balance's comes first", async () => {
    const result = await inspectText(
      'Dr/Cr,Balance,Dr/Cr,Amount,Date\nCR,90,DR,10,2026-03-14\nCR,95,CR,5,2026-03-15',
    );

    expect(listAmounts(result)).toEqual(['-10.00', '5.00']);
  });
});

describe('rows', () => {
  it('skips a row whose unquoted thousands separator adds a cell', async () => {
    const {skippedRows} = await inspectText(`${BILL}2026-03-26,Sofa,-1,200.00`);

    expect(skippedRows).toMatchObject([{lineNumber: 4, reason: 'extraCells'}]);
  });

  it.each([
    ['decimal commas', 'Date,Amount,Note\n2026-03-14,-12,50,Tea'],
    [
      'a thousands separator before a blank cell',
      'Date,Amount,Note\n2026-03-13,-5.00,\n2026-03-14,-1,200.00,',
    ],
  ])('does not take part of a number cut by unquoted %s', async (_, text) => {
    const {skippedRows} = await inspectText(text);

    expect(skippedRows).toMatchObject([{reason: 'extraCells'}]);
  });

  it('follows a direction column beside a lone cost column', async () => {
    const result = await inspectText(
      'Date,Type,Cost\n2026-03-14,Expense,5\n2026-03-15,Income,8',
    );

    expect(listAmounts(result)).toEqual(['-5.00', '8.00']);
  });

  it('counts the lines inside quoted cells, across chunks', async () => {
    const {skippedRows} = await inspectText(
      `${BILL}${'2026-03-26,"Two\nlines",-1.00\n'.repeat(3000)}2026-03-27,Gym,x`,
    );

    expect(skippedRows).toMatchObject([{lineNumber: 6004}]);
  });

  it('reads a negative debit among positive ones as a reversal', async () => {
    const result = await inspectText(
      'Date,Debit,Credit\n2026-03-14,10,\n2026-03-15,20,\n2026-03-16,-10,',
    );

    expect(listAmounts(result)).toEqual(['-10.00', '-20.00', '10.00']);
  });
});

describe('signs', () => {
  const createBill = (...rows) =>
    `Date,Description,Amount\n${rows.map(row => `2026-03-14,${row}`).join('\n')}`;

  it("takes positive amounts as expenses when a card's repayment is negative", async () => {
    const result = await inspectText(
      createBill('Shop,5', 'Cafe,3', 'PAYMENT - THANK YOU,-8'),
    );

    expect(listAmounts(result)).toEqual(['-5.00', '-3.00', '8.00']);
  });

  it("takes a card's only row as income when it is a negative repayment", async () => {
    const result = await inspectText(
      'Date,Description,Card Member,Amount\n2026-03-14,PAYMENT - THANK YOU,Jo,-300',
    );

    expect(listAmounts(result)).toEqual(['300.00']);
  });

  it("takes a savings account's interest as income", async () => {
    const result = await inspectText(
      'Date,Description,Amount,Balance\n2026-03-31,Interest,4.12,1204.12',
    );

    expect(listAmounts(result)).toEqual(['4.12']);
  });

  it.each([
    ['all amounts are unsigned', createBill('Shop,5', 'Cafe,3')],
    [
      'most amounts are negative and look like repayments',
      createBill('Shop,5', 'PAYMENT - THANK YOU,-8', 'Cashback,-2'),
    ],
    [
      "a card's few negative amounts may be refunds",
      'Date,Description,Card Member,Amount\n2026-03-14,Shop,Jo,-5',
    ],
    ['most amounts are positive', createBill('A,5', 'B,3', 'C,-8')],
    [
      'two unnamed columns have no balance',
      '2026-03-14,Shop,5.00,\n2026-03-15,Pay,,8.00',
    ],
    ['a lone negative amount may be a repayment', '2026-03-14,ACH,-300.00'],
    ['a few negative amounts lead', createBill('A,25', 'ACH,-300', 'A,-9')],
    [
      'both signs are equally frequent',
      createBill(...Array(5).fill(['A,25', 'B,-9']).flat()),
    ],
    [
      'the balance may be the amount owed',
      '2026-03-14,A,25.00,125.00\n2026-03-15,B,5.00,130.00\n2026-03-16,ACH,-100.00,30.00',
    ],
    [
      'the first of two unnamed columns raises the balance',
      '2026-03-14,A,25.00,,125.00\n2026-03-15,B,5.00,,130.00\n2026-03-16,ACH,,100.00,30.00',
    ],
    [
      'the only amount is a negative credit',
      'Date,Note,Type,Amount\n2026-03-14,A,Credit,-5',
    ],
    [
      'the only amount is a negative payment',
      'Date,Note,Type,Amount\n2026-03-14,ACH,Payment,-300',
    ],
    [
      "a card's few positive amounts may be repayments",
      'Date,Note,Karteninhaber,Amount\n2026-03-14,Einzug,Jo,300',
    ],
    [
      "a card's purchase reads like an income",
      'Date,Note,Card Member,Amount\n2026-03-14,Dividend Cafe,Jo,5\n2026-03-15,A,Jo,3\n2026-03-16,ACH,Jo,-8',
    ],
  ])('asks when %s', async (_, text) => {
    expect((await inspectText(text)).ambiguousFields).toEqual(['sign']);
  });

  it.each([
    ['five negative amounts', createBill(...Array(5).fill('A,-5'))],
    [
      'a negative amount marked as an expense',
      'Date,Note,Type,Amount\n2026-03-14,A,Expense,-5',
    ],
  ])('takes %s as money spent without asking', async (_, text) => {
    expect(await inspectText(text)).toMatchObject({
      mapping: {sign: 'positiveIsIncome'},
      ambiguousFields: [],
    });
  });
});

describe('a closed order', () => {
  const createBill =
    refund => `交易时间,交易对方,商品说明,收/支,金额,交易状态,交易订单号
2026-03-07 12:00:00,鞋铺,帆布鞋,支出,89.00,交易关闭,A1
${refund}`;

  it.each([
    [
      'its order number',
      '2026-03-09 12:00:00,鞋铺客服,退款-帆布鞋,不计收支,89.00,退款成功,A1_R1',
    ],
    [
      'its merchant and amount',
      '2026-03-09 12:00:00,鞋铺,退款-帆布鞋,不计收支,89.00,退款成功,B7',
    ],
  ])('nets to zero with a full refund that has %s', async (_, refund) => {
    expect(listAmounts(await inspectText(createBill(refund)))).toEqual([
      '-89.00',
      '89.00',
    ]);
  });

  it.each([
    ['a full refund', '不计收支,89.00(已全额退款)', '89.00'],
    ['a partial refund', '支出,89.00(已退款30.00)', '30.00'],
  ])(
    'is imported when its amount is annotated with %s',
    async (_, order, refund) => {
      const result = await inspectText(`交易时间,商户名称,收/支,金额,交易状态
2026-03-07 12:00:00,鞋铺,${order},交易成功
2026-03-09 12:00:00,鞋铺,不计收支,${refund},退款成功`);

      expect(listAmounts(result)).toEqual(['-89.00', refund]);
    },
  );

  it('stays skipped when the refund belongs to another order', async () => {
    const result = await inspectText(
      createBill(`2026-03-08 12:00:00,鞋铺,帆布鞋,支出,89.00,交易成功,A2
2026-03-09 12:00:00,鞋铺,退款-帆布鞋,不计收支,89.00,退款成功,A2_R1`),
    );

    expect(result.skippedRows).toMatchObject([
      {lineNumber: 2, reason: 'closed'},
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['empty', () => ''],
    ['empty', () => '\r\n ,,\r\n'],
    ['pdf', () => '%PDF-1.7\n'],
    ['zip', () => zipSync({'bill.csv': strToU8(BILL)})],
    ['legacyWorkbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['notText', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['notTable', () => '<html><table><tr><td>1,2</td></tr></table>'],
    ['rowTooLong', () => BILL + '"'.repeat(500_000)],
    ['noRows', () => 'Date,Note,Amount\n'],
    ['noDateColumn', () => 'Note,Amount\nRent,-5'],
    ['noAmountColumn', () => 'Date,Note\n2026-03-14,Rent'],
    ['fileTooLarge', () => new Uint8Array(MAX_FILE_BYTE_COUNT + 1)],
    ['tooManyRows', () => 'a,1\n'.repeat(MAX_ROW_COUNT + 1000)],
    ['tooManyColumns', () => `2026-03-14${',1'.repeat(300)}`],
  ])('%s', async (code, createContent) => {
    await expect(
      inspectFile(Buffer.from(createContent())),
    ).rejects.toMatchObject({code});
  });

  it('names the line of a quote that would swallow the following rows', async () => {
    await expect(
      inspectText(BILL.replace('Rent', '"Rent')),
    ).rejects.toMatchObject({code: 'unclosedQuote', value: 2});
  });
});
