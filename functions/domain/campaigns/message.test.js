import { assertWithinSmsLimit, composeMessage } from './message.js';
import { saveCampaignSchema } from './schemas.js';

const facts = {
  business: { name: 'Lotus Spa', address: '12 Le Loi', phone: '+84912345678', country: 'VN' },
  customerName: 'Linh Tran',
  unsubscribeUrl: 'https://x.test/u',
};

describe('composeMessage', () => {
  test('fills every placeholder', () => {
    const body = '{first_name}|{name}|{business}|{business_phone}|{voucher}';

    const { content } = composeMessage({ channel: 'sms', body, voucherCode: 'TET10' }, facts);

    expect(content).toBe('Linh|Linh Tran|Lotus Spa|0912 345 678|TET10');
  });

  test('does not expand a placeholder or replacement pattern inside a name', () => {
    const { content } = composeMessage({ channel: 'sms', body: '{name}' }, { ...facts, customerName: '{business} $&' });

    expect(content).toBe('{business} $&');
  });

  test('appends the code of a voucher that the text does not mention', () => {
    const { content } = composeMessage({ channel: 'sms', body: 'Hello', voucherCode: 'TET10' }, facts);

    expect(content).toBe('Hello\nYour code: TET10');
  });

  test('appends the code to an SMS whose unsent subject mentions the voucher', () => {
    const campaign = { channel: 'sms', subject: '{voucher}', body: 'Hello', voucherCode: 'TET10' };

    expect(composeMessage(campaign, facts).content).toBe('Hello\nYour code: TET10');
  });

  test('ends an SMS with the opt-out link', () => {
    expect(composeMessage({ channel: 'sms', body: 'Hello' }, facts).text).toBe('Hello\nOpt out: https://x.test/u');
  });

  test('ends an e-mail with the postal address and the unsubscribe link', () => {
    expect(composeMessage({ channel: 'email', body: 'Hello' }, facts).text).toBe(
      'Hello\n\nLotus Spa\n12 Le Loi\n0912 345 678\nUnsubscribe: https://x.test/u',
    );
  });

  test('gives an e-mail without a subject a default one', () => {
    expect(composeMessage({ channel: 'email', body: 'Hello' }, facts).subject).toBe('News from Lotus Spa');
  });

  test('keeps the subject on one line', () => {
    expect(composeMessage({ channel: 'email', subject: 'One\r\nTwo', body: 'Hello' }, facts).subject).toBe('One Two');
  });
});

describe('assertWithinSmsLimit', () => {
  // The name takes 9 characters and the opt-out line 26.
  const checkLength = (letters) => () => assertWithinSmsLimit({ channel: 'sms', body: `{name}${letters}` }, facts);

  test('accepts 320 characters as sent', () => {
    expect(checkLength('a'.repeat(285))).not.toThrow();
  });

  test('refuses 321 characters as sent', () => {
    expect(checkLength('a'.repeat(286))).toThrow('sms_too_long');
  });

  test('counts a decomposed letter once', () => {
    expect(checkLength('ễ'.normalize('NFD').repeat(285))).not.toThrow();
  });
});

test.each(['{nmae}', '{{name}}', '{}'])('saveCampaignSchema names the unknown placeholder %s', (placeholder) => {
  const { error } = saveCampaignSchema.safeParse({ channel: 'sms', filter: {}, body: `Hi ${placeholder}!` });

  expect(error.issues).toMatchObject([{ path: ['body'], message: expect.stringContaining(`${placeholder} is not`) }]);
});
