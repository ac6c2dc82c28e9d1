/** Converts `{ value: label }` or `{ value: { label } }` to the `options` that chips and pickers take. */
export function toOptions(labels, values = Object.keys(labels)) {
  return values.map((value) => ({ value, label: labels[value].label ?? labels[value] }));
}

export function toRecordOptions(records) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
