import { markup } from '@bluebell/functions/domain/html';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { joinCaption } from '@bluebell/functions/domain/text';
import { LIGHT_PALETTE as colors } from '../../constants/palette';

/** Sizes in points. */
export const PAPER_SIZES = {
  a4: { label: 'A4', width: 595, height: 842, margin: 40, fontSize: 10 },
  '80mm': { label: '80 mm', width: 227, height: 842, margin: 10, fontSize: 9 },
  '58mm': { label: '58 mm', width: 164, height: 842, margin: 8, fontSize: 7.5 },
};

// Receipt printers have one color and no room for two header columns.
const ROLL_STYLES = markup`
  * { color: black !important; border-color: black !important; }
  header { display: block; text-align: center; border-bottom-width: 0.5pt; }
  header .heading { max-width: none; text-align: center; margin-top: 0.8em; }
  h1, .business { font-size: 1.25em; }
  dt { width: 7em; }
  th, td { padding: 0.25em 0.2em; border-bottom: 0; }`;

function renderStyles({ width, height, margin, fontSize }) {
  return markup`
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
    body { margin: 0; color: ${colors.text}; font: ${fontSize}pt/1.4 system-ui, Roboto, sans-serif; overflow-wrap: anywhere; }
    header { display: flex; justify-content: space-between; gap: 2em; margin-bottom: 1em; padding-bottom: 1em; border-bottom: 2pt solid ${colors.brand}; }
    header .heading { flex: none; max-width: 45%; text-align: right; }
    h1, .business { margin: 0; font-size: 1.6em; font-weight: 800; line-height: 1.25; }
    h1 { color: ${colors.brand}; }
    h2 { margin: 1.5em 0 0.4em; font-size: 1.2em; break-after: avoid; }
    p { margin: 0.3em 0; white-space: pre-line; }
    dl { margin: 0.5em 0; }
    dl > div { display: flex; gap: 0.5em; margin: 0.3em 0; }
    dt { flex: none; width: 12.5em; color: ${colors.secondary}; }
    dd { margin: 0; white-space: pre-line; }
    table { width: 100%; border-collapse: collapse; }
    tr, svg, .keep-together { break-inside: avoid; }
    th, td { padding: 0.45em 0.5em; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${colors.skeleton}; }
    th { color: ${colors.secondary}; font-size: 0.85em; text-transform: uppercase; overflow-wrap: normal; }
    th:first-child, td:first-child { padding-left: 0; }
    th:last-child, td:last-child { padding-right: 0; }
    .numeric { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .total { break-before: avoid; }
    .total td { font-weight: 800; border-top: 1pt solid ${colors.text}; border-bottom: 0; }
    .muted { color: ${colors.secondary}; }`;
}

/** A style element does not decode HTML entities, so this also covers the characters that `markup` would escape. */
function escapeCssString(text) {
  return text.replace(/["'&<>\\\n\r\f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);
}

/** A print engine without margin boxes ignores these rules. */
function renderFooterStyles(footerText) {
  const textStyle = markup`color: ${colors.secondary}; font: 7.5pt system-ui, Roboto, sans-serif;`;
  return markup`
    @page {
      @bottom-left { content: '${escapeCssString(footerText)}'; ${textStyle} }
      @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); white-space: nowrap; ${textStyle} }
    }`;
}

/**
 * Wraps `body`, a `markup` template, in the business's letterhead. Returns what services/printing takes.
 * Every A4 page has a footer with `title`, `subject` and the page number.
 */
export function createDocument({ business, title, subtitle, subject = subtitle, body, paper = 'a4' }) {
  const paperStyles = paper === 'a4' ? renderFooterStyles(joinCaption(title, subject)) : ROLL_STYLES;
  const pageSize = PAPER_SIZES[paper];
  const page = markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>${renderStyles(pageSize)} ${paperStyles}</style>
      </head>
      <body>
        <header>
          <div>
            <div class="business">${business.name}</div>
            <p class="muted">${business.address}</p>
            <p class="muted">${formatPhone(business.phone, business.country)}</p>
          </div>
          <div class="heading"><h1>${title}</h1><p class="muted">${subtitle}</p></div>
        </header>
        ${body}
      </body>
    </html>`;
  return { title, html: String(page), pageSize };
}
