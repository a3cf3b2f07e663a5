import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {z} from 'zod';

import {ImportError} from '../src/domain/import/errors';
import {inspectFile, type Inspection} from '../src/domain/import/inspectFile';
import {DATE_ORDERS} from '../src/domain/import/types';
import {createI18n} from '../src/i18n/createI18n';

const USAGE =
  'Usage: npm run --silent inspect:import -- FILE [--date-order DMY|MDY|YMD] [--sign positiveIsExpense|positiveIsIncome] [--verbose]';

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    'date-order': z.enum(DATE_ORDERS).optional(),
    sign: z.enum(['positiveIsExpense', 'positiveIsIncome']).optional(),
    verbose: z.boolean().optional(),
  }),
});

function parseArguments(): z.output<typeof argumentsSchema> {
  try {
    return argumentsSchema.parse(
      parseArgs({
        allowPositionals: true,
        options: {
          'date-order': {type: 'string'},
          sign: {type: 'string'},
          verbose: {type: 'boolean'},
        },
      }),
    );
  } catch {
    throw new Error(USAGE);
  }
}

function formatInspection(inspection: Inspection, isVerbose: boolean): string {
  const {entries, skippedRows, ambiguousFields, mapping, statement} =
    inspection;
  const details = {
    encoding: statement.encoding,
    header: statement.header,
    mapping,
    skippedRows,
  };
  return JSON.stringify(
    {
      entries,
      skippedRowCount: skippedRows.length,
      ambiguousFields,
      ...(isVerbose && details),
    },
    null,
    2,
  );
}

async function printInspection(): Promise<void> {
  const {positionals, values} = parseArguments();
  // npm runs scripts in the package's directory, and names the caller's in INIT_CWD.
  const bytes = fs.readFileSync(
    path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
  );
  const inspection = await inspectFile(bytes, {
    dateOrder: values['date-order'],
    sign: values.sign,
  });
  console.log(formatInspection(inspection, values.verbose ?? false));
}

printInspection().catch((error: Error) => {
  console.error(
    error instanceof ImportError
      ? createI18n('en').t(`importing.errors.${error.code}`, {
          value: error.value,
        })
      : error.message,
  );
  process.exitCode = 1;
});
