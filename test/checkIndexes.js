// The emulator does not enforce indexes, but reports those that its queries needed. `--write` adds the missing ones.
import { readFile, writeFile } from 'node:fs/promises';
import { differenceWith, isDeepEqual, sortBy } from 'remeda';
import { HOST, PORTS, PROJECT_ID } from '../dev/environment.js';

const INDEXES_PATH = 'firestore.indexes.json';
const USAGE_URL = `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`;

function toIndexDefinition({ index: { name, queryScope, fields } }) {
  return {
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: fields.filter((field) => field.fieldPath !== '__name__'),
  };
}

const { reports = [] } = await (await fetch(USAGE_URL)).json();
const config = JSON.parse(await readFile(INDEXES_PATH, 'utf8'));
const neededIndexes = reports.map(toIndexDefinition).filter((index) => index.fields.length > 1);
const missingIndexes = differenceWith(neededIndexes, config.indexes, isDeepEqual);

if (process.argv.includes('--write')) {
  const indexes = sortBy([...config.indexes, ...missingIndexes], (index) => JSON.stringify(index));
  await writeFile(INDEXES_PATH, JSON.stringify({ ...config, indexes }));
  console.log(`Added ${missingIndexes.length} indexes. Run \`npm run format\`.`);
} else if (missingIndexes.length > 0) {
  console.error(`${INDEXES_PATH} lacks:\n${missingIndexes.map((index) => JSON.stringify(index)).join(',\n')}`);
  process.exitCode = 1;
} else {
  console.log(`${INDEXES_PATH} has all ${neededIndexes.length} indexes that the tests needed.`);
}
