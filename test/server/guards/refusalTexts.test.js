import { readdirSync, readFileSync } from 'node:fs';
import { unique } from 'remeda';
import REFUSAL_TEXTS from '../../../src/constants/refusals/index.js';

/** Only the operator's script meets these, and it prints the reason itself. */
const OPERATOR_REASONS = ['subscription_already_active', 'subscription_not_active'];

/** The values of each first argument of `new Refusal` that is not a string literal. */
const REASONS_BY_EXPRESSION = {
  reason: ['doctor_required', 'licence_not_valid'],
  "card.kind === 'course' ? 'insufficient_sessions' : 'insufficient_balance'": [
    'insufficient_sessions',
    'insufficient_balance',
  ],
  '`voucher_${status}`': ['voucher_inactive', 'voucher_not_started', 'voucher_expired', 'voucher_limit_reached'],
};

function readServerSource() {
  return readdirSync('functions', { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js') && !path.includes('node_modules'))
    .map((path) => readFileSync(`functions/${path}`, 'utf8'))
    .join('\n');
}

/** An expression that REASONS_BY_EXPRESSION lacks is returned as it is, and so fails the test. */
function listThrownReasons() {
  const expressions = [...readServerSource().matchAll(/new Refusal\(\s*([^,)]+)/g)].map((match) => match[1]);
  return unique(expressions.flatMap((expression) => REASONS_BY_EXPRESSION[expression] ?? expression.replace(/'/g, '')));
}

const customerAppGuide = readFileSync('docs/online-booking.md', 'utf8');

test.each(listThrownReasons().filter((reason) => !OPERATOR_REASONS.includes(reason)))(
  '%s has a text in the app or is documented for the customer app',
  (reason) => {
    expect(Object.hasOwn(REFUSAL_TEXTS, reason) || customerAppGuide.includes(`\`${reason}\``)).toBe(true);
  },
);
