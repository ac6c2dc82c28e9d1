import { CODE_LENGTH } from '@bluebell/functions/domain/auth/codeState';

/** Keeps the digits of `text`. Digits appended to a complete `previousCode` start a new code. */
export function parseCodeText(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const isAppended =
    previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isAppended ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
}
