import { mapValues } from 'remeda';

/**
 * Builds the record that a save stores. Keys absent from `fields` keep their `existing` value;
 * null values, and keys that a new record lacks, take their default.
 */
export function mergeFields({ defaults, existing, fields }) {
  return { ...defaults, ...existing, ...mapValues(fields, (value, key) => value ?? defaults[key] ?? null) };
}
