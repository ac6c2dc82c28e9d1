import { randomInt } from 'node:crypto';
import { times } from 'remeda';
import { GIFT_CODE_ALPHABET, GIFT_CODE_LENGTH, normalizeGiftCode } from '../../domain/sale/giftCode.js';

export function createGiftCode() {
  const characters = times(GIFT_CODE_LENGTH, () => GIFT_CODE_ALPHABET[randomInt(GIFT_CODE_ALPHABET.length)]);
  return normalizeGiftCode(characters.join(''));
}
