import {formatPercent, listSlices, rankShares, REMAINDER_KEY} from './shares';

function rankAmounts(amounts: string[]) {
  return rankShares(
    new Map(
      amounts.map((amount, index) => [`key${index}`, {amount, count: 1}]),
    ),
  );
}

it('gives the leftover percent of three equal shares to the first', () => {
  const shares = rankAmounts(['1.00', '1.00', '1.00']);
  expect(shares.map(({percent}) => percent)).toEqual([34, 33, 33]);
});

it('shows a tiny share beside an outlier as less than one percent', () => {
  const shares = rankAmounts(['0.01', '999999999.99']);
  expect(shares.map(formatPercent)).toEqual(['100%', '<1%']);
});

it('keeps eight shares as eight slices', () => {
  const shares = rankAmounts(Array(8).fill('10.00'));
  expect(listSlices(shares)).toEqual(shares);
});

it('combines the three smallest of ten shares into the eighth slice', () => {
  expect(listSlices(rankAmounts(Array(10).fill('10.00'))).slice(7)).toEqual([
    {key: REMAINDER_KEY, amount: '30.00', count: 3, percent: 30},
  ]);
});
