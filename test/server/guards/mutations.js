// A mutation is a valid input with the value of one field, at any depth, replaced.
import { isPlainObject, setPath } from 'remeda';

const VALUES_BY_TYPE = { string: '12', number: 12, boolean: true, array: ['12'], object: { value: 12 } };
const ID_FIELD = /(\bid|Id|Ids\.\d|[kK]ey|fingerprint|cursor(\.\d)?)$/;
const SIGNED_FIELD = /\b(expected|expectedPayable|fields\.stock)$/;
const DAY_OR_MONTH = /^\d{4}-\d\d(-\d\d)?$/;

/** Lists `{ path, value }` for `value` itself and everything nested in it. */
export function listFields(value, path = []) {
  let entries = [];
  if (Array.isArray(value)) entries = [...value.entries()];
  if (isPlainObject(value)) entries = Object.entries(value);
  return [{ path, value }, ...entries.flatMap(([key, child]) => listFields(child, [...path, key]))];
}

/** A valid value that is negative or fractional shows that its field allows such values. */
function listInvalidNumbers(value, fieldName) {
  const isSigned = value < 0 || SIGNED_FIELD.test(fieldName);
  const invalidFraction = Number.isInteger(value) ? 0.5 : 0.0001;
  return [1e15, -1e15, 2 ** 53, 1e308, NaN, Infinity, value + invalidFraction, ...(isSigned ? [] : [-1])];
}

function listInvalidStrings(value, fieldName) {
  return [
    'x'.repeat(50_000),
    ...(ID_FIELD.test(fieldName) ? ['a/b', `${value}/a/b`, `../${value}`, '..', '__name__'] : []),
    ...(DAY_OR_MONTH.test(value) ? ['2027-02-30', '2027-13', '0000-01-01', '9999-12-31', '1 March'] : []),
  ];
}

const LIST_INVALID_VALUES_BY_TYPE = {
  string: listInvalidStrings,
  number: listInvalidNumbers,
  boolean: () => [],
  array: ([firstItem]) => [Array(1001).fill(firstItem)],
  object: (value) => [{ ...value, unknownField: 1 }],
};

function listInvalidValues(value, fieldName) {
  const type = Array.isArray(value) ? 'array' : typeof value;
  const { [type]: _sameTypeValue, ...otherValuesByType } = VALUES_BY_TYPE;
  return [...Object.values(otherValuesByType), ...LIST_INVALID_VALUES_BY_TYPE[type](value, fieldName)];
}

function listMutations(input, listValues) {
  return listFields(input).flatMap(({ path, value }, fieldIndex) =>
    listValues(value, path.join('.'), fieldIndex).map((newValue) => ({
      description: `${path.join('.')}=${JSON.stringify(newValue).slice(0, 40)}`,
      input: setPath(input, path, newValue),
    })),
  );
}

/** Wrong types, unknown fields, and numbers, text, ids, dates and lists that are out of range. */
export function listMalformedInputs(input) {
  return listMutations(input, listInvalidValues);
}

/** `foreignInput` is the same case for another business, so it differs from `input` in exactly its ids. */
export function listForeignIdInputs(input, foreignInput) {
  const foreignValues = listFields(foreignInput).map((field) => field.value);
  return listMutations(input, (value, _fieldName, fieldIndex) =>
    typeof value === 'string' && value !== foreignValues[fieldIndex] ? [foreignValues[fieldIndex]] : [],
  );
}

/** A callable receives null for each field that the client set to undefined. */
export function listNullFieldInputs(input) {
  return listMutations(input, () => [null]);
}

/** Resolves to the `{ description, outcome }` of each mutation whose outcome fails `isExpected`. */
export async function listUnexpectedOutcomes(mutations, sendInput, isExpected) {
  const results = await Promise.all(
    mutations.map(async ({ description, input }) => ({ description, outcome: await sendInput(input) })),
  );
  return results.filter(({ outcome }) => !isExpected(outcome));
}
