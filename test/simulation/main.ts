import {parseArgs} from 'node:util';
import {checkHistories} from './checkHistories';

const {values} = parseArgs({
  options: {
    histories: {type: 'string', default: '10000'},
    seed: {type: 'string', default: '1'},
  },
});

checkHistories(Number(values.histories), Number(values.seed)).then(() =>
  console.log(
    `${values.histories} histories converged with seed ${values.seed}`,
  ),
);
