import { countBy, fromKeys, identity } from 'remeda';
import { getScenario } from './scenarios.js';

export function printSeedResult({ seed, projectId, acceptedNames, refusedNames, violation }) {
  const { currency, timezone } = getScenario(seed);
  const summary = `seed ${seed} (${currency}, ${timezone}): ${acceptedNames.length} accepted, ${refusedNames.length} refused`;
  if (!violation) {
    console.log(`ok ${summary}`);
    return;
  }
  console.error(`VIOLATION ${summary}, project ${projectId}\n${violation.stack}`);
  if (violation.cause) console.error(violation.cause);
}

export function printTotals(results) {
  const countNames = (field) =>
    countBy(
      results.flatMap((result) => result[field]),
      identity(),
    );
  const accepted = countNames('acceptedNames');
  const refused = countNames('refusedNames');
  const commandNames = Object.keys({ ...accepted, ...refused }).sort();
  console.table(fromKeys(commandNames, (name) => ({ accepted: accepted[name] ?? 0, refused: refused[name] ?? 0 })));
  console.table(countNames('stepNames'));

  const acceptedCount = results.flatMap((result) => result.acceptedNames).length;
  const refusedCount = results.flatMap((result) => result.refusedNames).length;
  console.log(
    `${acceptedCount + refusedCount} commands over ${results.length} seeds: ${acceptedCount} accepted, ${refusedCount} refused.`,
  );
}
