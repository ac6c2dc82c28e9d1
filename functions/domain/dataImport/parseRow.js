import { CELL_TYPES } from './cells/index.js';
import { countFilledCells } from './headers.js';
import { IMPORT_FIELDS } from './importFields.js';
import { ROW_BUILDERS } from './rowBuilders.js';
import { ROW_SCHEMAS } from './schemas.js';

const MAX_QUOTED_LENGTH = 60;

function parseCells(cellsByField, options) {
  const values = {};
  const problems = [];
  for (const [fieldName, cell] of Object.entries(cellsByField)) {
    const { label, type, isLenient } = IMPORT_FIELDS[options.kind][fieldName];
    const value = CELL_TYPES[type].parse(cell, options);
    if (value === undefined) {
      const message = `${label}: “${String(cell).slice(0, MAX_QUOTED_LENGTH)}” is not ${CELL_TYPES[type].description}`;
      problems.push({ field: fieldName, message, isSkipped: !isLenient });
    } else {
      values[fieldName] = value;
    }
  }
  return { values, problems };
}

function findSchemaProblem(kind, fields) {
  const [issue] = ROW_SCHEMAS[kind].safeParse(fields).error?.issues ?? [];
  if (!issue) return undefined;
  const label = IMPORT_FIELDS[kind][issue.path[0]]?.label;
  return label ? `${label}: ${issue.message}` : issue.message;
}

function findLayoutProblem({ cells, isFooter }, columnCount) {
  if (isFooter) return 'This looks like a note under the table';
  // An unquoted separator in one cell has shifted the cells after it.
  if (countFilledCells(cells.slice(columnCount)) > 0) return 'This row has more cells than the header';
  return undefined;
}

/** Returns `{ fields, problems }` for a data row. `fields` is absent when a problem skips the row. */
export function parseRow(row, options) {
  const skipRow = (message) => ({ problems: [{ message, isSkipped: true }] });
  const layoutProblem = findLayoutProblem(row, options.columnCount);
  if (layoutProblem) return skipRow(layoutProblem);

  const { values, problems } = parseCells(row.cellsByField, options);
  if (problems.some((problem) => problem.isSkipped)) {
    return { problems: problems.filter((problem) => problem.isSkipped) };
  }

  const { fields, problem = findSchemaProblem(options.kind, fields) } = ROW_BUILDERS[options.kind](values);
  return problem ? skipRow(problem) : { fields, problems };
}
