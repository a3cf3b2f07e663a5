import fc from 'fast-check';
import moment from 'moment';

import {inferDateOrder} from '../mapping/inferDateOrder';
import {parseDateText} from './dates';

const PROPERTY_OPTIONS = {seed: 10, numRuns: 300};

const momentArbitrary = fc
  .integer({
    min: Date.UTC(2000, 0, 1) / 1000,
    max: Date.UTC(2099, 11, 31) / 1000,
  })
  .map(seconds => moment.utc(seconds * 1000));
const numericFormats = [
  ...['DD/MM/YYYY', 'D.M.YYYY', 'DD-MM-YY'].map(format => [format, 'DMY']),
  ...['MM/DD/YYYY', 'M/D/YY'].map(format => [format, 'MDY']),
];
const evidentFormats = [
  'YYYY-MM-DD',
  'YYYY/M/D',
  'YYYYMMDD',
  'YYYY年M月D日',
  'D-MMM-YY',
  'D MMMM YYYY',
  'MMM D, YYYY',
  'ddd, MMMM Do YYYY',
];

it('reads any date and time as written', () => {
  const formatArbitrary = fc.constantFrom(
    ...numericFormats,
    ...evidentFormats.flatMap(format =>
      ['DMY', 'MDY', 'YMD'].map(order => [format, order]),
    ),
  );
  const timeArbitrary = fc.constantFrom(
    ' HH:mm:ss',
    ' h:mm:ss A',
    ' H:mm:ss.000',
    ' HH:mm:ss [+0800]',
    ' HH:mm:ss [UTC]',
  );
  fc.assert(
    fc.property(
      momentArbitrary,
      formatArbitrary,
      timeArbitrary,
      (value, [format, order], timeFormat) => {
        expect(parseDateText(value.format(format + timeFormat), order)).toEqual(
          {
            date: value.format('YYYY-MM-DD'),
            time: value.format('HH:mm:ss'),
          },
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('infers the right order of a column or calls it ambiguous', () => {
  const columnArbitrary = fc.array(momentArbitrary, {
    minLength: 1,
    maxLength: 5,
  });
  fc.assert(
    fc.property(
      columnArbitrary,
      fc.constantFrom(...numericFormats),
      (values, [format]) => {
        const texts = values.map(value => value.format(format));
        const {dateOrder, isAmbiguous} = inferDateOrder(texts);
        fc.pre(!isAmbiguous);

        expect(texts.map(text => parseDateText(text, dateOrder)?.date)).toEqual(
          values.map(value => value.format('YYYY-MM-DD')),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['14 de marzo de 2026', '2026-03-14'],
  ['14. März 2026', '2026-03-14'],
  ['1er août 2026', '2026-08-01'],
  ['14 марта 2026 г.', '2026-03-14'],
  ['14MAR2026', '2026-03-14'],
  ['令和8年3月14日', '2026-03-14'],
  ['26年3月14日', '2026-03-14'],
  ['46095', '2026-03-14'],
  ['20260314101500', '2026-03-14'],
  ['14032026', '2026-03-14'],
  ['29/02/2028', '2028-02-29'],
])('reads %s as %s', (text, date) => {
  expect(parseDateText(text, 'DMY')?.date).toBe(date);
});

it.each([
  '29/02/2026',
  '2026-13-01',
  '00/03/2026',
  '14/03',
  'March 2026',
  '14/03/1850',
  '12.50',
])('refuses %s', text => {
  expect(parseDateText(text, 'DMY')).toBeNull();
});

it('asks when a column mixes day-first and month-first dates', () => {
  expect(inferDateOrder(['14/03/2026', '03/15/2026']).isAmbiguous).toBe(true);
});

it('asks when two-digit years seem to come first', () => {
  expect(inferDateOrder(['26/03/02', '26/03/14', '26/03/25'])).toEqual({
    dateOrder: 'YMD',
    isAmbiguous: true,
  });
});
