// A signature is SVG path data, with integer coordinates in a box of SIGNATURE_SIZE on every device.
import { clamp } from 'remeda';

export const SIGNATURE_SIZE = { width: 600, height: 280 };
export const MAX_SIGNATURE_LENGTH = 40_000;

const SIGNATURE_PATH = /^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})+$/;

/** Accepts only move and line commands, with at least one line. */
export function isSignaturePath(path) {
  return SIGNATURE_PATH.test(path) && path.includes('L');
}

function formatPoint({ x, y }, padWidth) {
  const scale = SIGNATURE_SIZE.width / padWidth;
  const scaledX = clamp(Math.round(x * scale), { min: 0, max: SIGNATURE_SIZE.width });
  const scaledY = clamp(Math.round(y * scale), { min: 0, max: SIGNATURE_SIZE.height });
  return `${scaledX} ${scaledY}`;
}

/** `point` is in the coordinates of a pad that is `padWidth` wide. */
export function startStroke(path, point, padWidth) {
  return `${path}M${formatPoint(point, padWidth)}`;
}

export function extendStroke(path, point, padWidth) {
  return `${path}L${formatPoint(point, padWidth)}`;
}
