import { markup } from '@bluebell/functions/domain/html';

/**
 * `columns` is `[{ title, isNumeric }]`; `rows` and `totalRow` are arrays of cells. The header repeats on every
 * page, and is left out when no column has a title.
 */
export function renderTable({ columns, rows, totalRow }) {
  const getClassName = (index) => (columns[index].isNumeric ? 'numeric' : '');
  const renderCells = (cells) => cells.map((cell, index) => markup`<td class="${getClassName(index)}">${cell}</td>`);
  const headerCells = columns.map(({ title }, index) => markup`<th class="${getClassName(index)}">${title}</th>`);
  return markup`
    <table>
      ${columns.some((column) => column.title) && markup`<thead><tr>${headerCells}</tr></thead>`}
      <tbody>
        ${rows.map((cells) => markup`<tr>${renderCells(cells)}</tr>`)}
        ${totalRow && markup`<tr class="total">${renderCells(totalRow)}</tr>`}
      </tbody>
    </table>`;
}
