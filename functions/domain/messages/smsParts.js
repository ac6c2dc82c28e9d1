import { SegmentedMessage } from 'sms-segments-calculator';

/** The number of parts that a gateway bills for `text`. */
export function countSmsParts(text) {
  return new SegmentedMessage(text).segmentsCount;
}
