import { difference, unique } from 'remeda';
import { z } from 'zod';
import { COMMANDS } from '../../../functions/commands/index.js';
import { ALLOWED_ALIASES_BY_CASE } from './accessTable.js';
import { createCommandInputs, getCommandName } from './inputs/index.js';
import { listFields } from './mutations.js';

const inputsByCase = createCommandInputs({});

/** Leaves out array indexes and weekdays, because one item stands for all. */
function formatFieldName(path) {
  return path.filter((key) => !/^\d+$/.test(key)).join('.');
}

function listSchemaPaths({ properties = {}, items, anyOf = [], oneOf = [] }, path = []) {
  return [
    path,
    ...Object.entries(properties).flatMap(([key, property]) => listSchemaPaths(property, [...path, key])),
    ...[items, ...anyOf, ...oneOf].filter(Boolean).flatMap((subschema) => listSchemaPaths(subschema, path)),
  ];
}

test('the access table lists every command', () => {
  const listedNames = unique(Object.keys(ALLOWED_ALIASES_BY_CASE).map(getCommandName));

  expect(listedNames.sort()).toEqual(Object.keys(COMMANDS).sort());
});

test('the access table and the inputs have the same cases', () => {
  expect(Object.keys(inputsByCase).sort()).toEqual(Object.keys(ALLOWED_ALIASES_BY_CASE).sort());
});

test.each(Object.keys(COMMANDS))('the inputs set every field of %s', (commandName) => {
  const jsonSchema = z.toJSONSchema(COMMANDS[commandName].schema, { unrepresentable: 'any' });
  const inputFieldNames = Object.entries(inputsByCase)
    .filter(([caseName]) => getCommandName(caseName) === commandName)
    .flatMap(([, input]) => listFields(input).map(({ path }) => formatFieldName(path)));

  expect(difference(unique(listSchemaPaths(jsonSchema).map(formatFieldName)), inputFieldNames)).toEqual([]);
});
