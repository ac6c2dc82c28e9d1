/** Runs `commandName` for each of `inputsByAlias`, and resolves to the same inputs with their new `id`. */
export async function saveRecords(salon, commandName, inputsByAlias) {
  const recordsByAlias = {};
  for (const [alias, input] of Object.entries(inputsByAlias)) {
    const { id } = await salon.runCommand(commandName, input);
    recordsByAlias[alias] = { ...input, id };
  }
  return recordsByAlias;
}
