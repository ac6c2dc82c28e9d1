// Checks a file with the app's own reader, without a backend, and prints `{ rows, problems }` as JSON.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseFile } from '../functions/dataImport/parseFile.js';
import { FILE_REFUSAL_MESSAGES } from '../functions/domain/dataImport/fileRefusals.js';
import { IMPORT_KINDS } from '../functions/domain/dataImport/limits.js';
import { IMPORT_QUESTIONS } from '../functions/domain/dataImport/questions.js';
import { readTable } from '../functions/domain/dataImport/readTable.js';
import { readImportFileSchema } from '../functions/domain/dataImport/schemas.js';
import { isCurrencyCode } from '../functions/domain/money/currency.js';
import { Refusal } from '../functions/domain/refusal.js';
import { fromLocalDate } from '../functions/domain/time/days.js';

const USAGE = `Usage: npm run import:preview -- ${IMPORT_KINDS.join('|')} FILE --country US --currency USD
  [--date-order dayFirst|monthFirst] [--decimal-mark .|,]`;
const FLAG_BY_QUESTION = { dateOrder: 'date-order', decimalMark: 'decimal-mark' };

const optionsSchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  fileName: z.string(),
  business: z.object({
    country: z.string().length(2).toUpperCase(),
    currency: z.string().toUpperCase().refine(isCurrencyCode),
  }),
  answers: readImportFileSchema.shape.answers,
});

function parseOptions() {
  const options = Object.fromEntries(
    ['country', 'currency', ...Object.values(FLAG_BY_QUESTION)].map((name) => [name, { type: 'string' }]),
  );
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [kind, fileName] = positionals;
  return optionsSchema.parse({
    kind,
    fileName,
    business: values,
    answers: { dateOrder: values['date-order'], decimalMark: values['decimal-mark'] },
  });
}

function describeQuestion({ name, example }) {
  const { formatPrompt, options } = IMPORT_QUESTIONS[name];
  return `${formatPrompt(example)} Pass --${FLAG_BY_QUESTION[name]} ${options.map((option) => option.value).join(' or ')}`;
}

/** `fileMessages` are the problems that stop the whole file. */
async function previewFile({ kind, fileName, business, answers }) {
  // npm runs scripts in the project's root, and records the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', fileName));
  try {
    const table = await parseFile({ fileName, bytes, kind });
    const { rows, problems, questions, missingLabels } = readTable(table, {
      kind,
      business,
      answers,
      today: fromLocalDate(new Date()),
    });
    const fileMessages = [
      ...missingLabels.map((label) => `No column was found for ${label}.`),
      ...questions.filter((question) => !question.answer).map(describeQuestion),
    ];
    return { rows: rows.map((row) => row.fields), problems, fileMessages };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { rows: [], problems: [], fileMessages: [FILE_REFUSAL_MESSAGES[error.reason](error.details)] };
  }
}

try {
  const { rows, problems, fileMessages } = await previewFile(parseOptions());
  console.log(
    JSON.stringify(
      { rows, problems: [...fileMessages.map((message) => ({ row: null, message })), ...problems] },
      null,
      2,
    ),
  );
  process.exitCode = fileMessages.length > 0 ? 1 : 0;
} catch (error) {
  console.error(error instanceof z.ZodError ? USAGE : error.message);
  process.exitCode = 2;
}
