import { SimpleFaker } from '@faker-js/faker';
import { times } from 'remeda';

const INELIGIBLE_PICK_PROBABILITY = 0.04;

/** A seeded source of test values. `typicalPrice` scales amounts to the business's currency. */
export function createRandom(seed, typicalPrice) {
  const faker = new SimpleFaker();
  faker.seed(seed);

  const nextInt = (min, max) => faker.number.int({ min, max });
  const nextBoolean = (probability = 0.5) => faker.datatype.boolean(probability);
  /** Returns undefined for an empty array. */
  const pickOne = (values) => (values.length > 0 ? faker.helpers.arrayElement(values) : undefined);

  return {
    nextInt,
    nextBoolean,
    pickOne,
    pickMany: (values, min, max = min) => faker.helpers.arrayElements(values, { min, max }),
    pickWeighted: (options) =>
      faker.helpers.weightedArrayElement(options.map((value) => ({ weight: value.weight, value }))),
    nextArray: (minLength, maxLength, createElement) => times(nextInt(minLength, maxLength), createElement),
    nextName: (prefix) => `${prefix}-${faker.string.alphanumeric({ length: 10, casing: 'upper' })}`,
    /** Mostly up to `factor` typical prices; sometimes a few minor units, where rounding matters most. */
    nextAmount: (factor = 1) => nextInt(1, nextBoolean(0.05) ? 9 : Math.ceil(typicalPrice * factor)),
    nextQuantity: (max) => (nextBoolean(0.7) ? nextInt(1, max) : nextInt(1, max * 1000) / 1000),
    nextPercent: () => pickOne([5, 8, 8.875, 10, 12.5, 19, 33.333, 35]),
    nextMethod: () => pickOne(['cash', 'card', 'transfer']),
    nextAccount: () => pickOne(['drawer', 'bank', 'terminal']),
    /** Picks from a table of the model. Occasionally ignores `isEligible`, to provoke a refusal. */
    pickRecord(table, isEligible = () => true) {
      const records = Object.values(table);
      return pickOne(nextBoolean(INELIGIBLE_PICK_PROBABILITY) ? records : records.filter(isEligible));
    },
  };
}
