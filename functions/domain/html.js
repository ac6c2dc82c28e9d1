import escapeHtml from 'escape-html';

class TrustedHtml {
  constructor(html) {
    this.html = html;
  }

  toString() {
    return this.html;
  }
}

function toMarkup(value) {
  if (value instanceof TrustedHtml) return value.html;
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/**
 * A template tag that escapes every interpolated value, except the results of nested `markup` templates.
 * Arrays are concatenated; null, undefined and false render nothing. `String(result)` gives the HTML.
 */
export function markup(strings, ...values) {
  return new TrustedHtml(strings.map((string, index) => string + toMarkup(values[index])).join(''));
}
