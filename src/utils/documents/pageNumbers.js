import { markup } from '@bluebell/functions/domain/html';

/** Put in a long document's body to number its pages. A print engine without margin boxes ignores it. */
export const PAGE_NUMBER_STYLES = markup`
  <style>
    @page { @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt system-ui, sans-serif; } }
  </style>`;
