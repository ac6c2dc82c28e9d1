import { parseCodeText } from './codeText';

test.each([
  ['a pasted code loses its spaces', ' 123 456', '', '123456'],
  ['a code pasted after a wrong one replaces it', '000000123456', '000000', '123456'],
  ['a digit typed after a complete code starts a new one', '0000001', '000000', '1'],
  ['a letter typed after a complete code changes nothing', '123456x', '123456', '123456'],
  ['a deleted digit leaves the others', '12345', '123456', '12345'],
])('%s', (_title, text, previousCode, expectedCode) => {
  expect(parseCodeText(text, previousCode)).toBe(expectedCode);
});
